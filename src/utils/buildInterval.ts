import { addDaysToDate, buildInstant, type LocalDate } from './dates';

/** The instants of two `HH:mm` times from `date`. An `endTime` that is not after `startTime` falls on the next day. */
export function buildInterval(
  date: LocalDate,
  { startTime, endTime }: { startTime: string; endTime: string },
  timezone: string,
) {
  return {
    start: buildInstant(date, startTime, timezone),
    end: buildInstant(endTime > startTime ? date : addDaysToDate(date, 1), endTime, timezone),
  };
}
