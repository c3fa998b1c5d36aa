import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const defineIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so a stored instant equals its JavaScript Date. */
export const defineInstantColumn = () => timestamp({ withTimezone: true, precision: 3 });
