import { UTCDate } from '@date-fns/utc';
import { range } from 'es-toolkit';
import { addDaysToDate, getWeekStart, type LocalDate } from './dates';

/** The first day of the month that lies `monthCount` months from `date`. */
export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  const day = new UTCDate(date);
  return new UTCDate(day.getFullYear(), day.getMonth() + monthCount, 1).toISOString().slice(0, 10);
}

/** The whole weeks that cover a month. */
export function listMonthWeeks(monthStart: LocalDate, weekStartsOn: number): LocalDate[][] {
  const weekStarts = range(6).map((index) =>
    addDaysToDate(getWeekStart(monthStart, weekStartsOn), 7 * index),
  );
  return weekStarts
    .filter((weekStart) => weekStart < addMonthsToDate(monthStart, 1))
    .map((weekStart) => range(7).map((index) => addDaysToDate(weekStart, index)));
}
