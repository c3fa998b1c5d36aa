import { and, eq, inArray } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';
import { runInTransaction, type Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { notifications } from '../../db/schema/notifications.js';
import { mailNotificationJob } from './mailNotificationJob.js';

const INSERT_BATCH_SIZE = 1000;

/** `title` and `body` are in the users' words. A user receives each `deduplicationKey` at most once. */
export type NotificationContent = Pick<
  typeof notifications.$inferInsert,
  'title' | 'body' | 'subjectType' | 'subjectId' | 'subjectDate' | 'deduplicationKey'
>;

export type UserNotification = NotificationContent & { userId: string };

/** Adds an inbox item for each active user, and mails it after the caller's transaction commits. */
export function sendNotifications(context: Context, items: UserNotification[]): Promise<void> {
  return runInTransaction(context, async (context) => {
    for (const batch of chunk(items, INSERT_BATCH_SIZE)) {
      const activeUsers = await context.db
        .select({ id: users.id, orgId: users.orgId })
        .from(users)
        .where(
          and(
            inArray(
              users.id,
              batch.map((item) => item.userId),
            ),
            eq(users.active, true),
          ),
        );
      const orgIdsByUserId = new Map(activeUsers.map(({ id, orgId }) => [id, orgId]));
      const rows = batch.flatMap((item) => {
        const orgId = orgIdsByUserId.get(item.userId);
        return orgId ? [{ ...item, orgId, createdAt: context.now }] : [];
      });
      if (rows.length === 0) continue;
      const payloads = await context.db
        .insert(notifications)
        .values(rows)
        .onConflictDoNothing()
        .returning({ notificationId: notifications.id });
      if (context.mailer) await mailNotificationJob.enqueue(context, ...payloads);
    }
  });
}

export function notifyUsers(
  context: Context,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  return sendNotifications(
    context,
    uniq(userIds).map((userId) => ({ ...content, userId })),
  );
}
