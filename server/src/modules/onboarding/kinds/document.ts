import { and, desc, eq, gt } from 'drizzle-orm';
import { getToday, type Context } from '../../../context.js';
import { documentTypes, documentVersions } from '../../../db/schema/documents.js';
import type { StepDefinition } from '../../../db/schema/onboarding.js';
import { createFieldError } from '../../../http/errors.js';
import type { StepKindRules } from './stepKindRules.js';

async function findDocumentType({ db }: Context, { orgId, documentTypeId }: StepDefinition) {
  if (!documentTypeId) return undefined;
  const [type] = await db
    .select()
    .from(documentTypes)
    .where(and(eq(documentTypes.id, documentTypeId), eq(documentTypes.orgId, orgId)));
  return type;
}

export const DOCUMENT_RULES: StepKindRules = {
  owners: ['self', 'hr'],
  settingKeys: ['documentTypeId'],

  async validateSettings(context, step, fieldPrefix) {
    const field = `${fieldPrefix}documentTypeId`;
    const type = await findDocumentType(context, step);
    if (!type)
      throw createFieldError('not_found', field, `DocumentType not found: id=${step.documentTypeId}`);
    if (type.isArchived || (step.owner === 'self' && !type.isVisibleToEmployee))
      throw createFieldError(
        'document_type_unavailable',
        field,
        `owner=${step.owner} cannot upload documentTypeId=${type.id}`,
      );
  },

  async deriveProgress(context, step, userId) {
    const type = await findDocumentType(context, step);
    if (!type || type.isArchived)
      return { status: 'waived', doneAt: context.now, reason: 'This document is no longer asked for.' };

    const versions = await context.db
      .select()
      .from(documentVersions)
      .where(
        and(
          eq(documentVersions.userId, userId),
          eq(documentVersions.documentTypeId, type.id),
          // Otherwise the document on file would complete a reopened step at once.
          step.reopenedAt ? gt(documentVersions.uploadedAt, step.reopenedAt) : undefined,
        ),
      )
      .orderBy(desc(documentVersions.versionNumber));

    const verified = versions.find((version) => version.reviewStatus === 'verified');
    const isExpired = type.hasExpiry && verified?.expiryDate && verified.expiryDate < getToday(context);
    if (verified && !isExpired)
      return { status: 'done', doneAt: verified.reviewedAt, doneById: verified.reviewerId };

    const [latest] = versions;
    if (!latest || latest.reviewStatus === 'verified') return { status: 'pending' };
    return { status: latest.reviewStatus, reason: type.isVisibleToEmployee ? latest.rejectionReason : null };
  },
};
