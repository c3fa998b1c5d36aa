import { Button } from '../../components/Button';
import type { Dashboard } from '../../services/generated/api';
import { useAppNavigation } from '../routes';
import { describeOwnSteps, WelcomeCard } from './WelcomeCard';

/** True when Home leads with OnboardingHomeCard as its one featured card. */
export function hasOpenOnboarding(dashboard: Dashboard): boolean {
  return Boolean(dashboard.onboarding?.own);
}

export function OnboardingHomeCard({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useAppNavigation();
  if (!dashboard.onboarding?.own) return null;
  const { runId, ownStepCount, ...counts } = dashboard.onboarding.own;
  return (
    <WelcomeCard title="Onboarding" message={describeOwnSteps(ownStepCount)} {...counts}>
      <Button
        label="Open your checklist"
        icon="rocket-outline"
        variant="card"
        onPress={() => navigation.navigate('OnboardingRun', { runId })}
      />
    </WelcomeCard>
  );
}
