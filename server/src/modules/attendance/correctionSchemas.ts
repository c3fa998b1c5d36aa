import { z } from '@hono/zod-openapi';
import { correctionRequestStatus } from '../../db/schema/attendance.js';
import { exceptionDecision, exceptionStatus } from '../../db/schema/timesheets.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  allowNull,
  createTextSchema,
  DateSchema,
  IdSchema,
  InstantInputSchema,
  InstantSchema,
} from '../../http/schemas.js';
import { CheckpointKindSchema } from '../organization/schemas.js';
import { ExceptionKindSchema, TimesheetSchema } from '../timesheets/schemas.js';
import { EventTypeSchema, RejectReasonSchema } from './eventSchemas.js';

const ReasonSchema = createTextSchema(500);
const DateCursorSchema = z.tuple([DateSchema, IdSchema]);

const changeShape = {
  eventId: IdSchema.nullable().openapi({ description: 'Null adds an event.' }),
  type: EventTypeSchema,
  newTime: InstantInputSchema.nullable().openapi({ description: 'Null voids the event.' }),
};
const hasEffect = (change: { eventId: unknown; newTime: unknown }) =>
  change.eventId !== null || change.newTime !== null;
const NO_EFFECT_ISSUE = { path: ['newTime'], message: 'Expected eventId, newTime or both' };

export const CorrectionPreviewInputSchema = z
  .object({
    userId: IdSchema,
    changes: z
      .array(z.object(changeShape).refine(hasEffect, NO_EFFECT_ISSUE).openapi('EventChange'))
      .min(1)
      .max(20),
  })
  .openapi('CorrectionPreviewInput');
export type CorrectionPreviewInput = z.infer<typeof CorrectionPreviewInputSchema>;

export const CorrectionInputSchema = z
  .object({ ...CorrectionPreviewInputSchema.shape, reason: ReasonSchema })
  .openapi('CorrectionInput');
export type CorrectionInput = z.infer<typeof CorrectionInputSchema>;

const DayEffectSchema = z
  .object({ date: z.iso.date(), previousWorkedMin: z.int(), workedMin: z.int(), overtimeMin: z.int() })
  .openapi('DayEffect');
export const CorrectionEffectSchema = z
  .object({ days: z.array(DayEffectSchema) })
  .openapi('CorrectionEffect');

const DecisionSchema = z.enum(exceptionDecision.enumValues).openapi('ExceptionDecision');

const ExceptionDetailsSchema = z
  .object({
    eventType: EventTypeSchema,
    rejectReason: RejectReasonSchema,
    start: InstantSchema,
    end: InstantSchema,
    correctedTime: InstantSchema,
    breakMin: z.int(),
  })
  .partial()
  .openapi('ExceptionDetails');

const ExceptionSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    displayName: z.string(),
    date: z.iso.date(),
    kind: ExceptionKindSchema,
    status: z.enum(exceptionStatus.enumValues).openapi('ExceptionStatus'),
    details: ExceptionDetailsSchema,
    availableDecisions: z.array(DecisionSchema),
    decision: allowNull(DecisionSchema),
  })
  .openapi('AttendanceException');
export const ExceptionPageSchema = createPageSchema('AttendanceExceptionPage', ExceptionSchema);

export const ReviewQuerySchema = z.object(createPageQueryShape(DateCursorSchema));
export type ReviewQuery = z.infer<typeof ReviewQuerySchema>;

export const DecisionBatchSchema = z
  .object({
    decisions: z
      .array(z.object({ exceptionId: IdSchema, decision: DecisionSchema }).openapi('DecisionInput'))
      .min(1)
      .max(200),
  })
  .openapi('DecisionBatch');
export type DecisionBatch = z.infer<typeof DecisionBatchSchema>;
export const DecisionResultSchema = z
  .object({ decidedCount: z.int(), skippedCount: z.int() })
  .openapi('DecisionResult');

export const CorrectionRequestInputSchema = z
  .object({ id: IdSchema, date: DateSchema, ...changeShape, reason: ReasonSchema })
  .refine(hasEffect, NO_EFFECT_ISSUE)
  .openapi('CorrectionRequestInput');
export type CorrectionRequestInput = z.infer<typeof CorrectionRequestInputSchema>;

export const CorrectionRequestSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    displayName: z.string(),
    date: z.iso.date(),
    eventId: z.uuid().nullable(),
    type: EventTypeSchema,
    newTime: InstantSchema.nullable(),
    reason: z.string(),
    status: z.enum(correctionRequestStatus.enumValues).openapi('CorrectionRequestStatus'),
    declineReason: z.string().nullable(),
  })
  .openapi('CorrectionRequest');
export const CorrectionRequestPageSchema = createPageSchema('CorrectionRequestPage', CorrectionRequestSchema);
export const DeclineInputSchema = z.object({ reason: ReasonSchema }).openapi('DeclineInput');

const CorrectionSchema = z
  .object({
    id: z.int(),
    previousTime: InstantSchema.nullable(),
    newTime: InstantSchema.nullable(),
    reason: z.string(),
    byName: z.string(),
    createdAt: InstantSchema,
  })
  .openapi('AttendanceCorrection');

const ScanSchema = z
  .object({
    deviceTime: InstantSchema,
    method: allowNull(CheckpointKindSchema),
    checkpointLabel: z.string().nullable(),
    siteName: z.string().nullable(),
    isRecordedOffline: z.boolean(),
    rejectReason: allowNull(RejectReasonSchema),
  })
  .openapi('OriginalEvent');

const DayEventSchema = z
  .object({
    id: z.uuid(),
    type: EventTypeSchema,
    occurredAt: InstantSchema,
    status: z.enum(['counted', 'rejected', 'in_conflict', 'voided']).openapi('DayEventStatus'),
    original: allowNull(ScanSchema),
    corrections: z.array(CorrectionSchema),
  })
  .openapi('DayEvent');
export type DayEventStatus = z.infer<typeof DayEventSchema>['status'];

export const DayParamsSchema = z.object({ userId: IdSchema, date: DateSchema });

export const AttendanceDaySchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    date: z.iso.date(),
    isLocked: z.boolean(),
    canReview: z.boolean(),
    timesheet: allowNull(TimesheetSchema),
    shifts: z.array(
      z
        .object({ id: z.uuid(), start: InstantSchema, end: InstantSchema, unpaidBreakMin: z.int() })
        .openapi('DayShift'),
    ),
    events: z.array(DayEventSchema),
    exceptions: z.array(ExceptionSchema),
    correctionRequests: z.array(CorrectionRequestSchema),
  })
  .openapi('AttendanceDay');
