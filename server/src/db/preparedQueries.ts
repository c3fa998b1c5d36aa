import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from './connection.js';

type Values = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: Values): Promise<Result>;
}

/**
 * For queries that run on every request or scan, where building the SQL costs more than running it.
 * `buildQuery` runs once per connection, with `sql.placeholder` in place of values.
 */
export function definePreparedQuery<Result>(
  name: string,
  buildQuery: (db: Database) => { prepare(name: string): PreparedQuery<Result> },
) {
  const queriesBySession = new WeakMap<object, PreparedQuery<Result>>();
  return (db: Database, values: Values): Promise<Result> => {
    const query = queriesBySession.get(db._.session) ?? buildQuery(db).prepare(name);
    queriesBySession.set(db._.session, query);
    return query.execute(values);
  };
}

/** `inArray` for an array that is a single SQL value, such as a placeholder. */
export function matchAny(column: SQLWrapper, array: SQLWrapper): SQL {
  return sql`${column} = any(${array})`;
}
