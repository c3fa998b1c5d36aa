import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildShiftInput,
  getTimesheets,
  parseTime,
  recordSession,
} from '../../../test/attendanceFactories.js';
import {
  createTestUser,
  createTestWorkplace,
  expectSuccess,
  listTestNotifications,
} from '../../../test/factories.js';
import { createDraft, createPublishedShift, getRoster, putShift } from '../../../test/scheduleFactories.js';
import { db, dependencies, runPendingJobs, sentMails } from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { periodLocks } from '../../db/schema/timesheets.js';
import { cancelShiftsAfter } from './cancelShiftsAfter.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

const createTeamMember = (overrides = {}) =>
  createTestUser(workplace, { teamIds: [workplace.team.id], ...overrides });
const deleteShift = ({ id, version }) => workplace.manager.delete(`/shifts/${id}?version=${version}`);
const publishDrafts = (...drafts) =>
  workplace.manager.post('/shifts/publish', { shiftIds: drafts.map(({ id }) => id) });
const listAllShifts = async () =>
  (await workplace.manager.get('/shifts', { from: '2026-05-01', to: '2026-06-30' })).body.items;

describe('POST /shifts/batch', () => {
  const postBatch = (...intervals) =>
    workplace.manager.post('/shifts/batch', {
      shifts: intervals.map(([start, end]) => buildShiftInput(workplace, start, end)),
    });

  it('creates split and overnight shifts', async () => {
    const { body } = await postBatch(['06-02 06:00', '06-02 10:00'], ['06-02 22:00', '06-03 06:00']);
    expect(body.items).toMatchObject([{ status: 'draft' }, { status: 'draft' }]);
  });

  it('creates nothing when one shift overlaps', async () => {
    await createDraft(workplace, '06-03 08:00', '06-03 16:00');
    await postBatch(['06-02 08:00', '06-02 16:00'], ['06-03 08:00', '06-03 16:00']);
    expect(await listAllShifts()).toHaveLength(1);
  });

  it('names the conflicting shift when the managers of two teams save concurrently', async () => {
    const otherManager = await createTestUser(workplace, { roles: ['manager'] });
    const otherTeam = await expectSuccess(
      workplace.admin.post('/teams', { name: 'Bar', managerIds: [otherManager.id] }),
    );
    const user = await createTeamMember({ teamIds: [workplace.team.id, otherTeam.id] });
    const shifts = [buildShiftInput(workplace, '08:00', '16:00', { userId: user.id })];
    const responses = await Promise.all(
      [workplace.manager, otherManager].map((client) => client.post('/shifts/batch', { shifts })),
    );
    const [accepted, refused] = responses.sort((a, b) => a.status - b.status);
    expect(refused).toMatchObject({
      status: 409,
      body: { code: 'shift_overlap', conflictingShift: accepted.body.items[0] },
    });
  });
});

describe('POST /shifts/publish', () => {
  it('sends one notification for several shifts, also when repeated', async () => {
    const drafts = [
      await createDraft(workplace, '06-02 08:00', '06-02 16:00'),
      await createDraft(workplace, '06-03 08:00', '06-03 16:00'),
    ];
    await Promise.all([publishDrafts(...drafts), publishDrafts(...drafts)]);
    expect(await listTestNotifications(workplace.employee)).toMatchObject([
      { title: 'You have 2 new shifts', subjectType: 'roster', subjectDate: '2026-06-02' },
    ]);
  });

  it("mails the times in the organization's zone", async () => {
    const user = await createTeamMember({ email: 'eli@example.com' });
    await createPublishedShift(workplace, '06-02 22:00', '06-03 06:00', { userId: user.id });
    await runPendingJobs();
    expect(sentMails.find((mail) => mail.subject === 'You have a new shift').text).toContain(
      'Tue 2 Jun, 22:00 – 06:00',
    );
  });
});

