import { sql, type InferModelFromColumns, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgSelectBuilder } from 'drizzle-orm/pg-core';
import { queryBuilder } from './connection.js';

/**
 * A field that holds a subquery's rows, so that one statement returns several lists for each outer row.
 * The rows travel as JSON, and are decoded like ordinary `columns`.
 */
export function selectNestedRows<Columns extends Record<string, PgColumn>>(
  columns: Columns,
  buildSubquery: (select: PgSelectBuilder<{ values: SQL }, 'qb'>) => SQLWrapper,
): SQL<InferModelFromColumns<Columns>[]> {
  const entries = Object.entries(columns);
  const decodeRow = (values: unknown[]) => {
    const row: Record<string, unknown> = {};
    entries.forEach(([key, column], index) => {
      row[key] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as InferModelFromColumns<Columns>;
  };
  const values = sql`json_build_array(${sql.join(Object.values(columns), sql`, `)})`;
  const subquery = buildSubquery(queryBuilder.select({ values }));
  return sql`array_to_json(array${subquery})`.mapWith((rows: unknown[][]) => rows.map(decodeRow));
}
