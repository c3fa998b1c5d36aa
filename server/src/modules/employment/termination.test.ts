import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { recordEvents } from '../../../test/attendanceFactories.js';
import { createTestUser, expectSuccess } from '../../../test/factories.js';
import { sendRawRequest } from '../../../test/fileFactories.js';
import { createHrWorkplace, getTestRecord, updateTestRecord } from '../../../test/hrFactories.js';
import { db, dependencies, setTime } from '../../../test/testServer.js';
import {
  completeTestTicket,
  createTestTicket,
  listNotificationTitles,
  putStatus,
} from '../../../test/ticketFactories.js';
import { createContext } from '../../context.js';
import { shifts } from '../../db/schema/shifts.js';
import { EMPLOYMENT_JOBS } from './jobs.js';

let workplace, hr, admin, manager, employee;

beforeEach(async () => {
  workplace = await createHrWorkplace();
  ({ hr, admin, manager, employee } = workplace);
  // Night shifts that start at 23:00 local time.
  for (const day of [2, 3, 4]) {
    const interval = { start: `2026-06-0${day}T21:00:00Z`, end: `2026-06-0${day + 1}T05:00:00Z` };
    const shift = await expectSuccess(
      manager.post('/shifts', {
        ...interval,
        userId: employee.id,
        siteId: workplace.checkpoint.siteId,
        unpaidBreakMin: 0,
      }),
    );
    await expectSuccess(manager.post('/shifts/publish', { shiftIds: [shift.id] }));
  }
});

const terminateEmployee = (input = {}) => expectSuccess(hr.post(`/hr/${employee.id}/deactivate`, input));
const getEffects = (userId, query) => expectSuccess(hr.get(`/users/${userId}/termination-effects`, query));

async function listShiftStatuses() {
  const rows = await db.select().from(shifts).where(eq(shifts.userId, employee.id)).orderBy(shifts.start);
  return rows.map((shift) => shift.status);
}

async function runJobsAt(time) {
  setTime(time);
  for (const job of EMPLOYMENT_JOBS) await job.run(createContext(dependencies), {});
}

describe('effects', () => {
  it('counts the shifts that start after lastWorkingDate', async () => {
    expect(await getEffects(employee.id, { lastWorkingDate: '2026-06-03' })).toEqual({
      cancelledShiftCount: 1,
      unassignedTicketCount: 0,
      unmanagedTeamNames: [],
    });
  });

  it('names a team that loses its only manager', async () => {
    expect((await getEffects(manager.id)).unmanagedTeamNames).toEqual(['Front office']);
  });

  it('omits a team with a second manager', async () => {
    await expectSuccess(
      admin.put(`/teams/${workplace.team.id}`, {
        name: 'Front office',
        managerIds: [manager.id, employee.id],
      }),
    );
    expect((await getEffects(manager.id)).unmanagedTeamNames).toEqual([]);
  });
});

describe('immediate deactivation', () => {
  it('stores the reason and refuses further requests', async () => {
    await terminateEmployee({ reason: 'Resigned' });
    expect(await getTestRecord(hr, employee.id)).toMatchObject({
      status: 'terminated',
      lastWorkingDate: '2026-06-01',
      terminationReason: 'Resigned',
    });
    expect((await employee.get('/me')).body.code).toBe('account_not_active');
  });

  it('accepts a request without a body', async () => {
    const response = await sendRawRequest(hr, `/hr/${employee.id}/deactivate`, { method: 'POST' });
    expect((await response.json()).active).toBe(false);
  });

  it('has the same effects through the accounts route', async () => {
    await expectSuccess(admin.post(`/users/${employee.id}/deactivate`));
    expect(await listShiftStatuses()).toEqual(['cancelled', 'cancelled', 'cancelled']);
    expect((await getTestRecord(hr, employee.id)).lastWorkingDate).toBe('2026-06-01');
  });

  it('keeps past shifts when lastWorkingDate is backdated', async () => {
    setTime('2026-06-04T10:00:00Z');
    await terminateEmployee({ lastWorkingDate: '2026-06-01' });
    expect(await listShiftStatuses()).toEqual(['published', 'published', 'cancelled']);
  });
});

