import { DEFAULT_PREFERENCES, SETTINGS_ID } from '@elevenfold/core';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startServerWithPush } from '../../../test/gateways/withPush';
import { sampleStrategy } from '../../../test/support/samples';
import { HOUR, MINUTE, teamFor } from '../../../test/support/testServer';
import { hashOf } from '../auth/secrets';
import { sessions } from '../auth/tables';
import { matches } from '../matches/tables';
import { records } from '../sync/tables';
import { alertJobs, queueLineupAlert } from './jobs';
import { BATCH_SIZE } from './outbox';
import { alerts, devices } from './tables';

let server, squad, matchId;

beforeAll(async () => void (server = await startServerWithPush()));
afterAll(() => server.stop());
beforeEach(async () => {
  squad = await server.addMatch();
  matchId = squad.match.id;
});

async function addPhone(client, platform = 'android', token = crypto.randomUUID()) {
  expect((await client.post('/devices', { platform, token })).status).toBe(204);
  return token;
}

async function putTeam(client, changes = {}, inSquad = squad) {
  const team = teamFor(client.user.id, inSquad, changes);
  expect((await client.put(`/teams/${team.id}`, team)).status).toBe(200);
  return team;
}

/** A user with a team in the match and a registered phone. */
async function follower(platform = 'android') {
  const client = await server.signIn();
  return { ...client, team: await putTeam(client), phone: await addPhone(client, platform) };
}

async function announce({ correction = false } = {}) {
  await server.queueAlert(matchId, correction);
  return wait(0);
}

/** Moves the clock on, runs the jobs that it makes due, and resolves to everyone alerted so far. */
async function wait(ms) {
  server.skip(ms);
  const release = () =>
    server.db.execute(sql`select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where run_at <= ${server.context.now()} and attempts = 0), run_at => now())`);
  do await server.runJobs();
  while ((await release()).rowCount > 0);
  return server.alerted(matchId);
}

const isRegistered = async (token) => (await server.db.$count(devices, eq(devices.token, token))) > 0;
const alertsLeft = () => server.db.$count(alerts, eq(alerts.matchId, matchId));

describe('who is alerted', () => {
  it('is each device of each user with a team or a strategy in the match, and nobody else', async () => {
    const withTeam = await follower('ios');
    const secondPhone = await addPhone(await server.signIn(withTeam.user.email));

    const withStrategy = await server.signIn();
    const strategy = sampleStrategy(squad, { userId: withStrategy.user.id });
    expect((await withStrategy.put(`/strategies/${strategy.id}`, strategy)).status).toBe(200);
    const strategyPhone = await addPhone(withStrategy);

    const elsewhere = await server.signIn();
    await putTeam(elsewhere, {}, await server.addMatch());
    await addPhone(elsewhere);

    const emptied = await follower();
    await putTeam(emptied, { id: emptied.team.id, deleted: true, updatedAt: new Date().toISOString() });

    expect(await announce()).toEqual([withTeam.phone, secondPhone, strategyPhone].sort());
    expect(await alertsLeft()).toBe(0);
  });

  it('follows the alert toggle', async () => {
    const [on, off] = [await follower(), await follower()];
    await server.db.insert(records).values(
      [on, off].map(({ user }) => ({
        userId: user.id,
        scope: 'account',
        version: 9,
        kind: 'settings',
        id: SETTINGS_ID,
        body: { ...DEFAULT_PREFERENCES, alertsEnabled: user === on.user },
      })),
    );
    expect(await announce()).toEqual([on.phone]);
  });

  it('leaves out sessions that signed out, expired or were deleted with their account', async () => {
    const [stays, signedOut, expired, deleted] = await Promise.all([1, 2, 3, 4].map(() => follower()));
    await signedOut.post('/auth/signout');
    await deleted.delete('/account');
    await server.db
      .update(sessions)
      .set({ expiresAt: new Date(0) })
      .where(eq(sessions.tokenHash, hashOf(expired.token)));

    expect(await announce()).toEqual([stays.phone]);
    expect([await isRegistered(signedOut.phone), await isRegistered(deleted.phone)]).toEqual([false, false]);
  });

  it("drops an account's alerts, also waiting ones, when its phone moves to another", async () => {
    const first = await follower();
    server.fcm.failures.set(first.phone, ['INTERNAL']);
    await announce();
    server.fcm.failures.clear();
    await addPhone(await server.signIn(), 'android', first.phone);

    expect(await wait(MINUTE)).toEqual([]);
    expect(await announce({ correction: true })).toEqual([]);
  });

  it("uses a session's latest token, however often and by however many it is registered at once", async () => {
    const user = await follower();
    const again = await server.signIn(user.user.email);
    await Promise.all([user, again, user, again].map((client) => addPhone(client, 'android', 'new:token')));
    expect(await announce()).toEqual(['new:token']);
  });

  it.each(['', '../x', 'a b', 'a'.repeat(2049)])('refuses malformed token %#', async (token) => {
    expect((await (await server.signIn()).post('/devices', { platform: 'ios', token })).status).toBe(400);
  });
});

