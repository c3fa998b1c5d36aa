import { randomBytes } from 'node:crypto';
import { and, eq, isNull, ne, or } from 'drizzle-orm';
import { runInTransaction, type Context } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { authSessions, credentials } from '../../db/schema/auth.js';
import { ApiError } from '../../http/errors.js';
import { signToken, type TokenClaims } from '../../http/tokens.js';
import { computeHmac, computeSha256 } from '../../utils/digest.js';
import { addMs, DAY_MS } from '../../utils/time.js';

const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;

async function buildTokens(
  context: Context,
  user: typeof users.$inferSelect,
  authSessionId: string,
  refreshToken: string,
) {
  const claims: TokenClaims = { userId: user.id, orgId: user.orgId, roles: user.roles, authSessionId };
  return {
    userId: user.id,
    accessToken: await signToken(context, 'access', claims),
    eventSyncToken: await signToken(context, 'event_sync', claims),
    refreshToken,
  };
}

function matchRefreshToken(refreshToken: string) {
  const hash = computeSha256(refreshToken);
  return or(eq(authSessions.refreshTokenHash, hash), eq(authSessions.previousRefreshTokenHash, hash));
}

export function createAuthSession(
  context: Context,
  userId: string,
  options: { mustChoosePassword: boolean },
) {
  return runInTransaction(context, async ({ db, now }) => {
    // The lock makes a concurrent deactivation either refuse this auth session or end it.
    const user = getSingleRow(await db.select().from(users).where(eq(users.id, userId)).for('share'));
    if (!user.active) throw new ApiError('account_not_active', 'Account is not active');

    const refreshToken = randomBytes(32).toString('base64url');
    const owner = { userId, orgId: user.orgId };
    await db
      .insert(credentials)
      .values({ ...owner, lastSignInAt: now })
      .onConflictDoUpdate({ target: credentials.userId, set: { lastSignInAt: now } });
    const rows = await db
      .insert(authSessions)
      .values({
        ...owner,
        ...options,
        refreshTokenHash: computeSha256(refreshToken),
        expiresAt: addMs(now, REFRESH_TOKEN_LIFETIME_MS),
      })
      .returning({ id: authSessions.id });
    return buildTokens(context, user, getSingleRow(rows).id, refreshToken);
  });
}

export async function refreshTokens(context: Context, refreshToken: string) {
  const { db, now, tokenSecret } = context;
  const [row] = await db
    .select({ session: authSessions, user: users })
    .from(authSessions)
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(matchRefreshToken(refreshToken));
  if (row && !row.user.active) throw new ApiError('account_not_active', 'Account is not active');
  if (!row || row.session.endedAt || row.session.expiresAt <= now) {
    throw new ApiError('unauthorized', 'refreshToken is invalid or expired');
  }

  // The successor is deterministic, so repeating a refresh whose response was lost returns the same token.
  const nextRefreshToken = computeHmac(tokenSecret, 'refresh_token', refreshToken);
  const hash = computeSha256(refreshToken);
  await db
    .update(authSessions)
    .set({
      previousRefreshTokenHash: hash,
      refreshTokenHash: computeSha256(nextRefreshToken),
      expiresAt: addMs(now, REFRESH_TOKEN_LIFETIME_MS),
    })
    .where(eq(authSessions.refreshTokenHash, hash));
  return buildTokens(context, row.user, row.session.id, nextRefreshToken);
}

export async function endAuthSession({ db, now }: Context, refreshToken: string): Promise<void> {
  await db
    .update(authSessions)
    .set({ endedAt: now })
    .where(and(matchRefreshToken(refreshToken), isNull(authSessions.endedAt)));
}

export async function endUserAuthSessions(
  { db, now }: Context,
  userId: string,
  excludedSessionId?: string,
): Promise<void> {
  const exclusion = excludedSessionId ? ne(authSessions.id, excludedSessionId) : undefined;
  await db
    .update(authSessions)
    .set({ endedAt: now })
    .where(and(eq(authSessions.userId, userId), isNull(authSessions.endedAt), exclusion));
}
