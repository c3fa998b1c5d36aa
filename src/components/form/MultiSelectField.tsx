import { useController, type FieldValues } from 'react-hook-form';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../Button';
import type { Option } from '../OptionRow';
import { Sheet } from '../sheet/Sheet';
import { CheckboxListField } from './CheckboxListField';
import type { FieldProps } from './fieldProps';
import { PickerField } from './PickerField';

/** SelectField for any number of options. */
export function MultiSelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: FieldProps<Values, string[]> & { options: Option<string>[] }) {
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const selectedValues: string[] = field.value;
  const selectedLabels = options
    .filter(({ value }) => selectedValues.includes(value))
    .map(({ label }) => label);
  return (
    <>
      <PickerField
        {...frameProps}
        valueText={selectedLabels.join(', ')}
        placeholder="None"
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={frameProps.label}
          footer={<Button label="Done" onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <CheckboxListField
            control={control}
            name={name}
            label={`${selectedLabels.length} chosen`}
            options={options}
          />
        </Sheet>
      )}
    </>
  );
}
