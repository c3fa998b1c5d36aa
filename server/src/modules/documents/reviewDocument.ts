import { eq } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { documentVersions } from '../../db/schema/documents.js';
import { ApiError } from '../../http/errors.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { findRunAwaitingDocument } from '../onboarding/runs/findRunAwaitingDocument.js';
import { assertCanReview } from './documentAccess.js';
import { changeDocumentVersion, recordDocumentChange } from './documentChanges.js';
import type { LoadedVersion } from './documentQueries.js';

interface Review {
  reviewStatus: 'verified' | 'rejected';
  rejectionReason?: string;
}

async function saveReview(context: UserContext, document: LoadedVersion, review: Review): Promise<void> {
  assertCanReview(document.access);
  const { id, isLatest, reviewStatus } = document.version;
  if (!isLatest || reviewStatus !== 'pending_review') {
    throw new ApiError(
      'document_not_pending',
      `Cannot review id=${id}: reviewStatus=${reviewStatus} isLatest=${isLatest}`,
    );
  }
  await context.db
    .update(documentVersions)
    .set({ ...review, reviewerId: context.currentUser.id, reviewedAt: context.now })
    .where(eq(documentVersions.id, id));
  await recordDocumentChange(context, review.reviewStatus, document);
}

export function verifyDocument(context: UserContext, versionId: string): Promise<void> {
  return changeDocumentVersion(context, versionId, (context, document) =>
    saveReview(context, document, { reviewStatus: 'verified' }),
  );
}

export function rejectDocument(context: UserContext, versionId: string, reason: string): Promise<void> {
  return changeDocumentVersion(context, versionId, async (context, document) => {
    await saveReview(context, document, { reviewStatus: 'rejected', rejectionReason: reason });
    const { type, version } = document;
    if (!type.isVisibleToEmployee) return;
    const runId = await findRunAwaitingDocument(context, version.userId, type.id);
    await notifyUsers(context, [version.userId], {
      title: `${type.name} was returned`,
      body: reason,
      subjectType: runId ? 'onboarding_run' : 'employee_documents',
      subjectId: runId ?? version.userId,
    });
  });
}
