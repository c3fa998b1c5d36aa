import { and, eq, type SQL } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { correctionRequests } from '../../db/schema/attendance.js';
import { ApiError, requireFound } from '../../http/errors.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { type LocalDate } from '../../utils/time.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { deriveAttendance } from '../timesheets/deriveAttendance.js';
import { findEventDate } from '../timesheets/eventDates.js';
import { loadAttendanceWindow } from '../timesheets/loadAttendanceWindow.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { buildReviewCondition, listReviewChanges, requireReviewableUser } from '../timesheets/reviewScope.js';
import { saveCorrections } from './corrections.js';
import type { CorrectionRequestInput, ReviewQuery } from './correctionSchemas.js';
import { notifyAboutDay, notifyAboutRequest } from './notifyAboutDay.js';

const { id, orgId, userId, date, eventId, type, newTime, reason, status, declineReason } = correctionRequests;

export function selectCorrectionRequests({ db, currentUser }: UserContext, condition: SQL | undefined) {
  return db
    .select({
      id,
      userId,
      displayName: users.displayName,
      date,
      eventId,
      type,
      newTime,
      reason,
      status,
      declineReason,
    })
    .from(correctionRequests)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(orgId, currentUser.orgId), condition))
    .orderBy(date, id);
}

async function buildPendingCondition(context: UserContext) {
  return and(
    eq(orgId, context.currentUser.orgId),
    eq(status, 'pending'),
    await buildReviewCondition(context, userId),
  );
}

export async function listPendingRequests(context: UserContext, { cursor, limit }: ReviewQuery) {
  const rows = await selectCorrectionRequests(
    context,
    and(await buildPendingCondition(context), buildCursorCondition([date, id], cursor)),
  ).limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.date, row.id]);
}

export async function countPendingRequests(context: UserContext): Promise<number> {
  return context.db.$count(correctionRequests, await buildPendingCondition(context));
}

/** The phone knows only an event's calendar date, which for a night shift is not the day that it counts on. */
async function findRequestDate(context: UserContext, input: CorrectionRequestInput): Promise<LocalDate> {
  if (!input.eventId) return input.date;
  const window = await loadAttendanceWindow(context, context.currentUser, new Date(input.date));
  const event = window.events.find((candidate) => candidate.id === input.eventId);
  return event ? findEventDate(window, deriveAttendance(window).workSessions, event) : input.date;
}

/** Idempotent, because the phone generates the id and retries. */
export function createCorrectionRequest(context: UserContext, input: CorrectionRequestInput) {
  return runInTransaction(context, async (context) => {
    const { db, now, currentUser } = context;
    const requestDate = await findRequestDate(context, input);
    const insertedRows = await db
      .insert(correctionRequests)
      .values({
        ...input,
        date: requestDate,
        orgId: currentUser.orgId,
        userId: currentUser.id,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning({ id });
    if (insertedRows.length > 0) await notifyAboutRequest(context, requestDate, input.reason);
    const [request] = await selectCorrectionRequests(
      context,
      and(eq(id, input.id), eq(userId, currentUser.id)),
    );
    return requireFound(request, 'CorrectionRequest', input.id);
  });
}

async function closeRequest(
  context: UserContext,
  requestId: string,
  outcome: { status: 'approved' | 'declined'; declineReason?: string },
) {
  const [row] = await selectCorrectionRequests(context, eq(id, requestId));
  const request = requireFound(row, 'CorrectionRequest', requestId);
  const user = await requireReviewableUser(context, request.userId);
  await lockUsers(context, eq(users.id, user.id));
  const updatedRows = await context.db
    .update(correctionRequests)
    .set(outcome)
    .where(and(eq(id, requestId), eq(status, 'pending')))
    .returning({ id });
  if (updatedRows.length === 0)
    throw new ApiError('already_decided', `CorrectionRequest is not pending: id=${requestId}`);
  return { request, user };
}

export function approveCorrectionRequest(context: UserContext, requestId: string) {
  return runInTransaction(context, async (context) => {
    const { request, user } = await closeRequest(context, requestId, { status: 'approved' });
    return saveCorrections(context, user, [request], `Request approved: ${request.reason}`);
  });
}

export function declineCorrectionRequest(
  context: UserContext,
  requestId: string,
  reasonText: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { request, user } = await closeRequest(context, requestId, {
      status: 'declined',
      declineReason: reasonText,
    });
    const changes = listReviewChanges(context, user.id, { date: request.date, reason: reasonText });
    await recordAuditEntry(context, { action: 'correction_request.declined', subjectId: user.id, changes });
    await notifyAboutDay(context, request, 'Request declined', reasonText);
  });
}
