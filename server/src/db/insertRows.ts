import { getTableColumns, getTableName, sql, type Placeholder } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { difference, snakeCase } from 'es-toolkit';
import type { Database } from './connection.js';
import { definePreparedQuery } from './preparedQueries.js';

type Row<Table extends PgTable> = Required<Table['$inferInsert']>;
type ColumnKey<Table extends PgTable> = keyof Table['$inferInsert'] & string;

interface ConflictOptions<Key> {
  targetKeys: Key[];
  /** The columns that take the inserted row's values. Without them, a conflicting row is skipped. */
  updatedKeys?: Key[];
}

function buildColumnList(keys: string[], prefix = sql``) {
  return sql.join(
    keys.map((key) => sql`${prefix}${sql.identifier(snakeCase(key))}`),
    sql`, `,
  );
}

function buildConflictClause({ targetKeys, updatedKeys }: ConflictOptions<string>) {
  const action = updatedKeys
    ? sql`update set (${buildColumnList(updatedKeys)}) = row(${buildColumnList(updatedKeys, sql`excluded.`)})`
    : sql`nothing`;
  return sql`on conflict (${buildColumnList(targetKeys)}) do ${action}`;
}

function listInsertedColumns(table: PgTable) {
  return Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.generated && !column.generatedIdentity,
  );
}

/** The rows travel as one JSON parameter, which avoids PostgreSQL's limit of 65,535 parameters. */
function buildRowSource(
  table: PgTable,
  rowsJson: string | Placeholder,
  onConflict?: ConflictOptions<string>,
) {
  const definitions = listInsertedColumns(table).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${rowsJson}) as source(${sql.join(definitions, sql`, `)})
    ${onConflict && buildConflictClause(onConflict)}`;
}

/** Inserts any number of rows in one statement. Column defaults do not apply. */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Row<Table>[],
  onConflict?: ConflictOptions<ColumnKey<Table>>,
): Promise<void> {
  if (rows.length === 0) return;
  const columnList = buildColumnList(listInsertedColumns(table).map(([key]) => key));
  await db.execute(
    sql`insert into ${table} (${columnList}) ${buildRowSource(table, JSON.stringify(rows), onConflict)}`,
  );
}

/**
 * `insertRows` as a prepared query, for a table without an identity column. With `conflictKeys`,
 * an existing row takes the inserted row's values, except for its primary key.
 */
export function definePreparedInsert<Table extends PgTable>(table: Table, conflictKeys?: ColumnKey<Table>[]) {
  const mutableKeys = listInsertedColumns(table).flatMap(([key, column]) => (column.primary ? [] : [key]));
  const onConflict = conflictKeys && {
    targetKeys: conflictKeys,
    updatedKeys: difference(mutableKeys, conflictKeys),
  };
  const runInsert = definePreparedQuery(`insert_${getTableName(table)}`, (db) =>
    db.insert(table).select(buildRowSource(table, sql.placeholder('rows'), onConflict)),
  );
  return async (db: Database, rows: Row<Table>[]): Promise<void> => {
    if (rows.length > 0) await runInsert(db, { rows: JSON.stringify(rows) });
  };
}
