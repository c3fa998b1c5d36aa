import { and, between, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { timesheets } from '../../db/schema/timesheets.js';
import { addDaysToDate, countMinutes } from '../../utils/time.js';
import { listOwnPublishedShifts } from '../shifts/shiftQueries.js';
import { getPolicyDate, getWeekStart } from '../timesheets/policyCalendar.js';
import { loadPolicies } from '../timesheets/policyQueries.js';

export async function getWeekSummary(context: UserContext) {
  const { db, now, currentUser } = context;
  const policies = await loadPolicies(context, currentUser.orgId);
  const from = getWeekStart(policies, getPolicyDate(policies, now));
  const to = addDaysToDate(from, 6);
  const shifts = await listOwnPublishedShifts(context, from, to);
  const days = await db
    .select()
    .from(timesheets)
    .where(and(eq(timesheets.userId, currentUser.id), between(timesheets.date, from, to)));
  return {
    workedMin: sumBy(days, (day) => day.workedMin),
    plannedMin: sumBy(shifts, (shift) => countMinutes(shift.start, shift.end) - shift.unpaidBreakMin),
  };
}
