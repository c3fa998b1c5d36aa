import { useUserSession } from '../../auth/AuthContext';
import { showToast } from '../../components/toast';
import { formatDate } from '../../utils/dates';
import { EventChangeSheet, type ChangeTarget } from './EventChangeSheet';

interface CorrectionRequestSheetProps {
  target: ChangeTarget;
  title?: string;
  message?: string;
  defaultReason?: string;
  onClose: () => void;
}

/** Works offline: the request is queued on the phone. */
export function CorrectionRequestSheet(props: CorrectionRequestSheetProps) {
  const session = useUserSession();
  const { date } = props.target;
  return (
    <EventChangeSheet
      {...props}
      subtitle={`${formatDate(date)} · Your manager decides`}
      submitLabel="Send request"
      onSubmit={async (change, reason) => {
        await session.requestCorrection({ ...change, date, reason });
        showToast('Request saved for your manager');
      }}
    />
  );
}
