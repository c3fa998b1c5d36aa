import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage } from '../../http/pagination.js';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { createPolicyVersion } from './createPolicyVersion.js';
import { listTimesheets } from './listTimesheets.js';
import { loadPolicies } from './policyQueries.js';
import {
  ApprovalInputSchema,
  ApprovalQuerySchema,
  ApprovalResultSchema,
  UserTimesheetsPageSchema,
  OvertimePolicyPageSchema,
  OvertimePolicySchema,
  TimesheetPageSchema,
  TimesheetQuerySchema,
} from './schemas.js';
import { approveTimesheets, listTimesheetsByUser } from './approvals.js';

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
    operationId: 'listOvertimePolicies',
    method: 'get',
    path: '/overtime-policies',
    ...requirePermission('organization.manage'),
    responses: describeResponses(OvertimePolicyPageSchema),
  }),
  async (c) =>
    c.json(buildSinglePage(await loadPolicies(c.var.context, c.var.context.currentUser.orgId)), 200),
);

timesheetRoutes.openapi(
  createRoute({
    operationId: 'createOvertimePolicy',
    method: 'post',
    path: '/overtime-policies',
    ...requirePermission('organization.manage'),
    request: { body: describeBody(OvertimePolicySchema) },
    responses: describeResponses(OvertimePolicySchema),
  }),
  async (c) => c.json(await createPolicyVersion(c.var.context, c.req.valid('json')), 200),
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
