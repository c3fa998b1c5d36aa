import { useTimeFormat } from '../../auth/useTimeFormat';
import type { OpenSession } from '../../services/generated/api';
import { CorrectionRequestSheet } from '../attendance/CorrectionRequestSheet';
import { useClock } from './useClock';

export function ForgottenCheckOutSheet({ session, onClose }: { session: OpenSession; onClose: () => void }) {
  const { getDate, formatTime } = useTimeFormat();
  const shift = useClock()?.snapshot.shifts.find(({ id }) => id === session.shiftId);
  const target = {
    date: getDate(shift?.start ?? session.checkInAt),
    eventId: null,
    type: 'check_out',
    occurredAt: shift?.end ?? null,
  } as const;
  return (
    <CorrectionRequestSheet
      title="When did you leave?"
      message={`You checked in at ${formatTime(session.checkInAt)} that day and did not check out. Those hours count once your manager approves a time.`}
      defaultReason="Forgot to check out"
      target={target}
      onClose={onClose}
    />
  );
}
