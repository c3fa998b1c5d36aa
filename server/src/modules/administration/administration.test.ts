import { beforeEach, describe, expect, it } from 'vitest';
import { getTimesheets, recordSession } from '../../../test/attendanceFactories.js';
import {
  buildUserInput,
  createTestOrganization,
  createTestUser,
  createTestWorkplace,
  expectSuccess,
} from '../../../test/factories.js';
import { setTime } from '../../../test/testServer.js';

let workplace;
let admin;

beforeEach(async () => {
  workplace = await createTestWorkplace();
  admin = workplace.admin;
});

const setPermission = (role, key, allowed) => admin.patch('/permissions', { role, key, allowed });

describe('permissions', () => {
  it('applies a change to the next request', async () => {
    await setPermission('manager', 'attendance.view', false);
    expect(await workplace.manager.get('/attendance/monitor')).toMatchObject({ status: 403 });
  });

  it('resets one role to its defaults', async () => {
    await setPermission('manager', 'attendance.view', false);
    await setPermission('finance', 'audit.view', true);
    await admin.delete('/permissions/manager');
    const { items } = (await admin.get('/permissions')).body;
    expect(items.filter((item) => !item.isDefault)).toMatchObject([{ role: 'finance', key: 'audit.view' }]);
  });

  it('keeps a change when another organization resets the role', async () => {
    await setPermission('manager', 'attendance.view', false);
    await (await createTestOrganization()).admin.delete('/permissions/manager');
    expect(await workplace.manager.get('/attendance/monitor')).toMatchObject({ status: 403 });
  });

  it('keeps permission.manage for admin', async () => {
    expect(await setPermission('admin', 'permission.manage', false)).toMatchObject({
      body: { code: 'permission_required' },
    });
  });
});

describe('account.manage granted to managers', () => {
  beforeEach(() => setPermission('manager', 'account.manage', true));

  it('lists the members of the managed teams only', async () => {
    expect((await workplace.manager.get('/users')).body.items).toHaveLength(2);
  });

  it("refuses a code for another team's member", async () => {
    const { id } = await createTestUser(workplace);
    expect(await workplace.manager.post(`/users/${id}/sign-in-codes`)).toMatchObject({ status: 403 });
  });

  it('creates an account in a managed team', async () => {
    expect(
      await workplace.manager.post('/users', buildUserInput({ teamIds: [workplace.team.id] })),
    ).toMatchObject({ status: 200 });
  });

  it("refuses to change the manager's own roles", async () => {
    const { manager } = workplace;
    const user = await expectSuccess(manager.get(`/users/${manager.id}`));
    expect(
      await manager.put(`/users/${manager.id}`, { ...user, roles: ['manager', 'employee'] }),
    ).toMatchObject({
      body: { code: 'privileged_account' },
    });
  });

  it('refuses to change who manages a team', async () => {
    const team = await expectSuccess(admin.post('/teams', { name: 'Kitchen', managerIds: [] }));
    expect(
      await workplace.manager.put(`/teams/${team.id}`, {
        name: 'Kitchen',
        managerIds: [workplace.manager.id],
      }),
    ).toMatchObject({ status: 403 });
  });
});

describe('a planned change of time zone and week start', () => {
  const policy = {
    effectiveFrom: '2026-06-08',
    timezone: 'Pacific/Auckland',
    weekStartsOn: 0,
    overtimeDailyMin: 480,
    overtimeWeeklyMin: 2400,
  };

  beforeEach(async () => {
    await recordSession(workplace, '18:00', '21:00');
    await expectSuccess(admin.post('/overtime-policies', policy));
  });

  it('leaves earlier timesheets unchanged, also when they are recalculated', async () => {
    setTime('2026-06-10T00:00:00Z');
    await recordSession(workplace, '06-02 18:00', '06-02 21:00');
    expect((await admin.get('/me')).body.organization.timezone).toBe('Pacific/Auckland');
    expect(await getTimesheets(workplace)).toMatchObject([{ date: '2026-06-01' }, { date: '2026-06-02' }]);
  });

  it('can be cancelled before it starts', async () => {
    await admin.delete('/overtime-policies/2026-06-08');
    expect((await admin.get('/overtime-policies')).body.items).toHaveLength(1);
  });

  it('cannot be cancelled once it has started', async () => {
    setTime('2026-06-10T00:00:00Z');
    expect(await admin.delete('/overtime-policies/2026-06-08')).toMatchObject({ status: 422 });
  });
});

it('calculates the overtime example from the given thresholds', async () => {
  const { days } = (await admin.get('/overtime-policies/example', { overtimeWeeklyMin: 2400 })).body;
  expect(days.map((day) => day.dailyOvertimeMin + day.weeklyOvertimeMin)).toEqual([0, 0, 0, 0, 180, 240]);
});

it('signs a user out of all devices', async () => {
  await admin.post(`/users/${workplace.employee.id}/sign-out`);
  expect(await workplace.employee.get('/me')).toMatchObject({ status: 401 });
});

describe('audit log', () => {
  const listEntries = async (query) => (await admin.get('/audit-entries', query)).body.items;

  beforeEach(async () => {
    const hrUser = await createTestUser(workplace, { displayName: 'Hana Sato', roles: ['hr'] });
    await expectSuccess(hrUser.put(`/hr/${workplace.employee.id}`, { version: 0, notes: 'Confidential' }));
  });

  it('withholds HR values without hr.view', async () => {
    expect(await listEntries({ category: 'hr' })).toMatchObject([
      { actorName: 'Hana Sato', isRedacted: true, changes: [] },
    ]);
  });

  it('shows HR values with hr.view', async () => {
    await setPermission('admin', 'hr.view', true);
    expect(await listEntries({ category: 'hr' })).toMatchObject([
      { changes: [{ newValues: ['Confidential'] }] },
    ]);
  });

  it("searches by the subject's name", async () => {
    expect(await listEntries({ search: 'entrance' })).toMatchObject([{ action: 'checkpoint.created' }]);
  });

  it('filters by date', async () => {
    setTime('2026-06-03T12:00:00Z');
    await admin.patch('/organization', { name: 'New Hotel' });
    expect(await listEntries({ from: '2026-06-02' })).toMatchObject([{ action: 'organization.renamed' }]);
  });
});
