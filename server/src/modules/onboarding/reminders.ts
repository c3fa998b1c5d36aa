import { and, eq, isNotNull, lt, lte } from 'drizzle-orm';
import { groupBy, partition, sortBy } from 'es-toolkit';
import { getToday, type Context, type UserContext } from '../../context.js';
import { notifications } from '../../db/schema/notifications.js';
import { onboardingRuns } from '../../db/schema/onboarding.js';
import { ApiError } from '../../http/errors.js';
import { listPermissionHolderIds } from '../../http/permissionHolders.js';
import { formatDate } from '../../utils/formatDate.js';
import { addDaysToDate, getLocalDate, getStartOfDate, type LocalDate } from '../../utils/time.js';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { manageRun } from './runs/changeRun.js';
import { recordRunEvent } from './runs/runHistory.js';
import {
  IS_OPEN_RUN,
  selectStepSummaries,
  STEP_DUE_DATE,
  STEP_WAITING_FOR,
  type StepSummary,
} from './runs/runQueries.js';
import { assertRunOpen } from './runs/runStatus.js';

const MAX_LISTED_STEP_COUNT = 3;

/** Automatic and manual reminders share this key, so that a user gets at most one a day. */
function buildDigestKey(today: LocalDate): string {
  return `onboarding_digest:${today}`;
}

function buildDigest(steps: StepSummary[], today: LocalDate, describeStep: (step: StepSummary) => string) {
  const overdueCount = steps.filter((step) => step.dueDate < today).length;
  const lines = sortBy(steps, ['dueDate', 'order'])
    .slice(0, MAX_LISTED_STEP_COUNT)
    .map((step) => `${describeStep(step)} (due ${formatDate(step.dueDate)})`);
  if (steps.length > lines.length) lines.push(`and ${steps.length - lines.length} more`);
  const title = `${steps.length} onboarding ${steps.length === 1 ? 'step' : 'steps'} to do`;
  return {
    title: overdueCount > 0 ? `${title}, ${overdueCount} overdue` : title,
    body: lines.join(', '),
    deduplicationKey: buildDigestKey(today),
  };
}

async function remindNewHires(context: Context, steps: StepSummary[], today: LocalDate): Promise<void> {
  for (const [userId, userSteps] of Object.entries(groupBy(steps, (step) => step.userId))) {
    const digest = buildDigest(userSteps, today, (step) => step.title);
    await notifyUsers(context, [userId], {
      ...digest,
      subjectType: 'onboarding_run',
      subjectId: userSteps[0]?.runId,
    });
  }
}

async function remindHr(
  context: Context,
  orgId: string,
  steps: StepSummary[],
  today: LocalDate,
): Promise<void> {
  const stepsByRecipientId = new Map<string, StepSummary[]>();
  for (const [userId, userSteps] of Object.entries(groupBy(steps, (step) => step.userId))) {
    for (const id of await listPermissionHolderIds(context, 'onboarding.manage', { id: userId, orgId }))
      stepsByRecipientId.set(id, [...(stepsByRecipientId.get(id) ?? []), ...userSteps]);
  }
  for (const [recipientId, recipientSteps] of stepsByRecipientId) {
    const digest = buildDigest(recipientSteps, today, (step) => `${step.displayName}: ${step.title}`);
    await notifyUsers(context, [recipientId], { ...digest, subjectType: 'onboarding_overview' });
  }
}

/** Tells each user of the steps that wait for them and are overdue, or due today or tomorrow. */
export async function sendDailyDigests(context: Context, orgId: string, timezone: string): Promise<void> {
  const today = getLocalDate(context.now, timezone);
  const steps = await selectStepSummaries(context).where(
    and(
      eq(onboardingRuns.orgId, orgId),
      IS_OPEN_RUN,
      // A run that started today has just sent its own notification.
      lt(onboardingRuns.createdAt, getStartOfDate(today, timezone)),
      isNotNull(STEP_WAITING_FOR),
      lte(STEP_DUE_DATE, addDaysToDate(today, 1)),
    ),
  );
  const [selfSteps, hrSteps] = partition(steps, (step) => step.waitingFor === 'self');
  await remindNewHires(context, selfSteps, today);
  await remindHr(context, orgId, hrSteps, today);
}

/** Sends the new hire today's digest now, with every step that waits for them. */
export function sendReminder(context: UserContext, runId: string) {
  return manageRun(context, runId, async (context, run) => {
    assertRunOpen(run);
    const today = getToday(context);
    const steps = await selectStepSummaries(context).where(
      and(eq(onboardingRuns.id, runId), eq(STEP_WAITING_FOR, 'self')),
    );
    if (steps.length === 0)
      throw new ApiError('no_pending_steps', `No step of runId=${runId} has waitingFor=self`);
    const sentCount = await context.db.$count(
      notifications,
      and(eq(notifications.userId, run.userId), eq(notifications.deduplicationKey, buildDigestKey(today))),
    );
    if (sentCount > 0)
      throw new ApiError('already_reminded', `userId=${run.userId} has a digest for date=${today}`);
    await remindNewHires(context, steps, today);
    await recordRunEvent(context, run, { type: 'reminder_sent' });
  });
}
