import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../../dev/database';
import { createLog } from '../log';
import { matches } from '../matches/tables';
import { connect } from './connect';
import { migrate } from './migrate';

const log = createLog('silent');
let database, db;
beforeAll(async () => {
  database = await createScratchDatabase();
  db = connect(database.url, log);
});
afterAll(async () => {
  await db.$client.end();
  await database.drop();
});

test('servers that start together migrate an empty database once, and leave it empty', async () => {
  await Promise.all([migrate(db, log), migrate(db, log), migrate(db, log)]);
  expect(await db.$count(matches)).toBe(0);
});

test('a connection that is cut as its transaction begins is given back to the pool', async () => {
  const pool = db.$client;
  pool.once('acquire', (client) => client.connection.stream.destroy());
  await expect(db.transaction((tx) => tx.execute(sql`select 1`))).rejects.toThrow();
  expect(pool.totalCount).toBe(pool.idleCount);
});
