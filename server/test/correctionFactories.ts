import { randomUUID } from 'node:crypto';
import { getTimesheets, parseTime } from './attendanceFactories.js';
import { createTestUser, expectSuccess } from './factories.js';

export function buildChange(type, time, eventId = null) {
  return { eventId, type, newTime: time && parseTime(time) };
}

export function postCorrection({ manager, employee }, ...changes) {
  return manager.post('/attendance/corrections', { userId: employee.id, reason: 'Test reason', changes });
}

export function requestCorrection({ employee }, change, date = '2026-06-01') {
  const request = { id: randomUUID(), date, reason: 'Test reason', ...change };
  return expectSuccess(employee.post('/attendance/correction-requests', request));
}

export async function decideException({ manager }, kind, decision) {
  const { items } = await expectSuccess(manager.get('/attendance/exceptions'));
  const exceptionId = items.find((exception) => exception.kind === kind).id;
  return manager.post('/attendance/exceptions/decide', { decisions: [{ exceptionId, decision }] });
}

export function getAttendanceDay({ manager, employee }, date = '2026-06-01') {
  return expectSuccess(manager.get(`/attendance/days/${employee.id}/${date}`));
}

export async function approveAllDays(workplace) {
  return workplace.manager.post('/timesheets/approve', { days: await getTimesheets(workplace) });
}

export async function lockTestPeriod(workplace, from, to) {
  const financeUser = await createTestUser(workplace, { roles: ['finance'] });
  return expectSuccess(financeUser.post('/periods/lock', { from, to, isConfirmed: true }));
}
