import { and, eq, getTableColumns, gte, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Context, UserContext } from '../../context.js';
import { sites } from '../../db/schema/organization.js';
import { shifts } from '../../db/schema/shifts.js';
import { requireFound } from '../../http/errors.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { buildScopeCondition } from '../../http/scope.js';
import { addDaysToDate, getStartOfDate, type LocalDate } from '../../utils/time.js';
import type { ShiftQuery } from './schemas.js';

type StoredShift = typeof shifts.$inferSelect;
export type Shift = StoredShift & { siteName: string };

/** A change needs no acknowledgement once both its old and its new times have passed. */
export function buildPendingChangeCondition(now: Date): SQL {
  return sql`(${shifts.pendingChange} is not null and greatest(${shifts.end}, ${shifts.previousEnd}) > ${now})`;
}

export function selectOrganizationShifts({ db, now }: Context, orgId: string, condition: SQL | undefined) {
  const pendingChange = sql<
    StoredShift['pendingChange']
  >`case when ${buildPendingChangeCondition(now)} then ${shifts.pendingChange} end`;
  return db
    .select({ ...getTableColumns(shifts), pendingChange, siteName: sites.name })
    .from(shifts)
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .where(and(eq(shifts.orgId, orgId), condition))
    .orderBy(shifts.start, shifts.id);
}

export function selectShifts(context: UserContext, condition: SQL | undefined) {
  return selectOrganizationShifts(context, context.currentUser.orgId, condition);
}

export async function getShift(context: UserContext, id: string): Promise<Shift> {
  const [shift] = await selectShifts(context, eq(shifts.id, id));
  return requireFound(shift, 'Shift', id);
}

export function buildStartDateCondition(from: LocalDate, to: LocalDate, timezone: string) {
  return and(
    gte(shifts.start, getStartOfDate(from, timezone)),
    lt(shifts.start, getStartOfDate(addDaysToDate(to, 1), timezone)),
  );
}

export function listOwnPublishedShifts(context: UserContext, from: LocalDate, to: LocalDate) {
  const { id, timezone } = context.currentUser;
  return selectShifts(
    context,
    and(eq(shifts.userId, id), eq(shifts.status, 'published'), buildStartDateCondition(from, to, timezone)),
  );
}

export async function listShifts(context: UserContext, { from, to, userId, cursor, limit }: ShiftQuery) {
  const { currentUser } = context;
  const canViewPublished = or(
    eq(shifts.userId, currentUser.id),
    buildScopeCondition(currentUser, 'attendance.view', shifts.userId),
  );
  const isVisible = or(
    buildScopeCondition(currentUser, 'schedule.edit', shifts.userId),
    and(eq(shifts.status, 'published'), canViewPublished),
  );
  const rows = await selectShifts(
    context,
    and(
      isVisible,
      buildStartDateCondition(from, to, currentUser.timezone),
      userId ? eq(shifts.userId, userId) : undefined,
      buildCursorCondition([shifts.start, shifts.id], cursor),
    ),
  ).limit(limit + 1);
  return buildPage(rows, limit, (shift) => [shift.start.toISOString(), shift.id]);
}
