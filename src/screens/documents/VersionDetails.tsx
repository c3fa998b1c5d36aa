import { compact } from 'es-toolkit/array/compact';
import { useCurrentUser } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailGrid } from '../../components/DetailGrid';
import { Column, Row } from '../../components/Layout';
import { confirmAction } from '../../components/sheet/confirmAction';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDeleteDocumentVersion } from '../../services/documents';
import { downloadDocument, type DocumentType, type DocumentVersion } from '../../services/generated/api';
import { formatFullDate } from '../../utils/dates';
import { FilePreview } from '../common/FilePreview';
import { useAction } from '../common/useAction';
import { DOCUMENT_STATUSES } from './documentDisplay';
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
  const { getDate } = useTimeFormat();
  const expirySheet = useDisclosure();
  const { id, file, expiryDate, reviewStatus, reviewedAt, rejectionReason } = version;
  const isOwner = useCurrentUser().id === userId;
  const canDelete = canReview || (isOwner && reviewStatus !== 'verified');

  const formatInstant = (instant: string) => formatFullDate(getDate(instant));
  const reviewLabel = DOCUMENT_STATUSES[reviewStatus].label;
  // An upload by HR is verified at the same instant.
  const hasSeparateReview = reviewedAt !== null && reviewedAt !== version.uploadedAt;
  const details = compact([
    { label: 'Uploaded', value: formatInstant(version.uploadedAt) },
    { label: 'Uploaded by', value: version.uploaderName },
    hasSeparateReview && { label: reviewLabel, value: formatInstant(reviewedAt) },
    hasSeparateReview && { label: `${reviewLabel} by`, value: version.reviewerName },
    type.hasExpiry && { label: 'Expiry date', value: expiryDate && formatFullDate(expiryDate) },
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
