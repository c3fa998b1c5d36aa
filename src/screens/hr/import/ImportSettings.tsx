import { groupBy } from 'es-toolkit/array/groupBy';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { OptionRow } from '../../../components/OptionRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type {
  AddedReference,
  AmbiguousDate,
  DateOrder,
  ImportPreview,
  PreviewImportParams,
} from '../../../services/generated/api';
import { formatFullDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { ColumnMappingSheet } from './ColumnMappingSheet';

const MAX_LISTED_NAME_COUNT = 6;

/** One line per kind, as in "2 job titles: Baker, Driver". */
function describeAddedReferences(references: AddedReference[]): string {
  const lines = Object.entries(groupBy(references, ({ kind }) => kind)).map(([kind, entries]) => {
    const names = entries.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
    return `${formatCount(entries.length, kind.replace('_', ' '))}: ${names.join(', ')}${entries.length > names.length ? '…' : ''}`;
  });
  return lines.join('\n');
}

interface DateOrderCardProps {
  date: AmbiguousDate;
  value: DateOrder | undefined;
  onChange: (dateOrder: DateOrder) => void;
}

function DateOrderCard({ date, value, onChange }: DateOrderCardProps) {
  const buildOptionProps = (dateOrder: DateOrder) => ({
    role: 'radio' as const,
    isChecked: value === dateOrder,
    onPress: () => onChange(dateOrder),
  });
  return (
    <ListCard>
      <ListRow
        title={`Which date is ${date.text}?`}
        detail="Your answer applies to the whole file"
        leading={<IconBox icon="calendar-outline" tone={value ? 'green' : 'amber'} />}
      />
      <OptionRow
        label={formatFullDate(date.dayFirstDate) || 'Day first'}
        {...buildOptionProps('day_first')}
      />
      <OptionRow
        label={formatFullDate(date.monthFirstDate) || 'Month first'}
        {...buildOptionProps('month_first')}
      />
    </ListCard>
  );
}

interface ImportSettingsProps {
  preview: ImportPreview;
  params: PreviewImportParams;
  onChange: (params: PreviewImportParams) => void;
  shouldStartOnboarding: boolean;
  onOnboardingChange: (shouldStartOnboarding: boolean) => void;
}

export function ImportSettings({
  preview: { columns, ambiguousDate, addedReferences, onboardingCount },
  params,
  onChange,
  shouldStartOnboarding,
  onOnboardingChange,
}: ImportSettingsProps) {
  const mappingSheet = useDisclosure();
  const skippedColumns = columns.filter(({ field, sampleText }) => !field && sampleText);
  return (
    <>
      <ListCard>
        <ListRow
          title={`${columns.filter(({ field }) => field).length} of ${formatCount(columns.length, 'column')} matched`}
          detail={
            skippedColumns.length > 0
              ? `Not imported: ${skippedColumns.map(({ header }) => header || 'no heading').join(', ')}`
              : 'Check or change them'
          }
          leading={<IconBox icon="grid-outline" tone={skippedColumns.length > 0 ? 'amber' : 'green'} />}
          onPress={mappingSheet.open}
        />
        {onboardingCount > 0 && (
          <SwitchRow
            label={`Onboard ${formatCount(onboardingCount, 'new starter')}`}
            detail="Those who start today or later get the checklist for their job"
            leading={<IconBox icon="rocket-outline" tone="indigo" />}
            isOn={shouldStartOnboarding}
            onChange={onOnboardingChange}
          />
        )}
      </ListCard>
      {ambiguousDate && (
        <DateOrderCard
          date={ambiguousDate}
          value={params.dateOrder}
          onChange={(dateOrder) => onChange({ ...params, dateOrder })}
        />
      )}
      {addedReferences.length > 0 && (
        <Banner
          tone="sky"
          icon="add-circle"
          title="Will also be added"
          message={describeAddedReferences(addedReferences)}
        />
      )}
      {mappingSheet.isOpen && (
        <ColumnMappingSheet
          columns={columns}
          onApply={(fields) => onChange({ ...params, columnFields: fields.join(',') })}
          onClose={mappingSheet.close}
        />
      )}
    </>
  );
}
