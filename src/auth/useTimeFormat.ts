import { useCalendars } from 'expo-localization';
import { buildInstant, type LocalDate, formatInstant, getLocalDate, type Instant } from '../utils/dates';
import { useCurrentUser } from './AuthContext';

/** Formatters for the organization's time zone and the phone's 12- or 24-hour setting. */
export function useTimeFormat() {
  const { timezone } = useCurrentUser().organization;
  const [calendar] = useCalendars();
  const timePattern = calendar.uses24hourClock === false ? 'h:mm\u00a0aaa' : 'HH:mm';
  const formatTime = (instant: Instant) => formatInstant(instant, timezone, timePattern);
  return {
    formatTime,
    formatTimeRange: (start: Instant, end: Instant) => `${formatTime(start)} – ${formatTime(end)}`,
    formatDateTime: (instant: Instant) => formatInstant(instant, timezone, `EEE d MMM, ${timePattern}`),
    formatWallClockTime: (time: string) => formatInstant(`2000-01-01T${time}Z`, 'UTC', timePattern),
    /** `HH:mm`, the value of a TimeField. */
    getWallClockTime: (instant: Instant) => formatInstant(instant, timezone, 'HH:mm'),
    buildInstant: (date: LocalDate, time: string) => buildInstant(date, time, timezone),
    getDate: (instant: Instant) => getLocalDate(instant, timezone),
  };
}
