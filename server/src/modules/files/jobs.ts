import { isNull, lt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction, type Context } from '../../context.js';
import { files } from '../../db/schema/files.js';
import { defineJob } from '../../jobs/defineJob.js';
import { addMs, DAY_MS } from '../../utils/time.js';

const deleteStoredFileJob = defineJob({
  name: 'delete_stored_file',
  payloadSchema: z.object({ key: z.uuid() }),
  handle: ({ storage }, { key }) => storage.deleteFile(key),
});

/** The content is deleted after the transaction commits, so a rollback loses nothing. */
export function deleteMatchingFiles(context: Context, condition: SQL): Promise<void> {
  return runInTransaction(context, async (context) => {
    const payloads = await context.db.delete(files).where(condition).returning({ key: files.key });
    await deleteStoredFileJob.enqueue(context, ...payloads);
  });
}

export const deleteUnattachedFilesJob = defineJob({
  name: 'delete_unattached_files',
  schedule: '40 * * * *',
  payloadSchema: z.unknown(),
  handle: (context) =>
    deleteMatchingFiles(
      context,
      sql`${isNull(files.attachedAt)} and ${lt(files.createdAt, addMs(context.now, -DAY_MS))}`,
    ),
});

export const FILE_JOBS = [deleteStoredFileJob, deleteUnattachedFilesJob];
