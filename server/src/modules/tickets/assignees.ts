import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { buildSearchCondition } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { createFieldError, requireFound } from '../../http/errors.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { selectManagerIds } from '../../http/permissionHolders.js';
import { buildScopeCondition } from '../../http/scope.js';
import type { TicketAssigneeQuery } from './schemas.js';

function buildAssignableCondition(context: UserContext) {
  const { currentUser } = context;
  return and(
    eq(users.active, true),
    or(
      eq(users.id, currentUser.id),
      inArray(users.id, selectManagerIds(context, currentUser.id)),
      buildScopeCondition(currentUser, 'ticket.assign', users.id),
    ),
  );
}

export async function listTicketAssignees(
  context: UserContext,
  { search, cursor, limit }: TicketAssigneeQuery,
) {
  const sortColumns = [users.normalizedName, users.id];
  const rows = await context.db
    .select()
    .from(users)
    .where(
      and(
        eq(users.orgId, context.currentUser.orgId),
        buildAssignableCondition(context),
        buildSearchCondition(users.normalizedName, search),
        buildCursorCondition(sortColumns, cursor),
      ),
    )
    .orderBy(...sortColumns)
    .limit(limit + 1);
  const page = buildPage(rows, limit, (user) => [user.normalizedName, user.id]);
  return { ...page, items: page.items.map(({ id, displayName }) => ({ id, displayName })) };
}

/** The lock makes a concurrent deactivation wait, so that it finds the ticket and unassigns it. */
export async function lockAssignee(context: UserContext, userId: string) {
  const [assignee] = await context.db
    .select({ isActive: users.active, isAssignable: sql<boolean>`${buildAssignableCondition(context)}` })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.orgId, context.currentUser.orgId)))
    .for('share');
  return requireFound(assignee, 'User', userId);
}

export async function assertAssignable(context: UserContext, userId: string): Promise<void> {
  const { isAssignable } = await lockAssignee(context, userId);
  if (!isAssignable)
    throw createFieldError(
      'assignee_not_allowed',
      'assigneeId',
      `assigneeId=${userId} is inactive or out of scope`,
    );
}
