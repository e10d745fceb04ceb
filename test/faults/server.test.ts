import { boards, leaderboardEntries } from '@elevenfold/server/results/tables';
import { records } from '@elevenfold/server/sync/tables';
import { eq, sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { OPENER } from '../../dev/league/fixtures';
import { addFixture, enterTeams, moveOn } from '../../dev/league/matchDay';
import { scoreMatchJob } from '../../server/src/results/jobs';
import { countPending } from '../../src/store/shelf';
import { apiClient, newAddress, signInByCode } from '../support/apiClient';
import { startDeployment } from '../support/deployment';
import { startDevice } from '../support/device';

let deployment, db, server, squad, device;
beforeEach(async () => {
  deployment = await startDeployment();
  db = deployment.db;
  server = await deployment.startServer();
  squad = await addFixture(deployment, OPENER, 1);
  device = await startDevice(server, newAddress());
});
afterEach(async () => {
  device.stop();
  await deployment.stop();
});

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });
const pending = () => countPending(device.workspace.library.state.getState().spines);
const storedTeams = () => db.$count(records, eq(records.kind, 'team'));

/** Starts some work, and lets the fault strike when that work is halfway: waiting to write to a table that we hold. */
const strikeHalfway = (table, work, fault) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${sql.identifier(table)} in share mode`);
    const started = work();
    await eventually(async () =>
      expect(
        (await tx.execute(sql`select from pg_locks where not granted and relation = ${table}::regclass`)).rowCount,
      ).toBe(1),
    );
    await fault(tx);
    return { started };
  });

test('a server killed during a sync loses nothing, and the device catches up unaided', async () => {
  await device.generate(squad.match.id, 200);
  await device.sync();
  await strikeHalfway(
    'holdings',
    () => device.generate(squad.match.id, 300, 2),
    () => server.end('SIGKILL'),
  );
  await eventually(() => expect(device.stores.status.getState().offline).toBe(true));
  expect([await storedTeams(), pending()]).toEqual([200, 301]);

  await deployment.startServer(server.port);
  await eventually(() => expect(pending()).toBe(0));
  expect([await storedTeams(), device.stores.status.getState().offline]).toEqual([500, false]);
});

test('cut database connections fail the request in hand, truthfully, and nothing after it', async () => {
  const errors = [];
  device.workspace.sync.state.subscribe(({ error }) => errors.push(error?.message));
  const cut = (tx) =>
    tx.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
    );
  // More cuts than the pool has connections, so that one leaked by each would show.
  for (let round = 1; round <= 20; round++) {
    await strikeHalfway('holdings', () => device.generate(squad.match.id, 5, round), cut);
    await eventually(() => expect(pending()).toBe(0));
  }
  expect(errors).toContain('Our server had a problem. Try again in a moment.');
  expect(await storedTeams()).toBe(100);

  await moveOn(deployment, squad.match.id, 'complete');
  await eventually(async () => expect((await device.stores.api.get('/leaderboard')).data.me?.rank).toBe(1));
});

test('a stalled or failing mail server is reported, blocks nothing else, and locks nobody out', async () => {
  const email = newAddress();
  const ask = () => apiClient(server.url).post('/auth/code', { email });
  deployment.mail.mode.value = 'stalls';
  const stalled = ask();
  expect(await device.sync()).toBeNull();
  expect(await stalled).toMatchObject({ status: 503, body: { message: 'Sign-in unavailable, try again' } });

  deployment.mail.mode.value = 'fails';
  for (let tries = 0; tries < 8; tries++) expect((await ask()).status).toBe(503);
  deployment.mail.mode.value = 'works';
  expect((await signInByCode(server.url, email, server.codeFor)).user.email).toBe(email);
});

test('a scoring job killed halfway shows nothing, and finishes after a restart with the same result', async () => {
  for (let seed = 0; seed < 10; seed++) await enterTeams(deployment, squad, newAddress(), seed);
  await strikeHalfway(
    'boards',
    () => moveOn(deployment, squad.match.id, 'complete'),
    () => server.end('SIGKILL'),
  );
  expect(await db.$count(leaderboardEntries)).toBe(0);

  await deployment.startServer();
  await eventually(async () => expect(await db.$count(boards)).toBe(2));
  const published = () =>
    db.select().from(leaderboardEntries).orderBy(leaderboardEntries.board, leaderboardEntries.position);
  const afterRestart = await published();
  await scoreMatchJob.run({ matchId: squad.match.id }, deployment);
  expect([afterRestart.length, await published()]).toEqual([20, afterRestart]);
});

test('sign-in limits hold across processes', async () => {
  const servers = [server, await deployment.startServer()];
  const email = newAddress();
  const statuses = [];
  for (let asked = 0; asked < 8; asked++)
    statuses.push((await apiClient(servers[asked % 2].url).post('/auth/code', { email })).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 204, 429, 429]);
});

test('a server told to stop, even twice, finishes the sync in hand first', async () => {
  let exited;
  await strikeHalfway(
    'holdings',
    () => device.generate(squad.match.id, 50),
    async () => {
      void server.end('SIGTERM');
      await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
      exited = server.end('SIGTERM');
    },
  );
  expect(await exited).toEqual([0, null]);
  expect(await storedTeams()).toBe(50);
});
