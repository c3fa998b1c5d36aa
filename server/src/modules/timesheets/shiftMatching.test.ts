import { expect, it } from 'vitest';
import { buildShift, parseUtcTime } from '../../../test/ruleFactories.js';
import { calculateShiftDeadline, findMatchingShift } from './shiftMatching.js';

const MORNING_SHIFT = buildShift('08:00', '12:00');

it.each([
  ['11:59', MORNING_SHIFT],
  ['12:00', null],
])('matches a check-in only before the end of the shift (%s)', (time, expectedShift) => {
  expect(findMatchingShift([MORNING_SHIFT], parseUtcTime(time))).toBe(expectedShift);
});

it('matches the shift with the nearer start when two are open', () => {
  const nextShift = buildShift('12:00', '16:00');
  expect(findMatchingShift([MORNING_SHIFT, nextShift], parseUtcTime('11:45'))).toBe(nextShift);
});

it('does not extend the deadline to a shift that follows after a gap', () => {
  const shifts = [MORNING_SHIFT, buildShift('12:01', '18:00')];
  expect(calculateShiftDeadline(shifts, MORNING_SHIFT)).toEqual(parseUtcTime('16:00'));
});
