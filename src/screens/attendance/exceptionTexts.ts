import type { IconName } from '../../components/Icon';
import type { AttendanceException, ExceptionDecision, ExceptionKind } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { formatDuration } from '../../utils/duration';
import { EVENT_TYPES, REJECT_REASON_TEXTS } from './attendanceTexts';

export const EXCEPTION_KINDS: Record<ExceptionKind, { title: string; icon: IconName; tone: Tone }> = {
  rejected_event: { title: 'Scan not accepted', icon: 'close-circle-outline', tone: 'red' },
  unscheduled: { title: 'Unscheduled time', icon: 'calendar-clear-outline', tone: 'sky' },
  site_mismatch: { title: 'Different site', icon: 'location-outline', tone: 'sky' },
  missing_check_in: { title: 'Missing check-in', icon: 'log-in-outline', tone: 'amber' },
  missing_check_out: { title: 'Missing check-out', icon: 'log-out-outline', tone: 'amber' },
  excessive_break: { title: 'Long break', icon: 'cafe-outline', tone: 'amber' },
  absent: { title: 'Absent', icon: 'person-remove-outline', tone: 'red' },
  correction_conflict: { title: 'Recorded twice', icon: 'git-compare-outline', tone: 'pink' },
};

/** `detail` says what the decision does to the hours. */
export const DECISIONS: Record<ExceptionDecision, { label: string; detail: string }> = {
  count_event: { label: 'Count it', detail: 'It counts toward pay at the time shown' },
  exclude_event: { label: 'Leave it out', detail: 'It stays on record but does not count' },
  keep_time: { label: 'Keep the time', detail: 'The hours stay as recorded' },
  trim_to_shifts: { label: 'Remove the extra time', detail: 'Only time within a planned shift counts' },
  void_time: { label: 'Remove the time', detail: 'These entries stay on record but count 0 hours' },
  sick: { label: 'Sick', detail: 'Reported as a sick day, with no hours' },
  leave: { label: 'Leave', detail: 'Reported as leave, with no hours' },
  unexcused: { label: 'Unexcused', detail: 'Reported as unexcused, with no hours' },
  keep_correction: { label: 'Keep the correction', detail: 'The entered time counts, and the scan does not' },
  keep_scan: { label: 'Keep the scan', detail: 'The scanned time counts, and the entered one does not' },
  keep_both: { label: 'Keep both', detail: 'They are separate events, and both count' },
};

export function describeException(
  { kind, details }: AttendanceException,
  formatTime: (instant: string) => string,
): string {
  const [start, end, correctedTime] = [details.start, details.end, details.correctedTime].map(
    (instant) => instant && formatTime(instant),
  );
  const eventText = `${EVENT_TYPES[details.eventType ?? 'check_in'].title} at ${start}`;
  const sessionText = end ? `Worked ${start} – ${end}` : eventText;
  switch (kind) {
    case 'rejected_event':
      return `${eventText}${details.rejectReason === 'clock_skew' ? ' (adjusted)' : ''}. ${REJECT_REASON_TEXTS[details.rejectReason ?? 'invalid_event']}`;
    case 'unscheduled':
      return `${sessionText}, starting outside a planned shift.`;
    case 'site_mismatch':
      return `${sessionText}, with a scan at another site than planned.`;
    case 'missing_check_in':
      return `${eventText} with no accepted check-in, so it counts 0 hours.`;
    case 'missing_check_out':
      return end
        ? `${eventText} and out at ${end}, much later than expected. It counts 0 hours for now.`
        : `${eventText} with no accepted check-out, so it counts 0 hours.`;
    case 'excessive_break':
      return `Breaks add up to ${formatDuration(details.breakMin ?? 0)}, over an hour more than planned.`;
    case 'absent':
      return `No time was recorded for the shift ${start} – ${end}.`;
    case 'correction_conflict':
      return `${eventText} by phone, but ${correctedTime} was entered by hand and counts for now.`;
  }
}
