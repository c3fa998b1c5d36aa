import type { FieldPathByValue } from 'react-hook-form';
import { useToday } from '../../../auth/useToday';
import type { FieldProps } from '../../../components/form/fieldProps';
import { TextField } from '../../../components/form/TextField';
import { addDaysToDate } from '../../../utils/dates';
import { DateField } from '../../common/DateTimeFields';

const TYPICAL_AGE_DAYS = 30 * 365;

export function LegalIdentityFields<Values extends { legalName: string; dateOfBirth: string | null }>({
  control,
}: Pick<FieldProps<Values, unknown>, 'control'>) {
  const suggestedBirthDate = addDaysToDate(useToday(), -TYPICAL_AGE_DAYS);
  return (
    <>
      <TextField
        control={control}
        name={'legalName' as FieldPathByValue<Values, string>}
        label="Legal name"
        icon="id-card-outline"
        returnKeyType="done"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        control={control}
        name={'dateOfBirth' as FieldPathByValue<Values, string | null>}
        label="Date of birth"
        suggestedValue={suggestedBirthDate}
        isOptional
      />
    </>
  );
}
