import path from 'node:path';
import { DEFAULT_POSTGRES_URL, DEV_TOKEN_SECRET, replaceDatabaseName } from './localSettings';

const postgresUrl = process.env.DATABASE_URL ?? DEFAULT_POSTGRES_URL;
const hasDatabaseName = new URL(postgresUrl).pathname.length > 1;

/** The server's settings in development. Variables that are already set take precedence. */
export const DEV_ENVIRONMENT = {
  PORT: '3000',
  TOKEN_SECRET: DEV_TOKEN_SECRET,
  STORAGE_DIRECTORY: path.resolve('dev/storage'),
  ...process.env,
  DATABASE_URL: hasDatabaseName ? postgresUrl : replaceDatabaseName(postgresUrl, 'shiftmark_dev'),
};
