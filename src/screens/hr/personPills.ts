import { compact } from 'es-toolkit/array/compact';
import type { PillProps } from '../../components/Pill';
import type {
  DocumentProblemCounts,
  HrRecord,
  PeopleStatusFilter,
  PersonSummary,
} from '../../services/generated/api';
import { formatDate, type LocalDate } from '../../utils/dates';
import { EMPLOYMENT_TYPE_LABELS } from './recordFields';

const INCOMPLETE_PILL: PillProps = { label: 'Incomplete', tone: 'pink' };

function buildDatePill(verb: string, date: LocalDate, today: LocalDate, tone: PillProps['tone']): PillProps {
  return {
    label: `${verb} ${formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : 'MMM yyyy')}`,
    tone,
  };
}

/** The pill of someone who is starting, leaving or has left. */
function findTransitionPill(
  { status, startDate, lastWorkingDate }: PersonSummary | HrRecord,
  today: LocalDate,
) {
  if (status === 'terminated') return buildDatePill('Left', lastWorkingDate ?? today, today, 'neutral');
  if (lastWorkingDate) return buildDatePill('Leaves', lastWorkingDate, today, 'amber');
  return status === 'pending_start' && startDate ? buildDatePill('Starts', startDate, today, 'indigo') : null;
}

function findDocumentPill(counts: DocumentProblemCounts): PillProps | null {
  if (counts.expiredCount > 0) return { label: `${counts.expiredCount} expired`, tone: 'red' };
  if (counts.missingCount > 0) return { label: `${counts.missingCount} missing`, tone: 'red' };
  if (counts.expiringCount > 0) return { label: `${counts.expiringCount} expiring`, tone: 'amber' };
  return counts.pendingReviewCount > 0
    ? { label: `${counts.pendingReviewCount} to review`, tone: 'indigo' }
    : null;
}

/** The one fact that matters most about `person` in the list filtered by `filter`. */
export function findRowPill(
  person: PersonSummary,
  filter: PeopleStatusFilter,
  today: LocalDate,
): PillProps | null {
  const { probationEndDate, contractEndDate, documentProblems } = person;
  if (probationEndDate && (filter === 'probation' || filter === 'probation_ending'))
    return buildDatePill('Until', probationEndDate, today, 'sky');
  if (contractEndDate && filter === 'contract_ending')
    return contractEndDate < today
      ? buildDatePill('Ended', contractEndDate, today, 'red')
      : buildDatePill('Ends', contractEndDate, today, 'amber');
  return (
    findTransitionPill(person, today) ??
    (person.isIncomplete ? INCOMPLETE_PILL : documentProblems && findDocumentPill(documentProblems))
  );
}

export function listRecordPills(record: HrRecord, today: LocalDate): PillProps[] {
  const statusPill: PillProps =
    record.status === 'probation'
      ? { label: 'Probation', tone: 'sky' }
      : { label: 'Employed', tone: 'green' };
  return compact<PillProps | false | null>([
    findTransitionPill(record, today) ?? statusPill,
    record.employmentType && { label: EMPLOYMENT_TYPE_LABELS[record.employmentType], tone: 'neutral' },
    record.isIncomplete && record.canViewAll && INCOMPLETE_PILL,
  ]);
}
