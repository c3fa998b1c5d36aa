import type { Readable } from 'node:stream';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Context, UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { files } from '../../db/schema/files.js';
import { createFieldError } from '../../http/errors.js';
import { deleteMatchingFiles } from './jobs.js';
import type { FileRef } from './schemas.js';

export const FILE_REF_COLUMNS = { key: files.key, mime: files.mime, size: files.size };

/** Stores `content` as an unattached upload of the current user. The caller has verified `mime`. */
export async function storeFile(
  { db, storage, now, currentUser }: UserContext,
  mime: string,
  content: Readable,
): Promise<FileRef> {
  // The row comes first, so the cleanup job also finds a file that a killed process left partly written.
  const { key } = getSingleRow(
    await db
      .insert(files)
      .values({ orgId: currentUser.orgId, uploaderId: currentUser.id, mime, size: 0, createdAt: now })
      .returning({ key: files.key }),
  );
  const size = await storage.writeFile(key, content).catch(async (error: unknown) => {
    await storage.deleteFile(key);
    await db.delete(files).where(eq(files.key, key));
    throw error;
  });
  await db.update(files).set({ size }).where(eq(files.key, key));
  return { key, mime, size };
}

/** Claims the current user's own upload for one record. Call it in the transaction that saves the record. */
export async function attachFile(
  { db, now, currentUser }: UserContext,
  key: string,
  fieldName = 'fileKey',
): Promise<FileRef> {
  const [file] = await db
    .update(files)
    .set({ attachedAt: now })
    .where(and(eq(files.key, key), eq(files.uploaderId, currentUser.id), isNull(files.attachedAt)))
    .returning(FILE_REF_COLUMNS);
  if (!file) throw createFieldError('file_unavailable', fieldName, `No unattached upload: key=${key}`);
  return file;
}

/** Call it in the transaction that deletes the owning records. */
export function deleteFiles(context: Context, keys: string[]): Promise<void> {
  return deleteMatchingFiles(context, inArray(files.key, keys));
}
