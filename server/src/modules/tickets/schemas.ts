import { z } from '@hono/zod-openapi';
import { ticketCommentKind, ticketStatus } from '../../db/schema/tickets.js';
import { createPageQueryShape, createPageSchema } from '../../http/pagination.js';
import {
  allowNull,
  createIdListSchema,
  createTextSchema,
  IdParamsSchema,
  IdSchema,
  InstantInputSchema,
  InstantSchema,
  NameCursorSchema,
  SearchSchema,
} from '../../http/schemas.js';
import { FileRefSchema } from '../files/schemas.js';
import { TICKET_ACTIONS } from './ticketRules.js';

const MAX_ATTACHMENT_COUNT = 5;

const BodySchema = createTextSchema(2000);
const IdempotencyIdSchema = IdSchema.optional().openapi({
  description: 'Chosen by the client. A repeated id returns the existing record.',
});
const TicketStatusSchema = z.enum(ticketStatus.enumValues).openapi('TicketStatus');

export const TicketDetailsInputSchema = z
  .object({
    title: createTextSchema(120),
    category: createTextSchema(40),
    description: allowNull(createTextSchema(4000)).optional(),
    dueAt: allowNull(InstantInputSchema).optional(),
  })
  .openapi('TicketDetailsInput');
export type TicketDetailsInput = z.infer<typeof TicketDetailsInputSchema>;

export const TicketInputSchema = z
  .object({
    id: IdempotencyIdSchema,
    ...TicketDetailsInputSchema.shape,
    assigneeId: allowNull(IdSchema).optional(),
    attachmentKeys: createIdListSchema(MAX_ATTACHMENT_COUNT).optional(),
  })
  .openapi('TicketInput');
export type TicketInput = z.infer<typeof TicketInputSchema>;

export const TicketAssignmentInputSchema = z
  .object({ assigneeId: allowNull(IdSchema) })
  .openapi('TicketAssignmentInput');

export const TicketStatusInputSchema = z
  .object({
    status: TicketStatusSchema,
    proofKey: IdSchema.optional(),
    proofNote: BodySchema.optional(),
    comment: BodySchema.optional(),
  })
  .openapi('TicketStatusInput');
export type TicketStatusInput = z.infer<typeof TicketStatusInputSchema>;

export const TicketCommentInputSchema = z
  .object({ id: IdempotencyIdSchema, body: BodySchema })
  .openapi('TicketCommentInput');
export type TicketCommentInput = z.infer<typeof TicketCommentInputSchema>;

export const TicketFileParamsSchema = IdParamsSchema.extend({ key: IdSchema });

export const TicketQuerySchema = z.object({
  filter: z.enum(['open', 'mine', 'assigned', 'done']).openapi('TicketFilter').optional(),
  search: SearchSchema,
  ...createPageQueryShape(z.tuple([z.int32(), z.int(), z.int32()])),
});
export type TicketQuery = z.infer<typeof TicketQuerySchema>;

export const TicketCommentQuerySchema = z.object(createPageQueryShape(z.tuple([z.int()])));
export type TicketCommentQuery = z.infer<typeof TicketCommentQuerySchema>;

export const TicketAssigneeQuerySchema = z.object({
  search: SearchSchema,
  ...createPageQueryShape(NameCursorSchema),
});
export type TicketAssigneeQuery = z.infer<typeof TicketAssigneeQuerySchema>;

export const TicketListItemSchema = z
  .object({
    id: z.uuid(),
    number: z.int(),
    title: z.string(),
    category: z.string(),
    assigneeId: z.uuid().nullable(),
    assigneeName: z.string().nullable(),
    status: TicketStatusSchema,
    dueAt: InstantSchema.nullable(),
  })
  .openapi('TicketListItem');
export const TicketPageSchema = createPageSchema('TicketPage', TicketListItemSchema);

export const TicketSchema = z
  .object({
    ...TicketListItemSchema.shape,
    orgId: z.uuid(),
    description: z.string(),
    creatorId: z.uuid(),
    creatorName: z.string(),
    attachments: z.array(FileRefSchema),
    proof: allowNull(FileRefSchema),
    proofNote: z.string().nullable(),
    createdAt: InstantSchema,
    allowedActions: z.array(z.enum(TICKET_ACTIONS).openapi('TicketAction')),
  })
  .openapi('Ticket');

export const TicketCommentSchema = z
  .object({
    id: z.uuid(),
    sequenceNumber: z.int(),
    ticketId: z.uuid(),
    kind: z.enum(ticketCommentKind.enumValues).openapi('TicketCommentKind'),
    authorId: z.uuid().nullable(),
    authorName: z.string().nullable(),
    body: z.string(),
    status: allowNull(TicketStatusSchema),
    proof: allowNull(FileRefSchema),
    assigneeId: z.uuid().nullable(),
    assigneeName: z.string().nullable(),
    createdAt: InstantSchema,
  })
  .openapi('TicketComment');
export const TicketCommentPageSchema = createPageSchema('TicketCommentPage', TicketCommentSchema);

export const TicketAssigneePageSchema = createPageSchema(
  'TicketAssigneePage',
  z.object({ id: z.uuid(), displayName: z.string() }).openapi('TicketAssignee'),
);

export const TicketCountsSchema = z
  .object({ openCount: z.int(), overdueCount: z.int() })
  .openapi('TicketCounts');
