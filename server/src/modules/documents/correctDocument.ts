import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { documentVersions } from '../../db/schema/documents.js';
import { createFieldError } from '../../http/errors.js';
import type { LocalDate } from '../../utils/time.js';
import { listFieldChanges } from '../audit/recordAuditEntry.js';
import { deleteFiles } from '../files/files.js';
import { assertCanReview } from './documentAccess.js';
import { changeDocumentVersion, recordDocumentChange } from './documentChanges.js';

export function setDocumentExpiry(
  context: UserContext,
  versionId: string,
  expiryDate: LocalDate,
): Promise<void> {
  return changeDocumentVersion(context, versionId, async (context, document) => {
    const { access, type, version } = document;
    assertCanReview(access);
    if (!type.hasExpiry)
      throw createFieldError('validation_failed', 'expiryDate', `documentTypeId=${type.id} has no expiry`);
    if (version.expiryDate === expiryDate) return;
    await context.db
      .update(documentVersions)
      .set({ expiryDate, lastReminderDays: null })
      .where(eq(documentVersions.id, versionId));
    await recordDocumentChange(context, 'updated', document, listFieldChanges(version, { expiryDate }));
  });
}

/** A reviewer deletes any version, and the owner one that is not verified. */
export function deleteDocumentVersion(context: UserContext, versionId: string): Promise<void> {
  return changeDocumentVersion(context, versionId, async (context, document) => {
    const { access, version } = document;
    if (!access.isOwner || version.reviewStatus === 'verified') assertCanReview(access);
    await context.db.delete(documentVersions).where(eq(documentVersions.id, versionId));
    await deleteFiles(context, [version.fileKey]);
    await recordDocumentChange(context, 'deleted', document);
  });
}
