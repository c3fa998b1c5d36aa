import { z } from '@hono/zod-openapi';
import { exceptionKind, timesheetStatus } from '../../db/schema/timesheets.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import { DateRangeSchema, DateSchema, IdSchema, TimezoneSchema } from '../../http/schemas.js';

export const TimesheetQuerySchema = DateRangeSchema.safeExtend({
  userId: IdSchema.optional(),
  ...createPageQueryShape(z.tuple([DateSchema, IdSchema])),
});
export type TimesheetQuery = z.infer<typeof TimesheetQuerySchema>;

const TimesheetSchema = z
  .object({
    userId: z.uuid(),
    date: z.iso.date(),
    workedMin: z.int(),
    breakMin: z.int(),
    overtimeMin: z.int().openapi({ description: 'dailyOvertimeMin plus weeklyOvertimeMin.' }),
    dailyOvertimeMin: z.int(),
    weeklyOvertimeMin: z.int(),
    late: z.boolean(),
    status: z.enum(timesheetStatus.enumValues).openapi('TimesheetStatus'),
    openExceptionKinds: z.array(z.enum(exceptionKind.enumValues).openapi('ExceptionKind')),
  })
  .openapi('Timesheet');
export const TimesheetPageSchema = createPageSchema('TimesheetPage', TimesheetSchema);

export const OvertimePolicySchema = z
  .object({
    effectiveFrom: DateSchema,
    timezone: TimezoneSchema,
    weekStartsOn: z.int().min(0).max(6).openapi({ description: '0 is Sunday.' }),
    overtimeDailyMin: z.int().min(1).max(1440).nullable(),
    overtimeWeeklyMin: z.int().min(1).max(10_080).nullable(),
  })
  .openapi('OvertimePolicy');
export type OvertimePolicyInput = z.infer<typeof OvertimePolicySchema>;
export const OvertimePolicyPageSchema = createPageSchema('OvertimePolicyPage', OvertimePolicySchema);
