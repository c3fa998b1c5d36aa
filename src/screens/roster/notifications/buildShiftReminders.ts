import type { ScheduledNotification } from '../../../device/Notifier';
import type { ClockShift, ClockSnapshot, OpenSession } from '../../../services/generated/api';
import { HOUR_MS, MINUTE_MS } from '../../../utils/duration';
import type { NotificationSubject } from '../../inbox/notificationSubjects';
import { describeShiftAssignment } from '../shiftDisplay';

const START_REMINDER_LEAD_MS = HOUR_MS;
const CHECK_OUT_REMINDER_DELAY_MS = 15 * MINUTE_MS;

/** iOS keeps at most 64 scheduled notifications. */
const MAX_REMINDER_COUNT = 50;

function buildSubject(shiftId: string): NotificationSubject {
  return { subjectType: 'shift', subjectId: shiftId, subjectDate: null };
}

function buildStartReminder(shift: ClockShift): ScheduledNotification {
  return {
    id: `shift-start-${shift.id}`,
    title: 'Your shift starts in an hour',
    body: describeShiftAssignment(shift),
    data: buildSubject(shift.id),
    triggerAtMs: Date.parse(shift.start) - START_REMINDER_LEAD_MS,
  };
}

function buildCheckOutReminder(shift: ClockShift): ScheduledNotification {
  return {
    id: `shift-end-${shift.id}`,
    title: 'You are still checked in',
    body: 'Your shift has ended. Remember to check out when you leave.',
    data: buildSubject(shift.id),
    triggerAtMs: Date.parse(shift.end) + CHECK_OUT_REMINDER_DELAY_MS,
  };
}

export function buildShiftReminders(
  { shifts }: ClockSnapshot,
  session: OpenSession | null,
  nowMs: number,
): ScheduledNotification[] {
  // An early check-in has no shiftId, and continues into the first shift that it overlaps.
  const currentShift =
    session &&
    shifts.find((shift) =>
      session.shiftId
        ? shift.id === session.shiftId
        : shift.end > session.checkInAt && shift.end < session.deadline,
    );
  // Back-to-back shifts share a deadline.
  const isInSession = (shift: ClockShift) => shift.checkOutDeadline === currentShift?.checkOutDeadline;
  const reminders = [
    ...shifts.filter(isInSession).slice(-1).map(buildCheckOutReminder),
    ...shifts.filter((shift) => !isInSession(shift)).map(buildStartReminder),
  ];
  return reminders.filter((reminder) => reminder.triggerAtMs > nowMs).slice(0, MAX_REMINDER_COUNT);
}
