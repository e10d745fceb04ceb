import { z } from 'zod';
import { KEYS, type Disk } from './disk';

// Smaller differences are the reply's time on the way, not a wrong clock.
const TOLERANCE_MS = 2000;

/** The time by the server's clock, as near as the device can tell. Locks and edit times both follow it. */
export async function createClock(deviceNow: () => number, disk: Disk) {
  let offset = (await disk.read(KEYS.clock, z.number())) ?? 0;
  return {
    now: () => deviceNow() + offset,
    correct(serverTime: string): void {
      const measured = Date.parse(serverTime) - deviceNow();
      if (Math.abs(measured - offset) < TOLERANCE_MS) return;
      offset = measured;
      void disk.write(KEYS.clock, offset);
    },
  };
}

export type Clock = Awaited<ReturnType<typeof createClock>>;
