import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { inArray } from 'drizzle-orm';
import { keyBy, pick } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { insertRows } from '../../db/insertRows.js';
import { users } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { addDaysToDate, getLocalDate } from '../../utils/time.js';
import { getSite } from '../organization/sites.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { loadMemberWeeks, type MemberWeek } from './loadMemberWeeks.js';
import { listWeekMembers } from './scheduleMembers.js';
import type { SkipReason, WeekCopyInput } from './scheduleSchemas.js';
import type { ShiftInput } from './schemas.js';
import type { Shift } from './shiftQueries.js';
import { findDurationError, isOutsideEmployment } from './shiftRules.js';

const NEW_DRAFT_VALUES = {
  status: 'draft',
  version: 1,
  pendingChange: null,
  previousStart: null,
  previousEnd: null,
} as const;

/** Adds calendar days in `timezone`, so the wall-clock times survive a clock change. */
function buildCopy(shift: Shift, timezone: string) {
  const addWeek = (instant: Date) => new Date(addWeeks(instant, 1, { in: tz(timezone) }).getTime());
  return {
    ...pick(shift, ['userId', 'siteId', 'unpaidBreakMin', 'jobRole', 'note']),
    start: addWeek(shift.start),
    end: addWeek(shift.end),
  };
}

function findSkipReason(
  targetWeek: MemberWeek,
  earlierCopies: ShiftInput[],
  copy: ShiftInput,
  timezone: string,
): SkipReason | null {
  if (!targetWeek.isActive) return 'user_inactive';
  if (isOutsideEmployment(targetWeek, getLocalDate(copy.start, timezone))) return 'outside_employment';
  if (findDurationError(copy)) return 'invalid_duration';
  const otherShifts = [...targetWeek.surroundingShifts, ...earlierCopies];
  return otherShifts.some((other) => areIntervalsOverlapping(other, copy)) ? 'overlap' : null;
}

function planMemberCopies(targetWeek: MemberWeek, sourceShifts: Shift[], timezone: string) {
  const copies: ReturnType<typeof buildCopy>[] = [];
  const skippedShifts = [];
  for (const shift of sourceShifts) {
    const copy = buildCopy(shift, timezone);
    const reason = findSkipReason(targetWeek, copies, copy, timezone);
    if (reason)
      skippedShifts.push({
        sourceShiftId: shift.id,
        displayName: targetWeek.displayName,
        start: copy.start,
        end: copy.end,
        reason,
      });
    else copies.push(copy);
  }
  return { copies, skippedShifts };
}

/** Copies the seven days before `from` as drafts. A repeated request skips every shift as an overlap. */
export function copyPreviousWeek(context: UserContext, { siteId, ...filter }: WeekCopyInput) {
  return runInTransaction(context, async (context) => {
    const { orgId, timezone } = context.currentUser;
    if (siteId) await getSite(context, siteId);
    const sourceFrom = addDaysToDate(filter.from, -7);
    const { members } = await listWeekMembers(context, { ...filter, from: sourceFrom });
    const memberIds = members.map((member) => member.id);
    await lockUsers(context, inArray(users.id, memberIds));

    const sourceWeeks = keyBy(await loadMemberWeeks(context, members, sourceFrom), (week) => week.id);
    const targetWeeks = await loadMemberWeeks(context, members, filter.from);
    const plans = targetWeeks.map((week) => {
      const sourceShifts = sourceWeeks[week.id]?.shifts.filter((shift) => !siteId || shift.siteId === siteId);
      return planMemberCopies(week, sourceShifts ?? [], timezone);
    });
    const rows = plans
      .flatMap((plan) => plan.copies)
      .map((copy) => ({ ...copy, ...NEW_DRAFT_VALUES, id: randomUUID(), orgId, updatedAt: context.now }));
    await insertRows(context.db, shifts, rows);
    return { createdCount: rows.length, skippedShifts: plans.flatMap((plan) => plan.skippedShifts) };
  });
}
