import { useTimeFormat } from '../../auth/useTimeFormat';
import { Button } from '../../components/Button';
import { DetailGrid } from '../../components/DetailGrid';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/sheet/Sheet';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useApproveCorrectionRequest, useDeclineCorrectionRequest } from '../../services/attendance';
import type { CorrectionRequest } from '../../services/generated/api';
import { declineCorrectionRequestBody } from '../../services/generated/bodySchemas';
import { formatDate } from '../../utils/dates';
import { getFirstName, joinDetails } from '../../utils/text';
import { TextPromptSheet } from '../common/TextPromptSheet';
import { useAction } from '../common/useAction';
import { CorrectionEffect } from './CorrectionEffect';
import { describeChange } from './CorrectionRequestRow';

export function RequestDecisionSheet({
  request,
  onClose,
}: {
  request: CorrectionRequest;
  onClose: () => void;
}) {
  const { id, userId, date, displayName, eventId, type, newTime } = request;
  const { formatDateTime } = useTimeFormat();
  const approveRequest = useApproveCorrectionRequest(id);
  const declineRequest = useDeclineCorrectionRequest(id);
  const declineSheet = useDisclosure();

  const approveAction = useAction(async () => {
    await approveRequest.mutateAsync();
    showToast('Request approved');
    onClose();
  });
  const handleDecline = async (reason: string) => {
    await declineRequest.mutateAsync(reason);
    showToast('Request declined');
    onClose();
  };

  const footer = (
    <Row>
      <Button label="Decline" variant="danger" isFlexible onPress={declineSheet.open} />
      <Button label="Approve" isFlexible {...approveAction} />
    </Row>
  );
  return (
    <>
      <Sheet
        title="Correction request"
        subtitle={joinDetails(displayName, formatDate(date))}
        footer={footer}
        onClose={onClose}
      >
        <DetailGrid
          details={[
            { label: 'Request', value: describeChange(request, formatDateTime), isFullWidth: true },
            { label: 'Reason', value: request.reason, isFullWidth: true },
          ]}
        />
        <CorrectionEffect userId={userId} date={date} changes={[{ eventId, type, newTime }]} />
      </Sheet>
      {declineSheet.isOpen && (
        <TextPromptSheet
          title="Decline request"
          label="Reason"
          hint={`${getFirstName(displayName)} will see this.`}
          submitLabel="Decline request"
          schema={declineCorrectionRequestBody.shape.reason}
          onSubmit={handleDecline}
          onClose={declineSheet.close}
        />
      )}
    </>
  );
}
