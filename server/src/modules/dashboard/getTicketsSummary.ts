import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';

export const TicketsSummarySchema = z.object({}).openapi('TicketsSummary');

export async function getTicketsSummary(_context: UserContext) {
  return null;
}
