import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { onboardingRunSteps, type Run, type RunStep } from '../../../db/schema/onboarding.js';
import { lockUsers } from '../../timesheets/recalculateTimesheets.js';
import type { StepProgress } from '../kinds/stepKindRules.js';
import { STEP_KINDS } from '../kinds/stepKinds.js';
import { recordRunEvent } from './runHistory.js';
import { findOpenRun, listRunSteps } from './runQueries.js';
import { completeRunIfDone } from './runStatus.js';

const EVENT_TYPES = {
  pending: 'step_reopened',
  pending_review: 'step_submitted',
  rejected: 'step_rejected',
  done: 'step_completed',
  waived: 'step_waived',
} as const;

/** The only writer of a step's status. */
export async function saveStepProgress(
  context: UserContext,
  run: Run,
  step: RunStep,
  progress: StepProgress,
): Promise<void> {
  await context.db
    .update(onboardingRunSteps)
    .set({
      doneAt: null,
      doneById: null,
      reason: null,
      signedName: null,
      reopenedAt: step.reopenedAt,
      ...progress,
    })
    .where(and(eq(onboardingRunSteps.runId, run.id), eq(onboardingRunSteps.order, step.order)));
  // The event keeps an acceptance on record after its step is reopened.
  const note = progress.signedName
    ? `Version ${step.contentVersion}, signed “${progress.signedName}”`
    : progress.reason;
  await recordRunEvent(context, run, { type: EVENT_TYPES[progress.status], stepTitle: step.title, note });
}

/** Updates those of `steps` that follow another record. A waiver stays. */
export async function refreshDerivedSteps(context: UserContext, run: Run, steps: RunStep[]): Promise<void> {
  for (const step of steps) {
    if (step.status === 'waived') continue;
    const progress = await STEP_KINDS[step.kind].deriveProgress?.(context, step, run.userId);
    if (!progress) continue;
    const hasChanged = progress.status !== step.status || (progress.reason ?? null) !== step.reason;
    if (hasChanged) await saveStepProgress(context, run, step, progress);
  }
}

/** Call it in the transaction that changed a record of `userId`. `isAffected` selects the steps that follow it. */
export async function syncDerivedSteps(
  context: UserContext,
  userId: string,
  isAffected: (step: RunStep) => boolean,
): Promise<void> {
  await lockUsers(context, eq(users.id, userId));
  const run = await findOpenRun(context, userId);
  if (!run) return;
  await refreshDerivedSteps(context, run, (await listRunSteps(context, run.id)).filter(isAffected));
  await completeRunIfDone(context, userId);
}
