import type { FieldPathByValue } from 'react-hook-form';
import type { FieldProps } from '../../../components/form/fieldProps';
import { TextField, VERBATIM_INPUT } from '../../../components/form/TextField';

interface ContactValues {
  phone: string;
  personalEmail: string;
  address: string;
}

export function ContactFields<Values extends ContactValues>({
  control,
  isOwnRecord,
}: Pick<FieldProps<Values, unknown>, 'control'> & { isOwnRecord: boolean }) {
  // TypeScript cannot derive a path from the constraint on Values.
  const getPath = (field: keyof ContactValues) => field as FieldPathByValue<Values, string>;
  return (
    <>
      <TextField
        control={control}
        name={getPath('phone')}
        label="Phone"
        icon="call-outline"
        hint="Team managers see this too."
        keyboardType="phone-pad"
        autoComplete={isOwnRecord ? 'tel' : 'off'}
      />
      <TextField
        control={control}
        name={getPath('personalEmail')}
        label="Personal e-mail"
        icon="mail-outline"
        keyboardType="email-address"
        autoComplete={isOwnRecord ? 'email' : 'off'}
        {...VERBATIM_INPUT}
      />
      <TextField
        control={control}
        name={getPath('address')}
        label="Address"
        autoCapitalize="words"
        autoComplete={isOwnRecord ? 'street-address' : 'off'}
        multiline
      />
    </>
  );
}
