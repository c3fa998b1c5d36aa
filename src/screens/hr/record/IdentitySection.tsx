import { useToday } from '../../../auth/useToday';
import { TextField } from '../../../components/form/TextField';
import type { HrRecord } from '../../../services/generated/api';
import { addDaysToDate } from '../../../utils/dates';
import { identityFormSchema } from '../../../validators/hr';
import { DateField } from '../../common/DateTimeFields';
import { formatFullDate } from '../recordFields';
import { RecordFormSheet } from './RecordFormSheet';
import { RecordSection } from './RecordSection';
import { pickChangedValues, useRecordForm, type RecordSheetProps } from './useRecordForm';

const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;
const TYPICAL_AGE_DAYS = 30 * 365;

function IdentitySheet({ record, onClose }: RecordSheetProps) {
  const suggestedBirthDate = addDaysToDate(useToday(), -TYPICAL_AGE_DAYS);
  const form = useRecordForm({
    record,
    onClose,
    schema: identityFormSchema,
    defaultValues: {
      displayName: record.displayName,
      legalName: record.legalName ?? '',
      dateOfBirth: record.dateOfBirth,
    },
    buildInput: pickChangedValues,
  });
  const { control } = form;
  return (
    <RecordFormSheet title="Personal details" form={form} onClose={onClose}>
      <TextField
        control={control}
        name="displayName"
        label="Preferred name"
        icon="person-outline"
        hint="The full name that colleagues see."
        {...NAME_INPUT}
      />
      <TextField
        control={control}
        name="legalName"
        label="Legal name"
        icon="id-card-outline"
        returnKeyType="done"
        {...NAME_INPUT}
      />
      <DateField
        control={control}
        name="dateOfBirth"
        label="Date of birth"
        suggestedValue={suggestedBirthDate}
        isOptional
      />
    </RecordFormSheet>
  );
}

export function IdentitySection({ record }: { record: HrRecord }) {
  const details = [
    { label: 'Preferred name', value: record.displayName },
    { label: 'Legal name', value: record.legalName },
    { label: 'Date of birth', value: formatFullDate(record.dateOfBirth) },
  ];
  return (
    <RecordSection
      label="Personal details"
      record={record}
      details={details}
      canEdit={record.canEditAll}
      EditSheet={IdentitySheet}
    />
  );
}
