import { createRoute } from '@hono/zod-openapi';
import { requireEventSyncToken, requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { getClockSnapshot } from './getClockSnapshot.js';
import { ingestEvents } from './ingestEvents.js';
import { ClockSnapshotSchema, EventBatchResultSchema, EventBatchSchema } from './schemas.js';

export const attendanceRoutes = createRouter();

attendanceRoutes.openapi(
  createRoute({
    operationId: 'uploadEvents',
    method: 'post',
    path: '/attendance/events',
    ...requireEventSyncToken(),
    request: { body: describeBody(EventBatchSchema) },
    responses: describeResponses(EventBatchResultSchema),
  }),
  async (c) => c.json(await ingestEvents(c.var.context, c.req.valid('json'), c.var.authSessionEndedAt), 200),
);

attendanceRoutes.openapi(
  createRoute({
    operationId: 'getClockSnapshot',
    method: 'get',
    path: '/attendance/clock',
    ...requirePermission('attendance.record'),
    responses: describeResponses(ClockSnapshotSchema),
  }),
  async (c) => c.json(await getClockSnapshot(c.var.context), 200),
);
