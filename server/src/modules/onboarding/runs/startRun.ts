import { and, eq, getTableColumns } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import { getToday, runInTransaction, type UserContext } from '../../../context.js';
import { getSingleRow } from '../../../db/queries.js';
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
import { notifyUsers } from '../../notifications/notifyUsers.js';
import { getRun } from './getRun.js';
import { recordStatusEvent } from './runHistory.js';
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

interface RunPlan extends RunInput {
  startDate: LocalDate;
}

type TemplateCopy = Awaited<ReturnType<typeof loadTemplateForCopy>>;

async function insertRun(context: UserContext, plan: RunPlan, template: TemplateCopy): Promise<Run> {
  const { db, now, currentUser } = context;
  const { userId } = plan;
  const run = getSingleRow(
    await db
      .insert(onboardingRuns)
      .values({ ...plan, orgId: currentUser.orgId, templateName: template.name, createdAt: now })
      .returning()
      .catch(mapOpenRunConflict(userId)),
  );
  const steps = await db
    .insert(onboardingRunSteps)
    .values(template.steps.map((step) => ({ ...step, runId: run.id })))
    .returning();
  await recordStatusEvent(context, run, { type: 'started' });
  await notifyUsers(context, [userId], {
    title: 'Your onboarding has started',
    body: 'Welcome! Your checklist shows what to do, and by when.',
    subjectType: 'onboarding_run',
    subjectId: run.id,
  });
  await refreshDerivedSteps(context, run, steps);
  await completeRunIfDone(context, userId);
  return run;
}

export function startRun(context: UserContext, { userId, templateId }: RunInput) {
  return runInTransaction(context, async (context) => {
    await requireUserInScope(context, 'onboarding.manage', userId);
    const person = await loadPersonForUpdate(context, userId);
    if (!person.account.active) throw new ApiError('user_inactive', `userId=${userId} is deactivated`);
    const template = await loadTemplateForCopy(context, templateId);
    const startDate = person.values.startDate ?? getToday(context);
    const run = await insertRun(context, { userId, templateId, startDate }, template);
    return getRun(context, run.id);
  });
}

/** For users created in the caller's transaction. The caller has checked `onboarding.manage`. */
export async function startRunsForNewUsers(context: UserContext, plans: RunPlan[]): Promise<void> {
  for (const [templateId, templatePlans] of Object.entries(groupBy(plans, (plan) => plan.templateId))) {
    const template = await loadTemplateForCopy(context, templateId);
    for (const plan of templatePlans) await insertRun(context, plan, template);
  }
}
