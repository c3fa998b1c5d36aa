import { z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { onboardingRuns } from '../../db/schema/onboarding.js';
import { allowNull } from '../../http/schemas.js';
import { countRuns } from '../onboarding/overview/countRuns.js';
import { countNotReadyNewHires } from '../onboarding/overview/readiness.js';
import { RunCountsSchema } from '../onboarding/overview/schemas.js';
import { findOpenRun, selectStepSummaries } from '../onboarding/runs/runQueries.js';

const OwnProgressSchema = z
  .object({ runId: z.uuid(), stepCount: z.int(), doneCount: z.int(), ownStepCount: z.int() })
  .openapi('OwnOnboardingProgress');

/** Counts only, because the app persists the dashboard. */
export const OnboardingSummarySchema = z
  .object({
    own: allowNull(OwnProgressSchema),
    runs: allowNull(RunCountsSchema),
    notReadyCount: z.int().openapi({ description: 'New hires that schedule.edit reaches.' }),
  })
  .openapi('OnboardingSummary');

async function getOwnProgress(context: UserContext) {
  const run = await findOpenRun(context, context.currentUser.id);
  if (!run) return null;
  const steps = await selectStepSummaries(context).where(eq(onboardingRuns.id, run.id));
  return {
    runId: run.id,
    stepCount: steps.length,
    doneCount: steps.filter((step) => step.doneAt !== null).length,
    ownStepCount: steps.filter((step) => step.waitingFor === 'self').length,
  };
}

export async function getOnboardingSummary(context: UserContext) {
  const { permissions } = context.currentUser;
  return {
    own: await getOwnProgress(context),
    runs: permissions.has('onboarding.manage') ? await countRuns(context) : null,
    notReadyCount: permissions.has('schedule.edit') ? await countNotReadyNewHires(context) : 0,
  };
}
