import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRejectDocument, useVerifyDocument } from '../../services/documents';
import { rejectDocumentBody } from '../../services/generated/bodySchemas';
import { getFirstName } from '../../utils/text';
import { TextPromptSheet } from '../common/TextPromptSheet';
import { useAction } from '../common/useAction';

interface ReviewActionsProps {
  versionId: string;
  ownerName: string;
  onReviewed: () => void;
}

export function ReviewActions({ versionId, ownerName, onReviewed }: ReviewActionsProps) {
  const verifyDocument = useVerifyDocument(versionId);
  const rejectDocument = useRejectDocument(versionId);
  const reasonSheet = useDisclosure();
  const firstName = getFirstName(ownerName);

  const verifyAction = useAction(async () => {
    await verifyDocument.mutateAsync();
    showToast('Document verified');
    onReviewed();
  });
  const submitRejection = async (reason: string) => {
    await rejectDocument.mutateAsync(reason);
    showToast(`Returned to ${firstName}`);
    onReviewed();
  };

  return (
    <Row>
      <Button
        label="Return"
        icon="arrow-undo-outline"
        variant="danger"
        isFlexible
        onPress={reasonSheet.open}
      />
      <Button label="Verify" icon="checkmark" isFlexible {...verifyAction} />
      {reasonSheet.isOpen && (
        <TextPromptSheet
          title={`Return to ${firstName}`}
          label="Reason"
          hint={`${firstName} will see this, so say what to do differently.`}
          submitLabel="Return document"
          schema={rejectDocumentBody.shape.reason}
          isMultiline
          onSubmit={submitRejection}
          onClose={reasonSheet.close}
        />
      )}
    </Row>
  );
}
