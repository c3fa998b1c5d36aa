import { createRoute } from '@hono/zod-openapi';
import { requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses, NO_CONTENT_RESPONSES } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { assignTicket } from './assignTicket.js';
import { createTicketComment, listTicketComments } from './comments.js';
import {
  TicketAssignmentInputSchema,
  TicketCommentInputSchema,
  TicketCommentPageSchema,
  TicketCommentQuerySchema,
  TicketCommentSchema,
  TicketSchema,
  TicketStatusInputSchema,
} from './schemas.js';
import { setTicketStatus } from './setTicketStatus.js';

export const activityRoutes = createRouter();

activityRoutes.openapi(
  createRoute({
    operationId: 'setTicketStatus',
    method: 'put',
    path: '/tickets/{id}/status',
    description:
      '`done` requires `proofKey` or `proofNote`. The other statuses take `comment`, which `open` requires.',
    ...requireSignIn(),
    request: { params: IdParamsSchema, body: describeBody(TicketStatusInputSchema) },
    responses: describeResponses(TicketSchema),
  }),
  async (c) =>
    c.json(await setTicketStatus(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

activityRoutes.openapi(
  createRoute({
    operationId: 'assignTicket',
    method: 'put',
    path: '/tickets/{id}/assignee',
    ...requireSignIn(),
    request: { params: IdParamsSchema, body: describeBody(TicketAssignmentInputSchema) },
    responses: NO_CONTENT_RESPONSES,
  }),
  async (c) => {
    await assignTicket(c.var.context, c.req.valid('param').id, c.req.valid('json').assigneeId);
    return c.body(null, 204);
  },
);

activityRoutes.openapi(
  createRoute({
    operationId: 'listTicketComments',
    method: 'get',
    path: '/tickets/{id}/comments',
    description: 'Messages and changes in one thread, newest first.',
    ...requireSignIn(),
    request: { params: IdParamsSchema, query: TicketCommentQuerySchema },
    responses: describeResponses(TicketCommentPageSchema),
  }),
  async (c) =>
    c.json(await listTicketComments(c.var.context, c.req.valid('param').id, c.req.valid('query')), 200),
);

activityRoutes.openapi(
  createRoute({
    operationId: 'createTicketComment',
    method: 'post',
    path: '/tickets/{id}/comments',
    ...requireSignIn(),
    request: { params: IdParamsSchema, body: describeBody(TicketCommentInputSchema) },
    responses: describeResponses(TicketCommentSchema),
  }),
  async (c) =>
    c.json(await createTicketComment(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);
