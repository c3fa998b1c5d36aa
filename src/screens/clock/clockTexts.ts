import type { PillProps } from '../../components/Pill';
import type { ClockStatus } from '../../offline/clockState';
import type { RecordError } from '../../offline/TimeClock';
import type { ClockShift } from '../../services/generated/api';
import { countMinutes, formatDuration } from '../../utils/duration';
import type { ScanEventType } from '../routes';

export const SCAN_TITLES: Record<ScanEventType, string> = { check_in: 'Check in', check_out: 'Check out' };

export const CLOCK_STATUS_PILLS: Record<ClockStatus, PillProps> = {
  off: { label: 'Off shift', tone: 'neutral' },
  on_shift: { label: 'On shift', tone: 'green' },
  on_break: { label: 'On break', tone: 'sky' },
};

export const RECORD_ERROR_TEXTS: Record<RecordError, { title: string; message: string }> = {
  not_approved: {
    title: 'This code is not approved',
    message: 'Use the code or tag posted at your site, or ask your manager.',
  },
  already_checked_in: {
    title: 'You are already checked in',
    message: 'Check out first to start a new shift.',
  },
  not_checked_in: { title: 'You are not checked in', message: 'Check in first.' },
  break_open: { title: 'End your break first', message: 'You are still on a break.' },
  no_open_break: { title: 'You are not on a break', message: 'Start a break first.' },
  not_loaded: {
    title: 'Connect to the internet once',
    message: 'This phone has not downloaded your workplace’s codes yet.',
  },
  storage_failed: {
    title: 'Not recorded: this phone could not save it',
    message: 'Free some storage space and try again.',
  },
};

/** Null for a shift that is more than a day away. */
export function describeShiftStart(shift: ClockShift, nowMs: number): string | null {
  const remainingMin = countMinutes(nowMs, shift.start);
  if (remainingMin >= 24 * 60) return null;
  if (remainingMin === 0) return 'Starts now';
  return remainingMin > 0
    ? `Starts in ${formatDuration(remainingMin)}`
    : `Started ${formatDuration(-remainingMin)} ago`;
}

export function describeShiftEnd(shift: ClockShift, nowMs: number): string {
  const remainingMin = countMinutes(nowMs, shift.end);
  if (remainingMin === 0) return 'Ends now';
  return remainingMin > 0
    ? `Ends in ${formatDuration(remainingMin)}`
    : `Ended ${formatDuration(-remainingMin)} ago`;
}
