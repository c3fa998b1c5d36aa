import { and, eq, inArray, sql } from 'drizzle-orm';
import { getToday, type UserContext } from '../../context.js';
import { teamMembers, teams } from '../../db/schema/accounts.js';
import { attendanceExceptions } from '../../db/schema/timesheets.js';
import { buildPage, buildSinglePage } from '../../http/pagination.js';
import { buildScopeCondition } from '../../http/scope.js';
import { listSites } from '../organization/sites.js';
import { countOpenExceptions } from './exceptionQueries.js';
import { loadMonitorRows, type MonitorRow } from './loadMonitorRows.js';
import type { MonitorQuery, MonitorStatus } from './monitorSchemas.js';

/** Problems first. */
const SORT_ORDER: (MonitorStatus | 'late')[] = [
  'absent',
  'missing_check_out',
  'late',
  'on_shift',
  'on_break',
  'upcoming',
  'done',
];

function matchesStatus(row: MonitorRow, status: MonitorStatus | 'late'): boolean {
  return status === 'late' ? row.lateMin !== null : row.status === status;
}

function buildSortKey(row: MonitorRow): string {
  const rank = SORT_ORDER.findIndex((status) => matchesStatus(row, status));
  return `${rank} ${row.source.normalizedName} ${row.source.id}`;
}

export function countMonitorRows(rows: MonitorRow[]) {
  const countRows = (status: MonitorStatus | 'late') =>
    rows.filter((row) => matchesStatus(row, status)).length;
  return {
    onShift: countRows('on_shift'),
    onBreak: countRows('on_break'),
    late: countRows('late'),
    absent: countRows('absent'),
  };
}

async function describeRows(context: UserContext, rows: MonitorRow[]) {
  const { userId, date, kind, status } = attendanceExceptions;
  const { items: sites } = await listSites(context);
  const rejections = await context.db
    .select({ userId, date })
    .from(attendanceExceptions)
    .where(
      and(
        inArray(
          userId,
          rows.map((row) => row.source.userId),
        ),
        eq(kind, 'rejected_event'),
        eq(status, 'open'),
      ),
    );
  return rows.map(({ source, sessions, ...row }) => ({
    ...row,
    id: source.id,
    userId: source.userId,
    displayName: source.displayName,
    siteName: sites.find((site) => site.id === source.siteId)?.name ?? null,
    sessions: sessions.map(({ checkInAt, checkOutAt, breaks }) => ({ checkInAt, checkOutAt, breaks })),
    hasRejectedEvent: rejections.some(
      (rejection) => rejection.userId === source.userId && rejection.date === row.date,
    ),
  }));
}

export async function getMonitor(
  context: UserContext,
  { date, status, teamId, siteId, cursor, limit }: MonitorQuery,
) {
  const [allRows, openExceptionCount] = await Promise.all([
    loadMonitorRows(context, date ?? getToday(context), teamId),
    countOpenExceptions(context),
  ]);
  const siteRows = allRows.filter((row) => !siteId || row.source.siteId === siteId);
  const entries = siteRows
    .filter((row) => !status || matchesStatus(row, status))
    .map((row) => ({ row, sortKey: buildSortKey(row) }))
    .filter(({ sortKey }) => !cursor || sortKey > cursor[0])
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
  const { items, nextCursor } = buildPage(entries, limit, ({ sortKey }) => [sortKey]);
  return {
    counts: countMonitorRows(siteRows),
    openExceptionCount,
    items: await describeRows(
      context,
      items.map(({ row }) => row),
    ),
    nextCursor,
  };
}

/** The teams with a member whose attendance the user may view. */
export async function listMonitorTeams({ db, currentUser }: UserContext) {
  const teamIds = db
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(buildScopeCondition(currentUser, 'attendance.view', teamMembers.userId));
  return buildSinglePage(
    await db
      .select({ id: teams.id, name: teams.name })
      .from(teams)
      .where(and(eq(teams.orgId, currentUser.orgId), inArray(teams.id, teamIds)))
      .orderBy(sql`normalize_text(${teams.name})`),
  );
}
