import { expect, test } from 'vitest';
import { memoryStorage } from '../../test/support/device';
import { createClock } from './clock';
import { createDisk } from './disk';

test('a wrong clock is put right for good, and a slow reply does not set it back', async () => {
  let deviceTime = 500_000;
  const disk = createDisk(memoryStorage());
  const clock = await createClock(() => deviceTime, disk);
  const reply = async (serverTime, takes) => {
    await Promise.resolve();
    deviceTime += takes;
    return { serverTime: new Date(serverTime).toISOString() };
  };

  await clock.follow(reply(100_000, 0));
  expect(clock.now()).toBe(100_000);
  await clock.follow(reply(100_100, 9000));
  expect((await createClock(() => deviceTime, disk)).now()).toBe(109_000);
});
