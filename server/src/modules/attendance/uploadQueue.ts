import { delay, maxBy, memoize, pull, Semaphore, uniqBy } from 'es-toolkit';
import type { EventUpload } from './evaluateUpload.js';
import { getUserId, ingestUploads } from './ingestUploads.js';

const MAX_GROUP_SIZE = 50;

/** A group that waits for a lock or a dead connection delays the next one by no more than this. */
const GROUP_WAIT_TIMEOUT_MS = 100;

/** Keeps an organization whose users are locked from taking every database connection. */
const MAX_CONCURRENT_GROUP_COUNT = 4;

type UploadResult = Awaited<ReturnType<typeof ingestUploads>>[number];

interface QueuedUpload extends EventUpload {
  resolve: (result: UploadResult) => void;
  reject: (error: unknown) => void;
}

const queuesByOrgId = new Map<string, QueuedUpload[]>();
const getSemaphore = memoize((_orgId: string) => new Semaphore(MAX_CONCURRENT_GROUP_COUNT));

/** Repeats a failed group singly, so that one upload cannot fail the others. */
async function commitGroup(group: QueuedUpload[]): Promise<void> {
  const latestUpload = maxBy(group, (upload) => upload.context.now.getTime());
  if (!latestUpload) return;
  const { context } = latestUpload;
  try {
    const results = await ingestUploads(context, group);
    results.forEach((result, index) => group[index]?.resolve(result));
  } catch (error) {
    if (group.length === 1) return latestUpload.reject(error);
    context.logger.warn({ error, uploadCount: group.length }, 'Upload group failed');
    for (const upload of group) await commitGroup([upload]);
  }
}

async function drainQueue(orgId: string, queue: QueuedUpload[]): Promise<void> {
  queuesByOrgId.set(orgId, queue);
  const semaphore = getSemaphore(orgId);
  while (queue.length > 0) {
    await semaphore.acquire();
    const group = uniqBy(queue, getUserId).slice(0, MAX_GROUP_SIZE);
    pull(queue, group);
    const commit = commitGroup(group).finally(() => semaphore.release());
    await Promise.race([commit, delay(GROUP_WAIT_TIMEOUT_MS)]);
  }
  queuesByOrgId.delete(orgId);
}

/**
 * Group commit: the uploads that arrive during an organization's transaction share the next one.
 * Resolves only after the commit, so the queue never holds an acknowledged event.
 */
export function submitUpload(upload: EventUpload): Promise<UploadResult> {
  const { orgId } = upload.context.currentUser;
  return new Promise((resolve, reject) => {
    const queuedUpload = { resolve, reject, ...upload };
    const queue = queuesByOrgId.get(orgId);
    if (queue) queue.push(queuedUpload);
    else void drainQueue(orgId, [queuedUpload]);
  });
}
