import { z } from '@hono/zod-openapi';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

type CursorValue = string | number;

function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
}

/** The `cursor` and `limit` query parameters. `cursorSchema` describes the list's sort key. */
export function createPageQueryShape<Cursor extends CursorValue[]>(cursorSchema: z.ZodType<Cursor>) {
  return {
    cursor: z
      .string()
      .max(2000)
      .transform(decodeCursor)
      .pipe(cursorSchema)
      .optional()
      .openapi({ type: 'string' }),
    limit: z.coerce.number().int().min(1).max(500).default(100),
  };
}

export function createPageSchema<Item extends z.ZodType>(name: string, itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).openapi(name);
}

/** Selects the rows after `cursor` in a list ordered by `columns`, ascending. */
export function buildCursorCondition(
  columns: SQLWrapper[],
  cursor: CursorValue[] | undefined,
): SQL | undefined {
  return cursor && sql`(${sql.join(columns, sql`, `)}) > ${cursor}`;
}

/** `rows` must be queried with `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getCursor: (row: Row) => CursorValue[]) {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastItem ? Buffer.from(JSON.stringify(getCursor(lastItem))).toString('base64url') : null;
  return { items, nextCursor };
}

export function buildSinglePage<Row>(items: Row[]) {
  return { items, nextCursor: null };
}
