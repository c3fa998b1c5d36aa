import { and, eq, sql } from 'drizzle-orm';
import { getToday, type Context, type UserContext } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { hrRecords } from '../../../db/schema/hr.js';
import {
  onboardingRuns,
  onboardingRunSteps,
  type Run,
  type RunStep,
  type StepOwner,
} from '../../../db/schema/onboarding.js';
import type { LocalDate } from '../../../utils/time.js';
import { buildEffectiveTermQuery } from '../../hr/buildEffectiveTermQuery.js';

const steps = onboardingRunSteps;

/** An open run follows the HR record. A closed one keeps its date, so a rehire leaves it unchanged. */
export const RUN_START_DATE = sql<LocalDate>`coalesce(
  case when ${onboardingRuns.status} = 'open' then ${hrRecords.startDate} end, ${onboardingRuns.startDate})`;

export const STEP_DUE_DATE = sql<LocalDate>`(${RUN_START_DATE} + ${steps.dueDayOffset})`;

/** Who must act next. Null once the step is done or its run is closed. */
export const STEP_WAITING_FOR = sql<StepOwner | null>`(case
  when ${steps.doneAt} is not null or ${onboardingRuns.status} <> 'open' then null
  when ${steps.status} = 'pending_review' then 'hr'
  else ${steps.owner} end)`;

/** True for a step that keeps the new hire from being ready for their first shift. */
export const STEP_IS_BLOCKING = sql<boolean>`(${steps.isRequiredBeforeFirstShift} and ${steps.doneAt} is null)`;

export const IS_OPEN_RUN = eq(onboardingRuns.status, 'open');

/** Steps without their contents. The caller adds the condition, which must limit the organization. */
export function selectStepSummaries({ db }: Context) {
  return db
    .select({
      runId: steps.runId,
      order: steps.order,
      kind: steps.kind,
      title: steps.title,
      status: steps.status,
      doneAt: steps.doneAt,
      userId: users.id,
      displayName: users.displayName,
      dueDate: STEP_DUE_DATE,
      waitingFor: STEP_WAITING_FOR,
      isBlocking: STEP_IS_BLOCKING,
    })
    .from(steps)
    .innerJoin(onboardingRuns, eq(onboardingRuns.id, steps.runId))
    .innerJoin(users, eq(users.id, onboardingRuns.userId))
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id));
}
export type StepSummary = Awaited<ReturnType<typeof selectStepSummaries>>[number];

/** Runs with their person. The caller adds the condition, which must limit the organization. */
export function selectRuns(context: UserContext) {
  const term = buildEffectiveTermQuery(users.id, getToday(context));
  return context.db
    .select({
      run: {
        id: onboardingRuns.id,
        userId: onboardingRuns.userId,
        templateId: onboardingRuns.templateId,
        templateName: onboardingRuns.templateName,
        status: onboardingRuns.status,
        closedAt: onboardingRuns.closedAt,
        startDate: RUN_START_DATE,
      },
      createdAt: onboardingRuns.createdAt,
      displayName: users.displayName,
      normalizedName: users.normalizedName,
      jobTitle: term.jobTitle,
    })
    .from(onboardingRuns)
    .innerJoin(users, eq(users.id, onboardingRuns.userId))
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .leftJoinLateral(term, sql`true`);
}
export type RunRow = Awaited<ReturnType<typeof selectRuns>>[number];

/** The caller has authorized `userId`. */
export async function findOpenRun({ db }: Context, userId: string): Promise<Run | undefined> {
  const [run] = await db
    .select()
    .from(onboardingRuns)
    .where(and(eq(onboardingRuns.userId, userId), IS_OPEN_RUN));
  return run;
}

export function listRunSteps({ db }: Context, runId: string): Promise<RunStep[]> {
  return db.select().from(steps).where(eq(steps.runId, runId)).orderBy(steps.order);
}
