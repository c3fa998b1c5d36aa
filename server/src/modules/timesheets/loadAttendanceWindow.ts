import { min } from 'date-fns/min';
import type { Context } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { addMs, DAY_MS, type LocalDate } from '../../utils/time.js';
import { CONFLICT_WINDOW_MS, type Correction } from './applyCorrections.js';
import type { AttendanceInput } from './deriveAttendance.js';
import { loadLockedDates } from './periodLocks.js';
import { getPolicyDate, getWeekStart, type PolicyHistory } from './policyCalendar.js';
import { loadPolicies } from './policyQueries.js';
import { selectAttendanceInputs, selectLastSessions } from './windowQueries.js';

/** Exceeds the distance between an event and its shift's start: a 24-hour shift plus the deadline. */
export const MARGIN_MS = 2 * DAY_MS;

/** Precedes every instant that the API accepts. */
const EARLIEST_TIME = new Date('1899-01-01');

export interface UserReference {
  id: string;
  orgId: string;
}

/** The earliest instant at which one of a user's events, corrections or shifts changed. */
export interface AttendanceChange {
  userId: string;
  changedAt: Date;
}

/** Input that yields exact results for `fromDate` and later. Results for earlier dates are partial. */
export interface AttendanceWindow extends AttendanceInput {
  user: UserReference;
  fromDate: LocalDate;
  lockedDates: Set<LocalDate>;
}

async function findFirstAffectedWeeks(
  { db, now }: Context,
  policies: PolicyHistory,
  changes: AttendanceChange[],
) {
  // A change can start or end a conflict with a slightly earlier event.
  const rows = await selectLastSessions(
    db,
    changes.map(({ userId, changedAt }) => ({ userId, end: addMs(changedAt, -CONFLICT_WINDOW_MS) })),
  );
  return rows.map(({ userId, end, sessions: [session] }) => {
    const wasOpen = session && (session.checkOutAt === null || session.checkOutAt >= end);
    const affectedFrom = min([wasOpen ? session.checkInAt : end, now]);
    return {
      userId,
      fromDate: getWeekStart(policies, getPolicyDate(policies, addMs(affectedFrom, -MARGIN_MS))),
    };
  });
}

/** Pairing is stateful, so it restarts at a stored check-in that precedes the first week. */
async function findWindowBounds({ db, now }: Context, weeks: { userId: string; fromDate: LocalDate }[]) {
  const rows = await selectLastSessions(
    db,
    weeks.map((week) => ({ end: addMs(new Date(week.fromDate), -MARGIN_MS), ...week })),
  );
  return rows.map(({ userId, fromDate, sessions: [session] }) => {
    const { checkInAt: start = EARLIEST_TIME, eventIds = [] } = session ?? {};
    const shiftsStart = addMs(start, -MARGIN_MS);
    return { userId, fromDate, start, eventIds, shiftsStart, shiftsEnd: addMs(now, MARGIN_MS) };
  });
}

/** An event that was moved to before the window is absent from it, like a voided one. */
function clipCorrection(correction: Correction, start: Date, firstEventIds: string[]): Correction {
  const { eventId, newTime } = correction;
  const precedesWindow = newTime && newTime <= start && !firstEventIds.includes(eventId);
  return precedesWindow ? { ...correction, newTime: null, previousTime: newTime } : correction;
}

/** Loads the whole weeks that each change can affect, in the order of `changes`, which has one element per user. */
export async function loadAttendanceWindows(
  context: Context,
  orgId: string,
  changes: AttendanceChange[],
): Promise<AttendanceWindow[]> {
  const policies = await loadPolicies(context, orgId);
  const weeks = await findFirstAffectedWeeks(context, policies, changes);
  const [earliestDate] = weeks.map((week) => week.fromDate).sort();
  if (!earliestDate) return [];

  const [bounds, lockedDates] = await Promise.all([
    findWindowBounds(context, weeks),
    loadLockedDates(context, orgId, earliestDate),
  ]);
  const rows = await selectAttendanceInputs(context.db, bounds);
  return rows.map(({ userId, fromDate, start, eventIds, events, corrections, shifts }) => ({
    user: { id: userId, orgId },
    fromDate,
    policies,
    now: context.now,
    events,
    corrections: corrections.map((correction) => clipCorrection(correction, start, eventIds)),
    shifts,
    lockedDates: new Set([...lockedDates].filter((date) => date >= fromDate)),
  }));
}

export async function loadAttendanceWindow(context: Context, user: UserReference, changedAt: Date) {
  return getSingleRow(await loadAttendanceWindows(context, user.orgId, [{ userId: user.id, changedAt }]));
}
