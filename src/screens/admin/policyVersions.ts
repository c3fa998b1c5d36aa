import { range } from 'es-toolkit/math/range';
import type { Option } from '../../components/OptionRow';
import type { OvertimePolicy } from '../../services/generated/api';
import { addDaysToDate, formatDate, getWeekStart, type LocalDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';

const SELECTABLE_WEEK_COUNT = 8;
const A_SUNDAY = '2023-01-01';

export function formatWeekday(dayIndex: number): string {
  return formatDate(addDaysToDate(A_SUNDAY, dayIndex), 'EEEE');
}

/** "New York, America" for `America/New_York`. */
export function formatTimezone(timezone: string): string {
  return timezone.replaceAll('_', ' ').split('/').reverse().join(', ');
}

export function describeThresholds({ overtimeDailyMin, overtimeWeeklyMin }: OvertimePolicy): string {
  const text = joinDetails(
    overtimeDailyMin !== null && `${formatDuration(overtimeDailyMin)} a day`,
    overtimeWeeklyMin !== null && `${formatDuration(overtimeWeeklyMin)} a week`,
  );
  return text ? `Overtime after ${text}` : 'No overtime';
}

/** The weeks from which a version after `latest` can apply, and the first of them that has not started. */
export function listEffectiveWeeks(latest: OvertimePolicy, today: LocalDate) {
  const { effectiveFrom, weekStartsOn } = latest;
  const baseWeek = getWeekStart(effectiveFrom > today ? effectiveFrom : today, weekStartsOn);
  const weekStarts = range(-SELECTABLE_WEEK_COUNT, SELECTABLE_WEEK_COUNT + 1).map((index) =>
    addDaysToDate(baseWeek, 7 * index),
  );
  const dates = [...new Set(weekStarts.map((date) => (date < effectiveFrom ? effectiveFrom : date)))];
  const options: Option<LocalDate>[] = dates.map((value) => ({
    value,
    label: formatDate(value, 'EEE d MMM yyyy'),
    detail: value <= today ? 'Recalculates hours already worked' : undefined,
  }));
  return { options, nextWeek: dates.find((date) => date > today) ?? baseWeek };
}
