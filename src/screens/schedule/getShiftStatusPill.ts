import type { PillProps } from '../../components/Pill';
import type { Shift } from '../../services/generated/api';

export const NOT_SEEN_PILL: PillProps = { label: 'Not seen', tone: 'indigo' };

export function getShiftStatusPill({ status, pendingChange }: Shift): PillProps {
  if (status === 'draft') return { label: 'Draft', tone: 'neutral' };
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'red' };
  return pendingChange ? NOT_SEEN_PILL : { label: 'Published', tone: 'green' };
}
