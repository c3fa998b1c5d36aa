import { addDaysToDate } from '../../utils/time.js';
import { calculateTimesheets } from './calculateTimesheets.js';

const EXAMPLE_MONDAY = '2001-01-01';
const EXAMPLE_HOURS = [10, 8, 8, 9, 8, 4];

/** Runs the pay calculation on a fixed week, to show what the thresholds do. */
export function calculateOvertimeExample(thresholds: {
  overtimeDailyMin?: number;
  overtimeWeeklyMin?: number;
}) {
  const { overtimeDailyMin = null, overtimeWeeklyMin = null } = thresholds;
  const policy = {
    effectiveFrom: EXAMPLE_MONDAY,
    effectiveAt: new Date(EXAMPLE_MONDAY),
    timezone: 'UTC',
    weekStartsOn: 1,
    overtimeDailyMin,
    overtimeWeeklyMin,
  };
  const totals = EXAMPLE_HOURS.map((hours, index) => ({
    date: addDaysToDate(EXAMPLE_MONDAY, index),
    workedMin: hours * 60,
    breakMin: 0,
    late: false,
  }));
  return { days: calculateTimesheets(totals, [policy]) };
}
