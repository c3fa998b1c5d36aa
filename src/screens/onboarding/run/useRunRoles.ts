import { useCurrentUser } from '../../../auth/AuthContext';
import type { OnboardingRun, OnboardingStepOwner } from '../../../services/generated/api';

/** Whether the current user may act as each step owner in `run`. */
export function useRunRoles(run: OnboardingRun): Record<OnboardingStepOwner, boolean> {
  return { self: useCurrentUser().id === run.userId, hr: run.canManage };
}
