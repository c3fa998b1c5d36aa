import { useCurrentUser } from '../../../auth/AuthContext';
import { Card } from '../../../components/Card';
import { DetailGrid } from '../../../components/DetailGrid';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import type { Ticket } from '../../../services/generated/api';
import { useTicketDisplay } from '../useTicketDisplay';
import { TicketFile } from './TicketFile';

export function TicketCard({ ticket }: { ticket: Ticket }) {
  const { statusPill, duePill, assigneeText } = useTicketDisplay(ticket);
  const isCreator = useCurrentUser().id === ticket.creatorId;
  return (
    <Card>
      <Row gap="xs" canWrap>
        <Pill {...statusPill} />
        {duePill && <Pill {...duePill} />}
      </Row>
      <Text role="heading" variant="subtitle">
        {ticket.title}
      </Text>
      {ticket.description !== '' && (
        <Text color="secondary" selectable>
          {ticket.description}
        </Text>
      )}
      {ticket.attachments.map((file, index) => (
        <TicketFile key={file.key} ticketId={ticket.id} file={file} title={`Attachment ${index + 1}`} />
      ))}
      <DetailGrid
        details={[
          { label: 'Assigned to', value: ticket.assigneeId ? assigneeText : 'Nobody' },
          { label: 'Raised by', value: isCreator ? 'You' : ticket.creatorName },
        ]}
      />
    </Card>
  );
}
