import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';

export const TrainingSummarySchema = z.object({}).openapi('TrainingSummary');

export async function getTrainingSummary(_context: UserContext) {
  return null;
}
