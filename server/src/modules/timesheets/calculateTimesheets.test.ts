import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildPolicy } from '../../../test/ruleFactories.js';
import { addDaysToDate } from '../../utils/time.js';
import { calculateTimesheets } from './calculateTimesheets.js';

it("gives a week's overtime by the formula max(0, worked - threshold - daily overtime)", () => {
  const weekArbitrary = fc.array(fc.integer({ min: 0, max: 960 }), { minLength: 7, maxLength: 7 });
  const property = fc.property(
    weekArbitrary,
    fc.integer({ min: 1, max: 720 }),
    fc.integer({ min: 1, max: 3600 }),
    (dailyMinutes, overtimeDailyMin, overtimeWeeklyMin) => {
      const policy = { effectiveFrom: '2000-01-03', weekStartsOn: 1, overtimeDailyMin, overtimeWeeklyMin };
      const shiftTotals = dailyMinutes.map((workedMin, index) => ({
        date: addDaysToDate('2026-06-01', index),
        workedMin,
      }));
      const expectedDailyMin = sumBy(dailyMinutes, (workedMin) => Math.max(0, workedMin - overtimeDailyMin));

      const timesheets = calculateTimesheets(shiftTotals, [policy]);

      expect(sumBy(timesheets, (day) => day.dailyOvertimeMin)).toBe(expectedDailyMin);
      expect(sumBy(timesheets, (day) => day.weeklyOvertimeMin)).toBe(
        Math.max(0, sum(dailyMinutes) - overtimeWeeklyMin - expectedDailyMin),
      );
    },
  );
  fc.assert(property, { seed: 20260601, numRuns: 1000 });
});

it('marks a day late when one of its shifts is', () => {
  const shiftTotals = [true, false].map((late) => ({
    date: '2026-06-01',
    workedMin: 240,
    breakMin: 0,
    late,
  }));
  expect(calculateTimesheets(shiftTotals, [buildPolicy()])).toMatchObject([{ late: true }]);
});
