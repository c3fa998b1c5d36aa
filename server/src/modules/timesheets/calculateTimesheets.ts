import { groupBy, sortBy, sumBy } from 'es-toolkit';
import type { LocalDate } from '../../utils/time.js';
import type { ShiftTotals } from './calculateShiftTotals.js';
import { findPolicyForDate, getWeekStart, type PolicyHistory } from './policyCalendar.js';

export interface TimesheetFigures {
  date: LocalDate;
  workedMin: number;
  breakMin: number;
  dailyOvertimeMin: number;
  weeklyOvertimeMin: number;
  late: boolean;
}

function countExcessMinutes(totalMin: number, thresholdMin: number | null): number {
  return thresholdMin === null ? 0 : Math.max(0, totalMin - thresholdMin);
}

/** `shiftTotals` must cover whole weeks, because weekly overtime depends on the earlier days. */
export function calculateTimesheets(
  shiftTotals: Pick<ShiftTotals, 'date' | 'workedMin' | 'breakMin' | 'late'>[],
  policies: PolicyHistory,
): TimesheetFigures[] {
  const totalsByDate = groupBy(sortBy(shiftTotals, ['date']), (totals) => totals.date);
  const regularMinByWeek = new Map<LocalDate, number>();

  return Object.entries(totalsByDate).map(([date, dayTotals]) => {
    const { overtimeDailyMin, overtimeWeeklyMin } = findPolicyForDate(policies, date);
    const workedMin = sumBy(dayTotals, (totals) => totals.workedMin);
    const dailyOvertimeMin = countExcessMinutes(workedMin, overtimeDailyMin);

    const weekStart = getWeekStart(policies, date);
    const previousWeekMin = regularMinByWeek.get(weekStart) ?? 0;
    const weekMin = previousWeekMin + workedMin - dailyOvertimeMin;
    regularMinByWeek.set(weekStart, weekMin);

    return {
      date,
      workedMin,
      breakMin: sumBy(dayTotals, (totals) => totals.breakMin),
      dailyOvertimeMin,
      weeklyOvertimeMin:
        countExcessMinutes(weekMin, overtimeWeeklyMin) -
        countExcessMinutes(previousWeekMin, overtimeWeeklyMin),
      late: dayTotals.some((totals) => totals.late),
    };
  });
}
