import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../../http/router.js';
import { IdParamsSchema } from '../../../http/schemas.js';
import { sendReminder } from '../reminders.js';
import { ReasonInputSchema } from '../stepSchemas.js';
import { cancelRun } from './changeRun.js';
import { getRun } from './getRun.js';
import { RunInputSchema, RunSchema } from './schemas.js';
import { startRun } from './startRun.js';

export const runRoutes = createRouter();

runRoutes.openapi(
  createRoute({
    operationId: 'startOnboardingRun',
    method: 'post',
    path: '/runs',
    ...requirePermission('onboarding.manage'),
    request: { body: describeBody(RunInputSchema) },
    responses: describeResponses(RunSchema),
  }),
  async (c) => c.json(await startRun(c.var.context, c.req.valid('json')), 200),
);

runRoutes.openapi(
  createRoute({
    operationId: 'getOnboardingRun',
    method: 'get',
    path: '/runs/{id}',
    ...requireSignIn(),
    request: { params: IdParamsSchema },
    responses: describeResponses(RunSchema),
  }),
  async (c) => c.json(await getRun(c.var.context, c.req.valid('param').id), 200),
);

runRoutes.openapi(
  createRoute({
    operationId: 'cancelOnboardingRun',
    method: 'post',
    path: '/runs/{id}/cancel',
    ...requirePermission('onboarding.manage'),
    request: { params: IdParamsSchema, body: describeBody(ReasonInputSchema) },
    responses: describeResponses(RunSchema),
  }),
  async (c) =>
    c.json(await cancelRun(c.var.context, c.req.valid('param').id, c.req.valid('json').reason), 200),
);

runRoutes.openapi(
  createRoute({
    operationId: 'sendOnboardingReminder',
    method: 'post',
    path: '/runs/{id}/reminders',
    ...requirePermission('onboarding.manage'),
    request: { params: IdParamsSchema },
    responses: describeResponses(RunSchema),
  }),
  async (c) => c.json(await sendReminder(c.var.context, c.req.valid('param').id), 200),
);
