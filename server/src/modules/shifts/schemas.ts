import { z } from '@hono/zod-openapi';
import { shiftChangeKind, shiftStatus } from '../../db/schema/shifts.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  allowNull,
  createIdListSchema,
  createTextSchema,
  DateRangeSchema,
  IdSchema,
  InstantCursorSchema,
  InstantInputSchema,
  InstantSchema,
  NameSchema,
} from '../../http/schemas.js';

export const MAX_SHIFT_MIN = 24 * 60;
export const MAX_PENDING_CHANGE_COUNT = 500;

export const ShiftInputSchema = z
  .object({
    userId: IdSchema,
    siteId: IdSchema,
    start: InstantInputSchema,
    end: InstantInputSchema,
    unpaidBreakMin: z.int().min(0).max(MAX_SHIFT_MIN),
    jobRole: NameSchema.nullish(),
    note: createTextSchema(500).nullish(),
  })
  .openapi('ShiftInput');
export type ShiftInput = z.infer<typeof ShiftInputSchema>;

export const ShiftBatchInputSchema = z
  .object({ shifts: z.array(ShiftInputSchema).min(1).max(31) })
  .openapi('ShiftBatchInput');

const VersionSchema = z.int32().min(1);

export const ShiftUpdateSchema = z
  .object({ ...ShiftInputSchema.shape, version: VersionSchema })
  .openapi('ShiftUpdate');
export type ShiftUpdate = z.infer<typeof ShiftUpdateSchema>;

export const ShiftVersionQuerySchema = z.object({ version: z.coerce.number().int().min(1) });

export const ShiftSchema = z
  .object({
    id: z.uuid(),
    orgId: z.uuid(),
    userId: z.uuid(),
    siteId: z.uuid(),
    siteName: z.string(),
    start: InstantSchema,
    end: InstantSchema,
    unpaidBreakMin: z.int(),
    jobRole: z.string().nullable(),
    status: z.enum(shiftStatus.enumValues).openapi('ShiftStatus'),
    note: z.string().nullable(),
    version: z.int(),
    pendingChange: allowNull(z.enum(shiftChangeKind.enumValues).openapi('ShiftChangeKind')),
    previousStart: InstantSchema.nullable(),
    previousEnd: InstantSchema.nullable(),
    updatedAt: InstantSchema,
  })
  .openapi('Shift');
export const ShiftPageSchema = createPageSchema('ShiftPage', ShiftSchema);

export const ShiftQuerySchema = DateRangeSchema.safeExtend({
  userId: IdSchema.optional(),
  ...createPageQueryShape(InstantCursorSchema),
});
export type ShiftQuery = z.infer<typeof ShiftQuerySchema>;

export const PublishInputSchema = z
  .object({ shiftIds: createIdListSchema(5000).min(1) })
  .openapi('PublishInput');

export const ShiftOverlapResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    conflictingShift: ShiftSchema.optional(),
  })
  .openapi('ShiftOverlapResponse');

export const AcknowledgementInputSchema = z
  .object({
    shifts: z
      .array(z.object({ id: IdSchema, version: VersionSchema }).openapi('ShiftVersion'))
      .min(1)
      .max(MAX_PENDING_CHANGE_COUNT),
  })
  .openapi('ShiftAcknowledgementInput');
export type AcknowledgementInput = z.infer<typeof AcknowledgementInputSchema>;

export const RosterSchema = z
  .object({
    shifts: z.array(ShiftSchema),
    workedDays: z.array(z.object({ date: z.iso.date(), workedMin: z.int() }).openapi('WorkedDay')),
    changedShifts: z
      .array(ShiftSchema)
      .openapi({ description: 'The shifts with a pendingChange, on any date.' }),
  })
  .openapi('Roster');
