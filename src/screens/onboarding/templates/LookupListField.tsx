import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { CheckboxListField } from '../../../components/form/CheckboxListField';
import type { FieldProps } from '../../../components/form/fieldProps';
import { PickerField } from '../../../components/form/PickerField';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLookupEntries, type LookupKind } from '../../../services/lookups';
import { QueryView } from '../../common/QueryView';

/** Any number of departments or job titles. */
export function LookupListField<Values extends FieldValues>({
  control,
  name,
  kind,
  ...frameProps
}: FieldProps<Values, string[]> & { kind: LookupKind }) {
  const query = useLookupEntries(kind);
  const sheet = useDisclosure();
  const { field, fieldState } = useController({ control, name });
  const selectedIds: string[] = field.value;
  const options = query.data?.map((entry) => ({ value: entry.id, label: entry.name })) ?? [];
  const selectedLabels = options.filter(({ value }) => selectedIds.includes(value)).map(({ label }) => label);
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
          subtitle="Each has one template, so this replaces any other."
          footer={<Button label="Done" onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <QueryView query={query}>
            {() =>
              options.length === 0 ? (
                <Text color="secondary">There are none yet. Add them to people’s records first.</Text>
              ) : (
                <CheckboxListField control={control} name={name} label="Default for" options={options} />
              )
            }
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
