import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/form/fieldProps';
import { PickerField } from '../../../components/form/PickerField';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { ShiftAssignee } from '../../../services/generated/api';
import { useShiftAssignees } from '../../../services/schedule';
import { PersonOptionList } from '../../common/PersonOptionList';

interface AssigneeListProps {
  selectedId: string;
  onSelect: (assignee: ShiftAssignee) => void;
}

function AssigneeList({ selectedId, onSelect }: AssigneeListProps) {
  const [search, setSearch] = useState('');
  return (
    <PersonOptionList
      role="radio"
      query={useShiftAssignees(search)}
      isChecked={(assignee) => assignee.id === selectedId}
      onSearch={setSearch}
      onSelect={onSelect}
    />
  );
}

export function AssigneeField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, ShiftAssignee>) {
  const { field } = useController({ control, name });
  const sheet = useDisclosure();
  const assignee: ShiftAssignee = field.value;

  const selectAssignee = (value: ShiftAssignee) => {
    field.onChange(value);
    sheet.close();
  };

  return (
    <>
      <PickerField
        label={label}
        icon="person-outline"
        valueText={assignee.displayName}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Choose a person" hasList onClose={sheet.close}>
          <AssigneeList selectedId={assignee.id} onSelect={selectAssignee} />
        </Sheet>
      )}
    </>
  );
}
