import { z } from '@hono/zod-openapi';
import { and, count, countDistinct, desc, eq, gt, inArray, min, ne, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { notifications } from '../../db/schema/notifications.js';
import { shifts } from '../../db/schema/shifts.js';
import { allowNull, InstantSchema } from '../../http/schemas.js';
import { buildScopeCondition } from '../../http/scope.js';
import { NotificationPageSchema } from '../notifications/schemas.js';
import { buildPendingChangeCondition } from '../shifts/shiftQueries.js';

const NOTIFICATION_COUNT = 5;

const ShiftCountsSchema = z
  .object({ shiftCount: z.int(), userCount: z.int(), firstStart: InstantSchema })
  .openapi('ShiftCounts');

/** Counts are null when no shift matches. */
export const ScheduleSummarySchema = z
  .object({
    ownChanges: allowNull(ShiftCountsSchema),
    teamChanges: allowNull(ShiftCountsSchema),
    drafts: allowNull(ShiftCountsSchema),
    notifications: NotificationPageSchema.shape.items.openapi({
      description: 'The newest notifications about shifts, for the phone to present.',
    }),
  })
  .openapi('ScheduleSummary');

async function countShifts({ db, currentUser }: UserContext, ...conditions: SQL[]) {
  const rows = await db
    .select({ shiftCount: count(), userCount: countDistinct(shifts.userId), firstStart: min(shifts.start) })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.userId))
    .where(and(eq(shifts.orgId, currentUser.orgId), eq(users.active, true), ...conditions));
  const { firstStart, ...counts } = getSingleRow(rows);
  return firstStart && { ...counts, firstStart };
}

function listShiftNotifications({ db, currentUser }: UserContext) {
  const { id, title, body, subjectType, subjectId, subjectDate, createdAt, readAt } = notifications;
  return db
    .select({ id, title, body, subjectType, subjectId, subjectDate, createdAt, readAt })
    .from(notifications)
    .where(and(eq(notifications.userId, currentUser.id), inArray(subjectType, ['shift', 'roster'])))
    .orderBy(desc(id))
    .limit(NOTIFICATION_COUNT);
}

export async function getScheduleSummary(context: UserContext) {
  const { now, currentUser } = context;
  const hasRoster = currentUser.permissions.has('attendance.record');
  const canPlan = currentUser.permissions.has('schedule.edit');
  if (!hasRoster && !canPlan) return null;

  const isPending = buildPendingChangeCondition(now);
  const isInScope = buildScopeCondition(currentUser, 'schedule.edit', shifts.userId);
  return {
    ownChanges: hasRoster ? await countShifts(context, isPending, eq(shifts.userId, currentUser.id)) : null,
    teamChanges: canPlan
      ? await countShifts(context, isPending, isInScope, ne(shifts.userId, currentUser.id))
      : null,
    drafts: canPlan
      ? await countShifts(context, isInScope, eq(shifts.status, 'draft'), gt(shifts.start, now))
      : null,
    notifications: hasRoster ? await listShiftNotifications(context) : [],
  };
}
