import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage } from '../../http/pagination.js';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { calculateOvertimeExample } from './calculateOvertimeExample.js';
import { loadPolicies } from './policyQueries.js';
import { createPolicyVersion, deletePolicyVersion } from './policyVersions.js';
import {
  OvertimeExampleQuerySchema,
  OvertimeExampleSchema,
  OvertimePolicyPageSchema,
  OvertimePolicySchema,
  PolicyParamsSchema,
} from './schemas.js';

export const policyRoutes = createRouter();

policyRoutes.openapi(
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

policyRoutes.openapi(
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

policyRoutes.openapi(
  createRoute({
    operationId: 'deleteOvertimePolicy',
    method: 'delete',
    path: '/overtime-policies/{effectiveFrom}',
    ...requirePermission('organization.manage'),
    request: { params: PolicyParamsSchema },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await deletePolicyVersion(c.var.context, c.req.valid('param').effectiveFrom);
    return c.body(null, 204);
  },
);

policyRoutes.openapi(
  createRoute({
    operationId: 'getOvertimeExample',
    method: 'get',
    path: '/overtime-policies/example',
    ...requirePermission('organization.manage'),
    request: { query: OvertimeExampleQuerySchema },
    responses: describeResponses(OvertimeExampleSchema),
  }),
  (c) => c.json(calculateOvertimeExample(c.req.valid('query')), 200),
);
