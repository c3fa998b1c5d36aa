import Papa from 'papaparse';
import { parseTime, publishTestShift, recordSession } from './attendanceFactories.js';
import { createTestUser, expectSuccess } from './factories.js';
import { createHrWorkplace } from './hrFactories.js';
import { setTime } from './testServer.js';

export const JUNE_HOURS = { type: 'hours', from: '2026-06-01', to: '2026-06-30' };

/** A workplace on 10 July, with a finance user. */
export async function createReportWorkplace(options = {}) {
  setTime(parseTime('07-10 12:00'));
  const workplace = await createHrWorkplace(options);
  return { ...workplace, finance: await createTestUser(workplace, { roles: ['finance'] }) };
}

/** Returns `workplace` with a new employee, who is in no team. */
export async function addEmployee(workplace, displayName) {
  return { ...workplace, employee: await createTestUser(workplace, { displayName }) };
}

/** Publishes a shift from 08:00 on `date` (`MM-DD`) and records it as worked. */
export async function recordShift(workplace, date, endTime = '16:00') {
  await publishTestShift(workplace, `${date} 08:00`, `${date} ${endTime}`);
  await recordSession(workplace, `${date} 08:00`, `${date} ${endTime}`);
}

export function getTestReport(client, query = {}) {
  return expectSuccess(client.get('/reports', { ...JUNE_HOURS, ...query }));
}

export async function getCsvRows(client, query = {}) {
  const { content } = await expectSuccess(client.get('/reports/csv', { ...JUNE_HOURS, ...query }));
  return Papa.parse(content, { header: true, skipEmptyLines: true }).data;
}
