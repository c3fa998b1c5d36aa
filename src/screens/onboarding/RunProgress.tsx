import { useTimeFormat } from '../../auth/useTimeFormat';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { OnboardingRunSummary } from '../../services/generated/api';
import { formatFullDate } from '../../utils/dates';
import { getFirstName } from '../../utils/text';
import { formatProgress } from './runDisplay';

/** The bar, and who is being waited for. */
export function RunProgress({ run }: { run: OnboardingRunSummary }) {
  const { getDate } = useTimeFormat();
  const { nextStep, closedAt } = run;
  const assignee = nextStep?.waitingFor === 'hr' ? 'HR' : getFirstName(run.displayName);
  return (
    <Column gap="sm">
      <ProgressBar label="Steps done" value={run.doneCount} total={run.stepStates.length} />
      <Row gap="md">
        <Column isFlexible>
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {nextStep
              ? `Waiting for ${assignee}: ${nextStep.title}`
              : `Ended ${formatFullDate(closedAt && getDate(closedAt))}`}
          </Text>
        </Column>
        <Text variant="detailStrong" color="secondary">
          {formatProgress(run)}
        </Text>
      </Row>
    </Column>
  );
}
