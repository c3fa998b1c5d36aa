import { Banner } from '../../components/Banner';
import { getErrorResponse } from '../../services/apiErrors';
import { useCorrectionPreview } from '../../services/attendance';
import { describeError } from '../../services/errorMessages';
import type { CorrectionPreviewInput, DayEffect } from '../../services/generated/api';
import { formatDate, type LocalDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';

function describeEffect(
  { date, previousWorkedMin, workedMin, overtimeMin }: DayEffect,
  impliedDate: LocalDate,
): string {
  const prefix = date === impliedDate ? 'Worked' : `On ${formatDate(date)}, worked`;
  const overtimeText = overtimeMin > 0 ? formatDuration(overtimeMin) : 'no';
  return `${prefix} ${workedMin === previousWorkedMin ? 'stays' : 'becomes'} ${formatDuration(workedMin)}, with ${overtimeText} overtime.`;
}

/** The server's calculation of what `changes` would do. */
export function CorrectionEffect({ date, ...input }: CorrectionPreviewInput & { date: LocalDate }) {
  const { data, error } = useCorrectionPreview(input);
  if (getErrorResponse(error)?.code === 'period_locked')
    return (
      <Banner
        tone="amber"
        icon="lock-closed"
        message="This day is closed for payroll. An administrator can unlock it."
      />
    );
  if (error) return <Banner tone="amber" message={describeError(error)} />;
  const message = data
    ? data.days.map((day) => describeEffect(day, date)).join(' ') || 'This does not change the hours.'
    : 'Calculating the effect…';
  return <Banner tone="indigo" icon="calculator-outline" message={message} />;
}
