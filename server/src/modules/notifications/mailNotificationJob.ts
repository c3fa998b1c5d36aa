import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../db/schema/accounts.js';
import { notifications } from '../../db/schema/notifications.js';
import { organizations } from '../../db/schema/organization.js';
import { defineJob } from '../../jobs/defineJob.js';
import { renderMail } from '../../mail/renderMail.js';

export const mailNotificationJob = defineJob({
  name: 'mail_notification',
  payloadSchema: z.object({ notificationId: z.int() }),
  async handle({ db, mailer }, { notificationId }) {
    const [row] = await db
      .select({
        title: notifications.title,
        body: notifications.body,
        email: users.email,
        orgName: organizations.name,
      })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .innerJoin(organizations, eq(organizations.id, notifications.orgId))
      .where(and(eq(notifications.id, notificationId), eq(users.active, true)));
    if (!row?.email || !mailer) return;
    const footer = `Sent for ${row.orgName}. Open the Shiftmark app for the details.`;
    await mailer.sendMail(
      await renderMail({ to: row.email, subject: row.title, body: row.body, details: [], footer }),
    );
  },
});
