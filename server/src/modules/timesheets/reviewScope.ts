import { and, ne, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import type { FieldChange } from '../../db/schema/audit.js';
import { ApiError } from '../../http/errors.js';
import { hasOtherReviewer } from '../../http/permissionHolders.js';
import { buildScopeCondition, requireUserInScope } from '../../http/scope.js';
import { listFieldChanges } from '../audit/recordAuditEntry.js';

/** Limits `userIdColumn` to the users whose time the current user may correct and approve. */
export async function buildReviewCondition(
  context: UserContext,
  userIdColumn: PgColumn,
): Promise<SQL | undefined> {
  const { currentUser } = context;
  return and(
    buildScopeCondition(currentUser, 'attendance.correct', userIdColumn),
    (await hasOtherReviewer(context, 'attendance.correct')) ? ne(userIdColumn, currentUser.id) : undefined,
  );
}

export async function requireReviewableUser(context: UserContext, userId: string) {
  const user = await requireUserInScope(context, 'attendance.correct', userId);
  if (userId === context.currentUser.id && (await hasOtherReviewer(context, 'attendance.correct'))) {
    throw new ApiError('own_time', `Another user with attendance.correct must review userId=${userId}`);
  }
  return user;
}

/** The audit log's record of a review, marked when it concerns the reviewer's own time. */
export function listReviewChanges(
  { currentUser }: UserContext,
  userId: string,
  values: Record<string, unknown>,
): FieldChange[] {
  return listFieldChanges({ isSelfReview: false }, { ...values, isSelfReview: userId === currentUser.id });
}
