import { useToday } from '../../auth/useToday';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { CardSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEmployeeDocuments } from '../../services/documents';
import type { EmployeeDocument } from '../../services/generated/api';
import { IMAGE_PREVIEW_HEIGHT } from '../common/ImagePreview';
import { QueryView } from '../common/QueryView';
import { describeExpiry, DOCUMENT_STATUSES } from './documentDisplay';
import { EarlierVersions } from './EarlierVersions';
import { ReviewActions } from './ReviewActions';
import { UploadDocumentSheet } from './UploadDocumentSheet';
import { VersionDetails } from './VersionDetails';

function StatusBanner({ document: { status, expiryDate } }: { document: EmployeeDocument }) {
  const today = useToday();
  const { tone } = DOCUMENT_STATUSES[status];
  if (status === 'pending_review')
    return <Banner tone={tone} icon="time" title="Waiting for HR to review it" />;
  if (!expiryDate || (status !== 'expiring' && status !== 'expired')) return null;
  return <Banner tone={tone} title={describeExpiry(expiryDate, today)} />;
}

interface DocumentSheetProps {
  userId: string;
  documentTypeId: string;
  /** Asks for a new version, whatever is on file. */
  isUploadOnly?: boolean;
  /** Called with `onClose` after an upload or a review. */
  onSaved?: () => void;
  onClose: () => void;
}

/** Loads one document and offers what its status allows: upload, review or replacement. */
export function DocumentSheet({
  userId,
  documentTypeId,
  isUploadOnly,
  onSaved,
  onClose,
}: DocumentSheetProps) {
  const query = useEmployeeDocuments(userId);
  const uploadSheet = useDisclosure();
  const list = query.data;
  const document = list?.items.find((item) => item.type.id === documentTypeId);
  const [version, ...earlierVersions] = document?.versions ?? [];
  const handleSaved = () => {
    onClose();
    onSaved?.();
  };

  if (list?.canUpload && document && (isUploadOnly || !version))
    return (
      <UploadDocumentSheet userId={userId} type={document.type} onClose={onClose} onUploaded={handleSaved} />
    );
  if (!list || !document || !version) {
    return (
      <Sheet title={document?.type.name ?? 'Document'} subtitle={list?.displayName} onClose={onClose}>
        <QueryView query={query} skeleton={<CardSkeleton bodyHeight={IMAGE_PREVIEW_HEIGHT} />}>
          {() => <Text color="secondary">Nothing has been uploaded yet.</Text>}
        </QueryView>
      </Sheet>
    );
  }

  const { type, status } = document;
  if (uploadSheet.isOpen)
    return (
      <UploadDocumentSheet userId={userId} type={type} onClose={uploadSheet.close} onUploaded={handleSaved} />
    );

  const isReviewing = status === 'pending_review' && list.canReview;
  const needsUpload = status !== 'verified' && status !== 'pending_review';
  const versionProps = { userId, type, canReview: list.canReview };
  const uploadButton = list.canUpload && !type.isArchived && (
    <Button
      label={status === 'rejected' ? 'Upload again' : 'Upload a new version'}
      icon="cloud-upload-outline"
      variant={needsUpload ? 'primary' : 'secondary'}
      onPress={uploadSheet.open}
    />
  );

  return (
    <Sheet
      title={type.name}
      subtitle={list.displayName}
      footer={
        isReviewing ? (
          <ReviewActions
            key={version.id}
            versionId={version.id}
            ownerName={list.displayName}
            onReviewed={handleSaved}
          />
        ) : (
          uploadButton
        )
      }
      onClose={onClose}
    >
      {!isReviewing && <StatusBanner document={document} />}
      <VersionDetails {...versionProps} version={version} onDeleted={onClose} />
      {earlierVersions.length > 0 && <EarlierVersions {...versionProps} versions={earlierVersions} />}
    </Sheet>
  );
}
