import type { PeopleCounts, PeopleStatusFilter } from '../../../services/generated/api';

export const STATUS_FILTER_LABELS: Record<PeopleStatusFilter, string> = {
  active: 'All',
  pending_start: 'Starting',
  employed: 'Employed',
  probation: 'Probation',
  probation_ending: 'Probation ending',
  contract_ending: 'Contract ending',
  incomplete: 'Incomplete',
  pending_termination: 'Leaving',
  terminated: 'Left',
};

const FIXED_CHIPS: PeopleStatusFilter[] = ['pending_start', 'probation', 'terminated'];

/** Any other selected filter gets the second chip, where it is visible without scrolling. */
export function listStatusChips(selectedStatus: PeopleStatusFilter, counts: PeopleCounts | undefined) {
  const hasChip = selectedStatus === 'active' || FIXED_CHIPS.includes(selectedStatus);
  const statuses: PeopleStatusFilter[] = ['active', ...(hasChip ? [] : [selectedStatus]), ...FIXED_CHIPS];
  return statuses.map((status) => ({
    value: status,
    label: `${STATUS_FILTER_LABELS[status]} ${counts?.[status] ?? ''}`.trim(),
  }));
}
