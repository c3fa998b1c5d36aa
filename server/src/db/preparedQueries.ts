import { getTableColumns, getTableName, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit';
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

export function definePreparedInsert<Table extends PgTable>(table: Table) {
  const columns = getTableColumns<PgTable>(table);
  // Drizzle would also encode a null placeholder value, so the values are encoded here.
  const placeholders = mapValues(
    columns,
    (_column, key) => sql`${sql.placeholder(key)}`,
  ) as PgInsertValue<Table>;
  const runInsert = definePreparedQuery(`insert_${getTableName(table)}`, (db) =>
    db.insert(table).values(placeholders),
  );
  return async (db: Database, row: Table['$inferSelect'] & Values): Promise<void> => {
    await runInsert(
      db,
      mapValues(columns, (column, key) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
    );
  };
}

/** `inArray` for a placeholder whose value is an array. */
export function matchAnyPlaceholder(column: SQLWrapper, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}
