import { useToday } from '../../../auth/useToday';
import { Banner } from '../../../components/Banner';
import { PersonCard } from '../../../components/PersonCard';
import type { HrRecord } from '../../../services/generated/api';
import { formatFullDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { listRecordPills } from '../personPills';
import { formatContractHours } from '../recordFields';

function describeMissingFields({ startDate, jobTitle }: HrRecord): string {
  const missingFields = [!startDate && 'a start date', !jobTitle && 'a job title'].filter(Boolean);
  return `Add ${missingFields.join(' and ')} to complete this record.`;
}

export function RecordSummary({ record }: { record: HrRecord }) {
  const today = useToday();
  return (
    <>
      <PersonCard
        name={record.displayName}
        subtitle={joinDetails(record.jobTitle ?? 'No job title', record.department)}
        pills={listRecordPills(record, today)}
        details={[
          { label: 'Employee no.', value: record.employeeNumber },
          { label: 'Manager', value: record.managerNames.join(', ') },
          {
            label: record.status === 'pending_start' ? 'Starts' : 'Started',
            value: formatFullDate(record.startDate),
          },
          { label: 'Contract', value: formatContractHours(record.contractHoursWeek) },
        ]}
      />
      {record.lastWorkingDate !== null && (
        <Banner
          tone={record.status === 'terminated' ? 'neutral' : 'amber'}
          icon="log-out-outline"
          title={`Last working day: ${formatFullDate(record.lastWorkingDate)}`}
          message={record.terminationReason ?? undefined}
        />
      )}
      {record.isIncomplete && record.canEditAll && (
        <Banner tone="pink" message={describeMissingFields(record)} />
      )}
    </>
  );
}
