import { buildClockSnapshot } from '../../dev/fake-api/fixtures';
import { buildClockShift } from '../../dev/fake-api/shiftFixtures';
import { HOUR_MS } from '../utils/duration';
import {
  canStartNewSession,
  deriveOpenSession,
  findMatchingShift,
  findSequenceError,
  getClockStatus,
} from './clockState';

const parseTime = (time) => Date.parse(`2026-06-01T${time}Z`);
const buildEvent = (type, time, overrides = {}) => ({
  id: `${type}-${time}`,
  type,
  deviceTime: new Date(parseTime(time)).toISOString(),
  rejectReason: null,
  ...overrides,
});

const morningShift = buildClockShift(parseTime('08:00'), 4 * HOUR_MS);
const afternoonShift = buildClockShift(parseTime('14:00'), 4 * HOUR_MS);
const snapshot = buildClockSnapshot({ shifts: [morningShift, afternoonShift] });
const checkIn = buildEvent('check_in', '08:00');
const SESSIONS = {
  off: null,
  on_shift: deriveOpenSession(snapshot, [checkIn]),
  on_break: deriveOpenSession(snapshot, [checkIn, buildEvent('break_start', '09:30')]),
};

it.each([
  ['off', 'check_in', null],
  ['off', 'break_start', 'not_checked_in'],
  ['off', 'break_end', 'not_checked_in'],
  ['off', 'check_out', 'not_checked_in'],
  ['on_shift', 'check_in', 'already_checked_in'],
  ['on_shift', 'break_start', null],
  ['on_shift', 'break_end', 'no_open_break'],
  ['on_shift', 'check_out', null],
  ['on_break', 'check_in', 'already_checked_in'],
  ['on_break', 'break_start', 'break_open'],
  ['on_break', 'break_end', null],
  ['on_break', 'check_out', 'break_open'],
])('findSequenceError in status %s for %s returns %s', (status, type, expectedError) => {
  expect(findSequenceError(snapshot, SESSIONS[status], type, parseTime('10:00'))).toBe(expectedError);
});

it.each([
  ['07:29', null],
  ['07:30', morningShift],
  ['11:59', morningShift],
  ['12:00', null],
])('findMatchingShift applies the check-in window at %s', (time, expectedShift) => {
  expect(findMatchingShift(snapshot, parseTime(time))).toBe(expectedShift);
});

describe('deriveOpenSession', () => {
  it("applies pending events to the server's open session", () => {
    const session = deriveOpenSession({ ...snapshot, openSession: SESSIONS.on_shift }, [
      buildEvent('break_start', '10:00'),
    ]);
    expect(getClockStatus(session)).toBe('on_break');
  });

  it('skips a queued event that the snapshot already contains', () => {
    expect(deriveOpenSession({ ...snapshot, events: [checkIn] }, [checkIn])).toBeNull();
  });

  it.each(['duplicate', 'invalid_event'])('skips an event rejected as %s', (rejectReason) => {
    expect(deriveOpenSession(snapshot, [{ ...checkIn, rejectReason }])).toBeNull();
  });

  it('counts a rejected check-in that awaits a decision', () => {
    expect(getClockStatus(deriveOpenSession(snapshot, [{ ...checkIn, rejectReason: 'clock_skew' }]))).toBe(
      'on_shift',
    );
  });
});

describe('canStartNewSession', () => {
  it.each([
    ['13:29', false],
    ['13:30', true],
  ])("follows a separate shift's check-in opening (%s)", (time, expected) => {
    expect(canStartNewSession(snapshot, SESSIONS.on_shift, parseTime(time))).toBe(expected);
  });

  it.each([
    ['15:59', false],
    ['16:00', true],
  ])('follows the check-out deadline (%s)', (time, expected) => {
    expect(
      canStartNewSession({ ...snapshot, shifts: [morningShift] }, SESSIONS.on_shift, parseTime(time)),
    ).toBe(expected);
  });

  it.each([
    ['12:50', false],
    ['12:51', true],
  ])('waits an hour after the check-in, although the next shift has opened (%s)', (time, expected) => {
    const shifts = [morningShift, buildClockShift(parseTime('13:00'))];
    const session = deriveOpenSession(snapshot, [buildEvent('check_in', '11:50')]);
    expect(canStartNewSession({ ...snapshot, shifts }, session, parseTime(time))).toBe(expected);
  });

  it('is false when an early check-in continues into its shift', () => {
    const session = deriveOpenSession(snapshot, [buildEvent('check_in', '06:00')]);
    expect(canStartNewSession(snapshot, session, parseTime('09:00'))).toBe(false);
  });
});
