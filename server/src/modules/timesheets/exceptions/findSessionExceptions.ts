import type { WorkSession } from '../buildWorkSessions.js';
import type { ClockEvent } from '../pairEvents.js';
import { buildTrimChanges } from './buildTrimChanges.js';
import { buildRetimeChange, buildVoidChange, type DerivedException } from './derivedException.js';

function hasSiteMismatch({ shift, overlappedShifts, events }: WorkSession): boolean {
  // Back-to-back shifts can end at another site than they began.
  const isExpectedSite = ({ siteId, type }: ClockEvent) =>
    siteId === null ||
    siteId === shift?.siteId ||
    (type === 'check_out' && overlappedShifts.some((other) => other.siteId === siteId));
  return shift !== null && !events.every(isExpectedSite);
}

function describeSession({ id, date, checkInAt, checkOutAt }: WorkSession) {
  const details = { start: checkInAt.toISOString(), ...(checkOutAt && { end: checkOutAt.toISOString() }) };
  return { subjectId: id, date, details };
}

export function findSessionExceptions(session: WorkSession): DerivedException[] {
  const { status, matchedShift, events, checkIn } = session;
  // Voiding a running session would leave the person unable to check out.
  const isRunning = status === 'open';
  const voidOption = isRunning ? null : { void_time: events.map(buildVoidChange) };
  const exceptions: DerivedException[] = [];

  // A manager who enters a check-in has already decided to keep its time.
  if (!matchedShift && !checkIn.isCorrected) {
    const canTrim = !isRunning || session.overlappedShifts.length > 0;
    exceptions.push({
      kind: 'unscheduled',
      options: { keep_time: [], ...(canTrim && { trim_to_shifts: buildTrimChanges(session) }) },
      ...describeSession(session),
    });
  }
  if (hasSiteMismatch(session))
    exceptions.push({
      kind: 'site_mismatch',
      options: { keep_time: [], ...voidOption },
      ...describeSession(session),
    });
  if (status === 'unfinished' || status === 'closed_after_deadline') {
    const checkOut = events.find((event) => event.type === 'check_out');
    exceptions.push({
      kind: 'missing_check_out',
      options: { ...(checkOut && { count_event: [buildRetimeChange(checkOut)] }), ...voidOption },
      ...describeSession(session),
    });
  }
  return exceptions;
}
