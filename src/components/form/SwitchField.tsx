import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './fieldProps';

/** Place one or more in a ListCard. */
export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>) {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} detail={hint} isOn={field.value} onChange={field.onChange} />;
}
