import { min } from 'date-fns/min';
import type { Context } from '../../context.js';
import { addMs, DAY_MS, type LocalDate } from '../../utils/time.js';
import { CONFLICT_WINDOW_MS, type Correction } from './applyCorrections.js';
import type { AttendanceInput } from './deriveAttendance.js';
import { loadLockedDates } from './periodLocks.js';
import { getPolicyDate, getWeekStart, type PolicyHistory } from './policyCalendar.js';
import { loadPolicies } from './policyQueries.js';
import {
  selectCorrections,
  selectEvents,
  selectLastSession,
  selectPublishedShifts,
} from './windowQueries.js';

/** Exceeds the distance between an event and its shift's start: a 24-hour shift plus the deadline. */
export const MARGIN_MS = 2 * DAY_MS;

/** Precedes every instant that the API accepts. */
const EARLIEST_TIME = new Date('1899-01-01');

export interface UserReference {
  id: string;
  orgId: string;
}

/** Input that yields exact results for `fromDate` and later. Results for earlier dates are partial. */
export interface AttendanceWindow extends AttendanceInput {
  user: UserReference;
  fromDate: LocalDate;
  lockedDates: Set<LocalDate>;
}

async function findFirstAffectedWeek(
  { db, now }: Context,
  userId: string,
  policies: PolicyHistory,
  changedAt: Date,
): Promise<LocalDate> {
  // A change can start or end a conflict with a slightly earlier event.
  const earliestChange = addMs(changedAt, -CONFLICT_WINDOW_MS);
  const [session] = await selectLastSession(db, { userId, end: earliestChange });
  const wasOpen = session && (session.checkOutAt === null || session.checkOutAt >= earliestChange);
  const affectedFrom = min([wasOpen ? session.checkInAt : earliestChange, now]);
  return getWeekStart(policies, getPolicyDate(policies, addMs(affectedFrom, -MARGIN_MS)));
}

/** An event that was moved to before the window is absent from it, like a voided one. */
function clipCorrection(correction: Correction, start: Date, firstEventIds: string[]): Correction {
  const { eventId, newTime } = correction;
  const precedesWindow = newTime && newTime <= start && !firstEventIds.includes(eventId);
  return precedesWindow ? { ...correction, newTime: null, previousTime: newTime } : correction;
}

/** Loads the whole weeks that a change at `changedAt` can affect. */
export async function loadAttendanceWindow(
  context: Context,
  user: UserReference,
  changedAt: Date,
): Promise<AttendanceWindow> {
  const { db, now } = context;
  const userId = user.id;
  const policies = await loadPolicies(context, user.orgId);
  const fromDate = await findFirstAffectedWeek(context, userId, policies, changedAt);

  // Pairing is stateful, so it restarts at a stored check-in that precedes the window.
  const [firstSession] = await selectLastSession(db, { userId, end: addMs(new Date(fromDate), -MARGIN_MS) });
  const { checkInAt: start = EARLIEST_TIME, eventIds = [] } = firstSession ?? {};
  const [events, storedCorrections, shifts, lockedDates] = await Promise.all([
    selectEvents(db, { userId, start, eventIds }),
    selectCorrections(db, { userId, start }),
    selectPublishedShifts(db, { userId, start: addMs(start, -MARGIN_MS), end: addMs(now, MARGIN_MS) }),
    loadLockedDates(context, user.orgId, fromDate),
  ]);
  const corrections = storedCorrections.map((correction) => clipCorrection(correction, start, eventIds));
  return { user, fromDate, policies, now, events, corrections, shifts, lockedDates };
}
