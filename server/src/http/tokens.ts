import { subtle } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import type { Context } from '../context.js';
import type { Role } from '../db/schema/accounts.js';
import { addMs, DAY_MS, MINUTE_MS } from '../utils/time.js';
import { ApiError } from './errors.js';

const LIFETIMES_MS = { access: 15 * MINUTE_MS, event_sync: 30 * DAY_MS };

export type TokenAudience = keyof typeof LIFETIMES_MS;

export interface TokenClaims {
  userId: string;
  orgId: string;
  roles: Role[];
  authSessionId: string;
}

const importSigningKey = memoize((secret: string) =>
  subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']),
);

export async function signToken({ tokenSecret, now }: Context, audience: TokenAudience, claims: TokenClaims) {
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .setIssuedAt(now)
    .setExpirationTime(addMs(now, LIFETIMES_MS[audience]))
    .sign(await importSigningKey(tokenSecret));
}

export async function verifyToken(
  { tokenSecret, now }: Context,
  audience: TokenAudience[],
  token: string,
): Promise<TokenClaims & JWTPayload> {
  const key = await importSigningKey(tokenSecret);
  try {
    const { payload } = await jwtVerify<TokenClaims>(token, key, {
      audience,
      algorithms: ['HS256'],
      currentDate: now,
    });
    return payload;
  } catch {
    throw new ApiError('unauthorized', 'Bearer token is missing, invalid or expired');
  }
}
