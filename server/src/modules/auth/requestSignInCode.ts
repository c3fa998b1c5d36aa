import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { consumeAttempt } from '../../http/rateLimiters.js';
import { computeSha256 } from '../../utils/digest.js';
import { buildAccountKey, findActiveAccount } from './findAccount.js';
import { mailSignInCodeJob } from './mailSignInCodeJob.js';
import type { AccountReference } from './schemas.js';

export async function requestSignInCode(
  context: Context,
  reference: AccountReference,
  clientAddress: string,
): Promise<void> {
  await consumeAttempt(context.rateLimiters.codeRequests, buildAccountKey(reference));
  await consumeAttempt(context.rateLimiters.addressCodeRequests, computeSha256(clientAddress));
  const account = await findActiveAccount(context, reference);
  // An unknown account enqueues a job that does nothing, so response time reveals nothing.
  await mailSignInCodeJob.enqueue(context, { userId: account?.id ?? randomUUID(), isInvitation: false });
}
