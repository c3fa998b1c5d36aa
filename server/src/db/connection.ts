import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { QueryBuilder, type PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config.js';

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** Builds subqueries where no database is at hand. */
export const queryBuilder = new QueryBuilder(DRIZZLE_CONFIG);

export async function connectPool(databaseUrl: string, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 16,
    connectionTimeoutMillis: 10_000,
    // Lets one transaction send independent queries without waiting for each answer.
    pipeline: true,
    // Compiling a report's plan takes longer than running it. Other zones have offsets that Date cannot parse.
    options: '-c jit=off -c timezone=UTC',
  });
  // Without listeners, a dropped connection would terminate the process.
  const logConnectionError = (error: Error) => logger.error({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  try {
    await pool.query('select 1');
  } catch (error) {
    const cause = error instanceof pg.DatabaseError ? ` (${error.message})` : '';
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host}${cause}; check DATABASE_URL.`,
    );
  }
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const db: Database = drizzle(pool, DRIZZLE_CONFIG);
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();

  // Drizzle's own version loses prepared queries between transactions, and leaks the client when BEGIN fails.
  db.transaction = async (callback, options) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    databasesByClient.set(client, clientDatabase);
    return clientDatabase.transaction(callback, options).finally(() => client.release());
  };
  return db;
}
