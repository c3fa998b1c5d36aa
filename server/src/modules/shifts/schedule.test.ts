import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestCheckpoint,
  createTestUser,
  createTestWorkplace,
  expectSuccess,
} from '../../../test/factories.js';
import {
  createDraft,
  createPublishedShift,
  getEmployeeScheduleRow,
} from '../../../test/scheduleFactories.js';
import { advanceTime, db } from '../../../test/testServer.js';
import { users } from '../../db/schema/accounts.js';
import { employmentTerms, hrRecords } from '../../db/schema/hr.js';

let workplace;
let employeeKey;

beforeEach(async () => {
  workplace = await createTestWorkplace();
  const { id, orgId } = await expectSuccess(workplace.employee.get('/me'));
  employeeKey = { userId: id, orgId };
});

const setEmploymentDates = (dates) => db.insert(hrRecords).values({ ...employeeKey, ...dates });
const getSchedule = (client, query = {}) => client.get('/schedule', { from: '2026-06-01', ...query });

describe('GET /schedule', () => {
  const listMemberIds = async (client, query) =>
    (await getSchedule(client, query)).body.members.map(({ id }) => id).sort();
  const getTeamMemberIds = () => [workplace.employee.id, workplace.manager.id].sort();

  it("lists only the manager's teams", async () => {
    await createTestUser(workplace);
    expect(await listMemberIds(workplace.manager)).toEqual(getTeamMemberIds());
  });

  it('filters by team', async () => {
    await createTestUser(workplace);
    expect(await listMemberIds(workplace.admin, { teamId: workplace.team.id })).toEqual(getTeamMemberIds());
  });

  it('filters by name', async () => {
    const user = await createTestUser(workplace, { displayName: 'Zoë Müller' });
    expect(await listMemberIds(workplace.admin, { search: 'zoe' })).toEqual([user.id]);
  });

  it("returns 404 for another organization's team", async () => {
    const { team } = await createTestWorkplace();
    expect((await getSchedule(workplace.admin, { teamId: team.id })).status).toBe(404);
  });

  it.each(['employee', 'finance'])('returns 403 for the %s role', async (role) => {
    const user = await createTestUser(workplace, { roles: [role] });
    expect((await getSchedule(user)).status).toBe(403);
  });

  it("returns a member's job title", async () => {
    const hr = await createTestUser(workplace, { roles: ['hr'] });
    const jobTitle = await expectSuccess(hr.post('/job-titles', { name: 'Baker' }));
    await db
      .insert(employmentTerms)
      .values({ ...employeeKey, effectiveFrom: '2026-01-01', jobTitleId: jobTitle.id });
    expect((await getEmployeeScheduleRow(workplace)).jobTitle).toBe('Baker');
  });

  it('omits employment dates', async () => {
    await setEmploymentDates({ startDate: '2020-03-04', lastWorkingDate: '2030-05-06' });
    expect(JSON.stringify(await getEmployeeScheduleRow(workplace))).not.toMatch(/2020-03-04|2030-05-06/);
  });
});

describe('warnings', () => {
  const listWarnings = async () => (await getEmployeeScheduleRow(workplace)).warnings;

  it.each([
    ['08:59', [{ kind: 'short_rest_before', date: '2026-06-01', durationMin: 659 }]],
    ['09:00', []],
  ])("judges the rest from last week's 22:00 to %s", async (start, expectedWarnings) => {
    await createDraft(workplace, '05-31 14:00', '05-31 22:00');
    await createDraft(workplace, start, '17:00');
    expect(await listWarnings()).toMatchObject(expectedWarnings);
  });

  it("reports a short rest before next week's first shift", async () => {
    await createDraft(workplace, '06-07 14:00', '06-07 22:00');
    await createDraft(workplace, '06-08 06:00', '06-08 14:00');
    expect(await listWarnings()).toMatchObject([{ kind: 'short_rest_after', durationMin: 480 }]);
  });

  it.each([
    [7, [{ kind: 'over_contract', durationMin: 30 }]],
    [7.5, []],
    [0, []],
  ])('compares 7.5 paid hours with a contract of %s hours', async (contractHoursWeek, expectedWarnings) => {
    await db
      .insert(employmentTerms)
      .values({ ...employeeKey, effectiveFrom: '2026-01-01', contractHoursWeek });
    await createDraft(workplace, '08:00', '16:00', { unpaidBreakMin: 30 });
    expect(await listWarnings()).toMatchObject(expectedWarnings);
  });

  it.each([
    { startDate: '2026-06-04' },
    { lastWorkingDate: '2026-06-02' },
    { contractEndDate: '2026-06-02' },
  ])('reports 3 June as outside %o', async (dates) => {
    await setEmploymentDates(dates);
    await createDraft(workplace, '06-03 08:00', '06-03 16:00');
    expect(await listWarnings()).toMatchObject([{ kind: 'outside_employment' }]);
  });
});

