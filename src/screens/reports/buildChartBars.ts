import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ChartBar } from '../../components/StackedBarChart';
import type { ReportDay } from '../../services/generated/api';
import { formatDate, getWeekStart, type LocalDate } from '../../utils/dates';
import { getMonthStart } from '../../utils/periods';
import { REPORT_DEFINITIONS } from './reportDefinitions';
import type { ReportFilters } from './reportFilters';
import { listPeriodDates } from './reportPeriod';

/** A bar covers a day in up to a month, a week in up to a quarter, and otherwise a month. */
function selectInterval(
  dayCount: number,
  weekStartsOn: number,
): { pattern: string; getStart: (date: LocalDate) => LocalDate } {
  if (dayCount <= 31) return { pattern: dayCount <= 7 ? 'EEE' : 'd', getStart: (date) => date };
  if (dayCount <= 92) return { pattern: 'd\nMMM', getStart: (date) => getWeekStart(date, weekStartsOn) };
  return { pattern: 'MMM', getStart: (date) => getMonthStart(date) };
}

export function buildChartBars(
  { type, period }: ReportFilters,
  days: ReportDay[],
  weekStartsOn: number,
): ChartBar[] {
  const dates = listPeriodDates(period);
  const { pattern, getStart } = selectInterval(dates.length, weekStartsOn);
  return uniq(dates.map(getStart)).map((start) => {
    const barDays = days.filter((day) => getStart(day.date) === start);
    return {
      key: start,
      label: formatDate(start < period.from ? period.from : start, pattern),
      values: REPORT_DEFINITIONS[type].series.map(({ getValue }) =>
        sumBy(barDays, (day) => getValue(day.figures)),
      ),
    };
  });
}
