import { and, ne, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import type { FieldChange } from '../../db/schema/audit.js';
import { ApiError } from '../../http/errors.js';
import { listPermissionHolderIds } from '../../http/permissionHolders.js';
import { buildScopeCondition, requireUserInScope } from '../../http/scope.js';
import { listFieldChanges } from '../audit/recordAuditEntry.js';

/** Nobody corrects or approves their own time, unless no other active user may. */
async function canReviewOwnTime(context: UserContext): Promise<boolean> {
  const holderIds = await listPermissionHolderIds(context, 'attendance.correct', context.currentUser);
  return holderIds.every((id) => id === context.currentUser.id);
}

/** Limits `userIdColumn` to the users whose time the current user may correct and approve. */
export async function buildReviewCondition(
  context: UserContext,
  userIdColumn: PgColumn,
): Promise<SQL | undefined> {
  const { currentUser } = context;
  return and(
    buildScopeCondition(currentUser, 'attendance.correct', userIdColumn),
    (await canReviewOwnTime(context)) ? undefined : ne(userIdColumn, currentUser.id),
  );
}

export async function requireReviewableUser(context: UserContext, userId: string) {
  const user = await requireUserInScope(context, 'attendance.correct', userId);
  if (userId === context.currentUser.id && !(await canReviewOwnTime(context))) {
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
