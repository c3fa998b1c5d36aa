import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { Context, UserContext } from '../../../context.js';
import { hrRecords } from '../../../db/schema/hr.js';
import { onboardingRuns, type Run } from '../../../db/schema/onboarding.js';
import { ApiError, mapConstraintErrors } from '../../../http/errors.js';
import { listPermissionHolderIds } from '../../../http/permissionHolders.js';
import { getUser } from '../../accounts/userQueries.js';
import { notifyUsers } from '../../notifications/notifyUsers.js';
import { recordStatusEvent } from './runHistory.js';
import { findOpenRun, listRunSteps } from './runQueries.js';

export function assertRunOpen({ id, status }: Run): void {
  if (status !== 'open') throw new ApiError('run_closed', `OnboardingRun id=${id} has status=${status}`);
}

export function mapOpenRunConflict(userId: string) {
  return mapConstraintErrors({
    onboarding_runs_open_unique: new ApiError('run_already_open', `userId=${userId} has an open run`),
  });
}

async function closeRun({ db, now }: Context, run: Run, status: 'completed' | 'cancelled'): Promise<void> {
  const [record] = await db
    .select({ startDate: hrRecords.startDate })
    .from(hrRecords)
    .where(eq(hrRecords.userId, run.userId));
  await db
    .update(onboardingRuns)
    .set({ status, closedAt: now, startDate: record?.startDate ?? run.startDate })
    .where(eq(onboardingRuns.id, run.id));
}

/** The last step of every change to the steps of `userId`. */
export async function completeRunIfDone(context: UserContext, userId: string): Promise<void> {
  const run = await findOpenRun(context, userId);
  if (!run || (await listRunSteps(context, run.id)).some((step) => step.doneAt === null)) return;
  await closeRun(context, run, 'completed');
  await recordStatusEvent(context, run, { type: 'completed', actorId: null });

  const { displayName } = await getUser(context, userId);
  const subject = { subjectType: 'onboarding_run', subjectId: run.id } as const;
  await notifyUsers(context, [userId], {
    ...subject,
    title: 'Your onboarding is complete',
    body: 'Every step is done. Welcome to the team!',
  });
  const holderIds = await listPermissionHolderIds(context, 'onboarding.manage', {
    id: userId,
    orgId: run.orgId,
  });
  await notifyUsers(context, difference(holderIds, [userId]), {
    ...subject,
    title: `${displayName} has completed onboarding`,
    body: `Every step of “${run.templateName}” is done.`,
  });
}

export async function reopenRun(context: UserContext, run: Run): Promise<void> {
  const { active } = await getUser(context, run.userId);
  if (!active) throw new ApiError('user_inactive', `userId=${run.userId} is deactivated`);
  await context.db
    .update(onboardingRuns)
    .set({ status: 'open', closedAt: null })
    .where(eq(onboardingRuns.id, run.id))
    .catch(mapOpenRunConflict(run.userId));
  await recordStatusEvent(context, run, { type: 'reopened' });
}

export async function saveCancellation(
  context: Context | UserContext,
  run: Run,
  reason: string,
): Promise<void> {
  assertRunOpen(run);
  await closeRun(context, run, 'cancelled');
  await recordStatusEvent(context, run, { type: 'cancelled', note: reason });
}

/** The caller has authorized the departure, and holds the user's lock. */
export async function cancelRunOnTermination(context: Context | UserContext, userId: string): Promise<void> {
  const run = await findOpenRun(context, userId);
  if (run) await saveCancellation(context, run, 'Employment ended.');
}
