import { and, eq, inArray, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { buildScopeCondition } from '../../http/scope.js';
import { buildDocumentStateQuery, type DocumentStateQuery } from './buildDocumentStateQuery.js';
import type { DocumentProblemCounts, DocumentStatus } from './schemas.js';

function buildCountColumn(column: SQL.Aliased, value: DocumentStatus) {
  return sql<number>`count(*) filter (where ${column} = ${value})::int`;
}

function buildProblemCountColumns({ problem }: DocumentStateQuery) {
  return {
    pendingReviewCount: buildCountColumn(problem, 'pending_review'),
    missingCount: buildCountColumn(problem, 'missing'),
    expiringCount: buildCountColumn(problem, 'expiring'),
    expiredCount: buildCountColumn(problem, 'expired'),
  };
}

/** Totals over everyone that the current user's `hr.view` reaches. */
export async function countDocumentProblems(context: UserContext): Promise<DocumentProblemCounts> {
  const state = buildDocumentStateQuery(
    context,
    buildScopeCondition(context.currentUser, 'hr.view', users.id),
  );
  return getSingleRow(
    await context.db.select(buildProblemCountColumns(state)).from(state).where(isNotNull(state.problem)),
  );
}

/** Omits users without a problem. The caller has authorized `userIds`. */
export async function countDocumentProblemsByUser(
  context: UserContext,
  userIds: string[],
): Promise<Map<string, DocumentProblemCounts>> {
  const state = buildDocumentStateQuery(context, inArray(users.id, userIds));
  const rows = await context.db
    .select({ userId: state.userId, ...buildProblemCountColumns(state) })
    .from(state)
    .where(isNotNull(state.problem))
    .groupBy(sql`${state.userId}`);
  return new Map(rows.map(({ userId, ...counts }) => [userId, counts]));
}

/** The current user's documents that wait for an upload from them. */
export async function countOwnDocumentProblems(context: UserContext) {
  const state = buildDocumentStateQuery(context, eq(users.id, context.currentUser.id));
  const rows = await context.db
    .select({
      rejectedCount: buildCountColumn(state.status, 'rejected'),
      missingCount: buildCountColumn(state.status, 'missing'),
      expiringCount: buildCountColumn(state.status, 'expiring'),
      expiredCount: buildCountColumn(state.status, 'expired'),
    })
    .from(state)
    .where(
      and(
        state.isVisibleToEmployee,
        not(state.isArchived),
        sql`(${state.isRequired} or ${state.status} <> 'missing')`,
      ),
    );
  return getSingleRow(rows);
}
