import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';

export const HrSummarySchema = z.object({}).openapi('HrSummary');

export async function getHrSummary(_context: UserContext) {
  return null;
}
