import { useCurrentUser } from '../../../auth/AuthContext';
import { useTimeFormat } from '../../../auth/useTimeFormat';
import { useToday } from '../../../auth/useToday';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { TicketComment } from '../../../services/generated/api';
import { createStyles } from '../../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { formatRelativeDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { TicketFile } from './TicketFile';

/** "09:12" today, otherwise with the date. */
function useTimestampText(instant: string): string {
  const { getDate, formatTime } = useTimeFormat();
  const today = useToday();
  const date = getDate(instant);
  return date === today ? formatTime(instant) : `${formatRelativeDate(date, today)}, ${formatTime(instant)}`;
}

export function ChangeLine({ text, createdAt }: { text: string; createdAt: string }) {
  const timestampText = useTimestampText(createdAt);
  return (
    <Text variant="detail" color="secondary" isCentered>
      {joinDetails(text, timestampText)}
    </Text>
  );
}

export function MessageBubble({ comment }: { comment: TicketComment }) {
  const styles = useStyles();
  const isOwn = useCurrentUser().id === comment.authorId;
  const timestampText = useTimestampText(comment.createdAt);
  return (
    <Row style={[styles.row, isOwn && styles.ownRow]}>
      {!isOwn && <Avatar name={comment.authorName ?? ''} size={32} />}
      <Column
        gap="xs"
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          comment.proof && styles.wideBubble,
        ]}
      >
        <Text variant="detail" color={isOwn ? 'indigo' : 'secondary'}>
          {joinDetails(isOwn ? 'You' : comment.authorName, timestampText)}
        </Text>
        {comment.proof && (
          <TicketFile ticketId={comment.ticketId} file={comment.proof} title="Earlier proof" />
        )}
        {comment.body !== '' && <Text selectable>{comment.body}</Text>}
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'flex-end' },
  ownRow: { justifyContent: 'flex-end' },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.button },
  wideBubble: { flex: 1, maxWidth: '100%' },
  ownBubble: { borderBottomRightRadius: SPACING.xs, backgroundColor: colors.tones.indigo.background },
  otherBubble: {
    borderWidth: 1,
    borderBottomLeftRadius: SPACING.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
