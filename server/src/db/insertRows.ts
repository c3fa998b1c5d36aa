import { getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { snakeCase } from 'es-toolkit';
import type { Database } from './connection.js';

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

/**
 * Inserts any number of rows in one statement. They travel as one JSON parameter, which avoids
 * PostgreSQL's limit of 65,535 parameters. Column defaults do not apply.
 */
export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Required<Table['$inferInsert']>[],
  onConflict?: ConflictOptions<keyof Table['$inferInsert'] & string>,
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns<PgTable>(table)).filter(
    ([, column]) => !column.generated && !column.generatedIdentity,
  );
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  await db.execute(sql`
    insert into ${table} (${buildColumnList(columns.map(([key]) => key))})
    select * from json_to_recordset(${JSON.stringify(rows)}) as source(${sql.join(definitions, sql`, `)})
    ${onConflict && buildConflictClause(onConflict)}`);
}
