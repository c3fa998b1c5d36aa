import { randomUUID } from 'node:crypto';
import { min } from 'date-fns/min';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { attendanceCorrections, attendanceEvents } from '../../db/schema/attendance.js';
import { createFieldError, requireFound } from '../../http/errors.js';
import type { LocalDate } from '../../utils/time.js';
import type { EventChange } from '../timesheets/applyCorrections.js';
import { deriveAttendance, type DerivedAttendance } from '../timesheets/deriveAttendance.js';
import { findEventDate, listChangedDates } from '../timesheets/eventDates.js';
import { loadAttendanceWindow, type UserReference } from '../timesheets/loadAttendanceWindow.js';
import { createPeriodLockedError } from '../timesheets/periodLocks.js';

async function getCorrectionTarget({ db }: Context, userId: string, eventId: string) {
  const [correction] = await db
    .select()
    .from(attendanceCorrections)
    .where(and(eq(attendanceCorrections.userId, userId), eq(attendanceCorrections.eventId, eventId)))
    .orderBy(desc(attendanceCorrections.id))
    .limit(1);
  if (correction)
    return {
      eventId,
      type: correction.type,
      isManualEvent: correction.isManualEvent,
      previousTime: correction.newTime ?? correction.previousTime,
    };

  const [row] = await db
    .select()
    .from(attendanceEvents)
    .where(and(eq(attendanceEvents.userId, userId), eq(attendanceEvents.id, eventId)));
  const { type, occurredAt } = requireFound(row, 'AttendanceEvent', eventId);
  return { eventId, type, isManualEvent: false, previousTime: occurredAt };
}

async function buildCorrection(context: Context, userId: string, { eventId, type, newTime }: EventChange) {
  if (newTime && newTime > context.now)
    throw createFieldError('time_in_future', 'newTime', `newTime=${newTime.toISOString()} is in the future`);
  const target = eventId
    ? await getCorrectionTarget(context, userId, eventId)
    : { eventId: randomUUID(), type, isManualEvent: true, previousTime: null };
  return { ...target, newTime, createdAt: context.now };
}

function describeDayEffect(date: LocalDate, before: DerivedAttendance, after: DerivedAttendance) {
  const [previous, current] = [before, after].map(({ timesheets }) =>
    timesheets.find((timesheet) => timesheet.date === date),
  );
  return {
    date,
    previousWorkedMin: previous?.workedMin ?? 0,
    workedMin: current?.workedMin ?? 0,
    overtimeMin: current ? current.dailyOvertimeMin + current.weeklyOvertimeMin : 0,
  };
}

/** Calculates what `changes` would do, without writing. Throws `period_locked` if they touch a locked day. */
export async function planCorrections(context: Context, user: UserReference, changes: EventChange[]) {
  const candidates = [];
  for (const change of changes) candidates.push(await buildCorrection(context, user.id, change));
  const times = candidates
    .flatMap(({ previousTime, newTime }) => [previousTime, newTime])
    .filter((time) => time !== null);
  const window = await loadAttendanceWindow(context, user, min(times));
  const before = deriveAttendance(window);

  // Repeating a request whose response was lost must not add its events twice.
  const corrections = candidates.filter(
    ({ previousTime, type, newTime }) =>
      previousTime !== null ||
      !before.countedEvents.some(
        (event) => event.type === type && event.occurredAt.getTime() === newTime?.getTime(),
      ),
  );
  const after = deriveAttendance({ ...window, corrections: [...window.corrections, ...corrections] });

  const eventDates = [before, after].flatMap(({ countedEvents, workSessions }) =>
    countedEvents
      .filter((event) => corrections.some(({ eventId }) => eventId === event.id))
      .map((event) => findEventDate(window, workSessions, event)),
  );
  const dates = [
    ...new Set([...eventDates, ...listChangedDates(before.timesheets, after.timesheets)]),
  ].sort();
  const lockedDate = dates.find((date) => window.lockedDates.has(date));
  if (lockedDate) throw createPeriodLockedError(lockedDate);
  return {
    window,
    corrections,
    derived: after,
    days: dates.map((date) => describeDayEffect(date, before, after)),
  };
}
