import { desc, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { getToday, type Context, type UserContext } from '../../../context.js';
import { getSingleRow } from '../../../db/queries.js';
import { users } from '../../../db/schema/accounts.js';
import { files } from '../../../db/schema/files.js';
import { hrRecords } from '../../../db/schema/hr.js';
import { onboardingEvents, onboardingRuns, onboardingRunSteps } from '../../../db/schema/onboarding.js';
import { FILE_REF_COLUMNS } from '../../files/files.js';
import { requireRunAccess } from './runAccess.js';
import { selectRuns, selectStepSummaries, STEP_DUE_DATE, STEP_WAITING_FOR } from './runQueries.js';
import { summarizeRun } from './summarizeRun.js';

async function listStepDetails({ db }: Context, runId: string, canManage: boolean) {
  const rows = await db
    .select({
      ...omit(getTableColumns(onboardingRunSteps), ['orgId', 'runId', 'doneById', 'reopenedAt']),
      dueDate: STEP_DUE_DATE,
      waitingFor: STEP_WAITING_FOR,
      doneByName: users.displayName,
      file: FILE_REF_COLUMNS,
    })
    .from(onboardingRunSteps)
    .innerJoin(onboardingRuns, eq(onboardingRuns.id, onboardingRunSteps.runId))
    .leftJoin(hrRecords, eq(hrRecords.userId, onboardingRuns.userId))
    .leftJoin(users, eq(users.id, onboardingRunSteps.doneById))
    .leftJoin(files, eq(files.key, onboardingRunSteps.fileKey))
    .where(eq(onboardingRunSteps.runId, runId))
    .orderBy(onboardingRunSteps.order);
  return rows.map((step) => ({
    ...step,
    done: step.doneAt !== null,
    // A waiver's reason is HR's own note, while a rejection's is written for the new hire.
    reason: canManage || step.status === 'rejected' ? step.reason : null,
  }));
}

function listRunEvents({ db }: Context, runId: string) {
  return db
    .select({
      ...omit(getTableColumns(onboardingEvents), ['orgId', 'runId', 'actorId']),
      actorName: users.displayName,
    })
    .from(onboardingEvents)
    .leftJoin(users, eq(users.id, onboardingEvents.actorId))
    .where(eq(onboardingEvents.runId, runId))
    .orderBy(desc(onboardingEvents.id));
}

export async function getRun(context: UserContext, id: string) {
  const { canManage } = await requireRunAccess(context, id);
  const row = getSingleRow(await selectRuns(context).where(eq(onboardingRuns.id, id)));
  const steps = await selectStepSummaries(context).where(eq(onboardingRuns.id, id));
  return {
    ...summarizeRun(row, steps, getToday(context)),
    canManage,
    stepStates: await listStepDetails(context, id, canManage),
    events: canManage ? await listRunEvents(context, id) : [],
  };
}
