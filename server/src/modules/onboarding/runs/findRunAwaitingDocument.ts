import { and, eq } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import { onboardingRuns, onboardingRunSteps } from '../../../db/schema/onboarding.js';
import { selectStepSummaries, STEP_WAITING_FOR } from './runQueries.js';

/** The id of the user's open run, if it has an open step for the document type. */
export async function findRunAwaitingDocument(
  context: Context,
  userId: string,
  documentTypeId: string,
): Promise<string | undefined> {
  const [step] = await selectStepSummaries(context).where(
    and(
      eq(onboardingRuns.userId, userId),
      eq(onboardingRunSteps.documentTypeId, documentTypeId),
      eq(STEP_WAITING_FOR, 'self'),
    ),
  );
  return step?.runId;
}
