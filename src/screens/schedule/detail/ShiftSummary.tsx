import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { DetailGrid } from '../../../components/DetailGrid';
import { FeaturedCard } from '../../../components/FeaturedCard';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import type { Shift } from '../../../services/generated/api';
import { formatDate } from '../../../utils/dates';
import { formatDuration } from '../../../utils/duration';
import { describeShiftAssignment, sumPlannedMinutes } from '../../roster/shiftDisplay';
import { useShiftFormat } from '../../roster/useShiftFormat';
import { getShiftStatusPill } from '../getShiftStatusPill';

export function ShiftHeaderCard({ shift, hasStatus }: { shift: Shift; hasStatus: boolean }) {
  const { formatShiftTimes, getDate } = useShiftFormat();
  const isCancelled = shift.status === 'cancelled';
  return (
    <FeaturedCard>
      <Column gap="xs">
        <Row>
          <Text variant="label" color="onPrimarySecondary" style={styles.flexible}>
            {formatDate(getDate(shift.start), 'EEEE d MMMM')}
          </Text>
          {(hasStatus || isCancelled) && <Pill label={getShiftStatusPill(shift).label} tone="onPrimary" />}
        </Row>
        <Text variant="title" color="onPrimary" style={isCancelled && styles.cancelled}>
          {formatShiftTimes(shift)}
        </Text>
        <Row gap="xs">
          <Icon name="location-outline" size={16} color="onPrimarySecondary" />
          <Text color="onPrimarySecondary" style={styles.flexible}>
            {describeShiftAssignment(shift)}
          </Text>
        </Row>
      </Column>
    </FeaturedCard>
  );
}

export function ShiftPlanCard({ shift }: { shift: Shift }) {
  return (
    <Card>
      <DetailGrid
        isPlain
        details={[
          { label: 'Planned hours', value: formatDuration(sumPlannedMinutes([shift])) },
          {
            label: 'Unpaid break',
            value: shift.unpaidBreakMin > 0 ? formatDuration(shift.unpaidBreakMin) : 'None',
          },
          ...(shift.note ? [{ label: 'Note', value: shift.note, isFullWidth: true }] : []),
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
