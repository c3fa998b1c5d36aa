import { useTimeFormat } from '../../auth/useTimeFormat';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { EventChange } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { EVENT_TYPES } from './attendanceTexts';
import type { OwnRequest } from './useOwnRequests';

const STATUS_PILLS: Record<OwnRequest['status'], PillProps> = {
  queued: { label: 'Waiting to sync', tone: 'amber' },
  invalid: { label: 'Not sent', tone: 'red' },
  pending: { label: 'Pending', tone: 'amber' },
  approved: { label: 'Approved', tone: 'green' },
  declined: { label: 'Declined', tone: 'red' },
};

export function describeChange(
  { eventId, type, newTime }: EventChange,
  formatTime: (instant: string) => string,
): string {
  const { noun } = EVENT_TYPES[type];
  if (!newTime) return `Remove a ${noun}`;
  return eventId ? `Set ${noun} to ${formatTime(newTime)}` : `Add ${noun} at ${formatTime(newTime)}`;
}

export function CorrectionRequestRow({ request, onPress }: { request: OwnRequest; onPress?: () => void }) {
  const { formatTime } = useTimeFormat();
  return (
    <ListRow
      title={describeChange(request, formatTime)}
      detail={joinDetails(formatDate(request.date), request.reason)}
      leading={<IconBox icon="create-outline" tone="pink" />}
      trailing={<Pill {...STATUS_PILLS[request.status]} />}
      onPress={onPress}
    >
      {request.status === 'declined' && (
        <Text variant="detail" color="red">
          {request.declineReason}
        </Text>
      )}
    </ListRow>
  );
}
