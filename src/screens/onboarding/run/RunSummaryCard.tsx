import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import type { OnboardingRun } from '../../../services/generated/api';
import { formatFullDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { listRunPills } from '../runDisplay';
import { RunProgress } from '../RunProgress';

export function RunSummaryCard({ run }: { run: OnboardingRun }) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={run.displayName} size={64} />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="heading">
            {run.displayName}
          </Text>
          <Text variant="detail" color="secondary">
            {joinDetails(run.jobTitle, `First day ${formatFullDate(run.startDate)}`)}
          </Text>
          <Row gap="xs" canWrap>
            {listRunPills(run).map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
          </Row>
        </Column>
      </Row>
      <RunProgress run={run} />
    </Card>
  );
}
