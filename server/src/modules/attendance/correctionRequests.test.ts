import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  getTimesheets,
  parseTime,
  publishTestShift,
  recordEvents,
  recordSession,
} from '../../../test/attendanceFactories.js';
import { buildChange } from '../../../test/correctionFactories.js';
import { createTestUser, createTestWorkplace, listTestNotifications } from '../../../test/factories.js';
import { setTime } from '../../../test/testServer.js';

const PATH = '/attendance/correction-requests';
let workplace;
let request;

beforeEach(async () => {
  workplace = await createTestWorkplace();
  await publishTestShift(workplace, '08:00', '16:00');
  await recordEvents(workplace, ['check_in', '08:00']);
  request = {
    id: randomUUID(),
    date: '2026-06-01',
    reason: 'Battery was flat',
    ...buildChange('check_out', '16:10'),
  };
  await workplace.employee.post(PATH, request);
});

const listOwnRequests = async () =>
  (await workplace.employee.get('/attendance/clock')).body.correctionRequests;

it('stores a repeated request once', async () => {
  await workplace.employee.post(PATH, request);
  expect(await listOwnRequests()).toMatchObject([{ status: 'pending' }]);
});

it('notifies the manager once of a repeated request', async () => {
  await workplace.employee.post(PATH, request);
  expect(await listTestNotifications(workplace.manager)).toMatchObject([
    { title: 'Correction requested for Mon 1 Jun', subjectId: workplace.employee.id },
  ]);
});

it('notifies the admin only of a request from an employee without a manager', async () => {
  const employee = await createTestUser(workplace);
  await employee.post(PATH, { ...request, id: randomUUID() });
  expect(await listTestNotifications(workplace.admin)).toMatchObject([{ subjectId: employee.id }]);
});

it('applies the correction on approval', async () => {
  await workplace.manager.post(`${PATH}/${request.id}/approve`);
  expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 490, openExceptionKinds: [] }]);
});

it('shows the employee why a request was declined', async () => {
  await workplace.manager.post(`${PATH}/${request.id}/decline`, { reason: 'You left at noon' });
  expect(await listOwnRequests()).toMatchObject([{ status: 'declined', declineReason: 'You left at noon' }]);
});

it('returns 409 for a second decision', async () => {
  await workplace.manager.post(`${PATH}/${request.id}/decline`, { reason: 'No' });
  expect(await workplace.manager.post(`${PATH}/${request.id}/approve`)).toMatchObject({ status: 409 });
});

it("is not listed for another team's manager", async () => {
  const otherManager = await createTestUser(workplace, { roles: ['manager'] });
  expect((await otherManager.get(PATH)).body.items).toEqual([]);
});

it("dates a request about a night shift's check-out by the shift's start", async () => {
  setTime(parseTime('06-03 09:00'));
  await publishTestShift(workplace, '06-02 22:00', '06-03 06:00');
  const [, checkOut] = await recordSession(workplace, '06-02 22:00', '06-03 06:00');
  const change = buildChange('check_out', '06-03 06:10', checkOut.id);
  const { body } = await workplace.employee.post(PATH, {
    ...request,
    ...change,
    id: randomUUID(),
    date: '2026-06-03',
  });
  expect(body.date).toBe('2026-06-02');
});
