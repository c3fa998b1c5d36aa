import { z } from 'zod';
import { createShiftBody } from '../services/generated/bodySchemas';
import { buildInterval } from '../utils/buildInterval';
import { countMinutes } from '../utils/duration';
import { createOptionalTextSchema } from './fields';

const assigneeSchema = z.object({ id: z.string(), displayName: z.string() });

function countWallClockMinutes(times: { startTime: string; endTime: string }): number {
  const { start, end } = buildInterval('2000-01-01', times, 'UTC');
  return countMinutes(start, end);
}

export const shiftFormSchema = z
  .object({
    assignee: assigneeSchema,
    dates: z.array(z.string()).min(1, 'Choose at least one day'),
    startTime: z.string(),
    endTime: z.string(),
    unpaidBreakMin: createShiftBody.shape.unpaidBreakMin,
    siteId: createShiftBody.shape.siteId,
    jobRole: createOptionalTextSchema(createShiftBody.shape.jobRole),
    note: createOptionalTextSchema(createShiftBody.shape.note),
  })
  .refine((values) => values.unpaidBreakMin < countWallClockMinutes(values), {
    path: ['unpaidBreakMin'],
    message: 'The break must be shorter than the shift',
  });
export type ShiftFormValues = z.input<typeof shiftFormSchema>;

export const moveFormSchema = z.object({ assignee: assigneeSchema, date: z.string() });
