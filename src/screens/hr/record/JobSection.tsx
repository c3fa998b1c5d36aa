import { useState } from 'react';
import { useToday } from '../../../auth/useToday';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import type { EmploymentTerm, HrRecord } from '../../../services/generated/api';
import { joinDetails } from '../../../utils/text';
import { EMPLOYMENT_TYPE_LABELS, formatContractHours, formatFullDate } from '../recordFields';
import { RecordSection } from './RecordSection';
import { TermSheet } from './TermSheet';

function listTermDetails({
  jobTitle,
  department,
  employmentType,
  contractHoursWeek,
}: EmploymentTerm | HrRecord) {
  return [
    { label: 'Job title', value: jobTitle },
    { label: 'Department', value: department },
    { label: 'Employment type', value: employmentType && EMPLOYMENT_TYPE_LABELS[employmentType] },
    { label: 'Contract hours', value: formatContractHours(contractHoursWeek) },
  ];
}

export function JobSection({ record }: { record: HrRecord }) {
  const today = useToday();
  const [editedTerm, setEditedTerm] = useState<EmploymentTerm | null>(null);
  return (
    <>
      <RecordSection
        label="Job"
        record={record}
        details={listTermDetails(record)}
        canEdit={record.canEditAll}
        EditSheet={TermSheet}
      />
      {record.terms.length > 1 && (
        <Section label="Job timeline">
          <ListCard>
            {[...record.terms].reverse().map((term) => (
              <ListRow
                key={term.effectiveFrom}
                title={`From ${formatFullDate(term.effectiveFrom)}`}
                detail={joinDetails(...listTermDetails(term).map(({ value }) => value))}
                trailing={term.effectiveFrom > today && <Pill label="Planned" tone="indigo" />}
                onPress={record.canEditAll ? () => setEditedTerm(term) : undefined}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {editedTerm && <TermSheet record={record} term={editedTerm} onClose={() => setEditedTerm(null)} />}
    </>
  );
}
