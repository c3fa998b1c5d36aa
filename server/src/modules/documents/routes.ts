import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { UserIdParamsSchema } from '../hr/schemas.js';
import { countDocumentProblems } from './countDocumentProblems.js';
import { listEmployeeDocuments } from './documentQueries.js';
import { documentTypeRoutes } from './documentTypeRoutes.js';
import { documentVersionRoutes } from './documentVersionRoutes.js';
import { listDocumentProblems } from './listDocumentProblems.js';
import {
  DocumentProblemCountsSchema,
  DocumentProblemPageSchema,
  DocumentProblemQuerySchema,
  DocumentUploadInputSchema,
  DocumentVersionSchema,
  EmployeeDocumentListSchema,
} from './schemas.js';
import { uploadDocument } from './uploadDocument.js';

export const documentRoutes = createRouter();

documentRoutes.route('/', documentTypeRoutes);
documentRoutes.route('/', documentVersionRoutes);

documentRoutes.openapi(
  createRoute({
    operationId: 'listEmployeeDocuments',
    method: 'get',
    path: '/hr/{userId}/documents',
    ...requireSignIn(),
    request: { params: UserIdParamsSchema },
    responses: describeResponses(EmployeeDocumentListSchema),
  }),
  async (c) => c.json(await listEmployeeDocuments(c.var.context, c.req.valid('param').userId), 200),
);

documentRoutes.openapi(
  createRoute({
    operationId: 'uploadDocument',
    method: 'post',
    path: '/hr/{userId}/documents',
    ...requireSignIn(),
    request: { params: UserIdParamsSchema, body: describeBody(DocumentUploadInputSchema) },
    responses: describeResponses(DocumentVersionSchema),
  }),
  async (c) =>
    c.json(await uploadDocument(c.var.context, c.req.valid('param').userId, c.req.valid('json')), 200),
);

documentRoutes.openapi(
  createRoute({
    operationId: 'listDocumentProblems',
    method: 'get',
    path: '/document-problems',
    ...requirePermission('hr.view'),
    request: { query: DocumentProblemQuerySchema },
    responses: describeResponses(DocumentProblemPageSchema),
  }),
  async (c) => c.json(await listDocumentProblems(c.var.context, c.req.valid('query')), 200),
);

documentRoutes.openapi(
  createRoute({
    operationId: 'countDocumentProblems',
    method: 'get',
    path: '/document-problems/counts',
    ...requirePermission('hr.view'),
    responses: describeResponses(DocumentProblemCountsSchema),
  }),
  async (c) => c.json(await countDocumentProblems(c.var.context), 200),
);
