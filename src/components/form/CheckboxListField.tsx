import { xor } from 'es-toolkit/array/xor';
import { useController, type FieldValues } from 'react-hook-form';
import { ListCard } from '../Card';
import { OptionRow, type Option } from '../OptionRow';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface CheckboxListFieldProps<Values extends FieldValues> extends FieldProps<Values, string[]> {
  options: Option<string>[];
}

export function CheckboxListField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: CheckboxListFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const checkedValues: string[] = field.value;
  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <ListCard>
        {options.map(({ value, label, detail }) => (
          <OptionRow
            key={value}
            role="checkbox"
            label={label}
            detail={detail}
            isChecked={checkedValues.includes(value)}
            onPress={() => field.onChange(xor(checkedValues, [value]))}
          />
        ))}
      </ListCard>
    </FieldFrame>
  );
}
