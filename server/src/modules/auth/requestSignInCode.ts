import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { findActiveAccount } from './findAccount.js';
import { mailSignInCodeJob } from './mailSignInCodeJob.js';
import type { AccountReference } from './schemas.js';
import { buildAccountKey, consumeAttempt } from './throttling.js';

export async function requestSignInCode(context: Context, reference: AccountReference): Promise<void> {
  await consumeAttempt(context.rateLimiters.codeRequests, buildAccountKey(reference));
  const account = await findActiveAccount(context, reference);
  // An unknown account enqueues a job that does nothing, so response time reveals nothing.
  await mailSignInCodeJob.enqueue(context, { userId: account?.id ?? randomUUID(), isInvitation: false });
}
