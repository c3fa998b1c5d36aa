import { and, eq, not, or, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { attendanceExceptions } from '../../db/schema/timesheets.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { buildLockedCondition } from '../timesheets/periodLocks.js';
import { buildReviewCondition } from '../timesheets/reviewScope.js';
import type { ReviewQuery } from './correctionSchemas.js';

const { id, orgId, userId, date, kind, status, details, availableDecisions, decision } = attendanceExceptions;

export function selectExceptions({ db, currentUser }: UserContext, condition: SQL | undefined) {
  return db
    .select({
      id,
      userId,
      displayName: users.displayName,
      date,
      kind,
      status,
      details,
      availableDecisions,
      decision,
    })
    .from(attendanceExceptions)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(orgId, currentUser.orgId), condition))
    .orderBy(date, id);
}

/** In a locked day only a rejected event can be decided, by excluding it. */
async function buildDecidableCondition(context: UserContext) {
  return and(
    eq(orgId, context.currentUser.orgId),
    eq(status, 'open'),
    await buildReviewCondition(context, userId),
    or(eq(kind, 'rejected_event'), not(buildLockedCondition(attendanceExceptions))),
  );
}

export async function listOpenExceptions(context: UserContext, { cursor, limit }: ReviewQuery) {
  const rows = await selectExceptions(
    context,
    and(await buildDecidableCondition(context), buildCursorCondition([date, id], cursor)),
  ).limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.date, row.id]);
}

export async function countOpenExceptions(context: UserContext): Promise<number> {
  return context.db.$count(attendanceExceptions, await buildDecidableCondition(context));
}
