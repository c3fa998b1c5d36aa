import { useCurrentUser } from '../../../auth/AuthContext';
import { TextField, VERBATIM_INPUT } from '../../../components/form/TextField';
import type { HrRecord } from '../../../services/generated/api';
import { contactFormSchema } from '../../../validators/hr';
import { RecordFormSheet } from './RecordFormSheet';
import { RecordSection } from './RecordSection';
import { pickChangedValues, useRecordForm, type RecordSheetProps } from './useRecordForm';

function ContactSheet({ record, onClose }: RecordSheetProps) {
  const isOwnRecord = useCurrentUser().id === record.userId;
  const form = useRecordForm({
    record,
    onClose,
    schema: contactFormSchema,
    defaultValues: {
      phone: record.phone ?? '',
      personalEmail: record.personalEmail ?? '',
      address: record.address ?? '',
    },
    buildInput: pickChangedValues,
  });
  const { control } = form;
  return (
    <RecordFormSheet title="Contact" form={form} onClose={onClose}>
      <TextField
        control={control}
        name="phone"
        label="Phone"
        icon="call-outline"
        hint="Team managers see this too."
        keyboardType="phone-pad"
        autoComplete={isOwnRecord ? 'tel' : 'off'}
      />
      <TextField
        control={control}
        name="personalEmail"
        label="Personal e-mail"
        icon="mail-outline"
        keyboardType="email-address"
        autoComplete={isOwnRecord ? 'email' : 'off'}
        {...VERBATIM_INPUT}
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        autoCapitalize="words"
        autoComplete={isOwnRecord ? 'street-address' : 'off'}
        multiline
      />
    </RecordFormSheet>
  );
}

export function ContactSection({ record, canEdit }: { record: HrRecord; canEdit: boolean }) {
  const details = [
    { label: 'Phone', value: record.phone },
    ...(record.email ? [{ label: 'Sign-in e-mail', value: record.email }] : []),
    { label: 'Personal e-mail', value: record.personalEmail },
    { label: 'Address', value: record.address },
  ].map((detail) => ({ ...detail, isFullWidth: true }));
  return (
    <RecordSection
      label="Contact"
      record={record}
      details={details}
      canEdit={canEdit}
      EditSheet={ContactSheet}
    />
  );
}
