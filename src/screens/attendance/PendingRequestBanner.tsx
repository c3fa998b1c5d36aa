import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { useAttendanceDay } from '../../services/attendance';
import type { AttendanceException, CorrectionRequest } from '../../services/generated/api';
import { getFirstName } from '../../utils/text';
import { describeChange } from './CorrectionRequestRow';

interface PendingRequestBannerProps {
  exception: AttendanceException;
  onSelect: (request: CorrectionRequest) => void;
}

/** A request about the exception's day usually resolves it, so the manager sees that before deciding. */
export function PendingRequestBanner({ exception, onSelect }: PendingRequestBannerProps) {
  const { formatTime } = useTimeFormat();
  const day = useAttendanceDay(exception.userId, exception.date).data;
  const request = day?.correctionRequests.find(({ status }) => status === 'pending');
  if (!request) return null;
  return (
    <Banner
      tone="pink"
      icon="create-outline"
      title={`${getFirstName(exception.displayName)} asked for a correction`}
      message={describeChange(request, formatTime)}
      action={{ label: 'Review', onPress: () => onSelect(request) }}
    />
  );
}
