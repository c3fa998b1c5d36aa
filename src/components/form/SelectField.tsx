import { useController, type FieldValues } from 'react-hook-form';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ListCard } from '../Card';
import type { IconName } from '../Icon';
import { OptionRow, type Option } from '../OptionRow';
import { Sheet } from '../sheet/Sheet';
import type { FieldProps } from './fieldProps';
import { PickerField } from './PickerField';

type SelectValue = string | number | null;

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values, SelectValue> {
  options: Option<SelectValue>[];
  icon?: IconName;
  placeholder?: string;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...props
}: SelectFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === field.value);

  const selectValue = (value: SelectValue) => {
    field.onChange(value);
    sheet.close();
  };

  return (
    <>
      <PickerField
        {...props}
        valueText={selectedOption?.label ?? ''}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={props.label} onClose={sheet.close}>
          <ListCard>
            {options.map(({ value, label, detail }) => (
              <OptionRow
                key={String(value)}
                role="radio"
                label={label}
                detail={detail}
                isChecked={value === field.value}
                onPress={() => selectValue(value)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
