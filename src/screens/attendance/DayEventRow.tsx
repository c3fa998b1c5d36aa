import { useTimeFormat } from '../../auth/useTimeFormat';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { AttendanceCorrection, DayEvent, DayEventStatus } from '../../services/generated/api';
import { formatDate, type LocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { EVENT_TYPES, REJECT_REASON_TEXTS } from './attendanceTexts';

const STATUS_PILLS: Record<DayEventStatus, PillProps | null> = {
  counted: null,
  rejected: { label: 'Not counted', tone: 'red' },
  in_conflict: { label: 'Not counted', tone: 'amber' },
  voided: { label: 'Removed', tone: 'neutral' },
};

export function DayEventRow({
  event,
  date,
  onPress,
}: {
  event: DayEvent;
  date: LocalDate;
  onPress?: () => void;
}) {
  const { formatTime, getDate } = useTimeFormat();
  const { original, corrections, status } = event;
  const { title, icon, tone } = EVENT_TYPES[event.type];
  const pill = STATUS_PILLS[status];

  const formatDayTime = (instant: string) =>
    getDate(instant) === date
      ? formatTime(instant)
      : `${formatTime(instant)} ${formatDate(getDate(instant), 'EEE')}`;
  const describeCorrection = ({ previousTime, newTime, byName, reason }: AttendanceCorrection) => {
    if (!newTime) return `Removed by ${byName}: ${reason}`;
    return `${previousTime ? 'Set to' : 'Entered as'} ${formatDayTime(newTime)} by ${byName}: ${reason}`;
  };
  const originalDetail =
    original &&
    joinDetails(
      original.deviceTime !== event.occurredAt && `Originally ${formatDayTime(original.deviceTime)}`,
      original.method?.toUpperCase(),
      original.checkpointLabel,
      original.siteName,
      original.isRecordedOffline && 'Recorded offline',
    );

  return (
    <ListRow
      title={`${title} ${formatDayTime(event.occurredAt)}`}
      detail={originalDetail}
      leading={<IconBox icon={icon} tone={status === 'counted' ? tone : 'neutral'} />}
      trailing={pill && <Pill {...pill} />}
      onPress={onPress}
    >
      {status === 'rejected' && original?.rejectReason && (
        <Text variant="detail" color="red">
          {REJECT_REASON_TEXTS[original.rejectReason]}
        </Text>
      )}
      {corrections.map((correction) => (
        <Text key={correction.id} variant="detail" color="indigo">
          {describeCorrection(correction)}
        </Text>
      ))}
    </ListRow>
  );
}
