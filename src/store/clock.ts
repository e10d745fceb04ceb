import { z } from 'zod';
import { KEYS, type Disk } from './disk';

const TOLERANCE_MS = 2000;

/** The time by the server's clock, as near as the device can tell. Locks and edit times both follow it. */
export async function createClock(deviceNow: () => number, disk: Disk) {
  let offset = (await disk.read(KEYS.clock, z.number())) ?? 0;
  const now = () => deviceNow() + offset;
  return {
    now,
    /** Sets the clock by a call that has just begun. A slow reply moves nothing: its time lies within the call. */
    async follow<Reply extends { serverTime: string }>(call: Promise<Reply>): Promise<Reply> {
      const askedAt = now();
      const reply = await call;
      const serverTime = Date.parse(reply.serverTime);
      if (serverTime < askedAt - TOLERANCE_MS || serverTime > now() + TOLERANCE_MS) {
        offset = serverTime - deviceNow();
        await disk.write(KEYS.clock, offset);
      }
      return reply;
    },
  };
}

export type Clock = Awaited<ReturnType<typeof createClock>>;
