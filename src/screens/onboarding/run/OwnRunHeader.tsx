import { useCurrentUser } from '../../../auth/AuthContext';
import { useToday } from '../../../auth/useToday';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SuccessHeader } from '../../../components/SuccessHeader';
import type { OnboardingRun } from '../../../services/generated/api';
import { formatDate, type LocalDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/text';
import { useAppNavigation } from '../../routes';
import { describeOwnSteps, WelcomeCard } from '../WelcomeCard';

function describeStart(startDate: LocalDate, today: LocalDate): string {
  if (startDate < today) return '';
  return startDate === today ? 'Today is your first day. ' : `Your first day is ${formatDate(startDate)}. `;
}

export function OwnRunHeader({ run }: { run: OnboardingRun }) {
  const navigation = useAppNavigation();
  const { organization } = useCurrentUser();
  const startText = describeStart(run.startDate, useToday());
  const firstName = getFirstName(run.displayName);

  if (run.status === 'cancelled')
    return (
      <Banner
        tone="neutral"
        icon="information-circle"
        title="This onboarding was cancelled"
        message="There is nothing more to do here."
      />
    );

  if (run.status === 'completed') {
    return (
      <Card>
        <SuccessHeader
          title={`All done, ${firstName}!`}
          message={`${startText}Welcome to ${organization.name}.`}
        />
        <Button label="Done" onPress={() => navigation.goBack()} />
        <Button label="See my record" variant="plain" onPress={() => navigation.navigate('HrRecord')} />
      </Card>
    );
  }

  const ownStepCount = run.stepStates.filter((step) => step.waitingFor === 'self').length;
  return (
    <WelcomeCard
      title={`Welcome, ${firstName}`}
      message={startText + describeOwnSteps(ownStepCount)}
      doneCount={run.doneCount}
      stepCount={run.stepStates.length}
    />
  );
}
