import { z } from 'zod';
import type { TicketAssignee } from '../services/generated/api';
import { createTicketBody, setTicketStatusBody } from '../services/generated/bodySchemas';
import { createOptionalTextSchema, createTextSchema } from './fields';

export const ticketFormSchema = z.object({
  title: createTextSchema(createTicketBody.shape.title),
  category: createTicketBody.shape.category,
  description: createOptionalTextSchema(createTicketBody.shape.description),
  assignee: z.custom<TicketAssignee | null>(),
  dueDate: z.string().nullable(),
  dueTime: z.string().nullable(),
});

export const proofNoteSchema = setTicketStatusBody.shape.proofNote.unwrap();
export const statusCommentSchema = setTicketStatusBody.shape.comment.unwrap();
