import { randomInt } from 'node:crypto';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { runInTransaction, type Context } from '../../context.js';
import { insertRows } from '../../db/insertRows.js';
import { getSingleRow } from '../../db/queries.js';
import { signInCodes } from '../../db/schema/auth.js';
import { computeHmac } from '../../utils/digest.js';
import { addMs, HOUR_MS, MINUTE_MS } from '../../utils/time.js';

const CODE_LENGTH = 8;
const MAX_ATTEMPT_COUNT = 5;

interface CodeOwner {
  id: string;
  orgId: string;
}

interface SignInCodeOptions {
  kind: typeof signInCodes.$inferInsert.kind;
  isInvitation: boolean;
}

/** Keyed, because an unkeyed digest of eight digits is reversed in seconds. */
function hashCode({ tokenSecret }: Context, userId: string, code: string): string {
  return computeHmac(tokenSecret, 'sign_in_code', `${userId}:${code.replace(/[\s-]/g, '')}`);
}

export function calculateCodeExpiry(now: Date, isInvitation: boolean): Date {
  return addMs(now, isInvitation ? 72 * HOUR_MS : 10 * MINUTE_MS);
}

/** Replaces each user's code of the same kind. */
export async function createSignInCodes<User extends CodeOwner>(
  context: Context,
  users: User[],
  { kind, isInvitation }: SignInCodeOptions,
) {
  const expiresAt = calculateCodeExpiry(context.now, isInvitation);
  const codes = users.map((user) => ({
    user,
    code: String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0'),
  }));
  const rows = codes.map(({ user, code }) => ({
    orgId: user.orgId,
    userId: user.id,
    kind,
    codeHash: hashCode(context, user.id, code),
    expiresAt,
    attemptCount: 0,
  }));
  await insertRows(context.db, signInCodes, rows, {
    targetKeys: ['userId', 'kind'],
    updatedKeys: ['codeHash', 'expiresAt', 'attemptCount'],
  });
  return { codes, expiresAt };
}

export async function createSignInCode(context: Context, user: CodeOwner, options: SignInCodeOptions) {
  const { codes, expiresAt } = await createSignInCodes(context, [user], options);
  return { code: getSingleRow(codes).code, expiresAt };
}

export async function deleteSignInCodes({ db }: Context, userIds: string[]): Promise<void> {
  await db.delete(signInCodes).where(inArray(signInCodes.userId, userIds));
}

export function consumeSignInCode(context: Context, userId: string, code: string): Promise<boolean> {
  return runInTransaction(context, async (context) => {
    // The update locks the rows, so two parallel requests cannot both use one code.
    const validCodes = await context.db
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.userId, userId),
          gt(signInCodes.expiresAt, context.now),
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        ),
      )
      .returning();
    const codeHash = hashCode(context, userId, code);
    const isMatch = validCodes.some((validCode) => validCode.codeHash === codeHash);
    if (isMatch) await deleteSignInCodes(context, [userId]);
    return isMatch;
  });
}
