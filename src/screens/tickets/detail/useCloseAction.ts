import { confirmAction } from '../../../components/sheet/confirmAction';
import { showToast } from '../../../components/toast';
import type { Ticket } from '../../../services/generated/api';
import { useSetTicketStatus } from '../../../services/tickets';
import { useAction } from '../../common/useAction';

function confirmEarlyClosure({ number }: Ticket): Promise<boolean> {
  return confirmAction({
    title: `Close ticket ${number}?`,
    message: 'It has not been done, and leaves everyone’s open tickets. You can reopen it later.',
    confirmLabel: 'Close anyway',
    isDestructive: true,
  });
}

export function useCloseAction(ticket: Ticket) {
  const setStatus = useSetTicketStatus(ticket.id);
  return useAction(async () => {
    if (ticket.status !== 'done' && !(await confirmEarlyClosure(ticket))) return;
    await setStatus.mutateAsync({ status: 'closed' });
    showToast('Ticket closed');
  });
}
