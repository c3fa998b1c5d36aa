import { createRoute } from '@hono/zod-openapi';
import { requirePermission } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import {
  approveCorrectionRequest,
  createCorrectionRequest,
  declineCorrectionRequest,
  listPendingRequests,
} from './correctionRequests.js';
import { createCorrection, previewCorrection } from './corrections.js';
import {
  CorrectionEffectSchema,
  CorrectionInputSchema,
  CorrectionPreviewInputSchema,
  CorrectionRequestInputSchema,
  CorrectionRequestPageSchema,
  CorrectionRequestSchema,
  DecisionBatchSchema,
  DecisionResultSchema,
  DeclineInputSchema,
  ExceptionPageSchema,
  ReviewQuerySchema,
} from './correctionSchemas.js';
import { decideExceptions } from './decideExceptions.js';
import { listOpenExceptions } from './exceptionQueries.js';

export const correctionRoutes = createRouter();

correctionRoutes.openapi(
  createRoute({
    operationId: 'createCorrection',
    method: 'post',
    path: '/attendance/corrections',
    ...requirePermission('attendance.correct'),
    request: { body: describeBody(CorrectionInputSchema) },
    responses: describeResponses(CorrectionEffectSchema),
  }),
  async (c) => c.json(await createCorrection(c.var.context, c.req.valid('json')), 200),
);

correctionRoutes.openapi(
  createRoute({
    operationId: 'previewCorrection',
    method: 'post',
    path: '/attendance/corrections/preview',
    ...requirePermission('attendance.correct'),
    request: { body: describeBody(CorrectionPreviewInputSchema) },
    responses: describeResponses(CorrectionEffectSchema),
  }),
  async (c) => c.json(await previewCorrection(c.var.context, c.req.valid('json')), 200),
);

correctionRoutes.openapi(
  createRoute({
    operationId: 'listOpenExceptions',
    method: 'get',
    path: '/attendance/exceptions',
    ...requirePermission('attendance.correct'),
    request: { query: ReviewQuerySchema },
    responses: describeResponses(ExceptionPageSchema),
  }),
  async (c) => c.json(await listOpenExceptions(c.var.context, c.req.valid('query')), 200),
);

correctionRoutes.openapi(
  createRoute({
    operationId: 'decideExceptions',
    method: 'post',
    path: '/attendance/exceptions/decide',
    ...requirePermission('attendance.correct'),
    request: { body: describeBody(DecisionBatchSchema) },
    responses: describeResponses(DecisionResultSchema),
  }),
  async (c) => c.json(await decideExceptions(c.var.context, c.req.valid('json')), 200),
);

correctionRoutes.openapi(
  createRoute({
    operationId: 'createCorrectionRequest',
    method: 'post',
    path: '/attendance/correction-requests',
    ...requirePermission('attendance.record'),
    request: { body: describeBody(CorrectionRequestInputSchema) },
    responses: describeResponses(CorrectionRequestSchema),
  }),
  async (c) => c.json(await createCorrectionRequest(c.var.context, c.req.valid('json')), 200),
);

correctionRoutes.openapi(
  createRoute({
    operationId: 'listPendingCorrectionRequests',
    method: 'get',
    path: '/attendance/correction-requests',
    ...requirePermission('attendance.correct'),
    request: { query: ReviewQuerySchema },
    responses: describeResponses(CorrectionRequestPageSchema),
  }),
  async (c) => c.json(await listPendingRequests(c.var.context, c.req.valid('query')), 200),
);

correctionRoutes.openapi(
  createRoute({
    operationId: 'approveCorrectionRequest',
    method: 'post',
    path: '/attendance/correction-requests/{id}/approve',
    ...requirePermission('attendance.correct'),
    request: { params: IdParamsSchema },
    responses: describeResponses(CorrectionEffectSchema),
  }),
  async (c) => c.json(await approveCorrectionRequest(c.var.context, c.req.valid('param').id), 200),
);

correctionRoutes.openapi(
  createRoute({
    operationId: 'declineCorrectionRequest',
    method: 'post',
    path: '/attendance/correction-requests/{id}/decline',
    ...requirePermission('attendance.correct'),
    request: { params: IdParamsSchema, body: describeBody(DeclineInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await declineCorrectionRequest(c.var.context, c.req.valid('param').id, c.req.valid('json').reason);
    return c.body(null, 204);
  },
);
