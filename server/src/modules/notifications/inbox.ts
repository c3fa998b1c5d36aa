import { and, desc, eq, isNull, lt, lte } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { notifications } from '../../db/schema/notifications.js';
import { buildPage } from '../../http/pagination.js';
import type { NotificationQuery, NotificationReadInput } from './schemas.js';

function buildUnreadCondition(userId: string) {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

export async function listNotifications(
  { db, currentUser }: UserContext,
  { cursor, limit }: NotificationQuery,
) {
  const { id, title, body, subjectType, subjectId, subjectDate, createdAt, readAt } = notifications;
  const rows = await db
    .select({ id, title, body, subjectType, subjectId, subjectDate, createdAt, readAt })
    .from(notifications)
    .where(and(eq(notifications.userId, currentUser.id), cursor && lt(id, cursor[0])))
    .orderBy(desc(id))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.id]);
}

export function countUnreadNotifications({ db, currentUser }: UserContext): Promise<number> {
  return db.$count(notifications, buildUnreadCondition(currentUser.id));
}

export async function markNotificationsRead(
  { db, now, currentUser }: UserContext,
  { id, includesEarlier }: NotificationReadInput,
): Promise<void> {
  const idCondition = includesEarlier ? lte(notifications.id, id) : eq(notifications.id, id);
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(and(buildUnreadCondition(currentUser.id), idCondition));
}