describe('PUT /shifts/:id', () => {
  it('edits a draft without a notification', async () => {
    const draft = await createDraft(workplace, '06-02 08:00', '06-02 16:00');
    expect((await putShift(workplace.manager, draft, { note: 'Keys' })).body.note).toBe('Keys');
    expect(await listTestNotifications(workplace.employee)).toEqual([]);
  });

  it('returns 409 for one of two edits of the same version', async () => {
    const draft = await createDraft(workplace, '06-02 08:00', '06-02 16:00');
    const responses = await Promise.all(
      ['A', 'B'].map((note) => putShift(workplace.manager, draft, { note })),
    );
    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 409, body: { code: 'stale_shift' } },
    ]);
  });

  it('returns 409 when the new times overlap another shift', async () => {
    const draft = await createDraft(workplace, '08:00', '12:00');
    const { id } = await createDraft(workplace, '12:00', '16:00');
    expect(await putShift(workplace.manager, draft, { end: parseTime('12:01') })).toMatchObject({
      status: 409,
      body: { conflictingShift: { id } },
    });
  });

  it('notifies with the old and new times of a published shift', async () => {
    const shift = await createPublishedShift(workplace, '06-02 08:00', '06-02 16:00');
    await putShift(workplace.manager, shift, { start: parseTime('06-02 10:00') });
    const [notification] = await listTestNotifications(workplace.employee);
    expect(notification.body).toMatch(/^Now: Tue 2 Jun, 10:00 – 16:00.*\nWas: Tue 2 Jun, 08:00 – 16:00/);
  });

  it('sends no notification when nothing changed', async () => {
    const shift = await createPublishedShift(workplace, '06-02 08:00', '06-02 16:00');
    await expectSuccess(putShift(workplace.manager, shift, {}));
    expect(await listTestNotifications(workplace.employee)).toHaveLength(1);
  });

  it('recalculates the timesheet', async () => {
    const shift = await createPublishedShift(workplace, '08:00', '16:00');
    await recordSession(workplace, '08:00', '16:00');
    await putShift(workplace.manager, shift, { unpaidBreakMin: 45 });
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 435 }]);
  });

  it('moves a published shift between two rosters', async () => {
    const colleague = await createTeamMember();
    const shift = await createPublishedShift(workplace, '06-02 08:00', '06-02 16:00');
    await putShift(workplace.manager, shift, { userId: colleague.id });
    expect(await getRoster(workplace.employee)).toMatchObject({
      shifts: [],
      changedShifts: [{ pendingChange: 'cancelled' }],
    });
    expect(await getRoster(colleague)).toMatchObject({
      shifts: [{ start: shift.start, pendingChange: 'added' }],
    });
  });

  it("returns 403 when the new user is outside the manager's teams", async () => {
    const user = await createTestUser(workplace);
    const draft = await createDraft(workplace, '08:00', '16:00');
    expect((await putShift(workplace.manager, draft, { userId: user.id })).status).toBe(403);
  });

  it("returns 404 for another organization's shift", async () => {
    const draft = await createDraft(await createTestWorkplace(), '08:00', '16:00');
    expect((await putShift(workplace.admin, draft, { note: 'Keys' })).status).toBe(404);
  });
});

describe('DELETE /shifts/:id', () => {
  it('deletes a draft', async () => {
    await deleteShift(await createDraft(workplace, '08:00', '16:00'));
    expect(await listAllShifts()).toEqual([]);
  });

  it('returns 409 for a draft that has since been published', async () => {
    const draft = await createDraft(workplace, '08:00', '16:00');
    await publishDrafts(draft);
    expect((await deleteShift(draft)).body.code).toBe('stale_shift');
  });

  it('notifies with the times of a cancelled shift', async () => {
    await deleteShift(await createPublishedShift(workplace, '06-02 08:00', '06-02 16:00'));
    const [notification] = await listTestNotifications(workplace.employee);
    expect(notification).toMatchObject({
      title: 'Your shift was cancelled',
      body: expect.stringContaining('Tue 2 Jun, 08:00 – 16:00'),
    });
  });

  it('makes the recorded time unscheduled', async () => {
    const shift = await createPublishedShift(workplace, '08:00', '16:00');
    await recordSession(workplace, '08:00', '16:00');
    await deleteShift(shift);
    expect(await getTimesheets(workplace)).toMatchObject([{ openExceptionKinds: ['unscheduled'] }]);
  });
});

describe('a locked period', () => {
  let lockedShift;

  beforeEach(async () => {
    lockedShift = await createPublishedShift(workplace, '05-20 08:00', '05-20 16:00');
    await db.insert(periodLocks).values({
      orgId: lockedShift.orgId,
      date: '2026-05-20',
      lockedBy: workplace.admin.id,
      lockedAt: dependencies.clock(),
    });
  });

  it('refuses to move a shift out of it', async () => {
    const response = await putShift(workplace.manager, lockedShift, {
      start: parseTime('08:00'),
      end: parseTime('16:00'),
    });
    expect(response.body.code).toBe('period_locked');
  });

  it('refuses to cancel a shift', async () => {
    expect((await deleteShift(lockedShift)).body.code).toBe('period_locked');
  });

  it('rolls back a whole publication', async () => {
    const colleague = await createTeamMember();
    const unlockedDraft = await createDraft(workplace, '05-19 08:00', '05-19 16:00', {
      userId: colleague.id,
    });
    const response = await publishDrafts(
      unlockedDraft,
      await createDraft(workplace, '05-20 18:00', '05-20 20:00'),
    );
    expect(response.body.code).toBe('period_locked');
    expect(await listTestNotifications(colleague)).toEqual([]);
  });
});

describe('cancelShiftsAfter', () => {
  it('keeps earlier shifts, cancels later ones and deletes drafts', async () => {
    const { orgId } = await createPublishedShift(workplace, '06-02 22:00', '06-03 06:00');
    await createPublishedShift(workplace, '06-04 08:00', '06-04 16:00');
    await createDraft(workplace, '06-05 08:00', '06-05 16:00');
    await cancelShiftsAfter(
      createContext(dependencies),
      { id: workplace.employee.id, orgId },
      parseTime('06-03 00:00'),
    );
    expect(await listAllShifts()).toMatchObject([{ status: 'published' }, { status: 'cancelled' }]);
  });
});
