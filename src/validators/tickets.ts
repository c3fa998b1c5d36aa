import { z } from 'zod';
import type { TicketAssignee } from '../services/generated/api';
import { createTicketBody, setTicketStatusBody } from '../services/generated/bodySchemas';
import { parseOptionalText, parseText } from './fields';

export const ticketFormSchema = z.object({
  title: parseText(createTicketBody.shape.title),
  category: createTicketBody.shape.category,
  description: parseOptionalText(createTicketBody.shape.description),
  assignee: z.custom<TicketAssignee | null>(),
  dueDate: z.string().nullable(),
  dueTime: z.string().nullable(),
});

export const proofNoteSchema = setTicketStatusBody.shape.proofNote.unwrap();
export const statusCommentSchema = setTicketStatusBody.shape.comment.unwrap();
