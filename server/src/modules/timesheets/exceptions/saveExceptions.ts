import { eq, inArray } from 'drizzle-orm';
import { differenceBy, isEqual, keyBy } from 'es-toolkit';
import type { Context, UserContext } from '../../../context.js';
import {
  attendanceExceptions,
  exceptionDecision,
  type ExceptionDecision,
} from '../../../db/schema/timesheets.js';
import { selectStoredExceptions } from '../derivedRowQueries.js';
import type { AttendanceWindow } from '../loadAttendanceWindow.js';
import type { DerivedException } from './derivedException.js';

const getKey = ({ kind, subjectId }: Pick<DerivedException, 'kind' | 'subjectId'>) => `${kind}:${subjectId}`;

/** An exception stays open or decided while its cause lasts, and opens anew if the cause returns. */
export async function saveExceptions(
  { db }: Context,
  { user, fromDate }: AttendanceWindow,
  exceptions: DerivedException[],
): Promise<void> {
  const { id, userId, kind, subjectId } = attendanceExceptions;
  const storedRows = await selectStoredExceptions(db, { userId: user.id, fromDate });
  const resolvedIds = differenceBy(storedRows, exceptions, getKey).map((row) => row.id);
  if (resolvedIds.length > 0)
    await db.update(attendanceExceptions).set({ status: 'resolved' }).where(inArray(id, resolvedIds));

  const storedRowsByKey = keyBy(storedRows, getKey);
  for (const { options, ...exception } of exceptions) {
    const storedRow = storedRowsByKey[getKey(exception)];
    const values = {
      ...exception,
      availableDecisions: exceptionDecision.enumValues.filter((decision) => decision in options),
      status: storedRow?.status ?? 'open',
      decision: storedRow?.decision ?? null,
    };
    if (isEqual(storedRow, { ...storedRow, ...values })) continue;
    await db
      .insert(attendanceExceptions)
      .values({ ...values, orgId: user.orgId, userId: user.id })
      .onConflictDoUpdate({ target: [userId, kind, subjectId], set: values });
  }
}

export async function saveDecision(
  { db }: UserContext,
  exceptionId: string,
  decision: ExceptionDecision,
): Promise<void> {
  await db
    .update(attendanceExceptions)
    .set({ status: 'decided', decision })
    .where(eq(attendanceExceptions.id, exceptionId));
}
