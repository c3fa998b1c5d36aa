import { loadConfig } from '../../server/src/config';
import { connectPool } from '../../server/src/db/connection';
import { migrateDatabase } from '../../server/src/db/migrate';
import { createRuntime, type Runtime } from '../../server/src/dependencies';
import { createLogger } from '../../server/src/logger';
import { replaceDatabaseName } from './localSettings';

function connectMaintenancePool(databaseUrl: string) {
  return connectPool(replaceDatabaseName(databaseUrl, 'postgres'), createLogger('silent'));
}

const getDatabaseName = (databaseUrl: string) => new URL(databaseUrl).pathname.slice(1);

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const pool = await connectMaintenancePool(databaseUrl);
  await pool.query(`drop database if exists "${getDatabaseName(databaseUrl)}" with (force)`);
  await pool.end();
}

/** Creates the database if it is missing, and migrates it. The caller ends the returned pool. */
export async function prepareDatabase(environment: NodeJS.ProcessEnv): Promise<Runtime> {
  const config = loadConfig(environment);
  const name = getDatabaseName(config.DATABASE_URL);
  const pool = await connectMaintenancePool(config.DATABASE_URL);
  const { rowCount } = await pool.query('select 1 from pg_database where datname = $1', [name]);
  if (rowCount === 0) await pool.query(`create database "${name}"`);
  await pool.end();

  const runtime = await createRuntime(config);
  await migrateDatabase(runtime.pool);
  return runtime;
}
