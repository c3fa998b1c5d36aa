import { z } from '@hono/zod-openapi';
import { exceptionKind } from '../../db/schema/timesheets.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  createTextSchema,
  NameCursorSchema,
  DateRangeSchema,
  DateSchema,
  IdSchema,
  TimezoneSchema,
} from '../../http/schemas.js';

export const TimesheetQuerySchema = DateRangeSchema.safeExtend({
  userId: IdSchema.optional(),
  ...createPageQueryShape(z.tuple([DateSchema, IdSchema])),
});
export type TimesheetQuery = z.infer<typeof TimesheetQuerySchema>;

export const ExceptionKindSchema = z.enum(exceptionKind.enumValues).openapi('ExceptionKind');

export const TimesheetSchema = z
  .object({
    userId: z.uuid(),
    date: z.iso.date(),
    workedMin: z.int(),
    breakMin: z.int(),
    overtimeMin: z.int().openapi({ description: 'dailyOvertimeMin plus weeklyOvertimeMin.' }),
    dailyOvertimeMin: z.int(),
    weeklyOvertimeMin: z.int(),
    late: z.boolean(),
    status: z.enum(['open', 'approved', 'locked']).openapi('TimesheetStatus'),
    openExceptionKinds: z.array(ExceptionKindSchema),
    hasOpenSession: z.boolean(),
  })
  .openapi('Timesheet');
export type Timesheet = z.infer<typeof TimesheetSchema>;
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

export const PolicyParamsSchema = z.object({ effectiveFrom: DateSchema });

const ThresholdQuerySchema = z.coerce.number().int().min(1).max(10_080).optional();
export const OvertimeExampleQuerySchema = z.object({
  overtimeDailyMin: ThresholdQuerySchema,
  overtimeWeeklyMin: ThresholdQuerySchema,
});
export const OvertimeExampleSchema = z
  .object({
    days: z.array(
      TimesheetSchema.pick({ workedMin: true, dailyOvertimeMin: true, weeklyOvertimeMin: true }).openapi(
        'OvertimeExampleDay',
      ),
    ),
  })
  .openapi('OvertimeExample');

export const ApprovalQuerySchema = DateRangeSchema.safeExtend(createPageQueryShape(NameCursorSchema));
export type ApprovalQuery = z.infer<typeof ApprovalQuerySchema>;

export const UserTimesheetsPageSchema = createPageSchema(
  'UserTimesheetsPage',
  z
    .object({ userId: z.uuid(), displayName: z.string(), timesheets: z.array(TimesheetSchema) })
    .openapi('UserTimesheets'),
);

export const ApprovalInputSchema = z
  .object({
    days: z
      .array(z.object({ userId: IdSchema, date: DateSchema, workedMin: z.int() }).openapi('ApprovalDay'))
      .min(1)
      .max(5000),
  })
  .openapi('ApprovalInput');
export type ApprovalInput = z.infer<typeof ApprovalInputSchema>;
export const ApprovalResultSchema = z
  .object({ approvedCount: z.int(), skippedCount: z.int() })
  .openapi('ApprovalResult');

export type DateRange = z.infer<typeof DateRangeSchema>;

export const LockInputSchema = DateRangeSchema.safeExtend({
  isConfirmed: z
    .boolean()
    .optional()
    .openapi({ description: 'Required when days are unapproved or exceptions are open.' }),
}).openapi('LockInput');
export type LockInput = z.infer<typeof LockInputSchema>;

export const UnlockInputSchema = DateRangeSchema.safeExtend({ reason: createTextSchema(500) }).openapi(
  'UnlockInput',
);
export type UnlockInput = z.infer<typeof UnlockInputSchema>;

export const LockChecklistSchema = z
  .object({
    lockableTo: z.iso
      .date()
      .nullable()
      .openapi({ description: 'The last past date of the range on which nobody is still working.' }),
    lockedDates: z.array(z.iso.date()),
    unapprovedDayCount: z.int(),
    openExceptionCount: z.int(),
    pendingRequestCount: z.int(),
    unresolvedDays: z
      .array(
        z
          .object({
            userId: z.uuid(),
            displayName: z.string(),
            date: z.iso.date(),
            openExceptionCount: z.int(),
            pendingRequestCount: z.int(),
          })
          .openapi('UnresolvedDay'),
      )
      .openapi({ description: 'The first 200, those with exceptions first.' }),
  })
  .openapi('LockChecklist');
