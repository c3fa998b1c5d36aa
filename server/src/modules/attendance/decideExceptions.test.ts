import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildEvent,
  getOpenExceptions,
  getTimesheets,
  parseTime,
  publishTestShift,
  recordEvents,
  recordSession,
  uploadEvents,
} from '../../../test/attendanceFactories.js';
import { decideException, getAttendanceDay } from '../../../test/correctionFactories.js';
import { createTestCheckpoint, createTestWorkplace } from '../../../test/factories.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
  await publishTestShift(workplace, '08:00', '12:00');
});

it('restores the day with one approval of a check-in on a revoked code', async () => {
  const checkpoint = await workplace.admin.post('/checkpoints', {
    siteId: workplace.checkpoint.siteId,
    kind: 'qr',
    label: 'Old',
  });
  await workplace.admin.post(`/checkpoints/${checkpoint.body.id}/revoke`);
  await uploadEvents(workplace.employee, [
    buildEvent({ checkpoint: checkpoint.body }, 'check_in', '08:00'),
    buildEvent(workplace, 'check_out', '12:00'),
  ]);
  await decideException(workplace, 'rejected_event', 'count_event');
  expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 240, openExceptionKinds: [] }]);
});

it('counts a skewed event at its adjusted time', async () => {
  await uploadEvents(workplace.employee, [buildEvent(workplace, 'check_in', '09:00')], parseTime('23:00'));
  await recordEvents(workplace, ['check_out', '12:00']);
  await decideException(workplace, 'rejected_event', 'count_event');
  expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 240 }]);
});

it("removes an excluded check-in from the clock's state", async () => {
  await uploadEvents(workplace.employee, [
    { ...buildEvent(workplace, 'check_in', '21:00'), secret: 'wrong' },
  ]);
  await decideException(workplace, 'rejected_event', 'exclude_event');
  expect((await workplace.employee.get('/attendance/clock')).body.openSession).toBeNull();
});

it('counts a check-out after the deadline once it is approved', async () => {
  await recordSession(workplace, '08:00', '17:00');
  await decideException(workplace, 'missing_check_out', 'count_event');
  expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 540, openExceptionKinds: [] }]);
});

it('removes the timesheet when time at another site is voided', async () => {
  await recordSession({ ...workplace, checkpoint: await createTestCheckpoint(workplace) }, '08:00', '12:00');
  await decideException(workplace, 'site_mismatch', 'void_time');
  expect(await getTimesheets(workplace)).toEqual([]);
});

describe('unscheduled time', () => {
  it.each([
    ['keep_time', 380],
    ['trim_to_shifts', 230],
  ])('decided by %s gives %i minutes', async (decision, workedMin) => {
    await recordEvents(
      workplace,
      ['check_in', '06:00'],
      ['break_start', '07:30'],
      ['break_end', '08:10'],
      ['check_out', '13:00'],
    );
    await decideException(workplace, 'unscheduled', decision);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin, openExceptionKinds: [] }]);
  });

  it('is trimmed between two shifts too', async () => {
    await publishTestShift(workplace, '14:00', '18:00');
    await recordEvents(
      workplace,
      ['check_in', '06:00'],
      ['break_start', '13:45'],
      ['break_end', '14:15'],
      ['check_out', '18:00'],
    );
    await decideException(workplace, 'unscheduled', 'trim_to_shifts');
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 465, openExceptionKinds: [] }]);
  });

  it('stays decided when the work session ends later', async () => {
    await recordEvents(workplace, ['check_in', '07:00']);
    await decideException(workplace, 'unscheduled', 'keep_time');
    await recordEvents(workplace, ['check_out', '12:00']);
    expect(await getOpenExceptions(workplace)).toEqual([]);
  });
});

describe('absence', () => {
  it('keeps its reason', async () => {
    await decideException(workplace, 'absent', 'sick');
    expect((await getAttendanceDay(workplace)).exceptions).toMatchObject([
      { status: 'decided', decision: 'sick' },
    ]);
  });

  it('disappears after a decision when the events are uploaded', async () => {
    await decideException(workplace, 'absent', 'unexcused');
    await recordSession(workplace, '08:00', '12:00');
    expect((await getAttendanceDay(workplace)).exceptions).toEqual([]);
  });

  it('refuses a decision of another kind', async () => {
    expect(await decideException(workplace, 'absent', 'keep_scan')).toMatchObject({ status: 400 });
  });
});

describe('several exceptions', () => {
  let exceptionIds;
  const postDecisions = (ids) =>
    workplace.manager.post('/attendance/exceptions/decide', {
      decisions: ids.map((exceptionId) => ({ exceptionId, decision: 'leave' })),
    });

  beforeEach(async () => {
    for (const date of ['05-28', '05-29'])
      await publishTestShift(workplace, `${date} 08:00`, `${date} 12:00`);
    exceptionIds = (await workplace.manager.get('/attendance/exceptions')).body.items.map(
      (exception) => exception.id,
    );
  });

  it('decides only the selected ones', async () => {
    await postDecisions(exceptionIds.slice(0, 2));
    expect(await getOpenExceptions(workplace)).toEqual([{ kind: 'absent', date: '2026-06-01' }]);
  });

  it('decides each once for concurrent requests', async () => {
    const responses = await Promise.all([postDecisions(exceptionIds), postDecisions(exceptionIds)]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
