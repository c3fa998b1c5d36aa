import { z } from '@hono/zod-openapi';
import type { UserContext } from '../../context.js';
import { countPeople } from '../employment/peopleQueries.js';

/** Counts only, because the app persists the dashboard on the phone. */
export const HrSummarySchema = z
  .object({ probationEndingCount: z.int(), contractEndingCount: z.int(), incompleteCount: z.int() })
  .openapi('HrSummary');

export async function getHrSummary(context: UserContext) {
  if (!context.currentUser.permissions.has('hr.view')) return null;
  const counts = await countPeople(context, {});
  return {
    probationEndingCount: counts.probation_ending,
    contractEndingCount: counts.contract_ending,
    incompleteCount: counts.incomplete,
  };
}
