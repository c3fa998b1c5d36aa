import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage } from '../../../http/pagination.js';
import { requirePermission } from '../../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../../http/router.js';
import { IdParamsSchema } from '../../../http/schemas.js';
import { saveTemplate } from './saveTemplate.js';
import { TemplateInputSchema, TemplatePageSchema, TemplateSchema } from './schemas.js';
import { getTemplate, listTemplates } from './templateQueries.js';

export const templateRoutes = createRouter();

templateRoutes.openapi(
  createRoute({
    operationId: 'listOnboardingTemplates',
    method: 'get',
    path: '/templates',
    ...requirePermission('onboarding.manage'),
    responses: describeResponses(TemplatePageSchema),
  }),
  async (c) => c.json(buildSinglePage(await listTemplates(c.var.context)), 200),
);

templateRoutes.openapi(
  createRoute({
    operationId: 'createOnboardingTemplate',
    method: 'post',
    path: '/templates',
    ...requirePermission('onboarding.manage'),
    request: { body: describeBody(TemplateInputSchema) },
    responses: describeResponses(TemplateSchema),
  }),
  async (c) => c.json(await saveTemplate(c.var.context, c.req.valid('json')), 200),
);

templateRoutes.openapi(
  createRoute({
    operationId: 'getOnboardingTemplate',
    method: 'get',
    path: '/templates/{id}',
    ...requirePermission('onboarding.manage'),
    request: { params: IdParamsSchema },
    responses: describeResponses(TemplateSchema),
  }),
  async (c) => c.json(await getTemplate(c.var.context, c.req.valid('param').id), 200),
);

templateRoutes.openapi(
  createRoute({
    operationId: 'updateOnboardingTemplate',
    method: 'put',
    path: '/templates/{id}',
    ...requirePermission('onboarding.manage'),
    request: { params: IdParamsSchema, body: describeBody(TemplateInputSchema) },
    responses: describeResponses(TemplateSchema),
  }),
  async (c) => c.json(await saveTemplate(c.var.context, c.req.valid('json'), c.req.valid('param').id), 200),
);
