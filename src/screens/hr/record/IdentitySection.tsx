import { TextField } from '../../../components/form/TextField';
import type { HrRecord } from '../../../services/generated/api';
import { formatFullDate } from '../../../utils/dates';
import { identityFormSchema } from '../../../validators/hr';
import { LegalIdentityFields } from '../fields/LegalIdentityFields';
import { RecordFormSheet } from './RecordFormSheet';
import { RecordSection } from './RecordSection';
import { pickChangedValues, useRecordForm, type RecordSheetProps } from './useRecordForm';

function IdentitySheet({ record, onClose }: RecordSheetProps) {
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
        autoCapitalize="words"
        autoCorrect={false}
      />
      <LegalIdentityFields control={control} />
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
