import { sumBy } from 'es-toolkit';
import { countMinutes, getLocalDate } from '../../utils/time.js';
import type { ScheduleWarning } from './scheduleSchemas.js';
import type { Shift } from './shiftQueries.js';
import { countPlannedMinutes, isOutsideEmployment, type EmploymentDates } from './shiftRules.js';

const MIN_REST_MIN = 11 * 60;

interface MemberWeek extends EmploymentDates {
  contractMin: number | null;
  isReadyToWork: boolean;
  /** The week's drafts and published shifts, earliest first. */
  shifts: Shift[];
  /** `shifts` together with those of the adjacent days. */
  surroundingShifts: Shift[];
}

function findShiftWarnings(week: MemberWeek, shift: Shift, timezone: string): ScheduleWarning[] {
  const subject = { shiftId: shift.id, date: getLocalDate(shift.start, timezone) };
  const previousShift = week.surroundingShifts.findLast((other) => other.start < shift.start);
  const nextShift = week.surroundingShifts.find((other) => other.start > shift.start);
  const restBeforeMin = previousShift ? countMinutes(previousShift.end, shift.start) : Infinity;
  const restAfterMin = nextShift ? countMinutes(shift.end, nextShift.start) : Infinity;

  const warnings: ScheduleWarning[] = [];
  if (restBeforeMin < MIN_REST_MIN)
    warnings.push({ ...subject, kind: 'short_rest_before', durationMin: restBeforeMin });
  // Within the week, the later shift already reports the gap.
  if (restAfterMin < MIN_REST_MIN && shift === week.shifts.at(-1))
    warnings.push({ ...subject, kind: 'short_rest_after', durationMin: restAfterMin });
  if (isOutsideEmployment(week, subject.date))
    warnings.push({ ...subject, kind: 'outside_employment', durationMin: null });
  return warnings;
}

export function findScheduleWarnings(week: MemberWeek, timezone: string): ScheduleWarning[] {
  const warnings = week.shifts.flatMap((shift) => findShiftWarnings(week, shift, timezone));
  // A zero-hours contract sets no limit.
  const excessMin = week.contractMin ? sumBy(week.shifts, countPlannedMinutes) - week.contractMin : 0;
  if (excessMin > 0)
    warnings.push({ kind: 'over_contract', shiftId: null, date: null, durationMin: excessMin });
  if (!week.isReadyToWork) warnings.push({ kind: 'not_ready', shiftId: null, date: null, durationMin: null });
  return warnings;
}
