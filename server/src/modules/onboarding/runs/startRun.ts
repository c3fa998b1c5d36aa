import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import { getToday, runInTransaction, type UserContext } from '../../../context.js';
import { insertRows } from '../../../db/insertRows.js';
import {
  onboardingRuns,
  onboardingRunSteps,
  onboardingTemplates,
  onboardingTemplateSteps,
  type Run,
} from '../../../db/schema/onboarding.js';
import { ApiError, requireFound } from '../../../http/errors.js';
import { requireUserInScope } from '../../../http/scope.js';
import type { LocalDate } from '../../../utils/time.js';
import { loadPersonForUpdate } from '../../hr/loadPeople.js';
import { sendNotifications } from '../../notifications/notifyUsers.js';
import { STEP_KINDS } from '../kinds/stepKinds.js';
import { getRun } from './getRun.js';
import { recordStartEvents } from './runHistory.js';
import { completeRunIfDone, mapOpenRunConflict } from './runStatus.js';
import type { RunInput } from './schemas.js';
import { refreshDerivedSteps } from './stepProgress.js';

/** The shared lock keeps an edit from replacing the steps or deleting their files before they are copied. */
async function loadTemplateForCopy({ db, currentUser }: UserContext, id: string) {
  const [template] = await db
    .select()
    .from(onboardingTemplates)
    .where(and(eq(onboardingTemplates.id, id), eq(onboardingTemplates.orgId, currentUser.orgId)))
    .for('share');
  const { name, isArchived } = requireFound(template, 'OnboardingTemplate', id);
  if (isArchived) throw new ApiError('template_archived', `OnboardingTemplate id=${id} is archived`);
  const steps = await db
    .select(omit(getTableColumns(onboardingTemplateSteps), ['templateId']))
    .from(onboardingTemplateSteps)
    .where(eq(onboardingTemplateSteps.templateId, id))
    .orderBy(onboardingTemplateSteps.order);
  return { name, steps };
}

interface RunPlan {
  runId: string;
  userId: string;
  startDate: LocalDate;
}

const INITIAL_STEP_PROGRESS = {
  status: 'pending',
  doneAt: null,
  doneById: null,
  reason: null,
  signedName: null,
  reopenedAt: null,
} as const;

/** Writes each table once for all of `plans`, because an import can start thousands of runs. */
async function insertRuns(context: UserContext, templateId: string, plans: RunPlan[]): Promise<void> {
  const { db, now, currentUser } = context;
  const template = await loadTemplateForCopy(context, templateId);
  const runs = plans.map(({ runId, userId, startDate }): Run => ({
    id: runId,
    orgId: currentUser.orgId,
    userId,
    templateId,
    templateName: template.name,
    status: 'open',
    startDate,
    createdAt: now,
    closedAt: null,
  }));
  const copySteps = (run: Run) =>
    template.steps.map((step) => ({ ...step, ...INITIAL_STEP_PROGRESS, runId: run.id }));
  await insertRows(db, onboardingRuns, runs);
  await insertRows(db, onboardingRunSteps, runs.flatMap(copySteps));
  await recordStartEvents(context, runs);
  await sendNotifications(
    context,
    runs.map((run) => ({
      userId: run.userId,
      title: 'Your onboarding has started',
      body: 'Welcome! Your checklist shows what to do, and by when.',
      subjectType: 'onboarding_run',
      subjectId: run.id,
    })),
  );

  if (!template.steps.some((step) => STEP_KINDS[step.kind].deriveProgress)) return;
  for (const run of runs) {
    await refreshDerivedSteps(context, run, copySteps(run));
    await completeRunIfDone(context, run.userId);
  }
}

export function startRun(context: UserContext, { userId, templateId }: RunInput) {
  return runInTransaction(context, async (context) => {
    await requireUserInScope(context, 'onboarding.manage', userId);
    const person = await loadPersonForUpdate(context, userId);
    if (!person.account.active) throw new ApiError('user_inactive', `userId=${userId} is deactivated`);
    const plan = { runId: randomUUID(), userId, startDate: person.values.startDate ?? getToday(context) };
    await insertRuns(context, templateId, [plan]).catch(mapOpenRunConflict(userId));
    return getRun(context, plan.runId);
  });
}

/** For users created in the caller's transaction. The caller has checked `onboarding.manage`. */
export async function startRunsForNewUsers(
  context: UserContext,
  inputs: (RunInput & { startDate: LocalDate })[],
): Promise<void> {
  const plans = inputs.map((input) => ({ ...input, runId: randomUUID() }));
  for (const [templateId, templatePlans] of Object.entries(groupBy(plans, (plan) => plan.templateId)))
    await insertRuns(context, templateId, templatePlans);
}
