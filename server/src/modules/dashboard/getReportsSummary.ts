import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';

export const ReportsSummarySchema = z.object({}).openapi('ReportsSummary');

export async function getReportsSummary(_context: UserContext) {
  return null;
}
