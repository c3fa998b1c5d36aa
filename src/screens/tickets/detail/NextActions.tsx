import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { showToast } from '../../../components/toast';
import type { Ticket } from '../../../services/generated/api';
import { useSetTicketStatus } from '../../../services/tickets';
import { useAction } from '../../common/useAction';
import { useAssignAction } from './useAssignAction';

/** The steps before completion that the ticket still waits for: assigning it and starting work. */
export function NextActions({ ticket }: { ticket: Ticket }) {
  const canStart = ticket.allowedActions.includes('start');
  const needsAssignee = ticket.allowedActions.includes('assign') && ticket.assigneeId === null;
  const { sheet, ...assignAction } = useAssignAction(ticket);
  const setStatus = useSetTicketStatus(ticket.id);
  const startAction = useAction(async () => {
    await setStatus.mutateAsync({ status: 'in_progress' });
    showToast('Work started');
  });

  if (!canStart && !needsAssignee) return null;
  return (
    <Row>
      {needsAssignee && (
        <Button
          label="Assign"
          icon="person-add-outline"
          variant={canStart ? 'secondary' : 'primary'}
          isFlexible
          {...assignAction}
        />
      )}
      {canStart && (
        <Button label="Start work" icon="play-outline" variant="secondary" isFlexible {...startAction} />
      )}
      {sheet}
    </Row>
  );
}
