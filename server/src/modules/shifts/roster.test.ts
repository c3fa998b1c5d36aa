import { beforeEach, describe, expect, it } from 'vitest';
import { parseTime, recordSession } from '../../../test/attendanceFactories.js';
import { createTestCheckpoint, createTestWorkplace, expectSuccess } from '../../../test/factories.js';
import {
  createDraft,
  createPublishedShift,
  getEmployeeScheduleRow,
  getRoster,
  putShift,
} from '../../../test/scheduleFactories.js';
import { setTime } from '../../../test/testServer.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

describe('GET /roster', () => {
  it('omits drafts', async () => {
    await createDraft(workplace, '06-02 08:00', '06-02 16:00');
    expect(await getRoster(workplace.employee)).toEqual({ shifts: [], changedShifts: [], workedDays: [] });
  });

  it('returns the worked minutes of each day', async () => {
    await createPublishedShift(workplace, '08:00', '16:00');
    await recordSession(workplace, '08:00', '16:04');
    expect((await getRoster(workplace.employee)).workedDays).toEqual([
      { date: '2026-06-01', workedMin: 484 },
    ]);
  });

  it('returns a pending change outside the range', async () => {
    const { id } = await createPublishedShift(workplace, '07-20 08:00', '07-20 16:00');
    expect((await getRoster(workplace.employee)).changedShifts).toMatchObject([{ id }]);
  });
});

describe('acknowledgement', () => {
  let shift;

  beforeEach(async () => {
    shift = await createPublishedShift(workplace, '06-02 08:00', '06-02 16:00');
  });

  const acknowledgeShift = (client) =>
    expectSuccess(client.post('/roster/acknowledgements', { shifts: [shift] }));
  const countPendingChanges = async () => (await getEmployeeScheduleRow(workplace)).pendingChangeCount;

  it("clears the change from the manager's schedule", async () => {
    await acknowledgeShift(workplace.employee);
    expect(await countPendingChanges()).toBe(0);
  });

  it('leaves a later change pending', async () => {
    await putShift(workplace.manager, shift, { note: 'Keys' });
    await acknowledgeShift(workplace.employee);
    expect(await countPendingChanges()).toBe(1);
  });

  it("ignores another user's shift", async () => {
    await acknowledgeShift(workplace.manager);
    expect(await countPendingChanges()).toBe(1);
  });

  it('is not needed after the shift has ended', async () => {
    setTime(shift.end);
    expect(await countPendingChanges()).toBe(0);
  });

  it('keeps the original times across two unacknowledged edits', async () => {
    const { body } = await putShift(workplace.manager, shift, { start: parseTime('06-02 09:00') });
    await putShift(workplace.manager, body, { start: parseTime('06-02 10:00') });
    expect((await getRoster(workplace.employee)).changedShifts).toMatchObject([
      { pendingChange: 'changed', previousStart: shift.start },
    ]);
  });

  it("is requested on the employee's dashboard", async () => {
    await createDraft(workplace, '06-03 08:00', '06-03 16:00');
    const { body } = await workplace.employee.get('/dashboard');
    expect(body.schedule).toMatchObject({
      ownChanges: { shiftCount: 1, firstStart: shift.start },
      drafts: null,
      notifications: [{ subjectId: shift.id }],
    });
  });

  it("is counted on the manager's dashboard", async () => {
    const { body } = await workplace.manager.get('/dashboard');
    expect(body.schedule).toMatchObject({ ownChanges: null, teamChanges: { userCount: 1 } });
  });
});

describe('GET /shifts/:id', () => {
  const getDetail = (client, { id }) => client.get(`/shifts/${id}`);

  it("returns 404 for the employee's own draft", async () => {
    const draft = await createDraft(workplace, '08:00', '16:00');
    expect((await getDetail(workplace.employee, draft)).status).toBe(404);
  });

  it("returns 404 for a colleague's shift", async () => {
    const shift = await createPublishedShift(workplace, '08:00', '16:00', { userId: workplace.manager.id });
    expect((await getDetail(workplace.employee, shift)).status).toBe(404);
  });

  it('lists only the colleagues with an overlapping published shift at the same site', async () => {
    const userId = workplace.manager.id;
    const { siteId } = await createTestCheckpoint(workplace);
    const shift = await createPublishedShift(workplace, '08:00', '16:00');
    const { start } = await createPublishedShift(workplace, '06:00', '09:00', { userId });
    await createPublishedShift(workplace, '09:00', '11:00', { userId, siteId });
    await createDraft(workplace, '11:00', '16:00', { userId });
    await createPublishedShift(workplace, '16:00', '20:00', { userId });
    expect((await getDetail(workplace.employee, shift)).body.colleagues).toMatchObject([{ start }]);
  });

  it('returns the recorded times', async () => {
    const shift = await createPublishedShift(workplace, '08:00', '16:00', { unpaidBreakMin: 30 });
    await recordSession(workplace, '08:00', '16:00');
    expect((await getDetail(workplace.employee, shift)).body.attendance).toEqual({
      workSessions: [{ checkInAt: shift.start, checkOutAt: shift.end }],
      dayWorkedMin: 450,
      dayBreakMin: 30,
    });
  });

  it('returns warnings to the manager only', async () => {
    await createDraft(workplace, '14:00', '23:00');
    const shift = await createPublishedShift(workplace, '06-02 06:00', '06-02 14:00');
    expect((await getDetail(workplace.manager, shift)).body).toMatchObject({
      canEdit: true,
      warnings: [{ kind: 'short_rest_before' }],
    });
    expect((await getDetail(workplace.employee, shift)).body).toMatchObject({ canEdit: false, warnings: [] });
  });
});
