import { and, eq, inArray } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { attendanceExceptions, type ExceptionDecision } from '../../db/schema/timesheets.js';
import { ApiError, createFieldError, requireFound } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { deriveAttendance } from '../timesheets/deriveAttendance.js';
import { saveDecision } from '../timesheets/exceptions/saveDecision.js';
import { loadAttendanceWindow } from '../timesheets/loadAttendanceWindow.js';
import { assertDatesUnlocked } from '../timesheets/periodLocks.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { listReviewChanges, requireReviewableUser } from '../timesheets/reviewScope.js';
import { saveCorrections } from './corrections.js';
import type { DecisionBatch } from './correctionSchemas.js';
import { selectExceptions } from './exceptionQueries.js';

/** The reason on the corrections that a decision makes. The other decisions make none. */
const CORRECTION_REASONS: Partial<Record<ExceptionDecision, string>> = {
  count_event: 'Counted after review',
  exclude_event: 'Left out after review',
  trim_to_shifts: 'Time outside the planned shift was removed',
  void_time: 'Time removed after review',
  keep_correction: 'The manager’s entry was kept',
  keep_scan: 'The scan was kept',
  keep_both: 'Both entries were kept',
};

/** Returns false when the exception is no longer open. */
async function decideException(
  context: UserContext,
  exceptionId: string,
  decision: ExceptionDecision,
): Promise<boolean> {
  const { db, currentUser } = context;
  const [row] = await db
    .select()
    .from(attendanceExceptions)
    .where(and(eq(attendanceExceptions.id, exceptionId), eq(attendanceExceptions.orgId, currentUser.orgId)));
  const { userId, kind, subjectId, date, status } = requireFound(row, 'AttendanceException', exceptionId);
  const user = await requireReviewableUser(context, userId);
  if (status !== 'open') return false;

  const { exceptions } = deriveAttendance(await loadAttendanceWindow(context, user, new Date(date)));
  const changes = exceptions.find((exception) => exception.kind === kind && exception.subjectId === subjectId)
    ?.options[decision];
  if (!changes)
    throw createFieldError(
      'validation_failed',
      'decision',
      `decision=${decision} does not apply to exceptionId=${exceptionId}`,
    );

  await saveDecision(context, exceptionId, decision);
  const reason = CORRECTION_REASONS[decision];
  if (reason) await saveCorrections(context, user, changes, reason);
  else await assertDatesUnlocked(context, user.orgId, [date]);
  await recordAuditEntry(context, {
    action: 'exception.decided',
    subjectId: userId,
    changes: listReviewChanges(context, userId, { date, kind, decision }),
  });
  return true;
}

export function decideExceptions(context: UserContext, { decisions }: DecisionBatch) {
  return runInTransaction(context, async (context) => {
    const rows = await selectExceptions(
      context,
      inArray(
        attendanceExceptions.id,
        decisions.map((item) => item.exceptionId),
      ),
    );
    await lockUsers(
      context,
      inArray(
        users.id,
        rows.map((row) => row.userId),
      ),
    );
    let decidedCount = 0;
    for (const { exceptionId, decision } of decisions) {
      if (await decideException(context, exceptionId, decision)) decidedCount += 1;
    }
    if (decidedCount === 0) throw new ApiError('already_decided', 'None of the exceptions is open');
    return { decidedCount, skippedCount: decisions.length - decidedCount };
  });
}
