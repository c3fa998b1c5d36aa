import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { addDaysToDate, getWeekStart, type LocalDate } from '../../utils/dates';

export type PeriodUnit = 'week' | 'month';

export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function stepDate(date: LocalDate, unit: PeriodUnit, direction: -1 | 1): LocalDate {
  if (unit === 'week') return addDaysToDate(date, direction * 7);
  return addMonths(date, direction, { in: utc }).toISOString().slice(0, 10);
}

export function expandToWeeks({ from, to }: DateRange, weekStartsOn: number): DateRange {
  return { from: getWeekStart(from, weekStartsOn), to: addDaysToDate(getWeekStart(to, weekStartsOn), 6) };
}

export function getPeriod(date: LocalDate, unit: PeriodUnit, weekStartsOn: number): DateRange {
  if (unit === 'week') return expandToWeeks({ from: date, to: date }, weekStartsOn);
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDaysToDate(stepDate(from, 'month', 1), -1) };
}
