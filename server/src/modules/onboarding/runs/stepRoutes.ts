import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../../http/router.js';
import { IdParamsSchema } from '../../../http/schemas.js';
import { buildDownloadResponse } from '../../files/buildDownloadResponse.js';
import { DOWNLOAD_RESPONSES } from '../../files/schemas.js';
import { getStepFile } from '../stepFiles.js';
import { ReasonInputSchema, StepInputSchema, StepParamsSchema, StepUpdateSchema } from '../stepSchemas.js';
import { RunSchema } from './schemas.js';
import { addStep, reopenStep, updateStep, waiveStep } from './stepActions.js';

export const stepRoutes = createRouter();

stepRoutes.openapi(
  createRoute({
    operationId: 'addOnboardingStep',
    method: 'post',
    path: '/runs/{id}/steps',
    ...requirePermission('onboarding.manage'),
    request: { params: IdParamsSchema, body: describeBody(StepInputSchema) },
    responses: describeResponses(RunSchema),
  }),
  async (c) => c.json(await addStep(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

stepRoutes.openapi(
  createRoute({
    operationId: 'updateOnboardingStep',
    method: 'patch',
    path: '/runs/{id}/steps/{order}',
    ...requireSignIn(),
    request: { params: StepParamsSchema, body: describeBody(StepUpdateSchema) },
    responses: describeResponses(RunSchema),
  }),
  async (c) => {
    const { id, order } = c.req.valid('param');
    return c.json(await updateStep(c.var.context, id, order, c.req.valid('json')), 200);
  },
);

stepRoutes.openapi(
  createRoute({
    operationId: 'waiveOnboardingStep',
    method: 'post',
    path: '/runs/{id}/steps/{order}/waive',
    ...requirePermission('onboarding.manage'),
    request: { params: StepParamsSchema, body: describeBody(ReasonInputSchema) },
    responses: describeResponses(RunSchema),
  }),
  async (c) => {
    const { id, order } = c.req.valid('param');
    return c.json(await waiveStep(c.var.context, id, order, c.req.valid('json').reason), 200);
  },
);

stepRoutes.openapi(
  createRoute({
    operationId: 'reopenOnboardingStep',
    method: 'post',
    path: '/runs/{id}/steps/{order}/reopen',
    ...requirePermission('onboarding.manage'),
    request: { params: StepParamsSchema },
    responses: describeResponses(RunSchema),
  }),
  async (c) => {
    const { id, order } = c.req.valid('param');
    return c.json(await reopenStep(c.var.context, id, order), 200);
  },
);

stepRoutes.openapi(
  createRoute({
    operationId: 'downloadOnboardingFile',
    method: 'get',
    path: '/files/{id}',
    ...requireSignIn(),
    request: { params: IdParamsSchema },
    responses: DOWNLOAD_RESPONSES,
  }),
  async (c) => {
    const file = await getStepFile(c.var.context, c.req.valid('param').id);
    return buildDownloadResponse(c.var.context, file, c.req.header('range'));
  },
);
