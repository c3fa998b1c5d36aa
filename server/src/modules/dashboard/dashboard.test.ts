import { expect, it } from 'vitest';
import { publishTestShift, recordSession } from '../../../test/attendanceFactories.js';
import { createTestUser, createTestWorkplace } from '../../../test/factories.js';

it("sums the current week's worked and planned minutes", async () => {
  const workplace = await createTestWorkplace();
  for (const date of ['06-01', '06-07', '06-08'])
    await publishTestShift(workplace, `${date} 08:00`, `${date} 16:30`, { unpaidBreakMin: 30 });
  await recordSession(workplace, '08:00', '16:34');
  expect((await workplace.employee.get('/dashboard')).body).toMatchObject({
    week: { workedMin: 484, plannedMin: 960 },
    setup: null,
  });
});

it('counts the set-up records for an admin', async () => {
  const { admin } = await createTestWorkplace();
  expect((await admin.get('/dashboard')).body.setup).toMatchObject({
    siteCount: 1,
    qrCodeCount: 1,
    managedTeamCount: 1,
    accountCount: 3,
    pendingSignInCount: 0,
  });
});

it('counts the employees without a manager', async () => {
  const workplace = await createTestWorkplace();
  await createTestUser(workplace);
  expect((await workplace.admin.get('/dashboard')).body.setup.unmanagedEmployeeCount).toBe(1);
});
