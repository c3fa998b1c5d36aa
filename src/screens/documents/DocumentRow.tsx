import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import { Icon } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import type { EmployeeDocument } from '../../services/generated/api';
import { formatInlineDate } from '../../utils/dates';
import { describeFile } from '../../utils/files';
import { joinDetails } from '../../utils/text';
import { buildStatusPill, describeExpiry, DOCUMENT_CATEGORIES } from './documentDisplay';
import { ReviewBadge } from './ReviewBadge';

interface DocumentRowProps {
  document: EmployeeDocument;
  canReview: boolean;
  onPress: () => void;
}

export function DocumentRow({ document, canReview, onPress }: DocumentRowProps) {
  const today = useToday();
  const { getDate } = useTimeFormat();
  const { type, status, expiryDate, isRequired } = document;
  const [version] = document.versions;
  const pill = buildStatusPill(document, today);

  const describeState = () => {
    if (!version) return 'Not uploaded yet';
    if (status === 'rejected') return version.rejectionReason;
    if (status === 'pending_review')
      return `Uploaded ${formatInlineDate(getDate(version.uploadedAt), today)}`;
    if (expiryDate) return describeExpiry(expiryDate, today);
    return type.isVisibleToEmployee && describeFile(version.file);
  };
  const renderStatus = () => {
    if (status === 'pending_review' && canReview) return <ReviewBadge />;
    if (status !== 'verified') return <Pill {...pill} />;
    return (
      <Column role="img" aria-label={pill.label}>
        <Icon name="checkmark-circle" size={24} color="green" />
      </Column>
    );
  };

  return (
    <ListRow
      title={type.name}
      detail={joinDetails(describeState(), !type.isVisibleToEmployee && 'Visible to HR only')}
      leading={
        <IconBox
          icon={DOCUMENT_CATEGORIES[type.category].icon}
          tone={status === 'verified' && !isRequired ? 'neutral' : pill.tone}
        />
      }
      trailing={renderStatus()}
      onPress={onPress}
    />
  );
}
