import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { documentTypeJobTitles, documentTypes, documentVersions } from '../../db/schema/documents.js';
import { addDaysToDate, getLocalDate, type LocalDate } from '../../utils/time.js';
import { buildEffectiveTermQuery } from '../hr/buildEffectiveTermQuery.js';
import type { DocumentStatus } from './schemas.js';

export const EXPIRY_WARNING_DAYS = 30;

export type ProblemKind = Exclude<DocumentStatus, 'verified' | 'rejected'>;

const latest = alias(documentVersions, 'latest_version');
const verified = alias(documentVersions, 'verified_version');

/**
 * One row per document type and user that matches `userCondition`. `status` describes the latest version.
 * `problem` is what needs action: a rejected upload leaves the document as missing or valid as before.
 */
export function buildDocumentStateQuery({ db, now, currentUser }: UserContext, userCondition: SQL) {
  const today = getLocalDate(now, currentUser.timezone);
  const term = buildEffectiveTermQuery(users.id, today);
  const matchVersion = (version: typeof latest | typeof verified) =>
    and(
      eq(version.orgId, currentUser.orgId),
      eq(version.userId, users.id),
      eq(version.documentTypeId, documentTypes.id),
    );

  const isTracked = sql`(${users.active} and not ${documentTypes.isArchived})`;
  const isRequired = sql<boolean>`(${isTracked} and
    (${documentTypes.requirement} = 'everyone' or ${documentTypeJobTitles.jobTitleId} is not null))`;
  const expiryDate = sql<LocalDate | null>`case when ${documentTypes.hasExpiry} then ${verified.expiryDate} end`;
  const expiryStatus = sql`case
    when ${expiryDate} < ${today} then 'expired'
    when ${expiryDate} <= ${addDaysToDate(today, EXPIRY_WARNING_DAYS)} then 'expiring' end`;

  return db
    .select({
      userId: sql<string>`${users.id}`.as('user_id'),
      displayName: users.displayName,
      normalizedName: users.normalizedName,
      documentTypeId: sql<string>`${documentTypes.id}`.as('document_type_id'),
      documentTypeName: documentTypes.name,
      isVisibleToEmployee: documentTypes.isVisibleToEmployee,
      isArchived: documentTypes.isArchived,
      isRequired: isRequired.as('is_required'),
      uploadedAt: latest.uploadedAt,
      expiryDate: expiryDate.as('expiry_date'),
      status: sql<DocumentStatus>`case
        when ${latest.reviewStatus} is null then 'missing'
        when ${latest.reviewStatus} <> 'verified' then ${latest.reviewStatus}::text
        else coalesce(${expiryStatus}, 'verified') end`.as('status'),
      problem: sql<ProblemKind | null>`case
        when not ${isTracked} then null
        when ${latest.reviewStatus} = 'pending_review' then 'pending_review'
        when ${verified.userId} is null and ${isRequired} then 'missing'
        else ${expiryStatus} end`.as('problem'),
    })
    .from(users)
    .leftJoinLateral(term, sql`true`)
    .innerJoin(documentTypes, eq(documentTypes.orgId, users.orgId))
    .leftJoin(
      documentTypeJobTitles,
      and(
        eq(documentTypeJobTitles.documentTypeId, documentTypes.id),
        eq(documentTypeJobTitles.jobTitleId, term.jobTitleId),
      ),
    )
    .leftJoin(latest, and(matchVersion(latest), latest.isLatest))
    .leftJoin(verified, and(matchVersion(verified), verified.isLatestVerified))
    .where(and(eq(users.orgId, currentUser.orgId), userCondition))
    .as('document_state');
}

export type DocumentStateQuery = ReturnType<typeof buildDocumentStateQuery>;
