import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';
import { allowNull } from '../../http/schemas.js';
import { countDocumentProblems, countOwnDocumentProblems } from '../documents/countDocumentProblems.js';
import { DocumentProblemCountsSchema } from '../documents/schemas.js';

const OwnDocumentCountsSchema = z
  .object({ rejectedCount: z.int(), missingCount: z.int(), expiringCount: z.int(), expiredCount: z.int() })
  .openapi('OwnDocumentCounts');

/** Counts only, because the app persists the dashboard. */
export const DocumentsSummarySchema = z
  .object({ own: OwnDocumentCountsSchema, employees: allowNull(DocumentProblemCountsSchema) })
  .openapi('DocumentsSummary');

export async function getDocumentsSummary(context: UserContext) {
  return {
    own: await countOwnDocumentProblems(context),
    employees: context.currentUser.permissions.has('hr.view') ? await countDocumentProblems(context) : null,
  };
}
