import { chunk } from 'es-toolkit/array/chunk';
import { pick } from 'es-toolkit/object/pick';
import { getErrorResponse, getErrorStatus } from '../services/apiErrors';
import { SyncState, uploadEvents } from '../services/generated/api';
import type { TokenStore } from '../services/TokenStore';
import type { EventOutcome, EventQueue, QueuedEvent } from './EventQueue';

const MAX_BATCH_SIZE = 200;
const INVALID_CONTENT_STATUSES = [400, 413, 422];

/** True only when the API itself refused an event. A proxy's page or an invalid `sentAt` blames none. */
function isInvalidEventError(error: unknown): boolean {
  const response = getErrorResponse(error);
  return (
    response !== null &&
    !response.fields?.sentAt &&
    INVALID_CONTENT_STATUSES.includes(getErrorStatus(error) ?? 0)
  );
}

async function sendBatch(batch: QueuedEvent[], bearerToken: string | null): Promise<EventOutcome[]> {
  const events = batch.map((event) =>
    pick(event, ['id', 'type', 'deviceTime', 'checkpointId', 'method', 'secret']),
  );
  const { results } = await uploadEvents({ sentAt: new Date().toISOString(), events }, { bearerToken });
  const isComplete = batch.every(
    (event, index) => results[index]?.id === event.id && results[index].syncState in SyncState,
  );
  if (!isComplete) throw new Error(`Response lacks a result for each of ${batch.length} events`);
  return results;
}

async function uploadBatch(
  queue: EventQueue,
  batch: QueuedEvent[],
  bearerToken: string | null,
): Promise<void> {
  try {
    await queue.saveOutcomes(await sendBatch(batch, bearerToken));
  } catch (error) {
    if (!isInvalidEventError(error)) throw error;
    if (batch.length > 1) {
      for (const event of batch) await uploadBatch(queue, [event], bearerToken);
    } else {
      await queue.saveOutcomes(
        batch.map(({ id }) => ({ id, syncState: 'rejected', rejectReason: 'invalid_event' })),
      );
    }
  }
}

async function uploadQueue(queue: EventQueue, tokenStore: TokenStore, userId: string): Promise<void> {
  for (const batch of chunk(queue.listPendingEvents(userId), MAX_BATCH_SIZE)) {
    await uploadBatch(queue, batch, await tokenStore.getEventSyncToken(userId));
  }
}

/** Uploads one user's pending events in order. Throws at the first failure and leaves the rest pending. */
export async function syncPendingEvents(
  queue: EventQueue,
  tokenStore: TokenStore,
  userId: string,
): Promise<void> {
  try {
    await uploadQueue(queue, tokenStore, userId);
  } catch (error) {
    if (getErrorStatus(error) !== 401 || tokenStore.getUserId() !== userId) throw error;
    await tokenStore.refresh();
    await uploadQueue(queue, tokenStore, userId);
  }
}
