import { existsSync } from 'node:fs';
import pg from 'pg';
import { connect } from '../../database/connect';
import { inTransaction, type Desk } from '../../desk/change';
import { createLog } from '../../log';
import { databaseSettings, readSettings } from '../../settings';
import { CommandError } from './errors';

const SETTINGS_FILE = '.env.staff';

// PostgreSQL's codes for an unknown table, column and schema.
const NOT_MIGRATED = ['42P01', '42703', '3F000'];

/** Names a database without its password. */
function describe(connectionString: string): string {
  const { database, host, port } = new pg.Client({ connectionString });
  return `"${database}" on ${host}:${port}`;
}

/** Runs the work in one transaction, then prints the lines that it returns and which database it used. */
export async function withDesk(work: (desk: Desk) => Promise<string[]>): Promise<void> {
  if (existsSync(SETTINGS_FILE)) process.loadEnvFile(SETTINGS_FILE);
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const name = describe(DATABASE_URL);
  const db = connect(DATABASE_URL, createLog('silent'));
  try {
    await db.$client.query('select 1').catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new CommandError(`Cannot open the database ${name}: ${message || code}`);
    });
    const lines = await inTransaction({ db, now: () => new Date(), editorId: null }, work);
    console.log([...lines, `Database: ${name}`].join('\n'));
  } catch (error) {
    const cause = error instanceof Error && error.cause;
    if (cause instanceof pg.DatabaseError && NOT_MIGRATED.includes(cause.code ?? ''))
      throw new CommandError(
        `The database ${name} has no tables yet, or has those of an older release. Start the server on it once, then run this again.`,
      );
    throw error;
  } finally {
    await db.$client.end();
  }
}
