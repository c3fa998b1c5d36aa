import { unlockPeriodBody } from '../services/generated/bodySchemas';
import { addDaysToDate } from '../utils/dates';

const MAX_PERIOD_DAY_COUNT = 366;

export const unlockReasonSchema = unlockPeriodBody.shape.reason;

export const periodFormSchema = unlockPeriodBody
  .pick({ from: true, to: true })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Must not be before the first day' })
  .refine(({ from, to }) => to < addDaysToDate(from, MAX_PERIOD_DAY_COUNT), {
    path: ['to'],
    message: 'Choose a year or less',
  });
