export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const padNumber = (value: number) => String(value).padStart(2, '0');

/** "9h 48m", "8h" or "30m". */
export function formatDuration(totalMin: number): string {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${padNumber(minutes)}m`;
}

/** "9h48", for calendar cells. */
export function formatCompactDuration(totalMin: number): string {
  return `${Math.floor(totalMin / 60)}h${padNumber(totalMin % 60)}`;
}

/** "5:12:40". */
export function formatTimer(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(seconds / 3600)}:${padNumber(Math.floor(seconds / 60) % 60)}:${padNumber(seconds % 60)}`;
}

/** Truncates both instants to the minute first, so the result agrees with the times on screen. */
export function countMinutes(start: string | number, end: string | number): number {
  const getEpochMinute = (instant: string | number) => Math.floor(new Date(instant).getTime() / MINUTE_MS);
  return getEpochMinute(end) - getEpochMinute(start);
}
