import { and, eq, max, sql } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { documentVersions } from '../../db/schema/documents.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { attachFile } from '../files/files.js';
import { isTypeVisible, requireDocumentAccess } from './documentAccess.js';
import { lockUserDocuments, recordDocumentChange } from './documentChanges.js';
import { getDocumentVersion, listDocumentVersions } from './documentQueries.js';
import { getDocumentType } from './documentTypes.js';
import type { DocumentUploadInput } from './schemas.js';

/** Adds a version. A reviewer's upload is verified at once, and any other is pending review. */
export function uploadDocument(
  context: UserContext,
  userId: string,
  { documentTypeId, fileKey, expiryDate }: DocumentUploadInput,
) {
  return runInTransaction(context, async (context) => {
    const { db, now, currentUser } = context;
    const access = await requireDocumentAccess(context, userId);
    const type = await getDocumentType(context, documentTypeId);
    if (type.isArchived || !isTypeVisible(access, type)) {
      throw new ApiError('not_found', `DocumentType not found: id=${documentTypeId}`);
    }
    if (!access.canEdit && !(access.isOwner && type.isVisibleToEmployee)) {
      throw new ApiError('forbidden', `Permission hr.edit does not reach userId=${userId}`);
    }
    if (type.hasExpiry && !expiryDate) {
      throw createFieldError(
        'expiry_date_required',
        'expiryDate',
        `Required for documentTypeId=${documentTypeId}`,
      );
    }

    await lockUserDocuments(context, userId);
    await attachFile(context, fileKey);
    const latestNumber = db
      .select({ value: max(documentVersions.versionNumber) })
      .from(documentVersions)
      .where(and(eq(documentVersions.userId, userId), eq(documentVersions.documentTypeId, documentTypeId)));
    const rows = await db
      .insert(documentVersions)
      .values({
        orgId: currentUser.orgId,
        userId,
        documentTypeId,
        fileKey,
        versionNumber: sql`coalesce(${latestNumber}, 0) + 1`,
        expiryDate: type.hasExpiry ? expiryDate : null,
        uploaderId: currentUser.id,
        uploadedAt: now,
        reviewStatus: access.canReview ? 'verified' : 'pending_review',
        ...(access.canReview && { reviewerId: currentUser.id, reviewedAt: now }),
      })
      .returning({ id: documentVersions.id });
    const { id } = getSingleRow(rows);
    await recordDocumentChange(context, 'uploaded', await getDocumentVersion(context, id));
    return getSingleRow(await listDocumentVersions(context, eq(documentVersions.id, id)));
  });
}
