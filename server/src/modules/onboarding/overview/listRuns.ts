import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { UserContext } from '../../../context.js';
import { buildSearchCondition } from '../../../db/queries.js';
import { users } from '../../../db/schema/accounts.js';
import { onboardingRuns } from '../../../db/schema/onboarding.js';
import { buildCursorCondition, buildPage } from '../../../http/pagination.js';
import { getToday } from '../../hr/recordRules.js';
import { buildReadableRunCondition } from '../runs/runAccess.js';
import {
  IS_OPEN_RUN,
  RUN_START_DATE,
  selectRuns,
  selectStepSummaries,
  type RunRow,
} from '../runs/runQueries.js';
import { summarizeRun } from '../runs/summarizeRun.js';
import type { RunQuery } from './schemas.js';

/** Each order is an ascending key in epoch milliseconds, so that both share one cursor type. */
const EARLIEST_START_FIRST = {
  key: sql`(extract(epoch from ${RUN_START_DATE}) * 1000)`,
  getKey: ({ run }: RunRow) => Date.parse(run.startDate),
};
const NEWEST_FIRST = {
  key: sql`(extract(epoch from coalesce(${onboardingRuns.closedAt}, ${onboardingRuns.createdAt})) * -1000)`,
  getKey: ({ run, createdAt }: RunRow) => -(run.closedAt ?? createdAt).getTime(),
};

export async function listRuns(context: UserContext, { status, userId, search, cursor, limit }: RunQuery) {
  const { key, getKey } = status === 'open' ? EARLIEST_START_FIRST : NEWEST_FIRST;
  const sortColumns = [key, users.normalizedName, onboardingRuns.id];
  const rows = await selectRuns(context)
    .where(
      and(
        eq(onboardingRuns.orgId, context.currentUser.orgId),
        buildReadableRunCondition(context.currentUser),
        status && (status === 'open' ? IS_OPEN_RUN : not(IS_OPEN_RUN)),
        userId ? eq(onboardingRuns.userId, userId) : undefined,
        buildSearchCondition(users.normalizedName, search),
        buildCursorCondition(sortColumns, cursor),
      ),
    )
    .orderBy(...sortColumns)
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => [getKey(row), row.normalizedName, row.run.id]);

  const runIds = page.items.map(({ run }) => run.id);
  const steps = await selectStepSummaries(context).where(inArray(onboardingRuns.id, runIds));
  const stepsByRunId = groupBy(steps, (step) => step.runId);
  const today = getToday(context);
  return {
    ...page,
    items: page.items.map((row) => summarizeRun(row, stepsByRunId[row.run.id] ?? [], today)),
  };
}
