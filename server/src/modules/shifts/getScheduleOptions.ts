import { and, count, desc, eq, gte, inArray, isNotNull, max, ne, sql, type SQL } from 'drizzle-orm';
import { compact, isEqual, sortBy, uniqWith } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { teamMembers, teams } from '../../db/schema/accounts.js';
import { shifts } from '../../db/schema/shifts.js';
import { buildScopeCondition } from '../../http/scope.js';
import { addMs, DAY_MS } from '../../utils/time.js';

const RECENT_PERIOD_MS = 28 * DAY_MS;
const RECENT_TIMES_COUNT = 6;
const LATEST_TIMES_COUNT = 2;
const RECENT_JOB_ROLE_COUNT = 12;

function listPlannedTeams({ db, currentUser }: UserContext) {
  const managedTeamIds = db
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(and(eq(teamMembers.userId, currentUser.id), eq(teamMembers.isManager, true)));
  const isTeamScope = currentUser.permissions.get('schedule.edit') === 'teams';
  return db
    .select({ id: teams.id, name: teams.name })
    .from(teams)
    .where(
      and(eq(teams.orgId, currentUser.orgId), isTeamScope ? inArray(teams.id, managedTeamIds) : undefined),
    )
    .orderBy(sql`normalize_text(${teams.name})`);
}

function buildRecentShiftCondition({ now, currentUser }: UserContext) {
  return and(
    eq(shifts.orgId, currentUser.orgId),
    buildScopeCondition(currentUser, 'schedule.edit', shifts.userId),
    ne(shifts.status, 'cancelled'),
    gte(shifts.start, addMs(now, -RECENT_PERIOD_MS)),
  );
}

function selectShiftTimes(context: UserContext, rank: SQL) {
  const { timezone } = context.currentUser;
  return context.db
    .select({
      startTime: sql<string>`to_char(${shifts.start} at time zone ${timezone}, 'HH24:MI')`.as('start_time'),
      endTime: sql<string>`to_char(${shifts.end} at time zone ${timezone}, 'HH24:MI')`.as('end_time'),
      unpaidBreakMin: shifts.unpaidBreakMin,
    })
    .from(shifts)
    .where(buildRecentShiftCondition(context))
    .groupBy(({ startTime, endTime, unpaidBreakMin }) => [startTime, endTime, unpaidBreakMin])
    .orderBy(({ startTime, endTime }) => [desc(rank), startTime, endTime]);
}

/** The latest times and the most frequent ones, so that one-off shifts do not displace the usual times. */
async function listRecentTimes(context: UserContext) {
  const latestTimes = await selectShiftTimes(context, max(shifts.updatedAt)).limit(LATEST_TIMES_COUNT);
  const frequentTimes = await selectShiftTimes(context, count()).limit(RECENT_TIMES_COUNT);
  const times = uniqWith([...latestTimes, ...frequentTimes], isEqual).slice(0, RECENT_TIMES_COUNT);
  return sortBy(times, ['startTime', 'endTime', 'unpaidBreakMin']);
}

async function listRecentJobRoles(context: UserContext) {
  const rows = await context.db
    .select({ jobRole: shifts.jobRole })
    .from(shifts)
    .where(and(buildRecentShiftCondition(context), isNotNull(shifts.jobRole)))
    .groupBy(shifts.jobRole)
    .orderBy(desc(count()), shifts.jobRole)
    .limit(RECENT_JOB_ROLE_COUNT);
  return compact(rows.map((row) => row.jobRole));
}

export async function getScheduleOptions(context: UserContext) {
  return {
    teams: await listPlannedTeams(context),
    recentTimes: await listRecentTimes(context),
    recentJobRoles: await listRecentJobRoles(context),
  };
}
