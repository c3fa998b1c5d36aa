import { useTimeFormat } from '../../../auth/useTimeFormat';
import type { Instant } from '../../../utils/dates';
import { formatFullDate } from '../../hr/recordFields';

/** Includes the year, because a run is kept as a record. */
export function useTimestampFormat() {
  const { getDate, formatTime } = useTimeFormat();
  return (instant: Instant) => `${formatFullDate(getDate(instant))}, ${formatTime(instant)}`;
}
