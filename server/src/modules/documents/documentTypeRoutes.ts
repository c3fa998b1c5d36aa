import { createRoute } from '@hono/zod-openapi';
import { buildSinglePage } from '../../http/pagination.js';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { createDocumentType, listDocumentTypes, updateDocumentType } from './documentTypes.js';
import { DocumentTypeInputSchema, DocumentTypePageSchema, DocumentTypeSchema } from './schemas.js';

export const documentTypeRoutes = createRouter();

documentTypeRoutes.openapi(
  createRoute({
    operationId: 'listDocumentTypes',
    method: 'get',
    path: '/document-types',
    ...requirePermission('hr.view', 'onboarding.manage'),
    responses: describeResponses(DocumentTypePageSchema),
  }),
  async (c) => c.json(buildSinglePage(await listDocumentTypes(c.var.context)), 200),
);

documentTypeRoutes.openapi(
  createRoute({
    operationId: 'createDocumentType',
    method: 'post',
    path: '/document-types',
    ...requirePermission('hr.edit'),
    request: { body: describeBody(DocumentTypeInputSchema) },
    responses: describeResponses(DocumentTypeSchema),
  }),
  async (c) => c.json(await createDocumentType(c.var.context, c.req.valid('json')), 200),
);

documentTypeRoutes.openapi(
  createRoute({
    operationId: 'updateDocumentType',
    method: 'put',
    path: '/document-types/{id}',
    ...requirePermission('hr.edit'),
    request: { params: IdParamsSchema, body: describeBody(DocumentTypeInputSchema) },
    responses: describeResponses(DocumentTypeSchema),
  }),
  async (c) =>
    c.json(await updateDocumentType(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);
