import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { DateSchema } from '../../http/schemas.js';
import { getHrRecord } from './getHrRecord.js';
import { listRecordHistory } from './listRecordHistory.js';
import { listTeamContacts } from './listTeamContacts.js';
import { createLookupRoutes } from './lookupRoutes.js';
import {
  HistoryPageSchema,
  HistoryQuerySchema,
  HrRecordInputSchema,
  HrRecordSchema,
  TeamContactPageSchema,
  TeamContactQuerySchema,
  UserIdParamsSchema,
} from './schemas.js';
import { deleteEmploymentTerm, updateHrRecord } from './updateHrRecord.js';

export const hrRoutes = createRouter();

hrRoutes.route('/departments', createLookupRoutes('department', 'Department'));
hrRoutes.route('/job-titles', createLookupRoutes('job_title', 'JobTitle'));

hrRoutes.openapi(
  createRoute({
    operationId: 'getHrRecord',
    method: 'get',
    path: '/hr/{userId}',
    ...requireSignIn(),
    request: { params: UserIdParamsSchema },
    responses: describeResponses(HrRecordSchema),
  }),
  async (c) => c.json(await getHrRecord(c.var.context, c.req.valid('param').userId), 200),
);

hrRoutes.openapi(
  createRoute({
    operationId: 'updateHrRecord',
    method: 'put',
    path: '/hr/{userId}',
    ...requireSignIn(),
    request: { params: UserIdParamsSchema, body: describeBody(HrRecordInputSchema) },
    responses: describeResponses(HrRecordSchema),
  }),
  async (c) =>
    c.json(await updateHrRecord(c.var.context, c.req.valid('param').userId, c.req.valid('json')), 200),
);

hrRoutes.openapi(
  createRoute({
    operationId: 'deleteEmploymentTerm',
    method: 'delete',
    path: '/hr/{userId}/terms/{effectiveFrom}',
    ...requirePermission('hr.edit'),
    request: { params: UserIdParamsSchema.extend({ effectiveFrom: DateSchema }) },
    responses: describeResponses(HrRecordSchema),
  }),
  async (c) => {
    const { userId, effectiveFrom } = c.req.valid('param');
    return c.json(await deleteEmploymentTerm(c.var.context, userId, effectiveFrom), 200);
  },
);

hrRoutes.openapi(
  createRoute({
    operationId: 'listRecordHistory',
    method: 'get',
    path: '/hr/{userId}/history',
    ...requirePermission('hr.view'),
    request: { params: UserIdParamsSchema, query: HistoryQuerySchema },
    responses: describeResponses(HistoryPageSchema),
  }),
  async (c) =>
    c.json(await listRecordHistory(c.var.context, c.req.valid('param').userId, c.req.valid('query')), 200),
);

hrRoutes.openapi(
  createRoute({
    operationId: 'listTeamContacts',
    method: 'get',
    path: '/team-contacts',
    ...requireSignIn(),
    request: { query: TeamContactQuerySchema },
    responses: describeResponses(TeamContactPageSchema),
  }),
  async (c) => c.json(await listTeamContacts(c.var.context, c.req.valid('query')), 200),
);
