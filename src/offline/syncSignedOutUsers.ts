import type { TokenStore } from '../services/TokenStore';
import type { EventQueue } from './EventQueue';
import { syncPendingEvents } from './syncPendingEvents';

/** Removes what a signed-out user no longer needs on this phone. */
export async function removeUploadedData(
  queue: EventQueue,
  tokenStore: TokenStore,
  userId: string,
): Promise<void> {
  if (tokenStore.getUserId() === userId) return;
  if (queue.listPendingEvents(userId).length === 0) await tokenStore.removeEventSyncToken(userId);
  await queue.removeEvents(queue.listAcknowledgedEvents(userId));
}

/** Queues upload in parallel, so one user's expired token does not block another's events. */
export async function syncSignedOutUsers(queue: EventQueue, tokenStore: TokenStore): Promise<void> {
  const userIds = queue.listUserIds().filter((userId) => userId !== tokenStore.getUserId());
  await Promise.all(
    userIds.map(async (userId) => {
      await syncPendingEvents(queue, tokenStore, userId);
      await removeUploadedData(queue, tokenStore, userId);
    }),
  );
}
