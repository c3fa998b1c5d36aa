import { and, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import { teams } from '../../db/schema/accounts.js';
import { requireFound } from '../../http/errors.js';
import { buildScopeCondition, buildTeamCondition, requireUserInScope } from '../../http/scope.js';
import type { ReportFilter } from './schemas.js';

type UserFilter = Pick<ReportFilter, 'teamId' | 'userId'>;

export async function requireFilterInScope(
  context: UserContext,
  { teamId, userId }: UserFilter,
): Promise<void> {
  if (userId) await requireUserInScope(context, 'report.view', userId);
  if (!teamId) return;
  const [team] = await context.db
    .select({ id: teams.id })
    .from(teams)
    .where(and(eq(teams.orgId, context.currentUser.orgId), eq(teams.id, teamId)));
  requireFound(team, 'Team', teamId);
}

/** Limits `table` to the users whom the caller may see and the filter selects. */
export function buildUserCondition(
  { currentUser }: UserContext,
  table: { orgId: PgColumn; userId: PgColumn },
  { teamId, userId }: UserFilter = {},
) {
  return and(
    eq(table.orgId, currentUser.orgId),
    buildScopeCondition(currentUser, 'report.view', table.userId),
    userId ? eq(table.userId, userId) : undefined,
    teamId ? buildTeamCondition(teamId, table.userId) : undefined,
  );
}
