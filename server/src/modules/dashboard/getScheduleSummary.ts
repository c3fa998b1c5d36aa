import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';

export const ScheduleSummarySchema = z.object({}).openapi('ScheduleSummary');

export async function getScheduleSummary(_context: UserContext) {
  return null;
}
