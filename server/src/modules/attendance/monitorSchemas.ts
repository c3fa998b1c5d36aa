import { z } from '@hono/zod-openapi';
import { createPageSchema, createPageQueryShape } from '../../http/pagination.js';
import { allowNull, DateSchema, IdSchema, InstantSchema } from '../../http/schemas.js';
import { BreakIntervalSchema } from './eventSchemas.js';

const MonitorStatusSchema = z
  .enum(['absent', 'missing_check_out', 'on_shift', 'on_break', 'upcoming', 'done'])
  .openapi('MonitorStatus');
export type MonitorStatus = z.infer<typeof MonitorStatusSchema>;

export const MonitorQuerySchema = z.object({
  date: DateSchema.optional(),
  status: z
    .enum([...MonitorStatusSchema.options, 'late'])
    .openapi('MonitorFilter')
    .optional(),
  teamId: IdSchema.optional(),
  siteId: IdSchema.optional(),
  ...createPageQueryShape(z.tuple([z.string()])),
});
export type MonitorQuery = z.infer<typeof MonitorQuerySchema>;

export const MonitorCountsSchema = z
  .object({ onShift: z.int(), onBreak: z.int(), late: z.int(), absent: z.int() })
  .openapi('MonitorCounts');

const MonitorSessionSchema = z
  .object({
    checkInAt: InstantSchema,
    checkOutAt: InstantSchema.nullable(),
    breaks: z.array(BreakIntervalSchema),
  })
  .openapi('MonitorSession');

const MonitorRowSchema = z
  .object({
    id: z.string(),
    userId: z.uuid(),
    displayName: z.string(),
    date: z.iso.date(),
    siteName: z.string().nullable(),
    shift: allowNull(z.object({ start: InstantSchema, end: InstantSchema }).openapi('MonitorShift')),
    sessions: z.array(MonitorSessionSchema),
    status: MonitorStatusSchema,
    lateMin: z.int().nullable(),
    hasRejectedEvent: z.boolean(),
  })
  .openapi('MonitorRow');

export const MonitorPageSchema = z
  .object({
    counts: MonitorCountsSchema,
    openExceptionCount: z.int(),
    items: z.array(MonitorRowSchema),
    nextCursor: z.string().nullable(),
  })
  .openapi('MonitorPage');

export const MonitorTeamPageSchema = createPageSchema(
  'MonitorTeamPage',
  z.object({ id: z.uuid(), name: z.string() }).openapi('MonitorTeam'),
);
