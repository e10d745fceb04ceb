import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export function connect(connectionString: string, log: Logger) {
  const pool = new pg.Pool({ connectionString, max: 16, connectionTimeoutMillis: 5000 });
  // A cut connection fails its own query, and the pool replaces it. Unheard, it would end the process.
  const report = (err: Error) => log.warn({ err }, 'Lost a database connection');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export type Database = ReturnType<typeof connect>;

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

/** The single row that a statement must have returned. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
