import { and, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { getToday, runInTransaction, type UserContext } from '../../../context.js';
import { getSingleRow } from '../../../db/queries.js';
import {
  onboardingRuns,
  onboardingRunSteps,
  onboardingTemplates,
  onboardingTemplateSteps,
} from '../../../db/schema/onboarding.js';
import { ApiError, requireFound } from '../../../http/errors.js';
import { requireUserInScope } from '../../../http/scope.js';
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

export function startRun(context: UserContext, { userId, templateId }: RunInput) {
  return runInTransaction(context, async (context) => {
    const { db, now, currentUser } = context;
    await requireUserInScope(context, 'onboarding.manage', userId);
    const person = await loadPersonForUpdate(context, userId);
    if (!person.account.active) throw new ApiError('user_inactive', `userId=${userId} is deactivated`);
    const template = await loadTemplateForCopy(context, templateId);

    const startDate = person.values.startDate ?? getToday(context);
    const run = getSingleRow(
      await db
        .insert(onboardingRuns)
        .values({
          orgId: currentUser.orgId,
          userId,
          templateId,
          templateName: template.name,
          startDate,
          createdAt: now,
        })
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
    return getRun(context, run.id);
  });
}
