import type { IconName } from '../../components/Icon';
import type { PillProps } from '../../components/Pill';
import type { EventType, RejectReason, Timesheet } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';

export const EVENT_TYPES: Record<EventType, { title: string; noun: string; icon: IconName; tone: Tone }> = {
  check_in: { title: 'Checked in', noun: 'check-in', icon: 'log-in-outline', tone: 'green' },
  break_start: { title: 'Break started', noun: 'break start', icon: 'cafe-outline', tone: 'amber' },
  break_end: { title: 'Break ended', noun: 'break end', icon: 'cafe-outline', tone: 'amber' },
  check_out: { title: 'Checked out', noun: 'check-out', icon: 'log-out-outline', tone: 'indigo' },
};

export const REJECT_REASON_TEXTS: Record<RejectReason | 'invalid_event', string> = {
  checkpoint_not_approved: 'This code is no longer approved.',
  duplicate: 'This was already recorded, so it counts once.',
  clock_skew: 'The phone’s clock was wrong.',
  period_locked: 'This day was already closed for payroll.',
  account_not_active: 'The account was signed out, not active or no longer allowed to check in.',
  invalid_event: 'The server could not read this entry.',
};

export function getTimesheetPill({
  status,
  hasOpenSession,
  openExceptionKinds,
}: Timesheet): PillProps & { tone: Tone } {
  if (status === 'locked') return { label: 'Locked', tone: 'neutral' };
  if (openExceptionKinds.length > 0) return { label: 'To review', tone: 'amber' };
  if (hasOpenSession) return { label: 'On shift', tone: 'sky' };
  return status === 'approved'
    ? { label: 'Approved', tone: 'green' }
    : { label: 'Not approved yet', tone: 'indigo' };
}

export function canApproveTimesheet({ status, hasOpenSession, openExceptionKinds }: Timesheet): boolean {
  return status === 'open' && !hasOpenSession && openExceptionKinds.length === 0;
}
