import { and, eq, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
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

/** Adds an inbox item for each active user, and mails it after the caller's transaction commits. */
export function notifyUsers(
  context: Context,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    for (const batchIds of chunk([...new Set(userIds)], INSERT_BATCH_SIZE)) {
      const recipients = await context.db
        .select({ userId: users.id, orgId: users.orgId })
        .from(users)
        .where(and(inArray(users.id, batchIds), eq(users.active, true)));
      if (recipients.length === 0) continue;
      const payloads = await context.db
        .insert(notifications)
        .values(recipients.map((recipient) => ({ ...recipient, ...content, createdAt: context.now })))
        .onConflictDoNothing()
        .returning({ notificationId: notifications.id });
      if (context.mailer) await mailNotificationJob.enqueue(context, ...payloads);
    }
  });
}
