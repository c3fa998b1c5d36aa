import type { FieldPathByValue } from 'react-hook-form';
import type { FieldProps } from '../../../components/form/fieldProps';
import { TextField } from '../../../components/form/TextField';
import type { EmergencyContact } from '../../../services/generated/api';

type ContactValues = Record<keyof EmergencyContact, string>;

export function buildEmergencyContactValues(contact: EmergencyContact | undefined): ContactValues {
  return {
    name: contact?.name ?? '',
    relationship: contact?.relationship ?? '',
    phone: contact?.phone ?? '',
  };
}

export function EmergencyContactFields<Values extends ContactValues>({
  control,
  onSubmit,
}: Pick<FieldProps<Values, unknown>, 'control'> & { onSubmit: () => unknown }) {
  // TypeScript cannot derive a path from the constraint on Values.
  const getPath = (field: keyof ContactValues) => field as FieldPathByValue<Values, string>;
  return (
    <>
      <TextField
        control={control}
        name={getPath('name')}
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name={getPath('relationship')}
        label="Relationship"
        icon="heart-outline"
        placeholder="Partner, parent, friend…"
      />
      <TextField
        control={control}
        name={getPath('phone')}
        label="Phone"
        icon="call-outline"
        keyboardType="phone-pad"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
