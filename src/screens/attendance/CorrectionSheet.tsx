import { showToast } from '../../components/toast';
import { useCreateCorrection } from '../../services/attendance';
import type { AttendanceDay } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { CorrectionEffect } from './CorrectionEffect';
import { EventChangeSheet, type ChangeTarget } from './EventChangeSheet';

export function CorrectionSheet({
  day,
  target,
  onClose,
}: {
  day: AttendanceDay;
  target: ChangeTarget;
  onClose: () => void;
}) {
  const createCorrection = useCreateCorrection();
  const { userId, date } = day;
  return (
    <EventChangeSheet
      target={target}
      subtitle={joinDetails(day.displayName, formatDate(date))}
      submitLabel="Save correction"
      renderEffect={(change) => <CorrectionEffect userId={userId} date={date} changes={[change]} />}
      onSubmit={async (change, reason) => {
        await createCorrection.mutateAsync({ userId, changes: [change], reason });
        showToast('Correction saved');
      }}
      onClose={onClose}
    />
  );
}