describe('an alert', () => {
  it('goes out once for the announcement and once for each correction', async () => {
    const { phone } = await follower();
    await announce();
    await announce({ correction: true });
    await wait(10 * MINUTE);
    const titles = server.fcm.accepted
      .filter(({ token }) => token === phone)
      .map(({ notification }) => notification.title);
    expect(titles).toEqual(['XI announced: North v South', 'XI changed: North v South']);
  });

  it('is not sent when the announcement is rolled back', async () => {
    await follower();
    const undone = server.db.transaction(async (tx) => {
      await queueLineupAlert(tx, { matchId, correction: false });
      tx.rollback();
    });
    await expect(undone).rejects.toThrow();
    expect(await wait(0)).toEqual([]);
  });

  it('is not sent for a match that was abandoned meanwhile', async () => {
    await follower();
    await server.queueAlert(matchId);
    await server.db.update(matches).set({ outcome: 'abandoned' }).where(eq(matches.id, matchId));
    expect(await wait(0)).toEqual([]);
  });

  it('drops dead tokens, keeps refused ones, tries neither again, and logs no token', async () => {
    const [deadIos, wrongIos, deadAndroid, fine] = await Promise.all(
      ['ios', 'ios', 'android', 'android'].map(follower),
    );
    server.apns.failures.set(deadIos.phone, [410, 'Unregistered']).set(wrongIos.phone, [400, 'BadDeviceToken']);
    server.fcm.failures.set(deadAndroid.phone, ['UNREGISTERED']);

    expect(await announce()).toEqual([fine.phone]);
    const failed = [deadIos.phone, wrongIos.phone, deadAndroid.phone];
    expect(await Promise.all(failed.map(isRegistered))).toEqual([false, true, false]);
    expect(await alertsLeft()).toBe(0);
    expect(server.logLines.join()).toContain('"BadDeviceToken":1');
    expect(server.logLines.join()).not.toMatch(new RegExp(failed.join('|')));
  });

  it('waits as long as each gateway asks, and survives the app registering again meanwhile', async () => {
    const [broken, limited, apple] = await Promise.all(['android', 'android', 'ios'].map(follower));
    server.fcm.failures.set(broken.phone, ['INTERNAL']).set(limited.phone, ['QUOTA_EXCEEDED', 120]);
    server.apns.failures.set(apple.phone, [500, 'InternalServerError']);
    await announce();
    server.fcm.failures.clear();
    server.apns.failures.clear();
    await addPhone(limited, 'android', limited.phone);

    expect(await wait(20_000)).toEqual([broken.phone]);
    expect(await wait(2 * MINUTE)).toEqual([broken.phone, limited.phone].sort());
    expect(await wait(13 * MINUTE)).toEqual([broken.phone, limited.phone, apple.phone].sort());
  });

  it('is given up when the match starts', async () => {
    server.fcm.failures.set((await follower()).phone, ['UNAVAILABLE']);
    await announce();
    server.fcm.failures.clear();
    expect(await wait(HOUR)).toEqual([]);
    expect(await alertsLeft()).toBe(0);
  });
});

describe('a large audience', () => {
  const SIZE = 3 * BATCH_SIZE;
  const [sendAlertJob] = alertJobs;

  it('gives a gateway that is down a rest, while the other goes on', async ({ onTestFinished }) => {
    const { pushSenders } = server.context;
    const { android } = pushSenders;
    onTestFinished(() => void (pushSenders.android = android));
    let tried = 0;
    pushSenders.android = { send: () => Promise.reject(new Error(`Down ${tried++}`)) };
    await server.addCrowd(matchId, 2 * SIZE, ['ios', 'android']);

    expect(await announce()).toHaveLength(SIZE);
    expect(tried).toBe(BATCH_SIZE);
    pushSenders.android = android;
    expect(await wait(MINUTE)).toHaveLength(2 * SIZE);
  });

  it('is finished after a worker dies halfway, and those it had reached hear nothing more', async () => {
    await server.addCrowd(matchId, SIZE, ['android']);
    await server.queueAlert(matchId);
    const queued = await server.db.select().from(alerts).where(eq(alerts.matchId, matchId));
    const payload = { alertId: queued.find(({ platform }) => platform === 'android').id };
    await sendAlertJob.run(payload, server.context);
    await new Promise((died) => {
      const pushSenders = { android: { send: () => new Promise(() => died()) } };
      void sendAlertJob.run(payload, { ...server.context, pushSenders });
    });
    expect(server.alerted(matchId)).toHaveLength(BATCH_SIZE);

    const alerted = await wait(MINUTE);
    expect([alerted.length, new Set(alerted).size]).toEqual([SIZE, SIZE]);
    expect(await alertsLeft()).toBe(0);
  });

  it('hears once when several workers take up the same alert', async () => {
    await server.addCrowd(matchId, SIZE, ['ios']);
    await server.queueAlert(matchId);
    const queued = await server.db.select().from(alerts).where(eq(alerts.matchId, matchId));
    await Promise.all(
      [...queued, ...queued, ...queued].map(({ id }) => sendAlertJob.run({ alertId: id }, server.context)),
    );
    const alerted = await wait(MINUTE);
    expect([alerted.length, new Set(alerted).size]).toEqual([SIZE, SIZE]);
  });
});
