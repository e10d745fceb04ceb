import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export function connect(connectionString: string, log: Logger) {
  const pool = new pg.Pool({ connectionString, max: 16, connectionTimeoutMillis: 5000 });
  // A cut connection fails its own query, and the pool replaces it. Unheard, it would end the process.
  const report = (err: Error) => log.warn({ err }, 'Lost a database connection');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  const casing = 'snake_case';
  const db = drizzle({ client: pool, casing });
  // Drizzle never gives back a connection that is cut just as its transaction begins, so outages would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing }).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export type Database = ReturnType<typeof connect>;

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

/** The single row that a statement must have returned. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
