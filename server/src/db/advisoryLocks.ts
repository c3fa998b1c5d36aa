import { sql } from 'drizzle-orm';
import type { Database } from './connection.js';

/** Waits for the lock named `key`, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(db: Database, key: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
