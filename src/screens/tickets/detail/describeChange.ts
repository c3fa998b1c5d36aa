import type { TicketComment, TicketStatus } from '../../../services/generated/api';

const STATUS_PHRASES: Record<TicketStatus, string> = {
  open: 'reopened this',
  in_progress: 'started this',
  done: 'marked this done',
  closed: 'closed this',
};

/** The sentence for a thread row that records a change. Null for a message. */
export function describeChange(comment: TicketComment, currentUserId: string): string | null {
  if (comment.kind === 'message') return null;
  if (comment.authorName === null) return 'Unassigned, because the assignee has left';

  const author = comment.authorId === currentUserId ? 'You' : comment.authorName;
  if (comment.status) return `${author} ${STATUS_PHRASES[comment.status]}`;
  if (comment.kind === 'edit') return `${author} edited the details`;
  if (comment.assigneeName === null) return `${author} unassigned this`;
  if (comment.assigneeId === comment.authorId) return `${author} took this on`;
  return `${author} assigned this to ${comment.assigneeId === currentUserId ? 'you' : comment.assigneeName}`;
}
