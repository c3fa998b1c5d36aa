import type pg from 'pg';
import type { Config } from './config.js';
import type { Dependencies } from './context.js';
import { connectPool, createDatabase } from './db/connection.js';
import { createRateLimiters } from './http/rateLimiters.js';
import { createLogger } from './logger.js';
import { createSmtpMailer } from './mail/mailer.js';
import { createDirectoryStorage } from './modules/files/storage.js';

export interface Runtime {
  config: Config;
  pool: pg.Pool;
  dependencies: Dependencies;
}

export async function createRuntime(config: Config): Promise<Runtime> {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = await connectPool(config.DATABASE_URL, logger);
  const dependencies: Dependencies = {
    db: createDatabase(pool),
    clock: () => new Date(),
    mailer: config.SMTP_URL ? createSmtpMailer(config.SMTP_URL, config.MAIL_FROM) : null,
    storage: createDirectoryStorage(config.STORAGE_DIRECTORY),
    logger,
    rateLimiters: createRateLimiters(pool),
    tokenSecret: config.TOKEN_SECRET,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  };
  return { config, pool, dependencies };
}
