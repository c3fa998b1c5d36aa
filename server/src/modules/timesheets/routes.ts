import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { approveTimesheets, listTimesheetsByUser } from './approvals.js';
import { listTimesheets } from './listTimesheets.js';
import {
  ApprovalInputSchema,
  ApprovalQuerySchema,
  ApprovalResultSchema,
  UserTimesheetsPageSchema,
  TimesheetPageSchema,
  TimesheetQuerySchema,
} from './schemas.js';

export const timesheetRoutes = createRouter();

timesheetRoutes.openapi(
  createRoute({
    operationId: 'listTimesheets',
    method: 'get',
    path: '/timesheets',
    ...requirePermission('attendance.record', 'attendance.view'),
    request: { query: TimesheetQuerySchema },
    responses: describeResponses(TimesheetPageSchema),
  }),
  async (c) => c.json(await listTimesheets(c.var.context, c.req.valid('query')), 200),
);

timesheetRoutes.openapi(
  createRoute({
    operationId: 'listTimesheetsByUser',
    method: 'get',
    path: '/timesheets/by-user',
    ...requirePermission('attendance.correct'),
    request: { query: ApprovalQuerySchema },
    responses: describeResponses(UserTimesheetsPageSchema),
  }),
  async (c) => c.json(await listTimesheetsByUser(c.var.context, c.req.valid('query')), 200),
);

timesheetRoutes.openapi(
  createRoute({
    operationId: 'approveTimesheets',
    method: 'post',
    path: '/timesheets/approve',
    ...requirePermission('attendance.correct'),
    request: { body: describeBody(ApprovalInputSchema) },
    responses: describeResponses(ApprovalResultSchema),
  }),
  async (c) => c.json(await approveTimesheets(c.var.context, c.req.valid('json')), 200),
);
