import { randomUUID } from 'node:crypto';
import { hash, hashSync, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { authSessions, credentials } from '../../db/schema/auth.js';
import { createFieldError } from '../../http/errors.js';
import { consumeAttempt } from '../../http/rateLimiters.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { endUserAuthSessions } from './authSessions.js';
import type { PasswordInput } from './schemas.js';
import { deleteSignInCodes } from './signInCodes.js';

/** Verified when a user has no password, so that both cases take the same time. */
const UNMATCHABLE_HASH = hashSync(randomUUID());

export async function verifyPassword({ db }: Context, userId: string, password: string): Promise<boolean> {
  const [credential] = await db.select().from(credentials).where(eq(credentials.userId, userId));
  return verify(credential?.passwordHash ?? UNMATCHABLE_HASH, password.normalize('NFKC'));
}

async function assertCurrentPassword(context: UserContext, currentPassword = ''): Promise<void> {
  const { currentUser, rateLimiters } = context;
  await consumeAttempt(rateLimiters.accountFailures, currentUser.id);
  if (!(await verifyPassword(context, currentUser.id, currentPassword))) {
    throw createFieldError('wrong_password', 'currentPassword', 'currentPassword does not match');
  }
  await rateLimiters.accountFailures.delete(currentUser.id);
}

export async function setPassword(context: UserContext, input: PasswordInput): Promise<void> {
  const { id: userId, authSessionId } = context.currentUser;
  const isCurrentSession = eq(authSessions.id, authSessionId);
  const session = getSingleRow(await context.db.select().from(authSessions).where(isCurrentSession));
  if (!session.mustChoosePassword) await assertCurrentPassword(context, input.currentPassword);

  const passwordHash = await hash(input.newPassword.normalize('NFKC'));
  await runInTransaction(context, async (context) => {
    await context.db.update(credentials).set({ passwordHash }).where(eq(credentials.userId, userId));
    await context.db.update(authSessions).set({ mustChoosePassword: false }).where(isCurrentSession);
    await endUserAuthSessions(context, userId, authSessionId);
    await deleteSignInCodes(context, [userId]);
    await recordAuditEntry(context, { action: 'account.password_changed', subjectId: userId });
  });
}
