import { z } from 'zod';
import {
  createOvertimePolicyBody,
  createOvertimePolicyBodyOvertimeDailyMinMax,
  createOvertimePolicyBodyOvertimeWeeklyMinMax,
} from '../services/generated/bodySchemas';
import { createOptionalNumberSchema } from './fields';

/** Converts typed hours to minutes. An empty input turns the threshold off. */
function parseThreshold(maxMin: number) {
  return createOptionalNumberSchema(
    z
      .number()
      .min(1)
      .max(maxMin / 60)
      .nullish(),
  ).transform((hours) => hours && Math.round(hours * 60));
}

export const overtimeFormSchema = z.object({
  overtimeDailyMin: parseThreshold(createOvertimePolicyBodyOvertimeDailyMinMax),
  overtimeWeeklyMin: parseThreshold(createOvertimePolicyBodyOvertimeWeeklyMinMax),
  effectiveFrom: createOvertimePolicyBody.shape.effectiveFrom,
});

export const calendarFormSchema = createOvertimePolicyBody.pick({
  timezone: true,
  weekStartsOn: true,
  effectiveFrom: true,
});
