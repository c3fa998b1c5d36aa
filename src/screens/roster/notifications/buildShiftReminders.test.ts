import { range } from 'es-toolkit';
import { buildClockSnapshot } from '../../../../dev/fake-api/fixtures';
import { buildClockShift } from '../../../../dev/fake-api/shiftFixtures';
import { HOUR_MS } from '../../../utils/duration';
import { buildShiftReminders } from './buildShiftReminders';

const SHIFT = buildClockShift(8 * HOUR_MS);
const SESSION = { checkInAt: SHIFT.start, shiftId: SHIFT.id, deadline: SHIFT.checkOutDeadline, breaks: [] };

function listTriggerHours(shifts, session, nowHour) {
  return buildShiftReminders(buildClockSnapshot({ shifts }), session, nowHour * HOUR_MS).map(
    ({ triggerAtMs }) => triggerAtMs / HOUR_MS,
  );
}

it('reminds an hour before the start', () => {
  expect(listTriggerHours([SHIFT], null, 0)).toEqual([7]);
});

it('omits a reminder whose time has passed', () => {
  expect(listTriggerHours([SHIFT], null, 7)).toEqual([]);
});

it('reminds 15 minutes after the end while checked in', () => {
  expect(listTriggerHours([SHIFT], SESSION, 8)).toEqual([16.25]);
});

it('reminds only after the last of back-to-back shifts', () => {
  const secondShift = buildClockShift(16 * HOUR_MS, 2 * HOUR_MS);
  const firstShift = { ...SHIFT, checkOutDeadline: secondShift.checkOutDeadline };
  expect(listTriggerHours([firstShift, secondShift], SESSION, 8)).toEqual([18.25]);
});

it('reminds after the shift that an early check-in continues into', () => {
  const session = {
    shiftId: null,
    checkInAt: new Date(6 * HOUR_MS).toISOString(),
    deadline: new Date(22 * HOUR_MS).toISOString(),
  };
  expect(listTriggerHours([SHIFT], session, 6)).toEqual([16.25]);
});

it('stays below the iOS limit', () => {
  const shifts = range(1, 80).map((index) => buildClockShift(index * 9 * HOUR_MS));
  expect(listTriggerHours(shifts, null, 0)).toHaveLength(50);
});
