import { beforeEach, expect, it } from 'vitest';
import { recordSession } from '../../../test/attendanceFactories.js';
import { createTestOrganization, createTestUser, createTestWorkplace } from '../../../test/factories.js';

const RANGE = { from: '2026-05-01', to: '2026-06-30' };
let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
  await recordSession(workplace, '08:00', '12:00');
});

it.each(['employee', 'manager', 'admin'])("lists the employee's timesheet for the %s", async (role) => {
  const { body } = await workplace[role].get('/timesheets', RANGE);
  expect(body.items).toMatchObject([{ userId: workplace.employee.id, workedMin: 240 }]);
});

it.each(['employee', 'manager'])('omits the timesheet for an unrelated %s', async (role) => {
  const user = await createTestUser(workplace, { roles: [role] });
  expect((await user.get('/timesheets', RANGE)).body.items).toEqual([]);
});

it('returns 403 when userId is outside the scope', async () => {
  const user = await createTestUser(workplace, { roles: ['manager'], teamIds: [workplace.team.id] });
  expect(await user.get('/timesheets', { ...RANGE, userId: workplace.employee.id })).toMatchObject({
    status: 403,
  });
});

it('returns 404 when userId belongs to another organization', async () => {
  const { admin } = await createTestOrganization();
  expect(await admin.get('/timesheets', { ...RANGE, userId: workplace.employee.id })).toMatchObject({
    status: 404,
  });
});

it('continues from nextCursor', async () => {
  await recordSession(workplace, '05-29 08:00', '05-29 12:00');
  const firstPage = await workplace.admin.get('/timesheets', { ...RANGE, limit: 1 });
  const secondPage = await workplace.admin.get('/timesheets', {
    ...RANGE,
    limit: 1,
    cursor: firstPage.body.nextCursor,
  });
  expect(secondPage.body).toMatchObject({ items: [{ date: '2026-06-01' }], nextCursor: null });
});

it.each([
  ['from', { from: '2026-07-01' }],
  ['to', { to: '2026-02-30' }],
  ['to', { to: '2028-01-01' }],
  ['cursor', { cursor: 'garbage' }],
])('returns 400 naming %s for %o', async (field, query) => {
  const response = await workplace.admin.get('/timesheets', { ...RANGE, ...query });
  expect(response).toMatchObject({ status: 400, body: { fields: { [field]: expect.any(String) } } });
});
