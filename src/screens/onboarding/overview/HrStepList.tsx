import { useToday } from '../../../auth/useToday';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { OnboardingHrStep } from '../../../services/generated/api';
import { useOnboardingHrSteps } from '../../../services/onboardingRuns';
import { describeDueDate } from '../../../utils/dates';
import { PagedList } from '../../common/PagedList';
import { ReviewBadge } from '../../documents/ReviewBadge';
import { useAppNavigation } from '../../routes';
import { StepIcon } from '../StepIcon';

function HrStepRow({ step }: { step: OnboardingHrStep }) {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <ListRow
      title={step.title}
      detail={step.displayName}
      leading={<StepIcon kind={step.kind} />}
      trailing={step.status === 'pending_review' && <ReviewBadge />}
      onPress={() => navigation.navigate('OnboardingRun', { runId: step.runId, stepOrder: step.order })}
    >
      <Text variant="detailStrong" color={step.dueDate < today ? 'red' : 'secondary'}>
        {describeDueDate(step.dueDate, today)}
      </Text>
    </ListRow>
  );
}

export function HrStepList() {
  return (
    <PagedList
      query={useOnboardingHrSteps()}
      getKey={({ runId, order }) => `${runId}:${order}`}
      renderRow={(step) => <HrStepRow step={step} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title="Nothing waits for HR"
          message="Your tasks and the documents to review appear here, by due date."
        />
      }
    />
  );
}
