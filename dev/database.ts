import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

export class NoDatabaseError extends Error {}

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** DATABASE_URL, or else the local server as the OS user, whom a stock PostgreSQL lets in only by socket. */
function serverUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`)) ?? 'localhost';
  return `postgresql:///postgres?host=${host}&user=${encodeURIComponent(userInfo().username)}`;
}

async function onServer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({ connectionString: serverUrl(), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new NoDatabaseError(
      `PostgreSQL did not answer, or would not let you create a database (${message || code}).\n` +
        'Start it and run `sudo -u postgres createuser --createdb "$(id -un)"`, or set DATABASE_URL to a server where you can.',
    );
  } finally {
    await client.end();
  }
}

/** The address of a database of our own on that server, so that test logins never reach a real one. */
export async function ensureDatabase(name: string): Promise<string> {
  await onServer(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`);
  });
  return serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export const dropDatabase = (name: string): Promise<void> =>
  onServer((client) => client.query(`drop database ${pg.escapeIdentifier(name)} with (force)`));

export async function createScratchDatabase() {
  const name = `elevenfold_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: () => dropDatabase(name),
  };
}
