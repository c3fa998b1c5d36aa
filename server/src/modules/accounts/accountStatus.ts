import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users, type Role } from '../../db/schema/accounts.js';
import { endUserAuthSessions } from '../auth/authSessions.js';
import { deleteSignInCodes } from '../auth/signInCodes.js';
import { assertNotLastAdmin } from './accountGuards.js';

// The employment module authorizes and audits both changes, and holds the user's lock.

export async function deactivateAccount(
  context: Context,
  user: { id: string; orgId: string; roles: Role[] },
): Promise<void> {
  await assertNotLastAdmin(context, user);
  await context.db.update(users).set({ active: false }).where(eq(users.id, user.id));
  await endUserAuthSessions(context, user.id);
  await deleteSignInCodes(context, [user.id]);
}

export async function activateAccount({ db }: Context, userId: string): Promise<void> {
  await db.update(users).set({ active: true }).where(eq(users.id, userId));
}
