import { useToday } from '../../auth/useToday';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailGrid } from '../../components/DetailGrid';
import { IconBox } from '../../components/IconBox';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { ReportsSummary } from '../../services/generated/api';
import { formatDuration } from '../../utils/duration';
import { formatCount, joinDetails } from '../../utils/text';
import { useAppNavigation } from '../routes';
import { formatPeriod } from './reportPeriod';

export function PayrollCard({ summary: { totals, ...period } }: { summary: ReportsSummary }) {
  const navigation = useAppNavigation();
  const hasEnded = period.to < useToday();
  const { approvedDayCount, unresolvedDayCount } = totals;
  return (
    <Section label="Payroll">
      <Card>
        <Row gap="md">
          <IconBox
            icon={hasEnded ? 'lock-open-outline' : 'time-outline'}
            tone={hasEnded ? 'amber' : 'indigo'}
            size={48}
          />
          <Column isFlexible accessible>
            <Text variant="subtitle">{formatPeriod(period)}</Text>
            <Text variant="detailStrong" color={hasEnded ? 'amber' : 'secondary'}>
              {hasEnded ? 'Waiting to be closed' : 'Month in progress'}
            </Text>
          </Column>
        </Row>
        <DetailGrid
          isSingleRow
          details={[
            { label: 'Worked', value: formatDuration(totals.workedMin) },
            { label: 'Overtime', value: formatDuration(totals.overtimeMin) },
          ]}
        />
        <Column gap="sm">
          <ProgressBar
            label="Days approved"
            value={approvedDayCount}
            total={approvedDayCount + unresolvedDayCount}
          />
          <Text variant="detail" color="secondary">
            {joinDetails(
              `${formatCount(approvedDayCount, 'day')} approved`,
              unresolvedDayCount > 0 && `${unresolvedDayCount} unresolved`,
            )}
          </Text>
        </Column>
        <Row>
          <Button
            label="Open report"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('Reports', { period })}
          />
          {hasEnded && (
            <Button
              label="Close month"
              isFlexible
              onPress={() => navigation.navigate('PayrollPeriod', period)}
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}
