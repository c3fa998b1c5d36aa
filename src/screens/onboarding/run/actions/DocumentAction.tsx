import { useHasPermission } from '../../../../auth/AuthContext';
import { Button } from '../../../../components/Button';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { DocumentSheet } from '../../../documents/DocumentSheet';
import { useRunRoles } from '../useRunRoles';
import type { StepActionProps } from './stepActionProps';

export function DocumentAction({ run, step, onDone }: StepActionProps) {
  const canActAs = useRunRoles(run);
  const canViewRecords = useHasPermission('hr.view');
  const sheet = useDisclosure();
  const { documentTypeId, status, waitingFor } = step;
  const needsUpload = waitingFor !== null && status !== 'pending_review';
  const hasUpload = status !== 'pending' && status !== 'waived';
  const canOpen = canViewRecords || (canActAs.self && step.owner === 'self');
  if (!documentTypeId || !canOpen || !(needsUpload || hasUpload)) return null;

  const uploadLabel = status === 'rejected' ? 'Upload again' : 'Upload';
  const viewLabel = waitingFor === 'hr' && canActAs.hr ? 'Review document' : 'View document';
  return (
    <>
      <Button
        label={needsUpload ? uploadLabel : viewLabel}
        icon={needsUpload ? 'camera-outline' : 'eye-outline'}
        variant={waitingFor && canActAs[waitingFor] ? 'primary' : 'secondary'}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <DocumentSheet
          userId={run.userId}
          documentTypeId={documentTypeId}
          isUploadOnly={needsUpload}
          onSaved={onDone}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
