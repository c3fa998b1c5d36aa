import { TZDate, tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date as `YYYY-MM-DD`. These sort and compare as strings. */
export type LocalDate = string;

function formatUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addMs(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

function getWallClockMs(instant: Date, timezone: string): number {
  return instant.getTime() + tzOffset(timezone, instant) * MINUTE_MS;
}

export function getLocalDate(instant: Date, timezone: string): LocalDate {
  return formatUtcDate(getWallClockMs(instant, timezone));
}

/** The time of day as `HH:mm`. */
export function getLocalTime(instant: Date, timezone: string): string {
  return new Date(getWallClockMs(instant, timezone)).toISOString().slice(11, 16);
}

export function getStartOfDate(date: LocalDate, timezone: string): Date {
  const utcDate = new Date(date);
  return new Date(
    new TZDate(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate(), timezone).getTime(),
  );
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Truncates both instants to the minute first, so the result agrees with the times on screen. */
export function countMinutes(start: Date, end: Date): number {
  return Math.floor(end.getTime() / MINUTE_MS) - Math.floor(start.getTime() / MINUTE_MS);
}

export function listDates(from: LocalDate, to: LocalDate): LocalDate[] {
  const dayCount = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(from, index));
}
