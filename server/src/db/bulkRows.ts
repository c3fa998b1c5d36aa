import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { snakeCase } from 'es-toolkit';

/**
 * The source of `insert(table).select(…)`. All rows travel as one JSON parameter, which avoids
 * PostgreSQL's limit of 65,535 parameters. Column defaults do not apply.
 */
export function buildRowSource<Table extends PgTable>(table: Table, rows: Required<Table['$inferInsert']>[]): SQL {
  const columnDefinitions = Object.entries(getTableColumns<PgTable>(table))
    .filter(([, column]) => !column.generated && !column.generatedIdentity)
    .map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`);
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as source(${sql.join(columnDefinitions, sql`, `)})`;
}

/** The `set` of an upsert that takes the columns `keys` from the inserted row. */
export function buildUpsertSet(keys: string[]): Record<string, SQL> {
  return Object.fromEntries(keys.map((key) => [key, sql`excluded.${sql.identifier(snakeCase(key))}`]));
}
