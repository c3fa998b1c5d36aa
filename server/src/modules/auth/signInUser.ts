import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { assertBelowLimit, consumeAttempt } from '../../http/rateLimiters.js';
import { computeSha256 } from '../../utils/digest.js';
import { createAuthSession } from './authSessions.js';
import { buildAccountKey, findActiveAccount } from './findAccount.js';
import { verifyPassword } from './passwords.js';
import type { LoginInput } from './schemas.js';
import { consumeSignInCode } from './signInCodes.js';

export async function signInUser(context: Context, input: LoginInput, clientAddress: string) {
  const { accountFailures, addressFailures } = context.rateLimiters;
  const accountKey = buildAccountKey(input);
  const addressKey = computeSha256(clientAddress);
  await consumeAttempt(accountFailures, accountKey);
  await assertBelowLimit(addressFailures, addressKey);

  const account = await findActiveAccount(context, input);
  // An unknown account runs the same verification, so response time reveals nothing.
  const userId = account?.id ?? randomUUID();
  const isVerified = input.code
    ? await consumeSignInCode(context, userId, input.code)
    : await verifyPassword(context, userId, input.password ?? '');
  if (!account || !isVerified) {
    await addressFailures.penalty(addressKey);
    throw new ApiError('account_not_active', 'Account is not active or the credentials are invalid');
  }

  await accountFailures.delete(accountKey);
  return createAuthSession(context, account.id, { mustChoosePassword: input.code !== undefined });
}
