import { and, arrayOverlaps, desc, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { buildSearchCondition } from '../../db/queries.js';
import { permissions, role, teams, users } from '../../db/schema/accounts.js';
import { hrRecords } from '../../db/schema/hr.js';
import { shifts } from '../../db/schema/shifts.js';
import { requireFound } from '../../http/errors.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { resolvePermissions } from '../../http/permissions.js';
import { buildScopeCondition, buildTeamCondition } from '../../http/scope.js';
import { addDaysToDate, type LocalDate } from '../../utils/time.js';
import { buildEffectiveTermQuery } from '../hr/buildEffectiveTermQuery.js';
import type { AssigneeQuery, ScheduleFilter } from './scheduleSchemas.js';
import { buildStartDateCondition } from './shiftQueries.js';

/** A week is loaded whole, because its totals and its publication cover every row. */
const MAX_MEMBER_COUNT = 500;

export type Member = Awaited<ReturnType<typeof selectMembers>>[number];

function buildPlannerScopeCondition({ currentUser }: UserContext) {
  return and(eq(users.orgId, currentUser.orgId), buildScopeCondition(currentUser, 'schedule.edit', users.id));
}

/** Matches the active users who have a roster. */
async function buildAssigneeCondition({ db, currentUser }: UserContext) {
  const overrides = await db.select().from(permissions).where(eq(permissions.orgId, currentUser.orgId));
  const roles = role.enumValues.filter((value) =>
    resolvePermissions([value], overrides).has('attendance.record'),
  );
  return roles.length > 0 ? and(eq(users.active, true), arrayOverlaps(users.roles, roles)) : sql`false`;
}

async function requireTeamCondition({ db, currentUser }: UserContext, teamId: string) {
  const [team] = await db
    .select()
    .from(teams)
    .where(and(eq(teams.id, teamId), eq(teams.orgId, currentUser.orgId)));
  requireFound(team, 'Team', teamId);
  return buildTeamCondition(teamId, users.id);
}

/** The users in the planner's scope, with the contract that applies on `date`. */
export function selectMembers(context: UserContext, date: LocalDate, condition: SQL | undefined) {
  const term = buildEffectiveTermQuery(users.id, date);
  const latestShift = context.db
    .select({ siteId: shifts.siteId, jobRole: shifts.jobRole })
    .from(shifts)
    .where(and(eq(shifts.userId, users.id), ne(shifts.status, 'cancelled')))
    .orderBy(desc(shifts.start))
    .limit(1)
    .as('latest_shift');
  return context.db
    .select({
      id: users.id,
      displayName: users.displayName,
      isActive: users.active,
      startDate: hrRecords.startDate,
      endDate: sql<LocalDate | null>`least(${hrRecords.lastWorkingDate}, ${hrRecords.contractEndDate})`,
      contractMin: sql<number | null>`round(${term.contractHoursWeek} * 60)::int`,
      latestSiteId: latestShift.siteId,
      latestJobRole: latestShift.jobRole,
      jobTitle: term.jobTitle,
    })
    .from(users)
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .leftJoinLateral(term, sql`true`)
    .leftJoinLateral(latestShift, sql`true`)
    .where(and(buildPlannerScopeCondition(context), condition))
    .orderBy(users.normalizedName, users.id);
}

/** The people who can be scheduled, and anyone else who has a shift in the week. */
export async function listWeekMembers(context: UserContext, { from, teamId, search }: ScheduleFilter) {
  const { orgId, timezone } = context.currentUser;
  const scheduledUserIds = context.db
    .select({ id: shifts.userId })
    .from(shifts)
    .where(
      and(
        eq(shifts.orgId, orgId),
        ne(shifts.status, 'cancelled'),
        buildStartDateCondition(from, addDaysToDate(from, 6), timezone),
      ),
    );
  const rows = await selectMembers(
    context,
    from,
    and(
      or(await buildAssigneeCondition(context), inArray(users.id, scheduledUserIds)),
      teamId ? await requireTeamCondition(context, teamId) : undefined,
      buildSearchCondition(users.normalizedName, search),
    ),
  ).limit(MAX_MEMBER_COUNT + 1);
  return { members: rows.slice(0, MAX_MEMBER_COUNT), isTruncated: rows.length > MAX_MEMBER_COUNT };
}

export async function listAssignees(context: UserContext, { search, cursor, limit }: AssigneeQuery) {
  const { id, displayName, normalizedName } = users;
  const rows = await context.db
    .select({ id, displayName, normalizedName })
    .from(users)
    .where(
      and(
        buildPlannerScopeCondition(context),
        await buildAssigneeCondition(context),
        buildSearchCondition(normalizedName, search),
        buildCursorCondition([normalizedName, id], cursor),
      ),
    )
    .orderBy(normalizedName, id)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.normalizedName, row.id]);
}
