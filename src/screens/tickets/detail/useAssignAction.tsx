import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { describeError } from '../../../services/errorMessages';
import type { Ticket, TicketAssignee } from '../../../services/generated/api';
import { useAssignTicket } from '../../../services/tickets';
import { AssigneeSheet } from '../AssigneeSheet';

/** Button props that open `sheet`, which the caller renders. */
export function useAssignAction(ticket: Ticket) {
  const { isOpen, open, close } = useDisclosure();
  const assignTicket = useAssignTicket(ticket.id);
  const saveAssignee = (assignee: TicketAssignee | null) =>
    assignTicket.mutate(assignee?.id ?? null, {
      onSuccess: () => showToast(assignee ? `Assigned to ${assignee.displayName}` : 'Ticket unassigned'),
      onError: (error) => showToast(describeError(error), 'error'),
    });
  return {
    onPress: open,
    isLoading: assignTicket.isPending,
    sheet: isOpen && <AssigneeSheet selectedId={ticket.assigneeId} onSelect={saveAssignee} onClose={close} />,
  };
}
