import { describe, expect, it } from 'vitest';
import { buildPolicy, buildScan, buildShift, parseUtcTime } from '../../../test/ruleFactories.js';
import { buildWorkSessions } from './buildWorkSessions.js';

function listWorkSessions(entries, { shifts = [], now = '23:00' } = {}) {
  const events = entries.map(([type, time]) => buildScan(type, time));
  return buildWorkSessions({ events, shifts, policies: [buildPolicy()], now: parseUtcTime(now) })
    .workSessions;
}

describe('without a check-out', () => {
  it.each([
    ['16:59', 'open'],
    ['17:00', 'unfinished'],
  ])('applies the 16-hour deadline to an unscheduled check-in at 01:00 (%s)', (now, status) => {
    expect(listWorkSessions([['check_in', '01:00']], { now })).toMatchObject([{ status }]);
  });

  describe('and followed by the check-in for a shift', () => {
    const entries = [
      ['check_in', '12:00'],
      ['check_in', '18:20'],
    ];
    const options = { shifts: [buildShift('18:00', '22:00')] };

    it('is unfinished before its deadline', () => {
      expect(listWorkSessions(entries, options)[0].status).toBe('unfinished');
    });

    it('does not belong to that shift', () => {
      expect(listWorkSessions(entries, options)[0].shift).toBeNull();
    });
  });
});

describe('with a shift from 12:00 to 16:00', () => {
  const shift = buildShift('12:00', '16:00');

  it.each([
    ['08:00', '12:00', null],
    ['08:00', '12:01', shift],
    ['16:00', '18:00', null],
  ])('assigns %s to %s to the shift only when they overlap', (checkInTime, checkOutTime, expectedShift) => {
    const entries = [
      ['check_in', checkInTime],
      ['check_out', checkOutTime],
    ];
    expect(listWorkSessions(entries, { shifts: [shift] })[0].shift).toBe(expectedShift);
  });
});

it("dates a check-in after midnight on its shift's start date", () => {
  const shift = { ...buildShift('00:00', '06:00'), start: new Date('2026-05-31T22:00Z') };
  expect(listWorkSessions([['check_in', '00:10']], { shifts: [shift] })[0].date).toBe('2026-05-31');
});

it('ignores a break_start during an open break', () => {
  const [{ breaks }] = listWorkSessions([
    ['check_in', '08:00'],
    ['break_start', '12:00'],
    ['break_start', '12:10'],
    ['break_end', '12:30'],
    ['check_out', '16:00'],
  ]);
  expect(breaks).toEqual([{ start: parseUtcTime('12:00'), end: parseUtcTime('12:30') }]);
});
