import { and, inArray } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { shifts } from '../../db/schema/shifts.js';
import { addDaysToDate, getStartOfDate, type LocalDate } from '../../utils/time.js';
import type { Member } from './scheduleMembers.js';
import { buildStartDateCondition, selectShifts, type Shift } from './shiftQueries.js';

/** Covers a 24-hour shift plus the minimum rest. */
const MARGIN_DAY_COUNT = 2;

export type MemberWeek = Awaited<ReturnType<typeof loadMemberWeeks>>[number];

/** Adds each member's shifts for the seven days that begin with `from`. */
export async function loadMemberWeeks(context: UserContext, members: Member[], from: LocalDate) {
  const { timezone } = context.currentUser;
  const memberIds = members.map((member) => member.id);
  const rows = await selectShifts(
    context,
    and(
      inArray(shifts.userId, memberIds),
      buildStartDateCondition(
        addDaysToDate(from, -MARGIN_DAY_COUNT),
        addDaysToDate(from, 6 + MARGIN_DAY_COUNT),
        timezone,
      ),
    ),
  );
  const shiftsByUserId = groupBy(rows, (shift) => shift.userId);
  const weekStart = getStartOfDate(from, timezone);
  const weekEnd = getStartOfDate(addDaysToDate(from, 7), timezone);
  const isInWeek = (shift: Shift) => shift.start >= weekStart && shift.start < weekEnd;

  return members.map((member) => {
    const memberShifts = shiftsByUserId[member.id] ?? [];
    const surroundingShifts = memberShifts.filter((shift) => shift.status !== 'cancelled');
    return {
      ...member,
      surroundingShifts,
      shifts: surroundingShifts.filter(isInWeek),
      pendingChangeCount: memberShifts.filter((shift) => isInWeek(shift) && shift.pendingChange).length,
    };
  });
}
