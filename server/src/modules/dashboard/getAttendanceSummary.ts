import { z } from '@hono/zod-openapi';
import { and, between, count, eq, min, not } from 'drizzle-orm';
import { getToday, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { timesheets } from '../../db/schema/timesheets.js';
import { addDaysToDate, getLocalDate } from '../../utils/time.js';
import { countPendingRequests } from '../attendance/correctionRequests.js';
import { countOpenExceptions } from '../attendance/exceptionQueries.js';
import { countMonitorRows } from '../attendance/getMonitor.js';
import { loadMonitorRows } from '../attendance/loadMonitorRows.js';
import { buildLockedCondition } from '../timesheets/periodLocks.js';
import { buildReviewCondition } from '../timesheets/reviewScope.js';

/** Covers the current and the previous payroll month. */
const APPROVAL_LOOKBACK_DAY_COUNT = 62;

export const ReviewSummarySchema = z
  .object({
    openExceptionCount: z.int(),
    pendingRequestCount: z.int(),
    unapprovedDayCount: z.int(),
    firstUnapprovedDate: z.iso.date().nullable(),
  })
  .openapi('ReviewSummary');

export async function getMonitorCounts(context: UserContext) {
  return countMonitorRows(await loadMonitorRows(context, getToday(context)));
}

export async function getReviewSummary(context: UserContext) {
  const { db, now, currentUser } = context;
  const today = getLocalDate(now, currentUser.timezone);
  const rows = await db
    .select({ unapprovedDayCount: count(), firstUnapprovedDate: min(timesheets.date) })
    .from(timesheets)
    .where(
      and(
        eq(timesheets.orgId, currentUser.orgId),
        between(
          timesheets.date,
          addDaysToDate(today, -APPROVAL_LOOKBACK_DAY_COUNT),
          addDaysToDate(today, -1),
        ),
        not(timesheets.isApproved),
        not(buildLockedCondition(timesheets)),
        await buildReviewCondition(context, timesheets.userId),
      ),
    );
  return {
    ...getSingleRow(rows),
    openExceptionCount: await countOpenExceptions(context),
    pendingRequestCount: await countPendingRequests(context),
  };
}
