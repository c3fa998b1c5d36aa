import { z } from '@hono/zod-openapi';
import { eventType, rejectReason } from '../../db/schema/attendance.js';
import { allowNull, IdSchema, InstantInputSchema, InstantSchema } from '../../http/schemas.js';
import { CheckpointKindSchema } from '../organization/schemas.js';
import { ShiftSchema } from '../shifts/schemas.js';

const EventTypeSchema = z.enum(eventType.enumValues).openapi('EventType');
const RejectReasonSchema = z.enum(rejectReason.enumValues).openapi('RejectReason');

const EventInputSchema = z
  .object({
    id: IdSchema,
    type: EventTypeSchema,
    deviceTime: InstantInputSchema,
    checkpointId: IdSchema.nullish(),
    method: allowNull(CheckpointKindSchema).optional(),
    secret: z.string().max(200).nullish(),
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
  })
  .openapi('AttendanceEvent');

const OpenSessionSchema = z
  .object({
    checkInAt: InstantSchema,
    shiftId: z.uuid().nullable().openapi({ description: 'The shift that the check-in matched.' }),
    deadline: InstantSchema,
    breaks: z.array(
      z.object({ start: InstantSchema, end: InstantSchema.nullable() }).openapi('BreakInterval'),
    ),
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
  })
  .openapi('ClockSnapshot');
