import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconBox } from '../../../components/IconBox';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { confirmAction } from '../../../components/sheet/confirmAction';
import { showToast } from '../../../components/toast';
import type { EmergencyContact, HrRecord } from '../../../services/generated/api';
import { updateHrRecordBodyEmergencyContactsMax } from '../../../services/generated/bodySchemas';
import { useReloadHrRecord, useUpdateHrRecord } from '../../../services/hrRecords';
import { emergencyContactFormSchema } from '../../../validators/hr';
import { useAction } from '../../common/useAction';
import { buildEmergencyContactValues, EmergencyContactFields } from '../fields/EmergencyContactFields';
import { PhoneRow } from '../PhoneRow';
import { RecordFormSheet } from './RecordFormSheet';
import { useRecordForm, type RecordSheetProps } from './useRecordForm';

function RemoveContactButton({ record, contact, onClose }: RecordSheetProps & { contact: EmergencyContact }) {
  const reloadRecord = useReloadHrRecord(record.userId);
  const updateRecord = useUpdateHrRecord(record.userId);
  const action = useAction(async () => {
    const message = 'They will no longer be called in an emergency.';
    if (
      !(await confirmAction({
        title: `Remove ${contact.name}?`,
        message,
        confirmLabel: 'Remove',
        isDestructive: true,
      }))
    )
      return;
    const { version, emergencyContacts } = await reloadRecord();
    await updateRecord.mutateAsync({
      version,
      emergencyContacts: emergencyContacts.filter((other) => !isEqual(other, contact)),
    });
    showToast('Contact removed');
    onClose();
  });
  return <Button label="Remove contact" variant="danger" {...action} />;
}

function EmergencyContactSheet({
  record,
  contact,
  onClose,
}: RecordSheetProps & { contact?: EmergencyContact }) {
  const form = useRecordForm({
    record,
    onClose,
    schema: emergencyContactFormSchema,
    defaultValues: buildEmergencyContactValues(contact),
    buildInput(values, _initialRecord, { emergencyContacts: contacts }) {
      const editedIndex = contacts.findIndex((other) => isEqual(other, contact));
      return {
        emergencyContacts:
          editedIndex < 0
            ? [...contacts, values]
            : contacts.map((other, index) => (index === editedIndex ? values : other)),
      };
    },
  });
  return (
    <RecordFormSheet
      title="Emergency contact"
      subtitle="HR and team managers see this"
      form={form}
      footer={contact && <RemoveContactButton record={record} contact={contact} onClose={onClose} />}
      onClose={onClose}
    >
      <EmergencyContactFields control={form.control} onSubmit={form.submit} />
    </RecordFormSheet>
  );
}

export function EmergencyContactsSection({ record, canEdit }: { record: HrRecord; canEdit: boolean }) {
  const [sheetProps, setSheetProps] = useState<{ contact?: EmergencyContact } | null>(null);
  const contacts = record.emergencyContacts;
  const canAdd = canEdit && contacts.length < updateHrRecordBodyEmergencyContactsMax;
  const addContact = () => setSheetProps({});
  return (
    <Section label="Emergency contacts" action={canAdd ? { label: 'Add', onPress: addContact } : undefined}>
      <ListCard>
        {contacts.map((contact, index) => (
          <PhoneRow key={index} contact={contact}>
            {canEdit && (
              <IconButton
                icon="create-outline"
                label={`Edit ${contact.name}`}
                onPress={() => setSheetProps({ contact })}
              />
            )}
          </PhoneRow>
        ))}
        {contacts.length === 0 && (
          <ListRow
            title="No emergency contact"
            detail="Who to call if something happens at work"
            leading={<IconBox icon="medkit-outline" tone="red" />}
            onPress={canAdd ? addContact : undefined}
          />
        )}
      </ListCard>
      {sheetProps && (
        <EmergencyContactSheet record={record} {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </Section>
  );
}
