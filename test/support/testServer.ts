import { editors } from '@elevenfold/server/account/tables';
import { connect } from '@elevenfold/server/database/connect';
import { migrate } from '@elevenfold/server/database/migrate';
import { workerOptions } from '@elevenfold/server/jobs/worker';
import { createLog } from '@elevenfold/server/log';
import { loadSquad } from '@elevenfold/server/matches/squads';
import { matches, players } from '@elevenfold/server/matches/tables';
import { buildServer, createApi } from '@elevenfold/server/server';
import { runOnce } from 'graphile-worker';
import { createScratchDatabase } from '../../dev/database';
import { apiClient, newAddress, signInByCode } from './apiClient';
import { sampleSquad, sampleTeam } from './samples';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** Stores `sampleSquad(options)` as a new match, under ids of its own, and returns it as the server reads it. */
export async function addMatch({ db, now }, { startsIn = HOUR, ...options } = {}) {
  const squad = sampleSquad(options);
  const startsAt = new Date(now().getTime() + startsIn);
  const [{ id }] = await db
    .insert(matches)
    .values({ ...squad.match, id: undefined, startsAt })
    .returning();
  await db.insert(players).values(squad.players.map((player) => ({ ...player, id: undefined, matchId: id })));
  return loadSquad(db, id, now());
}

/** `sampleTeam()` for a user and a stored sample squad. `slots` picks others: the captain, the vice-captain, nine more. */
export function teamFor(
  userId,
  squad,
  { slots = sampleTeam().playerIds.map((id) => Number(id.slice(1))), ...changes } = {},
) {
  const playerIds = slots.map((slot) => squad.bySlot.get(slot).id);
  const stamp = new Date(Date.now() - MINUTE).toISOString();
  return sampleTeam({
    id: crypto.randomUUID(),
    userId,
    matchId: squad.match.id,
    playerIds,
    captainId: playerIds[0],
    vcId: playerIds[1],
    createdAt: stamp,
    updatedAt: stamp,
    ...changes,
  });
}

/**
 * The real server on a scratch database, with mail and logs kept in memory and a clock that can be moved on. Jobs
 * wait for `runJobs`. `beforeMigration` gets the empty database, and `overrides` replaces parts of the server's context.
 */
export async function startTestServer({ trustedProxies = [], beforeMigration = undefined, ...overrides } = {}) {
  const database = await createScratchDatabase();
  const mails = [];
  const logLines = [];
  const routes = [];
  let skipped = 0;

  const log = createLog('debug', { write: (line) => logLines.push(line) });
  const context = {
    db: connect(database.url, log),
    log,
    now: () => new Date(Date.now() + skipped),
    mailer: { send: async (mail) => void mails.push(mail) },
    pushSenders: {},
    purchaseCheckers: {},
    social: null,
    ...overrides,
  };
  await beforeMigration?.(context.db);
  await migrate(context.db, log);
  const api = createApi(log, trustedProxies);
  api.addHook('onRoute', ({ method, url }) => routes.push(...[method].flat().map((verb) => `${verb} ${url}`)));
  await buildServer(api, context);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });

  const codeFor = (email) => mails.findLast((mail) => mail.to === email).text.match(/\d{6}/)[0];
  const signIn = (email = newAddress()) => signInByCode(url, email, codeFor);
  return {
    url,
    databaseUrl: database.url,
    context,
    db: context.db,
    mails,
    logLines,
    routes,
    nobody: apiClient(url),
    codeFor,
    signIn,
    async signInEditor(email = newAddress()) {
      await context.db.insert(editors).values({ email });
      return signIn(email);
    },
    addMatch: (options = {}) => addMatch(context, options),
    skip: (ms) => void (skipped += ms),
    runJobs: () => runOnce(workerOptions(context)),
    async stop() {
      await api.close();
      await context.db.$client.end();
      await database.drop();
    },
  };
}

/** Every row of every table, the job queue's included, as JSON. */
export async function dumpDatabase({ $client: pool }) {
  const { rows: tables } = await pool.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  return JSON.stringify(
    await Promise.all(tables.map(async ({ name }) => (await pool.query(`select * from ${name}`)).rows)),
  );
}
