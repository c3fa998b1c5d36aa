import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Avatar } from '../../../components/Avatar';
import type { FieldProps } from '../../../components/form/fieldProps';
import { PickerField } from '../../../components/form/PickerField';
import { OptionRow } from '../../../components/OptionRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { ShiftAssignee } from '../../../services/generated/api';
import { useShiftAssignees } from '../../../services/schedule';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';

interface AssigneeListProps {
  selectedId: string;
  onSelect: (assignee: ShiftAssignee) => void;
}

function AssigneeList({ selectedId, onSelect }: AssigneeListProps) {
  const [search, setSearch] = useState('');
  return (
    <PagedList
      query={useShiftAssignees(search)}
      header={<SearchField placeholder="Search by name" onSearch={setSearch} />}
      emptyState={<NoSearchResults />}
      getKey={(assignee) => assignee.id}
      renderRow={(assignee) => (
        <OptionRow
          role="radio"
          label={assignee.displayName}
          leading={<Avatar name={assignee.displayName} />}
          isChecked={assignee.id === selectedId}
          onPress={() => onSelect(assignee)}
        />
      )}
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
