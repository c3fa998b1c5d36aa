import { inArray, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import type { LocalDate } from '../../utils/time.js';
import { buildDocumentStateQuery } from './buildDocumentStateQuery.js';

/** Names no document, so that it can be shown to managers. */
export interface DocumentCompliance {
  hasMissingDocument: boolean;
  /** The first date, past or future, on which a required document is no longer valid. */
  expiredFrom: LocalDate | null;
}

/** Omits users of whom no document is required. The caller has authorized `userIds`. */
export async function getDocumentCompliance(
  context: UserContext,
  userIds: string[],
): Promise<Map<string, DocumentCompliance>> {
  const state = buildDocumentStateQuery(context, inArray(users.id, userIds));
  const rows = await context.db
    .select({
      userId: state.userId,
      hasMissingDocument: sql<boolean>`bool_or(${state.problem} is not distinct from 'missing')`,
      expiredFrom: sql<LocalDate | null>`min(${state.expiryDate}) + 1`,
    })
    .from(state)
    .where(sql`${state.isRequired}`)
    .groupBy(sql`${state.userId}`);
  return new Map(rows.map(({ userId, ...compliance }) => [userId, compliance]));
}
