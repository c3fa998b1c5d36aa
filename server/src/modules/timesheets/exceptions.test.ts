import { beforeEach, expect, it } from 'vitest';
import {
  buildEvent,
  getOpenExceptions,
  getTimesheets,
  publishTestShift,
  recordEvents,
  recordSession,
  uploadEvents,
} from '../../../test/attendanceFactories.js';
import { createTestCheckpoint, createTestWorkplace } from '../../../test/factories.js';
import { setTime } from '../../../test/testServer.js';

let workplace;

beforeEach(async () => {
  setTime('2026-06-02T06:00:00Z');
  workplace = await createTestWorkplace();
  await publishTestShift(workplace, '15:00', '23:30');
});

async function getExceptionKinds() {
  return (await getOpenExceptions(workplace)).map((exception) => exception.kind);
}

it('raises absent when a shift ends without a work session', async () => {
  expect(await getOpenExceptions(workplace)).toEqual([{ kind: 'absent', date: '2026-06-01' }]);
});

it('resolves the absence when the events are uploaded the next morning', async () => {
  await recordSession(workplace, '14:58', '23:30');
  expect(await getTimesheets(workplace)).toMatchObject([
    { workedMin: 512, late: false, openExceptionKinds: [] },
  ]);
});

it.each([
  ['14:30', []],
  ['14:29', ['unscheduled']],
])(
  'raises unscheduled only for a check-in over 30 minutes early (%s)',
  async (checkInTime, expectedKinds) => {
    await recordSession(workplace, checkInTime, '23:30');
    expect(await getExceptionKinds()).toEqual(expectedKinds);
  },
);

it('raises site_mismatch for a checkpoint of another site', async () => {
  const checkpoint = await createTestCheckpoint(workplace);
  await recordSession({ ...workplace, checkpoint }, '15:00', '23:30');
  expect(await getExceptionKinds()).toEqual(['site_mismatch']);
});

it("dates missing_check_in on the shift's start date", async () => {
  await recordEvents(workplace, ['check_out', '06-02 00:10']);
  expect(await getOpenExceptions(workplace)).toContainEqual({ kind: 'missing_check_in', date: '2026-06-01' });
});

it('raises missing_check_out after the deadline', async () => {
  await recordEvents(workplace, ['check_in', '15:00']);
  expect(await getExceptionKinds()).toEqual(['missing_check_out']);
});

it('resolves missing_check_out when the check-out is uploaded later', async () => {
  await recordEvents(workplace, ['check_in', '15:00']);
  await recordEvents(workplace, ['check_out', '23:30']);
  expect(await getExceptionKinds()).toEqual([]);
});

it.each([
  ['19:00', []],
  ['19:01', ['excessive_break']],
])('raises excessive_break only beyond one extra hour (until %s)', async (breakEnd, expectedKinds) => {
  await recordEvents(
    workplace,
    ['check_in', '15:00'],
    ['break_start', '18:00'],
    ['break_end', breakEnd],
    ['check_out', '23:30'],
  );
  expect(await getExceptionKinds()).toEqual(expectedKinds);
});

it('raises rejected_event for an unapproved scan', async () => {
  await uploadEvents(workplace.employee, [
    { ...buildEvent(workplace, 'check_in', '15:00'), secret: 'wrong' },
  ]);
  expect(await getExceptionKinds()).toContain('rejected_event');
});

it('raises nothing for a duplicate', async () => {
  await recordEvents(workplace, ['check_in', '15:00:00'], ['check_in', '15:00:30'], ['check_out', '23:30']);
  expect(await getExceptionKinds()).toEqual([]);
});
