import { useState } from 'react';
import { useToday } from '../../../auth/useToday';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Section } from '../../../components/Section';
import type { EmploymentTerm, HrRecord } from '../../../services/generated/api';
import { formatFullDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { EMPLOYMENT_TYPE_LABELS, formatContractHours } from '../recordFields';
import { RecordSection } from './RecordSection';
import { TermSheet } from './TermSheet';

function describeTerm({ effectiveFrom, employmentType, contractHoursWeek }: EmploymentTerm): string {
  const contract = joinDetails(
    employmentType && EMPLOYMENT_TYPE_LABELS[employmentType],
    formatContractHours(contractHoursWeek),
  );
  return `From ${formatFullDate(effectiveFrom)}\n${contract}`.trim();
}

export function JobSection({ record }: { record: HrRecord }) {
  const details = [
    { label: 'Job title', value: record.jobTitle },
    { label: 'Department', value: record.department },
    {
      label: 'Employment type',
      value: record.employmentType && EMPLOYMENT_TYPE_LABELS[record.employmentType],
    },
    { label: 'Contract hours', value: formatContractHours(record.contractHoursWeek) },
  ];
  const today = useToday();
  const [editedTerm, setEditedTerm] = useState<EmploymentTerm | null>(null);
  return (
    <>
      <RecordSection
        label="Job"
        record={record}
        details={details}
        canEdit={record.canEditAll}
        EditSheet={TermSheet}
      />
      {record.terms.length > 1 && (
        <Section label="Job timeline">
          <ListCard>
            {[...record.terms].reverse().map((term) => (
              <ListRow
                key={term.effectiveFrom}
                title={joinDetails(term.jobTitle ?? 'No job title', term.department)}
                detail={describeTerm(term)}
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
