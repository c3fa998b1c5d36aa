import { createRoute } from '@hono/zod-openapi';
import { requireEventSyncToken, requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { AttendanceDaySchema, DayParamsSchema } from './correctionSchemas.js';
import { getAttendanceDay } from './getAttendanceDay.js';
import { getClockSnapshot } from './getClockSnapshot.js';
import { getMonitor, listMonitorTeams } from './getMonitor.js';
import { MonitorPageSchema, MonitorQuerySchema, MonitorTeamPageSchema } from './monitorSchemas.js';
import { ClockResponseSchema, EventBatchResultSchema, EventBatchSchema } from './schemas.js';
import { submitUpload } from './uploadQueue.js';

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
  async (c) => {
    const { context, authSessionEndedAt } = c.var;
    return c.json(await submitUpload({ context, authSessionEndedAt, ...c.req.valid('json') }), 200);
  },
);

attendanceRoutes.openapi(
  createRoute({
    operationId: 'getClockSnapshot',
    method: 'get',
    path: '/attendance/clock',
    ...requirePermission('attendance.record'),
    responses: describeResponses(ClockResponseSchema),
  }),
  async (c) => c.json(await getClockSnapshot(c.var.context), 200),
);

attendanceRoutes.openapi(
  createRoute({
    operationId: 'getMonitor',
    method: 'get',
    path: '/attendance/monitor',
    ...requirePermission('attendance.view'),
    request: { query: MonitorQuerySchema },
    responses: describeResponses(MonitorPageSchema),
  }),
  async (c) => c.json(await getMonitor(c.var.context, c.req.valid('query')), 200),
);

attendanceRoutes.openapi(
  createRoute({
    operationId: 'listMonitorTeams',
    method: 'get',
    path: '/attendance/monitor/teams',
    ...requirePermission('attendance.view'),
    responses: describeResponses(MonitorTeamPageSchema),
  }),
  async (c) => c.json(await listMonitorTeams(c.var.context), 200),
);

attendanceRoutes.openapi(
  createRoute({
    operationId: 'getAttendanceDay',
    method: 'get',
    path: '/attendance/days/{userId}/{date}',
    ...requirePermission('attendance.record', 'attendance.view', 'attendance.correct'),
    request: { params: DayParamsSchema },
    responses: describeResponses(AttendanceDaySchema),
  }),
  async (c) => c.json(await getAttendanceDay(c.var.context, c.req.valid('param')), 200),
);
