import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildEvent,
  getTimesheets,
  parseTime,
  publishTestShift,
  recordEvents,
  recordSession,
  uploadEvents,
} from '../../../test/attendanceFactories.js';
import {
  buildChange,
  decideException,
  getAttendanceDay,
  postCorrection,
} from '../../../test/correctionFactories.js';
import { createTestUser, createTestWorkplace, listTestNotifications } from '../../../test/factories.js';
import { db, setTime } from '../../../test/testServer.js';
import { auditEntries } from '../../db/schema/audit.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
  await publishTestShift(workplace, '08:00', '16:00');
});

describe('a day recorded from 08:00 to 20:00', () => {
  let checkOutId;
  const retimeCheckOut = (time) => postCorrection(workplace, buildChange('check_out', time, checkOutId));

  beforeEach(async () => {
    checkOutId = (await recordSession(workplace, '08:00', '20:00'))[1].id;
  });

  it('is recalculated from a retimed check-out', async () => {
    await retimeCheckOut('15:30');
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 450, overtimeMin: 0 }]);
  });

  it('keeps the original event beside each correction', async () => {
    await retimeCheckOut('15:30');
    await retimeCheckOut('16:00');
    expect((await getAttendanceDay(workplace)).events[1]).toMatchObject({
      occurredAt: parseTime('16:00').toISOString(),
      original: { deviceTime: parseTime('20:00').toISOString(), isRecordedOffline: true },
      corrections: [
        { newTime: parseTime('15:30').toISOString() },
        { newTime: parseTime('16:00').toISOString() },
      ],
    });
  });

  it('counts 0 minutes once the check-out is voided', async () => {
    await retimeCheckOut(null);
    expect(await getAttendanceDay(workplace)).toMatchObject({
      timesheet: { workedMin: 0 },
      events: [{ status: 'counted' }, { status: 'voided' }],
    });
  });

  it('is unchanged by a preview', async () => {
    const changes = [buildChange('check_out', '16:30', checkOutId)];
    const { body } = await workplace.manager.post('/attendance/corrections/preview', {
      userId: workplace.employee.id,
      changes,
    });
    expect(body.days).toEqual([
      { date: '2026-06-01', previousWorkedMin: 720, workedMin: 510, overtimeMin: 30 },
    ]);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 720 }]);
  });

  it('notifies the employee of a correction', async () => {
    await retimeCheckOut('15:30');
    expect((await workplace.employee.get('/notifications')).body.items[0]).toMatchObject({
      title: 'Hours corrected for Mon 1 Jun',
      subjectDate: '2026-06-01',
    });
  });

  it('refuses a time in the future', async () => {
    expect(await retimeCheckOut('22:01')).toMatchObject({ body: { code: 'time_in_future' } });
  });
});

it('stores a whole entered day once when the request is repeated', async () => {
  const changes = [buildChange('check_in', '08:00'), buildChange('check_out', '16:00')];
  await postCorrection(workplace, ...changes);
  await postCorrection(workplace, ...changes);
  expect(await getAttendanceDay(workplace)).toMatchObject({
    timesheet: { workedMin: 480 },
    events: { length: 2 },
    exceptions: [],
  });
});

it("shows an added check-in on the employee's clock", async () => {
  await postCorrection(workplace, buildChange('check_in', '21:00'));
  expect((await workplace.employee.get('/attendance/clock')).body.openSession).toMatchObject({
    checkInAt: parseTime('21:00').toISOString(),
  });
});

describe('a scan that arrives for an added event', () => {
  beforeEach(async () => {
    setTime(parseTime('09:00'));
    await postCorrection(workplace, buildChange('check_in', '08:05'));
    setTime(parseTime('16:00'));
    await recordSession(workplace, '08:00', '16:00');
  });

  it('raises a conflict while the correction counts', async () => {
    expect(await getTimesheets(workplace)).toMatchObject([
      { workedMin: 475, openExceptionKinds: ['correction_conflict'] },
    ]);
  });

  it.each([
    ['keep_scan', 480],
    ['keep_correction', 475],
  ])('is resolved by %s', async (decision, workedMin) => {
    await decideException(workplace, 'correction_conflict', decision);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin, openExceptionKinds: [] }]);
  });
});

it('does not deduct a break twice when its offline events arrive after it was entered', async () => {
  await recordSession(workplace, '08:00', '16:00');
  await postCorrection(workplace, buildChange('break_start', '12:00'), buildChange('break_end', '12:30'));
  setTime(parseTime('23:00'));
  await recordEvents(workplace, ['break_start', '13:00'], ['break_end', '13:30']);
  expect(await getTimesheets(workplace)).toMatchObject([
    { workedMin: 450, openExceptionKinds: ['correction_conflict'] },
  ]);
});

describe('authorization', () => {
  const change = buildChange('check_in', '08:00');

  it.each(['finance', 'manager'])('returns 403 for an unrelated %s', async (role) => {
    const manager = await createTestUser(workplace, { roles: [role] });
    expect(await postCorrection({ ...workplace, manager }, change)).toMatchObject({ status: 403 });
  });

  it("refuses a manager's own time while another user may correct it", async () => {
    expect(await postCorrection({ ...workplace, employee: workplace.manager }, change)).toMatchObject({
      body: { code: 'own_time' },
    });
  });

  it('marks the audit entry when the only permitted user corrects their own time', async () => {
    const { admin } = workplace;
    await postCorrection({ manager: admin, employee: admin }, change);
    const entries = await db.select().from(auditEntries).where(eq(auditEntries.subjectId, admin.id));
    expect(entries.flatMap((entry) => entry.changes)).toContainEqual({
      field: 'isSelfReview',
      oldValue: false,
      newValue: true,
    });
  });

  it("returns 403 when a colleague reads the employee's day", async () => {
    const colleague = await createTestUser(workplace, { teamIds: [workplace.team.id] });
    expect(await colleague.get(`/attendance/days/${workplace.employee.id}/2026-06-01`)).toMatchObject({
      status: 403,
    });
  });
});

it('notifies the employee when a rejected event is voided', async () => {
  const event = { ...buildEvent(workplace, 'check_in', '08:00'), secret: 'unknown' };
  await uploadEvents(workplace.employee, [event]);
  await postCorrection(workplace, buildChange('check_in', null, event.id));
  expect((await listTestNotifications(workplace.employee))[0].title).toBe('Hours corrected for Mon 1 Jun');
});
