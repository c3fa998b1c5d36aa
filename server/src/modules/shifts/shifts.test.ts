import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildShiftInput,
  getTimesheets,
  publishTestShift,
  recordSession,
} from '../../../test/attendanceFactories.js';
import { createTestUser, createTestWorkplace } from '../../../test/factories.js';

const RANGE = { from: '2026-06-01', to: '2026-06-01' };
let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

const postShift = (start, end, overrides) =>
  workplace.manager.post('/shifts', buildShiftInput(workplace, start, end, overrides));
const listEmployeeShifts = async () => (await workplace.employee.get('/shifts', RANGE)).body.items;

describe('POST /shifts', () => {
  it('creates a draft that the employee cannot see', async () => {
    expect((await postShift('08:00', '16:00')).body.status).toBe('draft');
    expect(await listEmployeeShifts()).toEqual([]);
  });

  it('returns 409 for one of two concurrent overlapping shifts', async () => {
    const responses = await Promise.all([postShift('08:00', '16:00'), postShift('15:59', '20:00')]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('returns 400 when end is not after start', async () => {
    expect(await postShift('16:00', '08:00')).toMatchObject({
      status: 400,
      body: { fields: { end: expect.any(String) } },
    });
  });

  it("returns 403 for a user outside the manager's teams", async () => {
    const user = await createTestUser(workplace);
    expect(await postShift('08:00', '16:00', { userId: user.id })).toMatchObject({ status: 403 });
  });

  it("returns 404 for another organization's site", async () => {
    const { checkpoint } = await createTestWorkplace();
    expect(await postShift('08:00', '16:00', { siteId: checkpoint.siteId })).toMatchObject({ status: 404 });
  });
});

describe('POST /shifts/publish', () => {
  it('makes the shift visible to the employee', async () => {
    const shift = await publishTestShift(workplace, '00:00', '08:00');
    expect(await listEmployeeShifts()).toMatchObject([{ id: shift.id, status: 'published' }]);
  });

  it('publishes nothing when one shift is outside the scope', async () => {
    const user = await createTestUser(workplace);
    const ownShift = await postShift('08:00', '16:00');
    const otherShift = await workplace.admin.post(
      '/shifts',
      buildShiftInput(workplace, '08:00', '16:00', { userId: user.id }),
    );
    const response = await workplace.manager.post('/shifts/publish', {
      shiftIds: [ownShift.body.id, otherShift.body.id],
    });
    expect(response.status).toBe(403);
    expect(await listEmployeeShifts()).toEqual([]);
  });

  it('recalculates a timesheet that the shift affects', async () => {
    await recordSession(workplace, '07:45', '16:00');
    await publishTestShift(workplace, '08:00', '16:00', { unpaidBreakMin: 30 });
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 465, openExceptionKinds: [] }]);
  });
});
