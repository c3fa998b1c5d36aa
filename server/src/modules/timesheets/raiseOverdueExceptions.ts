import { and, between, eq, gt, inArray, lt, lte, ne, notExists, sql } from 'drizzle-orm';
import { z } from 'zod';
import { runInTransaction, type Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { organizations } from '../../db/schema/organization.js';
import { shifts } from '../../db/schema/shifts.js';
import { attendanceExceptions, workSessions } from '../../db/schema/timesheets.js';
import { defineJob } from '../../jobs/defineJob.js';
import { addMs, DAY_MS } from '../../utils/time.js';
import { lockUsers, recalculateBatch, splitIntoBatches } from './recalculateTimesheets.js';

/** The longest server outage after which the job still finds every absence. */
const LOOKBACK_MS = 14 * DAY_MS;

function listExpiredSessions({ db, now }: Context, orgId: string) {
  return db
    .select({ userId: workSessions.userId, changedAt: workSessions.checkInAt })
    .from(workSessions)
    .where(
      and(eq(workSessions.orgId, orgId), eq(workSessions.status, 'open'), lte(workSessions.deadline, now)),
    );
}

function listUnreportedAbsences({ db, now }: Context, orgId: string) {
  const sessionEnd = sql`least(${workSessions.checkOutAt}, ${workSessions.deadline})`;
  const overlappingSessions = db
    .select()
    .from(workSessions)
    .where(
      and(
        eq(workSessions.userId, shifts.userId),
        gt(workSessions.checkInAt, sql`${shifts.start} - interval '2 days'`),
        lt(workSessions.checkInAt, shifts.end),
        gt(sessionEnd, shifts.start),
      ),
    );
  const { userId, kind, subjectId, status } = attendanceExceptions;
  const absences = db
    .select()
    .from(attendanceExceptions)
    .where(
      and(eq(userId, shifts.userId), eq(kind, 'absent'), eq(subjectId, shifts.id), ne(status, 'resolved')),
    );
  return db
    .select({ userId: shifts.userId, changedAt: shifts.start })
    .from(shifts)
    .where(
      and(
        eq(shifts.orgId, orgId),
        eq(shifts.status, 'published'),
        between(shifts.start, addMs(now, -LOOKBACK_MS), now),
        lte(shifts.end, now),
        notExists(overlappingSessions),
        notExists(absences),
      ),
    );
}

/** Recalculates the users whose exceptions arise from time passing instead of from a write. */
export async function raiseOverdueExceptions(context: Context, orgId: string): Promise<void> {
  const candidates = [
    ...(await listExpiredSessions(context, orgId)),
    ...(await listUnreportedAbsences(context, orgId)),
  ];
  for (const batch of splitIntoBatches(candidates)) {
    await runInTransaction(context, async (context) => {
      await lockUsers(
        context,
        inArray(
          users.id,
          batch.map((change) => change.userId),
        ),
      );
      await recalculateBatch(context, orgId, batch);
    });
  }
}

export const raiseOverdueExceptionsJob = defineJob({
  name: 'raise_overdue_exceptions',
  schedule: '*/5 * * * *',
  payloadSchema: z.unknown(),
  async handle(context) {
    for (const { id } of await context.db.select({ id: organizations.id }).from(organizations))
      await raiseOverdueExceptions(context, id);
  },
});
