import { createRoute } from '@hono/zod-openapi';
import { requirePermission, requireSignIn } from '../../http/requirePermission.js';
import { createRouter, describeBody, describeResponses } from '../../http/router.js';
import { IdParamsSchema } from '../../http/schemas.js';
import { buildDownloadResponse } from '../files/buildDownloadResponse.js';
import { DOWNLOAD_RESPONSES } from '../files/schemas.js';
import { activityRoutes } from './activityRoutes.js';
import { listTicketAssignees } from './assignees.js';
import { getTicket, getTicketFile } from './getTicket.js';
import { countTickets, listTickets } from './listTickets.js';
import { createTicket, updateTicket } from './saveTicket.js';
import {
  TicketAssigneePageSchema,
  TicketAssigneeQuerySchema,
  TicketCountsSchema,
  TicketDetailsInputSchema,
  TicketFileParamsSchema,
  TicketInputSchema,
  TicketPageSchema,
  TicketQuerySchema,
  TicketSchema,
} from './schemas.js';

export const ticketRoutes = createRouter();

ticketRoutes.route('/', activityRoutes);

ticketRoutes.openapi(
  createRoute({
    operationId: 'listTickets',
    method: 'get',
    path: '/tickets',
    ...requireSignIn(),
    request: { query: TicketQuerySchema },
    responses: describeResponses(TicketPageSchema),
  }),
  async (c) => c.json(await listTickets(c.var.context, c.req.valid('query')), 200),
);

ticketRoutes.openapi(
  createRoute({
    operationId: 'countTickets',
    method: 'get',
    path: '/ticket-counts',
    ...requireSignIn(),
    responses: describeResponses(TicketCountsSchema),
  }),
  async (c) => c.json(await countTickets(c.var.context), 200),
);

ticketRoutes.openapi(
  createRoute({
    operationId: 'listTicketAssignees',
    method: 'get',
    path: '/ticket-assignees',
    description: 'The users to whom the caller may assign a ticket.',
    ...requireSignIn(),
    request: { query: TicketAssigneeQuerySchema },
    responses: describeResponses(TicketAssigneePageSchema),
  }),
  async (c) => c.json(await listTicketAssignees(c.var.context, c.req.valid('query')), 200),
);

ticketRoutes.openapi(
  createRoute({
    operationId: 'createTicket',
    method: 'post',
    path: '/tickets',
    ...requirePermission('ticket.create'),
    request: { body: describeBody(TicketInputSchema) },
    responses: describeResponses(TicketSchema),
  }),
  async (c) => c.json(await createTicket(c.var.context, c.req.valid('json')), 200),
);

ticketRoutes.openapi(
  createRoute({
    operationId: 'getTicket',
    method: 'get',
    path: '/tickets/{id}',
    ...requireSignIn(),
    request: { params: IdParamsSchema },
    responses: describeResponses(TicketSchema),
  }),
  async (c) => c.json(await getTicket(c.var.context, c.req.valid('param').id), 200),
);

ticketRoutes.openapi(
  createRoute({
    operationId: 'updateTicket',
    method: 'put',
    path: '/tickets/{id}',
    ...requireSignIn(),
    request: { params: IdParamsSchema, body: describeBody(TicketDetailsInputSchema) },
    responses: describeResponses(TicketSchema),
  }),
  async (c) => c.json(await updateTicket(c.var.context, c.req.valid('param').id, c.req.valid('json')), 200),
);

ticketRoutes.openapi(
  createRoute({
    operationId: 'downloadTicketFile',
    method: 'get',
    path: '/tickets/{id}/files/{key}',
    ...requireSignIn(),
    request: { params: TicketFileParamsSchema },
    responses: DOWNLOAD_RESPONSES,
  }),
  async (c) => {
    const { id, key } = c.req.valid('param');
    const file = await getTicketFile(c.var.context, id, key);
    return buildDownloadResponse(c.var.context, file, c.req.header('range'));
  },
);
