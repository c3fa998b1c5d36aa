import { z } from '@hono/zod-openapi';
import { eventType, rejectReason } from '../../db/schema/attendance.js';
import { InstantSchema } from '../../http/schemas.js';

export const EventTypeSchema = z.enum(eventType.enumValues).openapi('EventType');
export const RejectReasonSchema = z.enum(rejectReason.enumValues).openapi('RejectReason');
export const BreakIntervalSchema = z
  .object({ start: InstantSchema, end: InstantSchema.nullable() })
  .openapi('BreakInterval');
