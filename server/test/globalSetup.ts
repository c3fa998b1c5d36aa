import { connectPool } from '../src/db/connection.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createLogger } from '../src/logger.js';
import { buildDatabaseUrl, runAdminQuery } from './databases.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const name = `shiftmark_test_${process.pid}`;
  await runAdminQuery(`create database ${name}`);
  const pool = await connectPool(buildDatabaseUrl(name), createLogger('silent'));
  await migrateDatabase(pool);
  await pool.end();
  project.provide('templateDatabase', name);
  return () => runAdminQuery(`drop database ${name} with (force)`);
}
