import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { range } from 'es-toolkit/math/range';
import { addDaysToDate, getWeekStart, type LocalDate } from './dates';

export type PeriodUnit = 'week' | 'month';

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function stepDate(date: LocalDate, unit: PeriodUnit, direction: -1 | 1): LocalDate {
  if (unit === 'week') return addDaysToDate(date, direction * 7);
  return addMonths(date, direction, { in: utc }).toISOString().slice(0, 10);
}

/** The first day of the month that lies `monthOffset` months from `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  return `${addMonths(date, monthOffset, { in: utc }).toISOString().slice(0, 7)}-01`;
}

export function expandToWeeks({ from, to }: DateRange, weekStartsOn: number): DateRange {
  return { from: getWeekStart(from, weekStartsOn), to: addDaysToDate(getWeekStart(to, weekStartsOn), 6) };
}

export function getPeriod(date: LocalDate, unit: PeriodUnit, weekStartsOn: number): DateRange {
  if (unit === 'week') return expandToWeeks({ from: date, to: date }, weekStartsOn);
  return { from: getMonthStart(date), to: addDaysToDate(getMonthStart(date, 1), -1) };
}

export function listWeekDates(from: LocalDate): LocalDate[] {
  return range(7).map((dayIndex) => addDaysToDate(from, dayIndex));
}

export function listWeekStarts({ from, to }: DateRange, weekStartsOn: number): LocalDate[] {
  const weekStarts = [];
  for (let date = getWeekStart(from, weekStartsOn); date <= to; date = addDaysToDate(date, 7))
    weekStarts.push(date);
  return weekStarts;
}

/** The whole weeks that cover a month. */
export function listMonthWeeks(monthStart: LocalDate, weekStartsOn: number): LocalDate[][] {
  return listWeekStarts(getPeriod(monthStart, 'month', weekStartsOn), weekStartsOn).map(listWeekDates);
}
