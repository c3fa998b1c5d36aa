import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/form/fieldProps';
import { PickerField } from '../../../components/form/PickerField';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { TicketAssignee } from '../../../services/generated/api';
import { AssigneeSheet } from '../AssigneeSheet';

export function AssigneeField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, TicketAssignee | null>) {
  const { field } = useController({ control, name });
  const sheet = useDisclosure();
  const assignee: TicketAssignee | null = field.value;
  return (
    <>
      <PickerField
        label={label}
        icon="person-outline"
        placeholder="Nobody yet"
        hint={assignee ? undefined : 'Without an assignee, it goes to your managers.'}
        valueText={assignee?.displayName ?? ''}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <AssigneeSheet selectedId={assignee?.id ?? null} onSelect={field.onChange} onClose={sheet.close} />
      )}
    </>
  );
}
