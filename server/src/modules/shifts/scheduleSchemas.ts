import { z } from '@hono/zod-openapi';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  allowNull,
  DateSchema,
  IdSchema,
  InstantSchema,
  NameCursorSchema,
  SearchSchema,
} from '../../http/schemas.js';
import { ShiftSchema } from './schemas.js';

export const ScheduleFilterSchema = z
  .object({
    from: DateSchema.openapi({ description: 'The first of seven days.' }),
    teamId: IdSchema.optional(),
    search: SearchSchema,
  })
  .openapi('ScheduleFilter');
export type ScheduleFilter = z.infer<typeof ScheduleFilterSchema>;

const ScheduleWarningSchema = z
  .object({
    kind: z
      .enum(['short_rest_before', 'short_rest_after', 'outside_employment', 'over_contract', 'not_ready'])
      .openapi('ScheduleWarningKind'),
    shiftId: z
      .uuid()
      .nullable()
      .openapi({ description: "Null when the warning concerns the person's week." }),
    date: z.iso.date().nullable(),
    durationMin: z.int().nullable().openapi({ description: 'The rest, or the time over the contract.' }),
  })
  .openapi('ScheduleWarning');
export type ScheduleWarning = z.infer<typeof ScheduleWarningSchema>;

const AssigneeSchema = z.object({ id: z.uuid(), displayName: z.string() }).openapi('ShiftAssignee');
export const AssigneePageSchema = createPageSchema('ShiftAssigneePage', AssigneeSchema);
export const AssigneeQuerySchema = z.object({
  search: SearchSchema,
  ...createPageQueryShape(NameCursorSchema),
});
export type AssigneeQuery = z.infer<typeof AssigneeQuerySchema>;

const ScheduleMemberSchema = z
  .object({
    ...AssigneeSchema.shape,
    contractMin: z.int().nullable(),
    jobTitle: z.string().nullable(),
    latestSiteId: z.uuid().nullable(),
    latestJobRole: z.string().nullable(),
    shifts: z.array(ShiftSchema),
    warnings: z.array(ScheduleWarningSchema),
    pendingChangeCount: z.int().openapi({ description: 'Includes cancelled shifts.' }),
  })
  .openapi('ScheduleMember');

export const ScheduleSchema = z
  .object({
    members: z.array(ScheduleMemberSchema),
    isTruncated: z.boolean().openapi({ description: 'True when the filter matches further people.' }),
  })
  .openapi('Schedule');

const ShiftTimesSchema = z
  .object({ startTime: z.string(), endTime: z.string(), unpaidBreakMin: z.int() })
  .openapi('ShiftTimes');

export const ScheduleOptionsSchema = z
  .object({
    teams: z.array(z.object({ id: z.uuid(), name: z.string() }).openapi('ScheduleTeam')),
    recentTimes: z.array(ShiftTimesSchema),
    recentJobRoles: z.array(z.string()),
  })
  .openapi('ScheduleOptions');

export const WeekCopyInputSchema = z
  .object({ ...ScheduleFilterSchema.shape, siteId: IdSchema.optional() })
  .openapi('WeekCopyInput');
export type WeekCopyInput = z.infer<typeof WeekCopyInputSchema>;

const SkippedShiftSchema = z
  .object({
    sourceShiftId: z.uuid(),
    displayName: z.string(),
    start: InstantSchema,
    end: InstantSchema,
    reason: z
      .enum(['user_inactive', 'outside_employment', 'invalid_duration', 'overlap'])
      .openapi('ShiftSkipReason'),
  })
  .openapi('SkippedShift');
export type SkipReason = z.infer<typeof SkippedShiftSchema>['reason'];

export const WeekCopyResultSchema = z
  .object({ createdCount: z.int(), skippedShifts: z.array(SkippedShiftSchema) })
  .openapi('WeekCopyResult');

const ColleagueSchema = z
  .object({
    displayName: z.string(),
    jobRole: z.string().nullable(),
    start: InstantSchema,
    end: InstantSchema,
  })
  .openapi('ShiftColleague');

const ShiftAttendanceSchema = z
  .object({
    workSessions: z.array(
      z
        .object({ checkInAt: InstantSchema, checkOutAt: InstantSchema.nullable() })
        .openapi('ShiftWorkSession'),
    ),
    dayWorkedMin: z.int(),
    dayBreakMin: z.int(),
  })
  .openapi('ShiftAttendance');

export const ShiftDetailSchema = z
  .object({
    shift: ShiftSchema,
    assignee: AssigneeSchema,
    canEdit: z.boolean(),
    warnings: z.array(ScheduleWarningSchema).openapi({ description: 'Empty unless canEdit is true.' }),
    colleagues: z.array(ColleagueSchema),
    attendance: allowNull(ShiftAttendanceSchema),
  })
  .openapi('ShiftDetail');
