import { formatDate } from '../../utils/formatDate.js';
import { getLocalDate, getLocalTime } from '../../utils/time.js';
import type { UserNotification } from '../notifications/notifyUsers.js';
import type { Shift } from './shiftQueries.js';

const MAX_LISTED_SHIFT_COUNT = 14;

/** One user's shifts, earliest first. */
export type UserShifts = [Shift, ...Shift[]];

function formatDay(instant: Date, timezone: string): string {
  return formatDate(getLocalDate(instant, timezone));
}

function describeShift({ start, end, siteName, jobRole }: Shift, timezone: string): string {
  const times = [start, end].map((instant) => getLocalTime(instant, timezone)).join(' – ');
  return [`${formatDay(start, timezone)}, ${times}`, siteName, jobRole].filter(Boolean).join(' · ');
}

/** Opens the shift if there is one, and otherwise the roster. */
function buildListNotification(title: string, shifts: UserShifts, timezone: string): UserNotification {
  const lines = shifts.slice(0, MAX_LISTED_SHIFT_COUNT).map((shift) => describeShift(shift, timezone));
  if (shifts.length > lines.length) lines.push(`and ${shifts.length - lines.length} more`);
  const content = { userId: shifts[0].userId, title, body: lines.join('\n') };
  return shifts.length === 1
    ? { ...content, subjectType: 'shift', subjectId: shifts[0].id }
    : { ...content, subjectType: 'roster', subjectDate: getLocalDate(shifts[0].start, timezone) };
}

export function buildPublicationNotification(shifts: UserShifts, timezone: string): UserNotification {
  const title = shifts.length === 1 ? 'You have a new shift' : `You have ${shifts.length} new shifts`;
  return buildListNotification(title, shifts, timezone);
}

export function buildCancellationNotification(shifts: UserShifts, timezone: string): UserNotification {
  const title =
    shifts.length === 1 ? 'Your shift was cancelled' : `${shifts.length} of your shifts were cancelled`;
  return buildListNotification(title, shifts, timezone);
}

export function buildEditNotification(oldShift: Shift, newShift: Shift, timezone: string): UserNotification {
  const oldText = describeShift(oldShift, timezone);
  const newText = describeShift(newShift, timezone);
  const lines = oldText === newText ? [newText] : [`Now: ${newText}`, `Was: ${oldText}`];
  if (newShift.unpaidBreakMin !== oldShift.unpaidBreakMin)
    lines.push(`Unpaid break: ${newShift.unpaidBreakMin}m, was ${oldShift.unpaidBreakMin}m`);
  if (newShift.note !== oldShift.note)
    lines.push(newShift.note ? `Note: ${newShift.note}` : 'The note was removed.');
  return {
    userId: newShift.userId,
    title: `Your shift on ${formatDay(oldShift.start, timezone)} changed`,
    body: lines.join('\n'),
    subjectType: 'shift',
    subjectId: newShift.id,
  };
}
