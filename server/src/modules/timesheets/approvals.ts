import { and, between, eq, exists, inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { timesheets } from '../../db/schema/timesheets.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { selectTimesheets } from './listTimesheets.js';
import { assertDatesUnlocked } from './periodLocks.js';
import { lockUsers } from './recalculateTimesheets.js';
import { buildReviewCondition, listReviewChanges, requireReviewableUser } from './reviewScope.js';
import type { ApprovalInput, ApprovalQuery } from './schemas.js';

export async function listTimesheetsByUser(context: UserContext, { from, to, cursor, limit }: ApprovalQuery) {
  const { db, currentUser } = context;
  const isInRange = between(timesheets.date, from, to);
  const rows = await db
    .select()
    .from(users)
    .where(
      and(
        eq(users.orgId, currentUser.orgId),
        await buildReviewCondition(context, users.id),
        exists(
          db
            .select()
            .from(timesheets)
            .where(and(eq(timesheets.userId, users.id), isInRange)),
        ),
        buildCursorCondition([users.normalizedName, users.id], cursor),
      ),
    )
    .orderBy(users.normalizedName, users.id)
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, (user) => [user.normalizedName, user.id]);
  const days = await selectTimesheets(
    context,
    and(
      isInRange,
      inArray(
        timesheets.userId,
        items.map((user) => user.id),
      ),
    ),
  );
  const daysByUser = groupBy(days, (day) => day.userId);
  return {
    items: items.map(({ id, displayName }) => ({
      userId: id,
      displayName,
      timesheets: daysByUser[id] ?? [],
    })),
    nextCursor,
  };
}

async function approveUserDays(
  context: UserContext,
  userId: string,
  days: ApprovalInput['days'],
): Promise<number> {
  const { orgId } = await requireReviewableUser(context, userId);
  const requestedDates = days.map((day) => day.date);
  await assertDatesUnlocked(context, orgId, requestedDates);

  const rows = await selectTimesheets(
    context,
    and(eq(timesheets.userId, userId), inArray(timesheets.date, requestedDates)),
  );
  const dates = rows
    .filter((row) => row.openExceptionKinds.length === 0 && !row.hasOpenSession)
    .filter((row) => days.some((day) => day.date === row.date && day.workedMin === row.workedMin))
    .map((row) => row.date);
  if (dates.length === 0) return 0;

  await context.db
    .update(timesheets)
    .set({ isApproved: true })
    .where(and(eq(timesheets.userId, userId), inArray(timesheets.date, dates)));
  await recordAuditEntry(context, {
    action: 'timesheet.approved',
    subjectId: userId,
    changes: listReviewChanges(context, userId, { from: dates[0], to: dates.at(-1), approvedDates: dates }),
  });
  return dates.length;
}

/** Skips a day that has an open exception or work session, or whose minutes differ from those the manager saw. */
export function approveTimesheets(context: UserContext, { days }: ApprovalInput) {
  return runInTransaction(context, async (context) => {
    const daysByUser = groupBy(days, (day) => day.userId);
    await lockUsers(context, inArray(users.id, Object.keys(daysByUser)));
    let approvedCount = 0;
    for (const [userId, userDays] of Object.entries(daysByUser))
      approvedCount += await approveUserDays(context, userId, userDays);
    return { approvedCount, skippedCount: days.length - approvedCount };
  });
}
