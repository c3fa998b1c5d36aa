import { useController, type FieldValues } from 'react-hook-form';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import type { FieldProps } from '../../components/form/fieldProps';
import { PickerField } from '../../components/form/PickerField';
import { DateTimeSheet } from '../../components/sheet/DateTimeSheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatDate } from '../../utils/dates';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  /** Adds a button that sets the value to null. */
  isOptional?: boolean;
  /** Where the picker starts while the field is empty. */
  suggestedValue?: string;
}

interface WallClockFieldProps<Values extends FieldValues> extends DateTimeFieldProps<Values> {
  mode: 'date' | 'time';
  suggestedValue: string;
  formatValue: (value: string) => string;
}

function WallClockField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  mode,
  suggestedValue,
  formatValue,
}: WallClockFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const picker = useDisclosure();
  const value: string | null = field.value;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hasChevron={false}
        placeholder={isOptional ? 'Not set' : undefined}
        valueText={value ? formatValue(value) : ''}
        errorMessage={fieldState.error?.message}
        onPress={picker.open}
        onClear={isOptional && value ? () => field.onChange(null) : undefined}
      />
      {picker.isOpen && (
        <DateTimeSheet
          title={label}
          mode={mode}
          initialValue={value || suggestedValue}
          onSelect={field.onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}

/** The value is `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>({
  suggestedValue,
  ...props
}: DateTimeFieldProps<Values>) {
  const today = useToday();
  const formatValue = (date: string) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy');
  return (
    <WallClockField
      {...props}
      mode="date"
      suggestedValue={suggestedValue ?? today}
      formatValue={formatValue}
    />
  );
}

/** The value is `HH:mm`. */
export function TimeField<Values extends FieldValues>({
  suggestedValue = '09:00',
  ...props
}: DateTimeFieldProps<Values>) {
  return (
    <WallClockField
      {...props}
      mode="time"
      suggestedValue={suggestedValue}
      formatValue={useTimeFormat().formatWallClockTime}
    />
  );
}
