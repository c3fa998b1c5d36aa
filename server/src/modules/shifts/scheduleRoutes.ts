import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { copyPreviousWeek } from './copyPreviousWeek.js';
import { getSchedule } from './getSchedule.js';
import { getScheduleOptions } from './getScheduleOptions.js';
import { listAssignees } from './scheduleMembers.js';
import {
  AssigneePageSchema,
  AssigneeQuerySchema,
  ScheduleFilterSchema,
  ScheduleOptionsSchema,
  ScheduleSchema,
  WeekCopyInputSchema,
  WeekCopyResultSchema,
} from './scheduleSchemas.js';

export const scheduleRoutes = createRouter();

scheduleRoutes.openapi(
  createRoute({
    operationId: 'getSchedule',
    method: 'get',
    path: '/schedule',
    ...requirePermission('schedule.edit'),
    request: { query: ScheduleFilterSchema },
    responses: describeResponses(ScheduleSchema),
  }),
  async (c) => c.json(await getSchedule(c.var.context, c.req.valid('query')), 200),
);

scheduleRoutes.openapi(
  createRoute({
    operationId: 'getScheduleOptions',
    method: 'get',
    path: '/schedule/options',
    ...requirePermission('schedule.edit'),
    responses: describeResponses(ScheduleOptionsSchema),
  }),
  async (c) => c.json(await getScheduleOptions(c.var.context), 200),
);

scheduleRoutes.openapi(
  createRoute({
    operationId: 'listShiftAssignees',
    method: 'get',
    path: '/schedule/assignees',
    ...requirePermission('schedule.edit'),
    request: { query: AssigneeQuerySchema },
    responses: describeResponses(AssigneePageSchema),
  }),
  async (c) => c.json(await listAssignees(c.var.context, c.req.valid('query')), 200),
);

scheduleRoutes.openapi(
  createRoute({
    operationId: 'copyPreviousWeek',
    method: 'post',
    path: '/schedule/copy',
    ...requirePermission('schedule.edit'),
    request: { body: describeBody(WeekCopyInputSchema) },
    responses: describeResponses(WeekCopyResultSchema),
  }),
  async (c) => c.json(await copyPreviousWeek(c.var.context, c.req.valid('json')), 200),
);
