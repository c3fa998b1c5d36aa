import { and, eq, inArray } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { attendanceCorrections, attendanceEvents } from '../../db/schema/attendance.js';
import { checkpoints, sites } from '../../db/schema/organization.js';
import { addMs, MINUTE_MS, type LocalDate } from '../../utils/time.js';
import { deriveAttendance } from '../timesheets/deriveAttendance.js';
import { findEventDate } from '../timesheets/eventDates.js';
import type { AttendanceWindow } from '../timesheets/loadAttendanceWindow.js';
import { sortEvents } from '../timesheets/sortEvents.js';
import type { DayEventStatus } from './correctionSchemas.js';

const OFFLINE_THRESHOLD_MS = 10 * MINUTE_MS;

async function loadOriginals({ db }: Context, userId: string, eventIds: string[]) {
  const { id, deviceTime, occurredAt, serverTime, method, rejectReason } = attendanceEvents;
  const rows = await db
    .select({
      id,
      deviceTime,
      occurredAt,
      serverTime,
      method,
      rejectReason,
      checkpointLabel: checkpoints.label,
      siteName: sites.name,
    })
    .from(attendanceEvents)
    .leftJoin(checkpoints, eq(checkpoints.id, attendanceEvents.checkpointId))
    .leftJoin(sites, eq(sites.id, checkpoints.siteId))
    .where(and(eq(attendanceEvents.userId, userId), inArray(id, eventIds)));
  return new Map(
    rows.map(({ id, occurredAt, serverTime, ...row }) => [
      id,
      { ...row, isRecordedOffline: serverTime > addMs(occurredAt, OFFLINE_THRESHOLD_MS) },
    ]),
  );
}

function loadCorrections({ db }: Context, userId: string, eventIds: string[]) {
  const { id, eventId, previousTime, newTime, reason, createdAt } = attendanceCorrections;
  return db
    .select({ id, eventId, previousTime, newTime, reason, createdAt, byName: users.displayName })
    .from(attendanceCorrections)
    .innerJoin(users, eq(users.id, attendanceCorrections.byUserId))
    .where(and(eq(attendanceCorrections.userId, userId), inArray(eventId, eventIds)))
    .orderBy(id);
}

/** Every event of a day, counted or not, each with its original and its corrections. */
export async function listDayEvents(context: Context, window: AttendanceWindow, date: LocalDate) {
  const { countedEvents, workSessions } = deriveAttendance(window);
  const voidedEvents = window.corrections
    .toReversed()
    .flatMap(({ eventId, type, newTime, previousTime }) =>
      !newTime && previousTime ? [{ id: eventId, type, occurredAt: previousTime }] : [],
    );
  const tagEvents = <Event>(events: Event[], status: DayEventStatus) =>
    events.map((event) => ({ ...event, status }));
  // An event takes the first status that applies.
  const candidates = [
    ...tagEvents(countedEvents, 'counted'),
    ...tagEvents(voidedEvents, 'voided'),
    ...tagEvents(
      window.events.filter((event) => event.rejectReason),
      'rejected',
    ),
    ...tagEvents(window.events, 'in_conflict'),
  ];
  const events = sortEvents(
    uniqBy(candidates, (event) => event.id).filter(
      (event) => findEventDate(window, workSessions, event) === date,
    ),
  );

  const eventIds = events.map((event) => event.id);
  const originals = await loadOriginals(context, window.user.id, eventIds);
  const corrections = await loadCorrections(context, window.user.id, eventIds);
  return events.map(({ id, type, occurredAt, status }) => ({
    id,
    type,
    occurredAt,
    status,
    original: originals.get(id) ?? null,
    corrections: corrections.filter(({ eventId }) => eventId === id),
  }));
}
