import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { buildDownloadResponse } from '../files/buildDownloadResponse.js';
import { DOWNLOAD_RESPONSES } from '../files/schemas.js';
import { deleteDocumentVersion, setDocumentExpiry } from './correctDocument.js';
import { getDocumentVersion } from './documentQueries.js';
import { rejectDocument, verifyDocument } from './reviewDocument.js';
import { DocumentExpiryInputSchema, DocumentRejectionInputSchema } from './schemas.js';

export const documentVersionRoutes = createRouter();

documentVersionRoutes.openapi(
  createRoute({
    operationId: 'downloadDocument',
    method: 'get',
    path: '/document-versions/{id}/file',
    ...requireSignIn(),
    request: { params: IdParamsSchema },
    responses: DOWNLOAD_RESPONSES,
  }),
  async (c) => {
    const { file } = await getDocumentVersion(c.var.context, c.req.valid('param').id);
    return buildDownloadResponse(c.var.context, file, c.req.header('range'));
  },
);

documentVersionRoutes.openapi(
  createRoute({
    operationId: 'verifyDocument',
    method: 'post',
    path: '/document-versions/{id}/verify',
    ...requirePermission('hr.edit'),
    request: { params: IdParamsSchema },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await verifyDocument(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);

documentVersionRoutes.openapi(
  createRoute({
    operationId: 'rejectDocument',
    method: 'post',
    path: '/document-versions/{id}/reject',
    ...requirePermission('hr.edit'),
    request: { params: IdParamsSchema, body: describeBody(DocumentRejectionInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await rejectDocument(c.var.context, c.req.valid('param').id, c.req.valid('json').reason);
    return c.body(null, 204);
  },
);

documentVersionRoutes.openapi(
  createRoute({
    operationId: 'setDocumentExpiry',
    method: 'patch',
    path: '/document-versions/{id}',
    ...requirePermission('hr.edit'),
    request: { params: IdParamsSchema, body: describeBody(DocumentExpiryInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await setDocumentExpiry(c.var.context, c.req.valid('param').id, c.req.valid('json').expiryDate);
    return c.body(null, 204);
  },
);

documentVersionRoutes.openapi(
  createRoute({
    operationId: 'deleteDocumentVersion',
    method: 'delete',
    path: '/document-versions/{id}',
    ...requireSignIn(),
    request: { params: IdParamsSchema },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await deleteDocumentVersion(c.var.context, c.req.valid('param').id);
    return c.body(null, 204);
  },
);
