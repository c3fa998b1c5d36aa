import type { Context, UserContext } from '../../../context.js';
import { onboardingRunSteps, type RunStep } from '../../../db/schema/onboarding.js';
import { ApiError, requireFound } from '../../../http/errors.js';
import { attachFile } from '../../files/files.js';
import { buildStepDefinition } from '../buildStepDefinition.js';
import { STEP_KINDS } from '../kinds/stepKinds.js';
import type { StepInput, StepUpdate } from '../stepSchemas.js';
import { validateStep } from '../validateStep.js';
import { changeRun, manageRun } from './changeRun.js';
import { assertCanActAs } from './runAccess.js';
import { recordRunEvent } from './runHistory.js';
import { listRunSteps } from './runQueries.js';
import { assertRunOpen, reopenRun } from './runStatus.js';
import { refreshDerivedSteps, saveStepProgress } from './stepProgress.js';

const MAX_RUN_STEP_COUNT = 100;

async function getRunStep(context: Context, runId: string, order: number): Promise<RunStep> {
  const steps = await listRunSteps(context, runId);
  return requireFound(
    steps.find((step) => step.order === order),
    'OnboardingStep',
    `${runId}/${order}`,
  );
}

/** Sets `done` as the step's owner. Repeating a request changes nothing. */
export function updateStep(context: UserContext, runId: string, order: number, update: StepUpdate) {
  return changeRun(context, runId, async (context, run, access) => {
    const step = await getRunStep(context, runId, order);
    assertCanActAs(access, step.owner);
    if (update.done === (step.doneAt !== null)) return;
    assertRunOpen(run);

    const { isReversible, deriveProgress, applyUpdate } = STEP_KINDS[step.kind];
    const description = `Step order=${order} has kind=${step.kind} and status=${step.status}`;
    if (!update.done) {
      if (!isReversible || step.status === 'waived') throw new ApiError('step_already_done', description);
      return saveStepProgress(context, run, step, { status: 'pending' });
    }
    if (deriveProgress) throw new ApiError('step_condition_unmet', description);
    const details = await applyUpdate?.(context, step, update);
    await saveStepProgress(context, run, step, {
      ...details,
      status: 'done',
      doneAt: context.now,
      doneById: context.currentUser.id,
    });
  });
}

export function addStep(context: UserContext, runId: string, input: StepInput) {
  return manageRun(context, runId, async (context, run) => {
    assertRunOpen(run);
    const stepCount = (await listRunSteps(context, runId)).length;
    if (stepCount >= MAX_RUN_STEP_COUNT)
      throw new ApiError(
        'step_limit_exceeded',
        `runId=${runId} has the maximum of ${MAX_RUN_STEP_COUNT} steps`,
      );
    const step = buildStepDefinition(run.orgId, stepCount + 1, input);
    await validateStep(context, step);
    if (step.fileKey) await attachFile(context, step.fileKey);
    const addedSteps = await context.db
      .insert(onboardingRunSteps)
      .values({ ...step, runId })
      .returning();
    await recordRunEvent(context, run, { type: 'step_added', stepTitle: step.title });
    await refreshDerivedSteps(context, run, addedSteps);
  });
}

export function waiveStep(context: UserContext, runId: string, order: number, reason: string) {
  return manageRun(context, runId, async (context, run) => {
    const step = await getRunStep(context, runId, order);
    if (step.status === 'waived') return;
    if (step.status === 'done')
      throw new ApiError('step_already_done', `Step order=${order} has status=done`);
    assertRunOpen(run);
    await saveStepProgress(context, run, step, {
      status: 'waived',
      reason,
      doneAt: context.now,
      doneById: context.currentUser.id,
    });
  });
}

/** Also reopens a completed run. */
export function reopenStep(context: UserContext, runId: string, order: number) {
  return manageRun(context, runId, async (context, run) => {
    const step = await getRunStep(context, runId, order);
    if (step.doneAt === null) return;
    if (step.status === 'done' && STEP_KINDS[step.kind].isFinal)
      throw new ApiError('step_already_done', `Step order=${order} of kind=${step.kind} cannot be reopened`);
    if (run.status === 'completed') await reopenRun(context, run);
    else assertRunOpen(run);

    const reopenedStep: RunStep = {
      ...step,
      status: 'pending',
      reopenedAt: step.status === 'done' ? context.now : step.reopenedAt,
    };
    await saveStepProgress(context, run, reopenedStep, { status: 'pending' });
    await refreshDerivedSteps(context, run, [reopenedStep]);
  });
}
