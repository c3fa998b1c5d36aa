import type { Dashboard } from '../../services/generated/api';

/** True when Home leads with OnboardingHomeCard as its one featured card. */
export function hasOpenOnboarding(_dashboard: Dashboard): boolean {
  return false;
}

export function OnboardingHomeCard(_props: { dashboard: Dashboard }) {
  return null;
}
