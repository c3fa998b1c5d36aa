import { StyleSheet } from 'react-native';
import { useHasPermission } from '../../../auth/AuthContext';
import { useToday } from '../../../auth/useToday';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconBox } from '../../../components/IconBox';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { ReportOverview } from '../../../services/generated/api';
import { SPACING } from '../../../theme/tokens';
import type { LocalDate } from '../../../utils/dates';
import type { DateRange } from '../../../utils/periods';
import { formatCount, joinDetails } from '../../../utils/text';
import { useAppNavigation } from '../../routes';
import { describeLockState, isPeriodLocked } from '../reportPeriod';

function getPeriodStatus(period: DateRange, { totals, lockedDates }: ReportOverview, today: LocalDate) {
  if (isPeriodLocked(period, lockedDates))
    return {
      icon: 'lock-closed-outline',
      tone: 'indigo',
      title: describeLockState(period, lockedDates),
    } as const;
  if (totals.unresolvedDayCount > 0)
    return {
      icon: 'alert-circle-outline',
      tone: 'amber',
      title: `${formatCount(totals.unresolvedDayCount, 'day')} unresolved`,
    } as const;
  return {
    icon: 'checkmark-done-outline',
    tone: 'green',
    title: period.to < today ? 'Ready for payroll' : 'Up to date',
  } as const;
}

export function PeriodStatusCard({ period, overview }: { period: DateRange; overview: ReportOverview }) {
  const navigation = useAppNavigation();
  const { totals, lockedDates } = overview;
  const { icon, tone, title } = getPeriodStatus(period, overview, useToday());
  const isLocked = isPeriodLocked(period, lockedDates);
  const hasUnresolvedDays = totals.unresolvedDayCount > 0;
  const canLock = useHasPermission('period.lock') && !isLocked;
  const canUnlock = useHasPermission('period.unlock') && lockedDates.length > 0;
  const canReview = useHasPermission('attendance.correct') && hasUnresolvedDays && !isLocked;
  return (
    <ListCard>
      <Row gap="md" canWrap style={styles.row}>
        <IconBox icon={icon} tone={tone} />
        <Column accessible style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails(
              `${formatCount(totals.approvedDayCount, 'day')} approved`,
              isLocked && hasUnresolvedDays && `${totals.unresolvedDayCount} unresolved`,
              !isLocked && lockedDates.length > 0 && describeLockState(period, lockedDates),
            )}
          </Text>
        </Column>
        {(canLock || canUnlock || canReview) && (
          <Column style={styles.action}>
            {canLock || canUnlock ? (
              <Button
                isCompact
                label={canLock ? 'Lock period' : 'Unlock'}
                variant={canLock ? 'primary' : 'secondary'}
                onPress={() => navigation.navigate('PayrollPeriod', period)}
              />
            ) : (
              <Button
                isCompact
                label="Review"
                variant="secondary"
                onPress={() =>
                  navigation.navigate('Review', {
                    section: totals.openExceptionCount > 0 ? 'exceptions' : 'timesheets',
                  })
                }
              />
            )}
          </Column>
        )}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  // Takes nearly all spare width while it shares a line with the button.
  text: { width: 140, flexGrow: 100 },
  action: { flexGrow: 1 },
});
