import { and, eq, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { ApiError, requireFound } from '../../http/errors.js';
import { hasOtherReviewer } from '../../http/permissionHolders.js';
import { buildScopeCondition } from '../../http/scope.js';

export interface DocumentAccess {
  displayName: string;
  isOwner: boolean;
  canViewHrOnly: boolean;
  canEdit: boolean;
  /** False for one's own documents while another user may review them. */
  canReview: boolean;
}

/** Throws 404 for a user of another organization, and 403 unless the caller is that user or their HR. */
export async function requireDocumentAccess(context: UserContext, userId: string): Promise<DocumentAccess> {
  const { db, currentUser } = context;
  const [row] = await db
    .select({
      displayName: users.displayName,
      hasViewScope: sql<boolean>`${buildScopeCondition(currentUser, 'hr.view', users.id)}`,
      hasEditScope: sql<boolean>`${buildScopeCondition(currentUser, 'hr.edit', users.id)}`,
    })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.orgId, currentUser.orgId)));
  const { displayName, hasViewScope, hasEditScope } = requireFound(row, 'User', userId);
  const isOwner = userId === currentUser.id;
  if (!isOwner && !hasViewScope)
    throw new ApiError('forbidden', `Permission hr.view does not reach userId=${userId}`);

  const canEdit = hasViewScope && hasEditScope;
  const canReview = canEdit && !(isOwner && (await hasOtherReviewer(context, 'hr.edit')));
  return { displayName, isOwner, canViewHrOnly: hasViewScope, canEdit, canReview };
}

export function assertCanReview({ canEdit, canReview }: DocumentAccess): void {
  if (!canEdit) throw new ApiError('forbidden', 'Missing permission: hr.edit');
  if (!canReview) throw new ApiError('own_document', 'Another user with hr.edit must review this document');
}

export function isTypeVisible(access: DocumentAccess, type: { isVisibleToEmployee: boolean }): boolean {
  return type.isVisibleToEmployee || access.canViewHrOnly;
}
