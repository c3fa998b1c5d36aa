import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import type { Option } from '../OptionRow';
import { Sheet } from '../sheet/Sheet';
import { CheckboxListField } from './CheckboxListField';
import type { FieldProps } from './fieldProps';
import { PickerField } from './PickerField';

interface MultiSelectFieldProps<Values extends FieldValues> extends FieldProps<Values, string[]> {
  options: Option<string>[];
  icon?: IconName;
  placeholder?: string;
  sheetSubtitle?: string;
  /** Shown in the sheet while `options` is empty. */
  emptyContent?: ReactNode;
}

/** SelectField for any number of options. */
export function MultiSelectField<Values extends FieldValues>({
  control,
  name,
  options,
  placeholder = 'None',
  sheetSubtitle,
  emptyContent,
  ...frameProps
}: MultiSelectFieldProps<Values>) {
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
        placeholder={placeholder}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={frameProps.label}
          subtitle={sheetSubtitle}
          footer={<Button label="Done" onPress={sheet.close} />}
          onClose={sheet.close}
        >
          {options.length === 0 ? (
            emptyContent
          ) : (
            <CheckboxListField
              control={control}
              name={name}
              label={`${selectedLabels.length} chosen`}
              options={options}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
