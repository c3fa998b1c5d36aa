import { beforeEach, describe, expect, it } from 'vitest';
import {
  getTimesheets,
  publishTestShift,
  recordEvents,
  recordSession,
} from '../../../test/attendanceFactories.js';
import { createTestWorkplace } from '../../../test/factories.js';
import { setTime } from '../../../test/testServer.js';

let workplace;

beforeEach(async () => {
  setTime('2026-12-01T12:00:00Z');
  workplace = await createTestWorkplace();
});

describe('worked minutes', () => {
  it('returns 570 worked and 90 overtime for a 10-hour span with a 30-minute break', async () => {
    await recordEvents(
      workplace,
      ['check_in', '08:00'],
      ['break_start', '12:00'],
      ['break_end', '12:30'],
      ['check_out', '18:00'],
    );
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 570, breakMin: 30, overtimeMin: 90 }]);
  });

  it('sums two work sessions of one day into one timesheet', async () => {
    await recordSession(workplace, '06:00', '11:00');
    await recordSession(workplace, '14:00', '19:00');
    expect(await getTimesheets(workplace)).toMatchObject([
      { date: '2026-06-01', workedMin: 600, overtimeMin: 120 },
    ]);
  });

  it.each([
    ['2026-10-24T22:00+02:00', '2026-10-25T06:00+01:00', 540, 60],
    ['2026-03-28T22:00+01:00', '2026-03-29T06:00+02:00', 420, 0],
  ])('counts elapsed time across the clock change after %s', async (start, end, workedMin, overtimeMin) => {
    await recordSession(workplace, start, end);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin, overtimeMin }]);
  });

  it('truncates each instant to the minute', async () => {
    await recordSession(workplace, '08:00:59', '09:00:01');
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 60 }]);
  });

  it('closes an open break at check-out', async () => {
    await recordEvents(workplace, ['check_in', '08:00'], ['break_start', '11:40'], ['check_out', '12:00']);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 220, breakMin: 20 }]);
  });

  it('counts 0 minutes for an unfinished work session and the full time for the next', async () => {
    await recordEvents(workplace, ['check_in', '07-04 09:00']);
    await recordSession(workplace, '07-10 10:12', '07-10 18:19');
    expect(await getTimesheets(workplace)).toMatchObject([
      {
        date: '2026-07-04',
        workedMin: 0,
        status: 'open',
        openExceptionKinds: expect.arrayContaining(['missing_check_out']),
      },
      { date: '2026-07-10', workedMin: 487 },
    ]);
  });

  it.each([
    ['20:00', 720],
    ['20:01', 0],
  ])('applies the 4-hour deadline to a check-out at %s', async (checkOutTime, workedMin) => {
    await publishTestShift(workplace, '08:00', '16:00');
    await recordSession(workplace, '08:00', checkOutTime);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin }]);
  });

  it('uses the deadline of the last back-to-back shift', async () => {
    await publishTestShift(workplace, '06:00', '10:00');
    await publishTestShift(workplace, '10:00', '18:00');
    await recordSession(workplace, '06:00', '18:00');
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 720, openExceptionKinds: [] }]);
  });

  it('orders a simultaneous check-out before the check-in of the next shift', async () => {
    await publishTestShift(workplace, '08:00', '12:00');
    await publishTestShift(workplace, '12:00', '16:00');
    await recordEvents(
      workplace,
      ['check_in', '08:00'],
      ['check_in', '12:00'],
      ['check_out', '12:00'],
      ['check_out', '16:00'],
    );
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 480, openExceptionKinds: [] }]);
  });

  it.each([
    ['09:00', 240],
    ['09:01', 179],
  ])('ignores a second unscheduled check-in only within an hour (%s)', async (secondTime, workedMin) => {
    await recordEvents(workplace, ['check_in', '08:00'], ['check_in', secondTime], ['check_out', '12:00']);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin }]);
  });

  it('ignores a second check-in for the same shift', async () => {
    await publishTestShift(workplace, '08:00', '16:00');
    await recordEvents(workplace, ['check_in', '08:00'], ['check_in', '13:00'], ['check_out', '16:00']);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 480 }]);
  });
});

describe('unpaid break minimum of 30 minutes', () => {
  beforeEach(() => publishTestShift(workplace, '08:00', '16:00', { unpaidBreakMin: 30 }));

  it.each([
    ['12:00', 450],
    ['12:20', 450],
    ['12:45', 435],
  ])('applies to a break from 12:00 to %s', async (breakEnd, workedMin) => {
    await recordEvents(
      workplace,
      ['check_in', '08:00'],
      ['break_start', '12:00'],
      ['break_end', breakEnd],
      ['check_out', '16:00'],
    );
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin }]);
  });

  it('never makes workedMin negative', async () => {
    await recordSession(workplace, '08:00', '08:10');
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 0 }]);
  });

  it('counts the gap between two work sessions as break', async () => {
    await recordSession(workplace, '08:00', '12:00');
    await recordSession(workplace, '12:30', '16:00');
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 450, late: false }]);
  });
});

describe('timesheet date', () => {
  it('is the start date of an overnight shift', async () => {
    await publishTestShift(workplace, '07-13 18:00', '07-14 07:00');
    await publishTestShift(workplace, '07-14 14:00', '07-14 20:00');
    await recordSession(workplace, '07-13 18:30', '07-14 07:10');
    expect(await getTimesheets(workplace)).toMatchObject([
      { date: '2026-07-13', workedMin: 760, overtimeMin: 280, late: true },
    ]);
  });

  it("uses the organization's time zone", async () => {
    const brisbaneWorkplace = await createTestWorkplace({ timezone: 'Australia/Brisbane' });
    await recordSession(brisbaneWorkplace, '2026-09-01T07:30+10:00', '2026-09-01T09:30+10:00');
    expect(await getTimesheets(brisbaneWorkplace)).toMatchObject([{ date: '2026-09-01', workedMin: 120 }]);
  });
});

describe('late flag', () => {
  it.each([
    ['08:05:00', false],
    ['08:05:01', true],
  ])('for a check-in at %s is %s', async (checkInTime, late) => {
    await publishTestShift(workplace, '08:00', '16:00');
    await recordSession(workplace, checkInTime, '16:00');
    expect(await getTimesheets(workplace)).toMatchObject([{ late }]);
  });

  it('ignores an unfinished work session of the previous evening', async () => {
    await publishTestShift(workplace, '06-02 08:00', '06-02 16:00');
    await recordEvents(workplace, ['check_in', '18:00']);
    await recordSession(workplace, '06-02 08:20', '06-02 16:00');
    expect(await getTimesheets(workplace)).toMatchObject([
      { date: '2026-06-01' },
      { date: '2026-06-02', late: true },
    ]);
  });
});
