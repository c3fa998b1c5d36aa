import { and, eq, max, sql } from 'drizzle-orm';
import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { acquireAdvisoryLock } from '../../db/advisoryLocks.js';
import type { FieldChange } from '../../db/schema/audit.js';
import { documentVersions } from '../../db/schema/documents.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import { syncDerivedSteps } from '../onboarding/runs/stepProgress.js';
import { getDocumentVersion, type LoadedVersion } from './documentQueries.js';

/** Serializes changes to one user's documents until the transaction ends. */
export async function lockUserDocuments({ db }: Context, userId: string): Promise<void> {
  await acquireAdvisoryLock(db, `documents:${userId}`);
}

/** Calls `callback` in a transaction, with the version as it is once the lock is held. */
export function changeDocumentVersion(
  context: UserContext,
  id: string,
  callback: (context: UserContext, document: LoadedVersion) => Promise<void>,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { version } = await getDocumentVersion(context, id);
    await lockUserDocuments(context, version.userId);
    await callback(context, await getDocumentVersion(context, id));
  });
}

async function refreshDocumentState({ db }: Context, userId: string, documentTypeId: string): Promise<void> {
  const { versionNumber, reviewStatus } = documentVersions;
  const isSameDocument = and(
    eq(documentVersions.userId, userId),
    eq(documentVersions.documentTypeId, documentTypeId),
  );
  const selectMaxNumber = () => db.select({ value: max(versionNumber) }).from(documentVersions);
  const latestNumber = selectMaxNumber().where(isSameDocument);
  const latestVerifiedNumber = selectMaxNumber().where(and(isSameDocument, eq(reviewStatus, 'verified')));
  await db
    .update(documentVersions)
    .set({
      isLatest: sql`${versionNumber} = ${latestNumber}`,
      isLatestVerified: sql`${versionNumber} is not distinct from ${latestVerifiedNumber}`,
    })
    .where(isSameDocument);
}

/** The last step of every change to a version: updates what is derived from it, and the audit log. */
export async function recordDocumentChange(
  context: UserContext,
  verb: 'uploaded' | 'verified' | 'rejected' | 'updated' | 'deleted',
  { version, type, access }: LoadedVersion,
  changes: FieldChange[] = [],
): Promise<void> {
  await refreshDocumentState(context, version.userId, type.id);
  const details = {
    documentType: type.name,
    versionNumber: version.versionNumber,
    ...(access.isOwner && access.canReview && { isSelfReview: true }),
  };
  await recordAuditEntry(context, {
    action: `document.${verb}`,
    subjectId: version.userId,
    changes: [...listFieldChanges({}, details), ...changes],
  });
  await syncDerivedSteps(context, version.userId, (step) => step.documentTypeId === type.id);
}
