import type { ScheduleMember, Shift } from '../../services/generated/api';
import { buildInterval } from '../../utils/buildInterval';
import type { LocalDate } from '../../utils/dates';
import { listWeekDates } from '../../utils/periods';

/** Has its bounds as ISO instants, so that grouping a week's shifts needs no time zone lookup per shift. */
export interface ScheduleDay {
  date: LocalDate;
  start: string;
  end: string;
}

export interface ScheduleCell {
  member: ScheduleMember;
  day: ScheduleDay;
}

export function listScheduleDays(from: LocalDate, timezone: string): ScheduleDay[] {
  return listWeekDates(from).map((date) => ({
    date,
    ...buildInterval(date, { startTime: '00:00', endTime: '00:00' }, timezone),
  }));
}

export function listCellShifts({ member, day }: ScheduleCell): Shift[] {
  return member.shifts.filter((shift) => shift.start >= day.start && shift.start < day.end);
}

export function matchesSite(shift: Shift, siteId: string | undefined): boolean {
  return siteId === undefined || shift.siteId === siteId;
}

export function listDrafts(member: ScheduleMember, siteId: string | undefined): Shift[] {
  return member.shifts.filter((shift) => shift.status === 'draft' && matchesSite(shift, siteId));
}
