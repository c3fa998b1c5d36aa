import { useTimeFormat } from '../../auth/useTimeFormat';
import type { Shift } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { getStartTimeTone } from './shiftDisplay';

type Interval = Pick<Shift, 'start' | 'end'>;

export type ShiftFormat = ReturnType<typeof useShiftFormat>;

export function useShiftFormat() {
  const timeFormat = useTimeFormat();
  const { formatTimeRange, getDate, getWallClockTime } = timeFormat;
  // A shift that ends at midnight stays within its day.
  const isOvernight = ({ start, end }: Interval) => getDate(start) !== getDate(Date.parse(end) - 1);
  return {
    ...timeFormat,
    isOvernight,
    /** "07:00 – 15:30" or "22:00 – 06:30 Sun". */
    formatShiftTimes: (shift: Interval) =>
      formatTimeRange(shift.start, shift.end) +
      (isOvernight(shift) ? ` ${formatDate(getDate(shift.end), 'EEE')}` : ''),
    /** "Tue 12 Jan, 07:00 – 15:30". */
    formatShift: ({ start, end }: Interval) =>
      `${formatDate(getDate(start))}, ${formatTimeRange(start, end)}`,
    getShiftTone: ({ start }: Interval) => getStartTimeTone(getWallClockTime(start)),
  };
}
