import {
  and,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  max,
  ne,
  sql,
  sum,
  type SQLWrapper,
} from 'drizzle-orm';
import { allKeyed, compact, orderBy, uniq } from 'es-toolkit';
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

/** Groups equal instants first, because converting every shift to local time is slow. */
function selectShiftTimes(context: UserContext) {
  const { start, end, unpaidBreakMin } = shifts;
  const slots = context.db
    .select({
      start,
      end,
      unpaidBreakMin,
      shiftCount: count().as('shift_count'),
      updatedAt: max(shifts.updatedAt).as('updated_at'),
    })
    .from(shifts)
    .where(buildRecentShiftCondition(context))
    .groupBy(start, end, unpaidBreakMin)
    .as('slots');
  const formatTime = (instant: SQLWrapper) =>
    sql<string>`to_char(${instant} at time zone ${context.currentUser.timezone}, 'HH24:MI')`;
  return context.db
    .select({
      times: {
        startTime: formatTime(slots.start).as('start_time'),
        endTime: formatTime(slots.end).as('end_time'),
        unpaidBreakMin: slots.unpaidBreakMin,
      },
      shiftCount: sum(slots.shiftCount).mapWith(Number),
      updatedAt: max(slots.updatedAt).mapWith(shifts.updatedAt),
    })
    .from(slots)
    .groupBy(({ times }) => Object.values(times))
    .orderBy(({ times }) => Object.values(times));
}

/** The latest times and the most frequent ones, so that one-off shifts do not displace the usual times. */
async function listRecentTimes(context: UserContext) {
  const rows = await selectShiftTimes(context);
  const latestRows = orderBy(rows, ['updatedAt'], ['desc']).slice(0, LATEST_TIMES_COUNT);
  const frequentRows = orderBy(rows, ['shiftCount'], ['desc']);
  const chosenRows = uniq([...latestRows, ...frequentRows]).slice(0, RECENT_TIMES_COUNT);
  return rows.filter((row) => chosenRows.includes(row)).map((row) => row.times);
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

export function getScheduleOptions(context: UserContext) {
  return allKeyed({
    teams: listPlannedTeams(context),
    recentTimes: listRecentTimes(context),
    recentJobRoles: listRecentJobRoles(context),
  });
}