describe('scheduled deactivation', () => {
  beforeEach(() => terminateEmployee({ lastWorkingDate: '2026-06-02' }));

  it('cancels only the later shifts', async () => {
    expect(await listShiftStatuses()).toEqual(['published', 'cancelled', 'cancelled']);
  });

  it('deactivates at local midnight after lastWorkingDate', async () => {
    await terminateEmployee({ lastWorkingDate: '2026-06-05' });
    await runJobsAt('2026-06-05T21:59:00Z');
    expect((await employee.get('/me')).status).toBe(200);
    await runJobsAt('2026-06-05T22:00:00Z');
    expect((await employee.get('/me')).status).toBe(403);
  });

  it("waits for the check-out deadline of the last day's night shift", async () => {
    await runJobsAt('2026-06-03T08:59:00Z');
    expect((await employee.get('/me')).status).toBe(200);
    await runJobsAt('2026-06-03T09:00:00Z');
    expect((await employee.get('/me')).status).toBe(403);
  });

  it('waits while an unscheduled work session is open', async () => {
    await terminateEmployee({ lastWorkingDate: '2026-06-05' });
    await runJobsAt('2026-06-05T20:00:00Z');
    await recordEvents(workplace, ['check_in', '2026-06-05T20:00:00Z']);
    await runJobsAt('2026-06-05T22:00:00Z');
    expect((await employee.get('/me')).status).toBe(200);
  });

  it('does not deactivate after the departure is withdrawn', async () => {
    await expectSuccess(hr.post(`/hr/${employee.id}/reinstate`));
    await runJobsAt('2026-06-10T10:00:00Z');
    expect((await employee.get('/me')).status).toBe(200);
  });

  it('keeps the last admin active and still deactivates others', async () => {
    const secondAdmin = await createTestUser(workplace, { roles: ['admin', 'hr'] });
    await expectSuccess(secondAdmin.post(`/hr/${admin.id}/deactivate`, { lastWorkingDate: '2026-06-02' }));
    await expectSuccess(admin.post(`/users/${secondAdmin.id}/deactivate`));
    await runJobsAt('2026-06-10T10:00:00Z');
    expect([(await admin.get('/me')).status, (await employee.get('/me')).status]).toEqual([200, 403]);
  });
});

describe('rehire', () => {
  it('continues the record and keeps the earlier term', async () => {
    await updateTestRecord(hr, employee.id, {
      employeeNumber: 'H-1',
      startDate: '2025-01-01',
      contractEndDate: '2026-06-01',
      term: { effectiveFrom: '2025-01-01', contractHoursWeek: 40 },
    });
    await terminateEmployee({ reason: 'End of contract' });
    await expectSuccess(
      hr.post(`/hr/${employee.id}/rehire`, { startDate: '2026-09-01', term: { contractHoursWeek: 20 } }),
    );
    expect(await getTestRecord(hr, employee.id)).toMatchObject({
      status: 'pending_start',
      employeeNumber: 'H-1',
      contractEndDate: null,
      lastWorkingDate: null,
      terminationReason: null,
      terms: [{ effectiveFrom: '2025-01-01' }, { effectiveFrom: '2026-09-01', contractHoursWeek: 20 }],
    });
  });

  it('moves the new term when the start date is corrected', async () => {
    await updateTestRecord(hr, employee.id, { term: { effectiveFrom: '2025-01-01', contractHoursWeek: 40 } });
    await terminateEmployee();
    await hr.post(`/hr/${employee.id}/rehire`, { startDate: '2026-09-01', term: { contractHoursWeek: 20 } });
    await updateTestRecord(hr, employee.id, { startDate: '2026-08-15' });
    expect((await getTestRecord(hr, employee.id)).terms).toMatchObject([
      { effectiveFrom: '2025-01-01', contractHoursWeek: 40 },
      { effectiveFrom: '2026-08-15', contractHoursWeek: 20 },
    ]);
  });

  it('returns 422 for a start date before the last working day', async () => {
    await terminateEmployee();
    expect((await hr.post(`/hr/${employee.id}/rehire`, { startDate: '2025-09-01' })).body.code).toBe(
      'date_before_departure',
    );
  });

  it('returns 409 for an active user', async () => {
    expect((await hr.post(`/hr/${employee.id}/rehire`, { startDate: '2026-09-01' })).body.code).toBe(
      'user_already_active',
    );
  });
});

describe('tickets', () => {
  let startedTicket, doneTicket;

  beforeEach(async () => {
    startedTicket = await createTestTicket(manager, { assigneeId: employee.id });
    await expectSuccess(putStatus(employee, startedTicket, 'in_progress'));
    doneTicket = await completeTestTicket(
      employee,
      await createTestTicket(manager, { assigneeId: employee.id }),
    );
  });

  const getTicket = ({ id }) => expectSuccess(manager.get(`/tickets/${id}`));

  it('counts the open tickets among the effects', async () => {
    expect((await getEffects(employee.id)).unassignedTicketCount).toBe(1);
  });

  it('unassigns only the open tickets', async () => {
    await expectSuccess(hr.post(`/users/${employee.id}/deactivate`));
    expect(await getTicket(startedTicket)).toMatchObject({ assigneeId: null, status: 'open' });
    expect(await getTicket(doneTicket)).toMatchObject({ assigneeId: employee.id, status: 'done' });
  });

  it('notifies the creator', async () => {
    await expectSuccess(hr.post(`/users/${employee.id}/deactivate`));
    expect(await listNotificationTitles(manager, startedTicket)).toContain('Ticket 1 needs a new assignee');
  });

  it('unassigns after lastWorkingDate for a scheduled departure', async () => {
    await terminateEmployee({ lastWorkingDate: '2026-06-03' });
    expect((await getTicket(startedTicket)).assigneeId).toBe(employee.id);
    await runJobsAt('2026-06-05T12:00:00Z');
    expect((await getTicket(startedTicket)).assigneeId).toBeNull();
  });

  it('unassigns a ticket that is reopened after the deactivation', async () => {
    await expectSuccess(hr.post(`/users/${employee.id}/deactivate`));
    const { body } = await putStatus(manager, doneTicket, 'open', { comment: 'Still blank' });
    expect(body).toMatchObject({ status: 'open', assigneeId: null });
  });
});
