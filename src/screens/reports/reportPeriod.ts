import { range } from 'es-toolkit/math/range';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  addDaysToDate,
  formatDate,
  formatDateRange,
  formatFullDate,
  type LocalDate,
} from '../../utils/dates';
import { DAY_MS } from '../../utils/duration';
import { getPeriod, stepDate, type DateRange, type PeriodUnit } from '../../utils/periods';

export function getMonthPeriod(date: LocalDate): DateRange {
  return getPeriod(date, 'month', 0);
}

export function countPeriodDays({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listPeriodDates(period: DateRange): LocalDate[] {
  return range(countPeriodDays(period)).map((index) => addDaysToDate(period.from, index));
}

export function getPeriodUnit(period: DateRange): PeriodUnit | 'period' {
  if (isEqual(period, getMonthPeriod(period.from))) return 'month';
  return countPeriodDays(period) === 7 ? 'week' : 'period';
}

/** A month steps to the adjacent month. Any other period steps by its own length, which suits fortnightly pay. */
export function stepPeriod(period: DateRange, direction: -1 | 1): DateRange {
  if (getPeriodUnit(period) === 'month') return getMonthPeriod(stepDate(period.from, 'month', direction));
  const dayCount = direction * countPeriodDays(period);
  return { from: addDaysToDate(period.from, dayCount), to: addDaysToDate(period.to, dayCount) };
}

/** "June 2026", "1 – 7 June 2026" or "1 Apr 2026 – 31 Mar 2027". */
export function formatPeriod({ from, to }: DateRange): string {
  if (getPeriodUnit({ from, to }) === 'month') return formatDate(from, 'MMMM yyyy');
  if (from === to) return formatDate(from, 'd MMMM yyyy');
  return from.slice(0, 4) === to.slice(0, 4) || countPeriodDays({ from, to }) <= 31
    ? `${formatDateRange(from, to)} ${to.slice(0, 4)}`
    : `${formatFullDate(from)} – ${formatFullDate(to)}`;
}

export function isPeriodLocked(period: DateRange, lockedDates: LocalDate[]): boolean {
  return listPeriodDates(period).every((date) => lockedDates.includes(date));
}

export function describeLockState(period: DateRange, lockedDates: LocalDate[]): string {
  if (lockedDates.length === 0) return 'Not locked';
  return isPeriodLocked(period, lockedDates)
    ? 'Locked for payroll'
    : `${lockedDates.length} of ${countPeriodDays(period)} days locked`;
}
