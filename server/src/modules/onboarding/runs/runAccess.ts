import { and, eq, or } from 'drizzle-orm';
import type { CurrentUser, UserContext } from '../../../context.js';
import { onboardingRuns, type StepOwner } from '../../../db/schema/onboarding.js';
import { ApiError, requireFound } from '../../../http/errors.js';
import { hasOtherReviewer } from '../../../http/permissionHolders.js';
import { buildScopeCondition } from '../../../http/scope.js';

/** The runs that the current user's `onboarding.manage` reaches. */
export function buildManagedRunCondition(currentUser: CurrentUser) {
  return and(
    eq(onboardingRuns.orgId, currentUser.orgId),
    buildScopeCondition(currentUser, 'onboarding.manage', onboardingRuns.userId),
  );
}

export function buildReadableRunCondition(currentUser: CurrentUser) {
  return or(eq(onboardingRuns.userId, currentUser.id), buildManagedRunCondition(currentUser));
}

export interface RunAccess {
  userId: string;
  isOwnRun: boolean;
  /** False for one's own run while another user may manage it. */
  canManage: boolean;
}

/** Throws 404 for a run of another organization, and 403 unless the caller is the new hire or their HR. */
export async function requireRunAccess(context: UserContext, runId: string): Promise<RunAccess> {
  const { db, currentUser } = context;
  const [run] = await db
    .select()
    .from(onboardingRuns)
    .where(and(eq(onboardingRuns.id, runId), eq(onboardingRuns.orgId, currentUser.orgId)));
  const { userId } = requireFound(run, 'OnboardingRun', runId);
  const isOwnRun = userId === currentUser.id;
  const isInScope =
    (await db.$count(
      onboardingRuns,
      and(eq(onboardingRuns.id, runId), buildManagedRunCondition(currentUser)),
    )) > 0;
  if (!isOwnRun && !isInScope)
    throw new ApiError('forbidden', `Permission onboarding.manage does not reach runId=${runId}`);
  return {
    userId,
    isOwnRun,
    canManage: isInScope && !(isOwnRun && (await hasOtherReviewer(context, 'onboarding.manage'))),
  };
}

export function assertCanActAs(access: RunAccess, owner: StepOwner): void {
  if (!(owner === 'self' ? access.isOwnRun : access.canManage))
    throw new ApiError(
      'forbidden',
      `The current user cannot act as owner=${owner} for userId=${access.userId}`,
    );
}
