import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';

export const DocumentsSummarySchema = z.object({}).openapi('DocumentsSummary');

export async function getDocumentsSummary(_context: UserContext) {
  return null;
}
