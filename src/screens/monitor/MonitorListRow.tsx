import { StyleSheet } from 'react-native';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { MonitorRow } from '../../services/generated/api';
import { SPACING } from '../../theme/tokens';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { useAppNavigation } from '../routes';
import { AttendanceBar } from './AttendanceBar';
import { MONITOR_STATUS_PILLS } from './monitorStatuses';

export function MonitorListRow({ row, nowMs }: { row: MonitorRow; nowMs: number }) {
  const navigation = useAppNavigation();
  const { formatTime, formatTimeRange } = useTimeFormat();
  const { userId, date, shift, sessions, status, lateMin } = row;
  const checkInAt = sessions[0]?.checkInAt;
  const checkOutAt = sessions.at(-1)?.checkOutAt;
  const lastScanText = checkOutAt
    ? `out ${formatTime(checkOutAt)}`
    : checkInAt && `in ${formatTime(checkInAt)}`;
  const warning = joinDetails(
    lateMin !== null && `${formatDuration(lateMin)} late`,
    row.hasRejectedEvent && 'A scan was not accepted',
  );

  return (
    <Touchable onPress={() => navigation.navigate('AttendanceDay', { userId, date })}>
      <Row gap="md" style={styles.row}>
        <Avatar name={row.displayName} />
        <Column gap="sm" isFlexible>
          <Column>
            <Row>
              <Column isFlexible>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {row.displayName}
                </Text>
              </Column>
              <Pill {...MONITOR_STATUS_PILLS[status]} />
            </Row>
            <Text variant="detail" color="secondary">
              {joinDetails(
                shift ? formatTimeRange(shift.start, shift.end) : 'Unscheduled',
                status === 'absent' ? 'no check-in' : lastScanText,
                row.siteName,
              )}
            </Text>
            {warning ? (
              <Text variant="detailStrong" color="amber">
                {warning}
              </Text>
            ) : null}
          </Column>
          <AttendanceBar row={row} nowMs={nowMs} />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
