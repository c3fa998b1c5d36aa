import { useTimeFormat } from '../../auth/useTimeFormat';
import type { Instant } from '../../utils/dates';
import { formatFullDate } from './recordFields';

/** Includes the year, for records that are kept for years. */
export function useTimestampFormat() {
  const { getDate, formatTime } = useTimeFormat();
  return (instant: Instant) => `${formatFullDate(getDate(instant))}, ${formatTime(instant)}`;
}
