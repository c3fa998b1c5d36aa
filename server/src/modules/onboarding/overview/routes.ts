import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../../http/requirePermission.js';
import { createRouter, describeResponses } from '../../../http/router.js';
import { countRuns } from './countRuns.js';
import { listHrSteps } from './listHrSteps.js';
import { listRuns } from './listRuns.js';
import { listNewHireReadiness } from './readiness.js';
import {
  HrStepPageSchema,
  HrStepQuerySchema,
  ReadinessPageSchema,
  ReadinessQuerySchema,
  RunCountsSchema,
  RunPageSchema,
  RunQuerySchema,
} from './schemas.js';

export const overviewRoutes = createRouter();

overviewRoutes.openapi(
  createRoute({
    operationId: 'listOnboardingRuns',
    method: 'get',
    path: '/runs',
    ...requireSignIn(),
    request: { query: RunQuerySchema },
    responses: describeResponses(RunPageSchema),
  }),
  async (c) => c.json(await listRuns(c.var.context, c.req.valid('query')), 200),
);

overviewRoutes.openapi(
  createRoute({
    operationId: 'countOnboardingRuns',
    method: 'get',
    path: '/counts',
    ...requirePermission('onboarding.manage'),
    responses: describeResponses(RunCountsSchema),
  }),
  async (c) => c.json(await countRuns(c.var.context), 200),
);

overviewRoutes.openapi(
  createRoute({
    operationId: 'listOnboardingHrSteps',
    method: 'get',
    path: '/hr-steps',
    ...requirePermission('onboarding.manage'),
    request: { query: HrStepQuerySchema },
    responses: describeResponses(HrStepPageSchema),
  }),
  async (c) => c.json(await listHrSteps(c.var.context, c.req.valid('query')), 200),
);

overviewRoutes.openapi(
  createRoute({
    operationId: 'listNewHireReadiness',
    method: 'get',
    path: '/readiness',
    ...requirePermission('schedule.edit'),
    request: { query: ReadinessQuerySchema },
    responses: describeResponses(ReadinessPageSchema),
  }),
  async (c) => c.json(await listNewHireReadiness(c.var.context, c.req.valid('query')), 200),
);
