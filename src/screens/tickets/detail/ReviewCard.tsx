import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBox } from '../../../components/IconBox';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Ticket } from '../../../services/generated/api';
import { useSetTicketStatus } from '../../../services/tickets';
import { statusCommentSchema } from '../../../validators/tickets';
import { TextPromptSheet } from '../../common/TextPromptSheet';
import { TicketFile } from './TicketFile';
import { useCloseAction } from './useCloseAction';

/** The proof of a done or closed ticket, with the actions to accept or refuse it. */
export function ReviewCard({ ticket }: { ticket: Ticket }) {
  const { id, proof, proofNote, allowedActions } = ticket;
  const hasProof = proof !== null || proofNote !== null;
  const reopenSheet = useDisclosure();
  const setStatus = useSetTicketStatus(id);
  const closeAction = useCloseAction(ticket);

  const reopenTicket = async (comment: string) => {
    await setStatus.mutateAsync({ status: 'open', comment });
    showToast('Ticket reopened');
  };

  return (
    <Card>
      <Row gap="md">
        <IconBox
          icon={hasProof ? 'checkmark-done' : 'archive-outline'}
          tone={hasProof ? 'green' : 'neutral'}
          size={32}
        />
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {hasProof ? 'Proof of completion' : 'Closed without being done'}
          </Text>
        </Column>
      </Row>
      {proof && <TicketFile ticketId={id} file={proof} title="Proof" />}
      {proofNote !== null && <Text selectable>{proofNote}</Text>}
      {allowedActions.includes('reopen') && (
        <Row>
          <Button label="Reopen" variant="secondary" isFlexible onPress={reopenSheet.open} />
          {allowedActions.includes('close') && <Button label="Close ticket" isFlexible {...closeAction} />}
        </Row>
      )}
      {reopenSheet.isOpen && (
        <TextPromptSheet
          title={`Reopen ticket ${ticket.number}`}
          label="What is left to do?"
          hint="It needs new proof to be done again."
          submitLabel="Reopen ticket"
          schema={statusCommentSchema}
          isMultiline
          onSubmit={reopenTicket}
          onClose={reopenSheet.close}
        />
      )}
    </Card>
  );
}
