import { TZDate, tzOffset } from '@date-fns/tz';
import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { DAY_MS, MINUTE_MS } from './duration';

/** A calendar date as `YYYY-MM-DD`. The phone's time zone never applies to it. */
export type LocalDate = string;

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

export function formatInstant(instant: Instant, timezone: string, pattern: string): string {
  const date = new Date(instant);
  return format(new UTCDate(date.getTime() + tzOffset(timezone, date) * MINUTE_MS), pattern);
}

export function getLocalDate(instant: Instant, timezone: string): LocalDate {
  return formatInstant(instant, timezone, 'yyyy-MM-dd');
}

/** The ISO instant of the wall-clock `time` (`HH:mm`) on `date` in `timezone`. */
export function buildInstant(date: LocalDate, time: string, timezone: string): string {
  const day = new UTCDate(date);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(
    new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes, timezone).getTime(),
  ).toISOString();
}

/** "Tue 12 Jan" by default. */
export function formatDate(date: LocalDate, pattern = 'EEE d MMM'): string {
  return format(new UTCDate(date), pattern);
}

export function formatDateRange(from: LocalDate, to: LocalDate): string {
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return isSameMonth
    ? `${formatDate(from, 'd')} – ${formatDate(to, 'd MMMM')}`
    : `${formatDate(from, 'd MMM')} – ${formatDate(to, 'd MMM')}`;
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addDaysToDate(today, 1)) return 'Tomorrow';
  return date === addDaysToDate(today, -1) ? 'Yesterday' : formatDate(date);
}

export function getWeekStart(date: LocalDate, weekStartsOn: number): LocalDate {
  return addDaysToDate(date, -((new Date(date).getUTCDay() - weekStartsOn + 7) % 7));
}

/** "3 Mar 2025", or empty for null. */
export function formatFullDate(date: LocalDate | null): string {
  return date ? formatDate(date, 'd MMM yyyy') : '';
}

/** For use inside a sentence: "today", "31 Jan", or "3 Sep 2025" in another year. */
export function formatInlineDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'today';
  if (date === addDaysToDate(today, -1)) return 'yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'd MMM yyyy');
}

export function describeDueDate(dueDate: LocalDate, today: LocalDate): string {
  if (dueDate === today) return 'Due today';
  if (dueDate === addDaysToDate(today, 1)) return 'Due tomorrow';
  return `${dueDate < today ? 'Was due' : 'Due'} ${formatDate(dueDate)}`;
}
