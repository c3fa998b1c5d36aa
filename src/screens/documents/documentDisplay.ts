import type { IconName } from '../../components/Icon';
import type { DocumentCategory, DocumentStatus } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { formatInlineDate, type LocalDate } from '../../utils/dates';
import { DAY_MS } from '../../utils/duration';
import { formatCount } from '../../utils/text';

export const DOCUMENT_CATEGORIES: Record<DocumentCategory, { label: string; icon: IconName }> = {
  identity: { label: 'ID or permit', icon: 'id-card-outline' },
  contract: { label: 'Contract or agreement', icon: 'document-text-outline' },
  certificate: { label: 'Certificate or licence', icon: 'ribbon-outline' },
  screening: { label: 'Check or reference', icon: 'shield-checkmark-outline' },
  other: { label: 'Other', icon: 'document-outline' },
};

export const DOCUMENT_STATUSES: Record<DocumentStatus, { label: string; tone: Tone }> = {
  missing: { label: 'Missing', tone: 'red' },
  pending_review: { label: 'With HR', tone: 'indigo' },
  rejected: { label: 'Returned', tone: 'red' },
  verified: { label: 'Verified', tone: 'green' },
  expiring: { label: 'Expiring', tone: 'amber' },
  expired: { label: 'Expired', tone: 'red' },
};

export function buildStatusPill(
  { status, expiryDate }: { status: DocumentStatus; expiryDate: LocalDate | null },
  today: LocalDate,
) {
  const pill = DOCUMENT_STATUSES[status];
  if (status !== 'expiring' || !expiryDate) return pill;
  const remainingDays = (Date.parse(expiryDate) - Date.parse(today)) / DAY_MS;
  return { ...pill, label: remainingDays > 0 ? `${formatCount(remainingDays, 'day')} left` : 'Last day' };
}

export function describeExpiry(expiryDate: LocalDate, today: LocalDate): string {
  return `${expiryDate < today ? 'Expired' : 'Expires'} ${formatInlineDate(expiryDate, today)}`;
}
