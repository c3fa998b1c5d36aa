import { and, desc, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { documentTypes, documentVersions } from '../../db/schema/documents.js';
import { files } from '../../db/schema/files.js';
import { ApiError, requireFound } from '../../http/errors.js';
import { FILE_REF_COLUMNS } from '../files/files.js';
import { buildDocumentStateQuery } from './buildDocumentStateQuery.js';
import { isTypeVisible, requireDocumentAccess } from './documentAccess.js';
import { listDocumentTypes } from './documentTypes.js';

const reviewers = alias(users, 'reviewers');

export function listDocumentVersions({ db, currentUser }: UserContext, condition: SQL) {
  const {
    id,
    documentTypeId,
    versionNumber,
    expiryDate,
    uploadedAt,
    reviewStatus,
    reviewedAt,
    rejectionReason,
  } = documentVersions;
  return db
    .select({
      id,
      documentTypeId,
      versionNumber,
      expiryDate,
      uploadedAt,
      reviewStatus,
      reviewedAt,
      rejectionReason,
      file: FILE_REF_COLUMNS,
      uploaderName: users.displayName,
      reviewerName: reviewers.displayName,
    })
    .from(documentVersions)
    .innerJoin(files, eq(files.key, documentVersions.fileKey))
    .innerJoin(users, eq(users.id, documentVersions.uploaderId))
    .leftJoin(reviewers, eq(reviewers.id, documentVersions.reviewerId))
    .where(and(eq(documentVersions.orgId, currentUser.orgId), condition))
    .orderBy(desc(versionNumber));
}

/** Includes optional types without an upload, as `missing` and not required. */
export async function listEmployeeDocuments(context: UserContext, userId: string) {
  const access = await requireDocumentAccess(context, userId);
  const types = await listDocumentTypes(context);
  const states = await context.db.select().from(buildDocumentStateQuery(context, eq(users.id, userId)));
  const allVersions = await listDocumentVersions(context, eq(documentVersions.userId, userId));

  const items = types.flatMap((type) => {
    const state = states.find(({ documentTypeId }) => documentTypeId === type.id);
    const versions = allVersions.filter(({ documentTypeId }) => documentTypeId === type.id);
    if (!state || !isTypeVisible(access, type) || (type.isArchived && versions.length === 0)) return [];
    return {
      type,
      versions,
      status: state.status,
      isRequired: state.isRequired,
      expiryDate: state.expiryDate,
    };
  });
  const { displayName, isOwner, canEdit, canReview } = access;
  return { displayName, canUpload: isOwner || canEdit, canReview, items };
}

/** Loads a version that the current user may read. */
export async function getDocumentVersion(context: UserContext, id: string) {
  const [row] = await context.db
    .select({ version: documentVersions, type: documentTypes, file: FILE_REF_COLUMNS })
    .from(documentVersions)
    .innerJoin(documentTypes, eq(documentTypes.id, documentVersions.documentTypeId))
    .innerJoin(files, eq(files.key, documentVersions.fileKey))
    .where(and(eq(documentVersions.id, id), eq(documentVersions.orgId, context.currentUser.orgId)));
  const document = requireFound(row, 'DocumentVersion', id);
  const access = await requireDocumentAccess(context, document.version.userId);
  if (!isTypeVisible(access, document.type))
    throw new ApiError('not_found', `DocumentVersion not found: id=${id}`);
  return { ...document, access };
}

export type LoadedVersion = Awaited<ReturnType<typeof getDocumentVersion>>;
