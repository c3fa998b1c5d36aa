import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { expectSuccess } from '../../../test/factories.js';
import {
  buildHireInput,
  createHrWorkplace,
  getTestRecord,
  hireTestEmployee,
  listPeopleNames,
  updateTestRecord,
} from '../../../test/hrFactories.js';
import { anonymousClient, runPendingJobs, sentMails } from '../../../test/testServer.js';

let workplace, hr;

async function setUpWorkplace() {
  workplace = await createHrWorkplace();
  hr = workplace.hr;
}

describe('POST /people', () => {
  beforeEach(setUpWorkplace);

  it('creates the record, first term and team membership', async () => {
    const { id } = await hireTestEmployee(hr, {
      startDate: '2026-06-08',
      teamIds: [workplace.team.id],
      term: { contractHoursWeek: 40 },
    });
    expect(await getTestRecord(hr, id)).toMatchObject({
      status: 'pending_start',
      teamNames: ['Front office'],
      managerNames: ['Test User'],
      terms: [{ effectiveFrom: '2026-06-08', contractHoursWeek: 40 }],
    });
  });

  it('returns a working code for a new hire without email', async () => {
    const { signInCode } = await expectSuccess(hr.post('/people', buildHireInput({ shouldInvite: true })));
    const credentials = { orgCode: workplace.orgCode, identifier: 'ben.novak', code: signInCode.code };
    expect((await anonymousClient.post('/auth/login', credentials)).status).toBe(200);
  });

  it('mails the invitation to a new hire with email', async () => {
    await hireTestEmployee(hr, { email: 'ben@example.com', shouldInvite: true });
    await runPendingJobs();
    expect(sentMails).toContainEqual(
      expect.objectContaining({ to: 'ben@example.com', subject: 'Join Test Hotel on Shiftmark' }),
    );
  });

  it('derives distinct usernames', async () => {
    const usernames = [];
    for (const displayName of ['Zoë O’Neil', 'Zoe ONeil', '王芳'])
      usernames.push((await hireTestEmployee(hr, { displayName })).username);
    expect(usernames).toEqual(['zoe.oneil', 'zoe.oneil2', 'staff']);
  });

  it('creates no account when the record is invalid', async () => {
    expect((await hr.post('/people', buildHireInput({ contractEndDate: '2025-01-01' }))).status).toBe(422);
    expect(await listPeopleNames(hr, { search: 'Novak' })).toEqual([]);
  });

  it('refuses a privileged role without permission.manage', async () => {
    expect((await hr.post('/people', buildHireInput({ roles: ['admin'] }))).body.code).toBe(
      'privileged_account',
    );
  });
});

describe('GET /people', () => {
  let department;

  beforeAll(async () => {
    await setUpWorkplace();
    department = await expectSuccess(hr.post('/departments', { name: 'Café' }));
    const { id: jobTitleId } = await expectSuccess(hr.post('/job-titles', { name: 'Pâtissier' }));
    const term = { jobTitleId, departmentId: department.id };
    await hireTestEmployee(hr, {
      displayName: 'Zoë Müller',
      employeeNumber: 'H-7',
      probationEndDate: '2026-06-01',
      mainSiteId: workplace.checkpoint.siteId,
      term,
    });
    await hireTestEmployee(hr, {
      displayName: 'Ben Novak',
      startDate: '2026-06-02',
      teamIds: [workplace.team.id],
      term,
    });
    const transferredUser = await hireTestEmployee(hr, {
      displayName: 'Émile Roy',
      contractEndDate: '2026-07-01',
      term: { contractHoursWeek: 40 },
    });
    await updateTestRecord(hr, transferredUser.id, { term: { ...term, effectiveFrom: '2026-06-02' } });
    const terminatedUser = await hireTestEmployee(hr, { displayName: 'Tom Reed' });
    await expectSuccess(hr.post(`/hr/${terminatedUser.id}/deactivate`, {}));
  });

  it.each([
    [{ search: 'MULLER zoe' }, ['Zoë Müller']],
    [{ search: 'h-7' }, ['Zoë Müller']],
    [{ search: 'patiss' }, ['Ben Novak', 'Zoë Müller']],
    [{ search: '%' }, []],
    [{ status: 'pending_start' }, ['Ben Novak']],
    [{ status: 'probation' }, ['Zoë Müller']],
    [{ status: 'terminated' }, ['Tom Reed']],
    [{ status: 'contract_ending' }, ['Émile Roy']],
    [{ status: 'incomplete' }, ['Admin', 'Émile Roy', 'Hana Sato', 'Test User', 'Test User']],
  ])('filters by %j', async (query, expectedNames) => {
    expect(await listPeopleNames(hr, query)).toEqual(expectedNames);
  });

  it('filters by the department in effect today', async () => {
    expect(await listPeopleNames(hr, { departmentId: department.id })).toEqual(['Ben Novak', 'Zoë Müller']);
  });

  it('filters by team', async () => {
    expect(await listPeopleNames(hr, { teamId: workplace.team.id })).toEqual([
      'Ben Novak',
      'Test User',
      'Test User',
    ]);
  });

  it('filters by main site', async () => {
    expect(await listPeopleNames(hr, { siteId: workplace.checkpoint.siteId })).toEqual(['Zoë Müller']);
  });

  it('pages between people of the same name', async () => {
    const { nextCursor } = await expectSuccess(hr.get('/people', { limit: 5 }));
    expect(await listPeopleNames(hr, { cursor: nextCursor })).toEqual([
      'Test User',
      'Tom Reed',
      'Zoë Müller',
    ]);
  });

  it('counts each status', async () => {
    expect((await hr.get('/people/counts')).body).toMatchObject({
      active: 7,
      employed: 6,
      pending_start: 1,
      probation: 1,
      terminated: 1,
    });
  });

  it("counts ending probations and contracts on HR's dashboard only", async () => {
    expect((await hr.get('/dashboard')).body.hr).toEqual({
      probationEndingCount: 1,
      contractEndingCount: 1,
      incompleteCount: 5,
    });
    expect((await workplace.manager.get('/dashboard')).body.hr).toBeNull();
  });
});
