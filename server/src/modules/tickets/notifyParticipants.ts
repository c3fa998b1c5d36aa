import { and, eq } from 'drizzle-orm';
import { compact, intersection, without } from 'es-toolkit';
import type { Context, UserContext } from '../../context.js';
import { ticketComments, type TicketRow } from '../../db/schema/tickets.js';
import { listPermissionHolderIds, selectManagerIds } from '../../http/permissionHolders.js';
import { notifyUsers } from '../notifications/notifyUsers.js';

interface TicketActivity {
  /** Follows the current user's name in the title. */
  actionText: string;
  /** Replaces `actionText` for the assignee. */
  assigneeActionText?: string;
  /** The ticket's title by default. */
  body?: string;
  previousAssigneeId?: string | null;
}

/** The creator's managers or, if there is none, everyone else who may assign for the creator. */
export async function listAssignerIds(context: Context, { creatorId, orgId }: TicketRow): Promise<string[]> {
  const holderIds = await listPermissionHolderIds(context, 'ticket.assign', { id: creatorId, orgId });
  const otherHolderIds = without(holderIds, creatorId);
  const teamManagerIds = (await selectManagerIds(context, creatorId)).map(({ id }) => id);
  const managerIds = intersection(otherHolderIds, teamManagerIds);
  return managerIds.length > 0 ? managerIds : otherHolderIds;
}

export function sendTicketNotification(
  context: Context,
  ticket: TicketRow,
  userIds: string[],
  title: string,
  body = ticket.title,
): Promise<void> {
  return notifyUsers(context, userIds, { title, body, subjectType: 'ticket', subjectId: ticket.id });
}

/** The managers who wrote a message in the thread and can still see the ticket. */
async function listCommentingManagerIds(context: Context, ticket: TicketRow): Promise<string[]> {
  const holderIds: string[] = [];
  for (const id of compact([ticket.creatorId, ticket.assigneeId]))
    holderIds.push(...(await listPermissionHolderIds(context, 'ticket.assign', { id, orgId: ticket.orgId })));
  const authors = await context.db
    .selectDistinct({ id: ticketComments.authorId })
    .from(ticketComments)
    .where(and(eq(ticketComments.ticketId, ticket.id), eq(ticketComments.kind, 'message')));
  return holderIds.filter((id) => authors.some((author) => author.id === id));
}

/** Notifies everyone involved except the current user. */
export async function notifyParticipants(
  context: UserContext,
  ticket: TicketRow,
  { actionText, assigneeActionText = actionText, body, previousAssigneeId }: TicketActivity,
): Promise<void> {
  const { id: actorId, displayName } = context.currentUser;
  const assigneeIds = compact([ticket.assigneeId]);
  const otherIds = compact([
    ticket.creatorId,
    previousAssigneeId,
    ...(ticket.assigneeId ? [] : await listAssignerIds(context, ticket)),
    ...(await listCommentingManagerIds(context, ticket)),
  ]);
  const notifyGroup = (userIds: string[], text: string) =>
    sendTicketNotification(context, ticket, without(userIds, actorId), `${displayName} ${text}`, body);
  await notifyGroup(assigneeIds, assigneeActionText);
  await notifyGroup(without(otherIds, ...assigneeIds), actionText);
}
