import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';

export const OnboardingSummarySchema = z.object({}).openapi('OnboardingSummary');

export async function getOnboardingSummary(_context: UserContext) {
  return null;
}
