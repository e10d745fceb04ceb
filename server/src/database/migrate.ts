import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { queueLogger } from '../jobs/queueLogger';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './connect';

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(db: Database, log: Logger): Promise<void> {
  const turn = await db.$client.connect();
  try {
    await turn.query("select pg_advisory_lock(hashtext('migrations'))");
    await applyMigrations(db, { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ pgPool: db.$client, logger: queueLogger(log) });
  } finally {
    turn.release(true);
  }
}
