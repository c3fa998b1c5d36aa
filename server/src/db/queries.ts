import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** For statements that always return a row, such as an insert or an aggregate. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

/** Matches when `normalizedText` contains every word of `search`, ignoring case and accents. */
export function buildSearchCondition(
  normalizedText: SQLWrapper,
  search: string | undefined,
): SQL | undefined {
  if (!search) return undefined;
  const conditions = search
    .split(/\s+/)
    .map((word) => sql`strpos(${normalizedText}, normalize_text(${word})) > 0`);
  return sql.join(conditions, sql` and `);
}
