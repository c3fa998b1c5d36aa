import { useTimeFormat } from '../../auth/useTimeFormat';
import { formatFullDate, type Instant } from '../../utils/dates';

/** Includes the year, for records that are kept for years. */
export function useTimestampFormat() {
  const { getDate, formatTime } = useTimeFormat();
  return (instant: Instant) => `${formatFullDate(getDate(instant))}, ${formatTime(instant)}`;
}
