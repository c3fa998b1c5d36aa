import { useCurrentUser } from '../../../auth/AuthContext';
import type { HrRecord } from '../../../services/generated/api';
import { contactFormSchema } from '../../../validators/hr';
import { ContactFields } from '../fields/ContactFields';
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
  return (
    <RecordFormSheet title="Contact" form={form} onClose={onClose}>
      <ContactFields control={form.control} isOwnRecord={isOwnRecord} />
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
