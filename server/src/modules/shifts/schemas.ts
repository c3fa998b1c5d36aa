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
