import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../db/schema/accounts.js';
import { organizations } from '../../db/schema/organization.js';
import { defineJob } from '../../jobs/defineJob.js';
import { renderMail } from '../../mail/renderMail.js';
import { createSignInCode } from './signInCodes.js';

/** Creates the code when sending, so the queue never holds one and a delayed mail's code is still valid. */
export const mailSignInCodeJob = defineJob({
  name: 'mail_sign_in_code',
  payloadSchema: z.object({ userId: z.uuid(), isInvitation: z.boolean() }),
  async handle(context, { userId, isInvitation }) {
    const [row] = await context.db
      .select({ user: users, organization: organizations })
      .from(users)
      .innerJoin(organizations, eq(organizations.id, users.orgId))
      .where(and(eq(users.id, userId), eq(users.active, true)));
    if (!row?.user.email || !context.mailer) return;

    const kind = isInvitation ? 'mailed_invitation' : 'mailed_reset';
    const { code } = await createSignInCode(context, row.user, { kind, isInvitation });
    const mail = await renderMail({
      to: row.user.email,
      subject: isInvitation ? `Join ${row.organization.name} on Shiftmark` : 'Your Shiftmark sign-in code',
      body: `Hello ${row.user.displayName}, open the Shiftmark app, choose “Use a one-time code” and enter these details. You will then choose a password.`,
      details: [
        { label: 'Organization code', value: row.organization.code },
        { label: 'E-mail', value: row.user.email },
        { label: 'One-time code', value: code },
      ],
      footer: isInvitation
        ? 'The code works once, within 72 hours.'
        : 'The code works once, within 10 minutes. If you did not ask for it, ignore this message.',
    });
    await context.mailer.sendMail(mail);
  },
});
