import { eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { attendanceCorrections } from '../../db/schema/attendance.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { EventChange } from '../timesheets/applyCorrections.js';
import { findEventDate } from '../timesheets/eventDates.js';
import type { UserReference } from '../timesheets/loadAttendanceWindow.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { listReviewChanges, requireReviewableUser } from '../timesheets/reviewScope.js';
import { saveDerivedAttendance } from '../timesheets/saveDerivedAttendance.js';
import type { CorrectionInput, CorrectionPreviewInput } from './correctionSchemas.js';
import { notifyAboutDay } from './notifyAboutDay.js';
import { planCorrections } from './planCorrections.js';

/** Call after `lockUsers` and `requireReviewableUser`. */
export async function saveCorrections(
  context: UserContext,
  user: UserReference,
  changes: EventChange[],
  reason: string,
) {
  const { db, currentUser } = context;
  const { window, corrections, derived, days } = await planCorrections(context, user, changes);
  const [firstCorrection] = corrections;
  if (!firstCorrection) return { days };

  await db.insert(attendanceCorrections).values(
    corrections.map((correction) => ({
      ...correction,
      orgId: user.orgId,
      userId: user.id,
      reason,
      byUserId: currentUser.id,
    })),
  );
  await saveDerivedAttendance(context, [{ window, derived }]);
  const dates = days.map((day) => day.date);
  await recordAuditEntry(context, {
    action: 'attendance.corrected',
    subjectId: user.id,
    changes: listReviewChanges(context, user.id, { dates, reason }),
  });
  // Voiding an event that never counted changes no day.
  const { eventId, type, previousTime } = firstCorrection;
  const date =
    dates[0] ?? findEventDate(window, [], { id: eventId, type, occurredAt: previousTime ?? context.now });
  await notifyAboutDay(context, { userId: user.id, date }, 'Hours corrected', reason);
  return { days };
}

export function createCorrection(context: UserContext, { userId, changes, reason }: CorrectionInput) {
  return runInTransaction(context, async (context) => {
    const user = await requireReviewableUser(context, userId);
    await lockUsers(context, eq(users.id, userId));
    return saveCorrections(context, user, changes, reason);
  });
}

export async function previewCorrection(context: UserContext, { userId, changes }: CorrectionPreviewInput) {
  const { days } = await planCorrections(context, await requireReviewableUser(context, userId), changes);
  return { days };
}
