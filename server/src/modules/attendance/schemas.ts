import { z } from '@hono/zod-openapi';
import { SecretSchema, allowNull, IdSchema, InstantInputSchema, InstantSchema } from '../../http/schemas.js';
import { CachedCheckpointSchema, CheckpointKindSchema } from '../organization/schemas.js';
import { ShiftSchema } from '../shifts/schemas.js';
import { CorrectionRequestSchema } from './correctionSchemas.js';
import { BreakIntervalSchema, EventTypeSchema, RejectReasonSchema } from './eventSchemas.js';

const EventInputSchema = z
  .object({
    id: IdSchema,
    type: EventTypeSchema,
    deviceTime: InstantInputSchema,
    checkpointId: IdSchema.nullish(),
    method: allowNull(CheckpointKindSchema).optional(),
    secret: SecretSchema.nullish(),
  })
  .openapi('EventInput');
export type EventInput = z.infer<typeof EventInputSchema>;

export const EventBatchSchema = z
  .object({ sentAt: InstantInputSchema, events: z.array(EventInputSchema).max(200) })
  .openapi('EventBatch');
export type EventBatch = z.infer<typeof EventBatchSchema>;

const EventResultSchema = z
  .object({
    id: z.uuid(),
    syncState: z.enum(['synced', 'rejected']).openapi('SyncState'),
    rejectReason: allowNull(RejectReasonSchema),
    shiftId: z.uuid().nullable(),
    serverTime: InstantSchema,
  })
  .openapi('EventResult');

export const EventBatchResultSchema = z
  .object({ results: z.array(EventResultSchema) })
  .openapi('EventBatchResult');

const AttendanceEventSchema = z
  .object({
    ...EventResultSchema.shape,
    type: EventTypeSchema,
    occurredAt: InstantSchema,
    method: allowNull(CheckpointKindSchema),
    checkpointLabel: z.string().nullable(),
    review: allowNull(z.enum(['counted', 'voided']).openapi('EventReview')),
  })
  .openapi('AttendanceEvent');

const OpenSessionSchema = z
  .object({
    checkInAt: InstantSchema,
    shiftId: z.uuid().nullable().openapi({ description: 'The shift that the check-in matched.' }),
    deadline: InstantSchema,
    breaks: z.array(BreakIntervalSchema),
  })
  .openapi('OpenSession');

const AttendanceLimitsSchema = z
  .object({
    earlyCheckInMin: z.int(),
    lateAfterMin: z.int(),
    checkOutDeadlineMin: z.int(),
    unscheduledDeadlineMin: z.int(),
    repeatedCheckInMin: z.int(),
    maxClockSkewMin: z.int(),
  })
  .openapi('AttendanceLimits');

export const ClockSnapshotSchema = z
  .object({
    serverTime: InstantSchema,
    limits: AttendanceLimitsSchema,
    openSession: allowNull(OpenSessionSchema),
    shifts: z.array(
      z.object({ ...ShiftSchema.shape, checkOutDeadline: InstantSchema }).openapi('ClockShift'),
    ),
    events: z.array(AttendanceEventSchema),
    correctionRequests: z.array(CorrectionRequestSchema),
  })
  .openapi('ClockSnapshot');

export const ClockResponseSchema = ClockSnapshotSchema.extend({
  checkpoints: z.array(CachedCheckpointSchema),
}).openapi('ClockResponse');
