import { eq } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import { attendanceExceptions, type ExceptionDecision } from '../../../db/schema/timesheets.js';

export async function saveDecision(
  { db }: Context,
  exceptionId: string,
  decision: ExceptionDecision,
): Promise<void> {
  await db
    .update(attendanceExceptions)
    .set({ status: 'decided', decision })
    .where(eq(attendanceExceptions.id, exceptionId));
}
