import { useState } from 'react';
import { useCurrentUser } from '../../auth/AuthContext';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import type { TicketAssignee } from '../../services/generated/api';
import { useTicketAssignees } from '../../services/tickets';
import { PersonOptionList } from '../common/PersonOptionList';

interface AssigneeSheetProps {
  selectedId: string | null;
  onSelect: (assignee: TicketAssignee | null) => void;
  onClose: () => void;
}

export function AssigneeSheet({ selectedId, onSelect, onClose }: AssigneeSheetProps) {
  const currentUser = useCurrentUser();
  const [search, setSearch] = useState('');
  const query = useTicketAssignees(search);
  const selectAssignee = (assignee: TicketAssignee | null) => {
    onClose();
    onSelect(assignee);
  };
  const footer = selectedId !== null && (
    <Button label="Leave unassigned" variant="secondary" onPress={() => selectAssignee(null)} />
  );
  return (
    <Sheet title="Assign to" hasList footer={footer} onClose={onClose}>
      <PersonOptionList
        role="radio"
        query={query}
        getDetail={({ id }) => (id === currentUser.id ? 'You' : '')}
        isChecked={({ id }) => id === selectedId}
        onSearch={setSearch}
        onSelect={selectAssignee}
      />
    </Sheet>
  );
}
