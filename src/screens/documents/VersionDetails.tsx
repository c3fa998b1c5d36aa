import { compact } from 'es-toolkit';
import { useCurrentUser } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailGrid } from '../../components/DetailGrid';
import { Column, Row } from '../../components/Layout';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDeleteDocumentVersion } from '../../services/documents';
import { downloadDocument, type DocumentType, type DocumentVersion } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { FilePreview } from '../common/FilePreview';
import { useAction } from '../common/useAction';
import { DOCUMENT_STATUSES, formatInlineDate } from './documentDisplay';
import { ExpirySheet } from './ExpirySheet';

export interface VersionContextProps {
  userId: string;
  type: DocumentType;
  canReview: boolean;
}

function DeleteVersionButton({ versionId, onDeleted }: { versionId: string; onDeleted: () => void }) {
  const deleteVersion = useDeleteDocumentVersion(versionId);
  const action = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this upload?',
      message: 'The file is removed for good. Any other versions stay.',
      confirmLabel: 'Delete upload',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteVersion.mutateAsync();
    showToast('Upload deleted');
    onDeleted();
  });
  return <Button label="Delete" icon="trash-outline" variant="plain" isCompact isFlexible {...action} />;
}

export function VersionDetails({
  userId,
  type,
  canReview,
  version,
  onDeleted,
}: VersionContextProps & { version: DocumentVersion; onDeleted: () => void }) {
  const today = useToday();
  const { getDate } = useTimeFormat();
  const expirySheet = useDisclosure();
  const { id, file, expiryDate, reviewStatus, reviewedAt, rejectionReason } = version;
  const isOwner = useCurrentUser().id === userId;
  const canDelete = canReview || (isOwner && reviewStatus !== 'verified');

  const details = compact([
    {
      label: `Uploaded ${formatInlineDate(getDate(version.uploadedAt), today)}`,
      value: version.uploaderName,
    },
    reviewedAt !== null && {
      label: `${DOCUMENT_STATUSES[reviewStatus].label} ${formatInlineDate(getDate(reviewedAt), today)}`,
      value: version.reviewerName,
    },
    type.hasExpiry && { label: 'Expiry date', value: expiryDate && formatDate(expiryDate, 'd MMM yyyy') },
    !type.isVisibleToEmployee && { label: 'Visible to', value: 'HR only' },
  ]);

  return (
    <Column gap="md">
      {rejectionReason ? (
        <Banner tone="red" icon="arrow-undo" title="Returned by HR" message={rejectionReason} />
      ) : null}
      <FilePreview
        file={{ ...file, title: type.name, requestContent: (options) => downloadDocument(id, options) }}
      />
      <DetailGrid details={details} />
      {canDelete && (
        <Row>
          {canReview && type.hasExpiry && (
            <Button
              label="Change date"
              icon="calendar-outline"
              variant="plain"
              isCompact
              isFlexible
              onPress={expirySheet.open}
            />
          )}
          <DeleteVersionButton key={id} versionId={id} onDeleted={onDeleted} />
        </Row>
      )}
      {expirySheet.isOpen && <ExpirySheet key={id} version={version} onClose={expirySheet.close} />}
    </Column>
  );
}
