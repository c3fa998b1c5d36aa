import { useState } from 'react';
import { useHasPermission } from '../../auth/AuthContext';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/OptionRow';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TicketCounts, TicketFilter } from '../../services/generated/api';
import { useTicketCounts, useTickets } from '../../services/tickets';
import { joinDetails } from '../../utils/text';
import { NoSearchResults } from '../common/NoSearchResults';
import { PagedList } from '../common/PagedList';
import { useDisplayedData } from '../common/useDisplayedData';
import type { ScreenProps } from '../routes';
import { TicketRow } from './TicketRow';

const FILTER_OPTIONS: Option<TicketFilter>[] = [
  { value: 'open', label: 'Open' },
  { value: 'mine', label: 'Mine' },
  { value: 'assigned', label: 'Assigned' },
  { value: 'done', label: 'Done' },
];

const EMPTY_TEXTS: Record<TicketFilter, { title: string; message: string }> = {
  open: { title: 'No open tickets', message: 'Report a problem or ask for help, and follow it here.' },
  mine: { title: 'No tickets of yours', message: 'The tickets that you raise appear here.' },
  assigned: { title: 'Nothing assigned to you', message: 'Your inbox tells you when you get a ticket.' },
  done: { title: 'No finished tickets', message: 'Done and closed tickets stay here, with their proof.' },
};

function formatCounts({ openCount, overdueCount }: TicketCounts): string {
  if (openCount === 0) return 'Nothing open';
  return joinDetails(`${openCount} open`, overdueCount > 0 && `${overdueCount} overdue`);
}

export function TicketsScreen({ route, navigation }: ScreenProps<'Tickets'>) {
  const filter = route.params?.filter ?? 'open';
  const [search, setSearch] = useState('');
  const canCreate = useHasPermission('ticket.create');
  const query = useTickets(filter, search);
  const counts = useDisplayedData(useTicketCounts());
  const openForm = () => navigation.navigate('TicketForm');

  const header = (
    <>
      <SegmentedControl
        options={FILTER_OPTIONS}
        value={filter}
        onChange={(value) => navigation.setParams({ filter: value })}
      />
      <SearchField placeholder="Number, title or category" onSearch={setSearch} />
    </>
  );
  const emptyState = (
    <EmptyState icon="chatbox-ellipses-outline" {...EMPTY_TEXTS[filter]}>
      {canCreate && <Button label="New ticket" icon="add" onPress={openForm} />}
    </EmptyState>
  );

  return (
    <ScreenFrame
      title="Tickets"
      subtitle={counts ? formatCounts(counts) : 'Problems and requests'}
      actions={canCreate && <IconButton icon="add" label="Add ticket" variant="primary" onPress={openForm} />}
    >
      <PagedList
        query={query}
        header={header}
        emptyState={search ? <NoSearchResults /> : emptyState}
        getKey={(ticket) => ticket.id}
        renderRow={(ticket) => (
          <TicketRow ticket={ticket} onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })} />
        )}
      />
    </ScreenFrame>
  );
}
