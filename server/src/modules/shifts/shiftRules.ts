import { createFieldError, type ApiError } from '../../http/errors.js';
import { countMinutes, type LocalDate } from '../../utils/time.js';
import { MAX_SHIFT_MIN, type ShiftInput } from './schemas.js';

type ShiftTimes = Pick<ShiftInput, 'start' | 'end' | 'unpaidBreakMin'>;

export interface EmploymentDates {
  startDate: LocalDate | null;
  endDate: LocalDate | null;
}

export function findDurationError({ start, end, unpaidBreakMin }: ShiftTimes): ApiError | null {
  const durationMin = countMinutes(start, end);
  if (durationMin < 1 || durationMin > MAX_SHIFT_MIN) {
    return createFieldError(
      'validation_failed',
      'end',
      `Expected end 1 to ${MAX_SHIFT_MIN} minutes after start, received ${durationMin}`,
    );
  }
  if (unpaidBreakMin >= durationMin) {
    return createFieldError(
      'validation_failed',
      'unpaidBreakMin',
      `unpaidBreakMin=${unpaidBreakMin} must be below the shift's ${durationMin} minutes`,
    );
  }
  return null;
}

export function countPlannedMinutes({ start, end, unpaidBreakMin }: ShiftTimes): number {
  return countMinutes(start, end) - unpaidBreakMin;
}

export function isOutsideEmployment({ startDate, endDate }: EmploymentDates, date: LocalDate): boolean {
  return (startDate !== null && date < startDate) || (endDate !== null && date > endDate);
}
