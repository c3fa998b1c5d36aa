import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { attendanceExceptions } from '../src/db/schema/timesheets.js';
import { expectSuccess } from './factories.js';
import { db, dependencies } from './testServer.js';

/** Expands `HH:mm` (on 1 June) or `MM-DD HH:mm` in 2026 Berlin summer time. An ISO instant is unchanged. */
export function parseTime(time) {
  if (time.includes('T')) return new Date(time);
  const [clockTime, date = '06-01'] = time.split(' ').reverse();
  return new Date(`2026-${date}T${clockTime}+02:00`);
}

export function buildEvent({ checkpoint }, type, time) {
  const scan = type.startsWith('check_')
    ? { checkpointId: checkpoint.id, method: checkpoint.kind, secret: checkpoint.secret }
    : { checkpointId: null, method: null, secret: null };
  return { id: randomUUID(), type, deviceTime: parseTime(time), ...scan };
}

export async function uploadEvents(client, events, sentAt = dependencies.clock()) {
  const { results } = await expectSuccess(client.post('/attendance/events', { sentAt, events }));
  return results;
}

export function recordEvents(workplace, ...entries) {
  return uploadEvents(
    workplace.employee,
    entries.map(([type, time]) => buildEvent(workplace, type, time)),
  );
}

export function recordSession(workplace, checkInTime, checkOutTime) {
  return recordEvents(workplace, ['check_in', checkInTime], ['check_out', checkOutTime]);
}

export function buildShiftInput({ employee, checkpoint }, start, end, overrides = {}) {
  return {
    userId: employee.id,
    siteId: checkpoint.siteId,
    start: parseTime(start),
    end: parseTime(end),
    unpaidBreakMin: 0,
    ...overrides,
  };
}

export async function publishTestShift(workplace, start, end, overrides = {}) {
  const shift = await expectSuccess(
    workplace.admin.post('/shifts', buildShiftInput(workplace, start, end, overrides)),
  );
  await expectSuccess(workplace.admin.post('/shifts/publish', { shiftIds: [shift.id] }));
  return shift;
}

export async function getTimesheets({ admin, employee }, from = '2026-01-01', to = '2026-12-31') {
  const { items } = await expectSuccess(admin.get('/timesheets', { from, to, userId: employee.id }));
  return items;
}

export function getOpenExceptions({ employee }) {
  const { kind, date, userId, status } = attendanceExceptions;
  return db
    .select({ kind, date })
    .from(attendanceExceptions)
    .where(and(eq(userId, employee.id), eq(status, 'open')))
    .orderBy(date, kind);
}
