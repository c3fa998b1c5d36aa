import { and, inArray, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { buildSearchCondition } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { buildScopeCondition } from '../../http/scope.js';
import { buildDocumentStateQuery } from './buildDocumentStateQuery.js';
import type { DocumentProblemQuery } from './schemas.js';

/** Reviews sort by upload time, expiring documents by date, and missing ones by the user's name. */
export async function listDocumentProblems(
  context: UserContext,
  { filter, search, cursor, limit }: DocumentProblemQuery,
) {
  const state = buildDocumentStateQuery(
    context,
    buildScopeCondition(context.currentUser, 'hr.view', users.id),
  );
  const { userId, displayName, documentTypeId, documentTypeName, status, expiryDate, uploadedAt } = state;
  const sortColumn = {
    pending_review: sql`${uploadedAt} at time zone 'UTC'`,
    expiring: expiryDate,
    missing: state.normalizedName,
  }[filter];
  const sortKey = sql<string>`concat(${sortColumn}, ' ', ${userId}) collate "C"`;

  const rows = await context.db
    .select({
      userId,
      displayName,
      documentTypeId,
      documentTypeName,
      status,
      expiryDate,
      uploadedAt,
      sortKey,
    })
    .from(state)
    .where(
      and(
        inArray(state.problem, filter === 'expiring' ? ['expiring', 'expired'] : [filter]),
        buildSearchCondition(
          sql`${state.normalizedName} || ' ' || normalize_text(${documentTypeName})`,
          search,
        ),
        buildCursorCondition([sortKey, documentTypeId], cursor),
      ),
    )
    .orderBy(sortKey, sql`${documentTypeId}`)
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => [row.sortKey, row.documentTypeId]);
  return { ...page, items: page.items.map((row) => omit(row, ['sortKey'])) };
}