describe('POST /schedule/copy', () => {
  const copyWeek = (input = {}) =>
    expectSuccess(workplace.manager.post('/schedule/copy', { from: '2026-06-08', ...input }));

  it('copies a published shift as a draft', async () => {
    const values = { jobRole: 'Reception', note: 'Keys', unpaidBreakMin: 30 };
    await createPublishedShift(workplace, '08:00', '16:00', values);
    await copyWeek();
    const { shifts } = await getEmployeeScheduleRow(workplace, '2026-06-08');
    expect(shifts).toMatchObject([{ ...values, status: 'draft', start: '2026-06-08T06:00:00.000Z' }]);
  });

  it.each([
    [
      '2026-10-19',
      '2026-10-17T22:00+02:00',
      '2026-10-18T06:00+02:00',
      '2026-10-24T20:00:00.000Z',
      '2026-10-25T05:00:00.000Z',
    ],
    [
      '2026-03-23',
      '2026-03-21T22:00+01:00',
      '2026-03-22T06:00+01:00',
      '2026-03-28T21:00:00.000Z',
      '2026-03-29T04:00:00.000Z',
    ],
  ])(
    'keeps local times across the clock change in the week of %s',
    async (from, start, end, expectedStart, expectedEnd) => {
      await createDraft(workplace, start, end);
      await copyWeek({ from });
      expect((await getEmployeeScheduleRow(workplace, from)).shifts).toMatchObject([
        { start: expectedStart, end: expectedEnd },
      ]);
    },
  );

  it('skips a shift that the clock change makes 25 hours long', async () => {
    await createDraft(workplace, '10-17 08:00', '10-18 08:00');
    expect((await copyWeek({ from: '2026-10-19' })).skippedShifts).toMatchObject([
      { reason: 'invalid_duration' },
    ]);
  });

  it('skips as overlaps what a concurrent copy created', async () => {
    await createDraft(workplace, '08:00', '16:00');
    const results = await Promise.all([copyWeek(), copyWeek()]);
    expect(results.flatMap((result) => result.skippedShifts)).toMatchObject([{ reason: 'overlap' }]);
  });

  it('skips a shift after the last working day', async () => {
    await createDraft(workplace, '08:00', '16:00');
    await setEmploymentDates({ lastWorkingDate: '2026-06-07' });
    expect(await copyWeek()).toMatchObject({
      createdCount: 0,
      skippedShifts: [{ reason: 'outside_employment' }],
    });
  });

  it('skips a deactivated user', async () => {
    await createPublishedShift(workplace, '08:00', '16:00');
    await db.update(users).set({ active: false }).where(eq(users.id, workplace.employee.id));
    expect((await copyWeek()).skippedShifts).toMatchObject([{ reason: 'user_inactive' }]);
  });

  it('copies only the filtered site', async () => {
    const { siteId } = await createTestCheckpoint(workplace);
    await createDraft(workplace, '08:00', '12:00');
    await createDraft(workplace, '14:00', '18:00', { siteId });
    await copyWeek({ siteId });
    expect((await getEmployeeScheduleRow(workplace, '2026-06-08')).shifts).toMatchObject([{ siteId }]);
  });
});

describe('GET /schedule/options', () => {
  it("returns the teams, local times and job roles in the manager's scope", async () => {
    const user = await createTestUser(workplace);
    await expectSuccess(workplace.admin.post('/teams', { name: 'Bar', managerIds: [] }));
    await createDraft(workplace, '10:00', '18:00', { userId: user.id, jobRole: 'Bar' });
    await createDraft(workplace, '22:00', '06-02 06:30', { jobRole: 'Night desk', unpaidBreakMin: 30 });
    expect((await workplace.manager.get('/schedule/options')).body).toEqual({
      teams: [{ id: workplace.team.id, name: 'Front office' }],
      recentTimes: [{ startTime: '22:00', endTime: '06:30', unpaidBreakMin: 30 }],
      recentJobRoles: ['Night desk'],
    });
  });

  it('keeps a frequent time after many one-off shifts', async () => {
    for (const day of [1, 2]) await createDraft(workplace, `06-0${day} 20:00`, `06-0${day} 23:00`);
    advanceTime(1000);
    for (const day of [3, 4, 5, 6, 7, 8])
      await createDraft(workplace, `06-0${day} 0${day}:00`, `06-0${day} 12:00`);
    const { body } = await workplace.manager.get('/schedule/options');
    expect(body.recentTimes).toContainEqual({ startTime: '20:00', endTime: '23:00', unpaidBreakMin: 0 });
  });
});

describe('GET /schedule/assignees', () => {
  it("searches within the manager's teams", async () => {
    await createTestUser(workplace, { displayName: 'Ada Stone' });
    const { id } = await createTestUser(workplace, { displayName: 'Ada Park', teamIds: [workplace.team.id] });
    expect((await workplace.manager.get('/schedule/assignees', { search: 'ada' })).body.items).toMatchObject([
      { id },
    ]);
  });
});
