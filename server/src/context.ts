import type { Logger } from 'pino';
import type { Database } from './db/connection.js';
import type { PermissionKey, Role } from './db/schema/accounts.js';
import type { RateLimiters } from './http/rateLimiters.js';
import type { Mailer } from './mail/mailer.js';
import type { Storage } from './modules/files/storage.js';
import { getLocalDate, type LocalDate } from './utils/time.js';

export interface Dependencies {
  db: Database;
  clock: () => Date;
  /** Null when SMTP_URL is unset. */
  mailer: Mailer | null;
  storage: Storage;
  logger: Logger;
  rateLimiters: RateLimiters;
  tokenSecret: string;
  trustedProxyCount: number;
}

export type PermissionScope = 'organization' | 'teams';

export interface CurrentUser {
  id: string;
  orgId: string;
  authSessionId: string;
  displayName: string;
  roles: Role[];
  permissions: Map<PermissionKey, PermissionScope>;
  /** The organization's time zone at the time of the request. */
  timezone: string;
}

/** The first argument of every use case. `now` is fixed for one request or job. */
export interface Context extends Omit<Dependencies, 'clock'> {
  now: Date;
}

export interface UserContext extends Context {
  currentUser: CurrentUser;
}

export function createContext({ clock, ...dependencies }: Dependencies): Context {
  return { now: clock(), ...dependencies };
}

/** Calls `callback` with a copy of `context` whose `db` is the transaction. */
export function runInTransaction<C extends Context, Result>(
  context: C,
  callback: (context: C) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction((db) => callback({ ...context, db }));
}

export function getToday({ now, currentUser }: UserContext): LocalDate {
  return getLocalDate(now, currentUser.timezone);
}
