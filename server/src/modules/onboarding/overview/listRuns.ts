import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { getToday, type UserContext } from '../../../context.js';
import { buildSearchCondition } from '../../../db/queries.js';
import { users } from '../../../db/schema/accounts.js';
import { onboardingRuns } from '../../../db/schema/onboarding.js';
import { buildCursorCondition, buildPage } from '../../../http/pagination.js';
import { DAY_MS, type LocalDate } from '../../../utils/time.js';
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

/** An ascending numeric sort key, in SQL and for the cursor. */
interface RunOrder {
  key: SQL;
  getKey: (row: RunRow) => number;
}

/** Exceeds the number of days between any two supported dates. */
const PAST_START_OFFSET = 1_000_000;

/** Upcoming start dates, soonest first, then past ones, latest first. */
function buildStartDateOrder(today: LocalDate): RunOrder {
  const dayOffset = sql`(${RUN_START_DATE} - ${today}::date)::bigint`;
  return {
    key: sql`case when ${dayOffset} >= 0 then ${dayOffset} else ${PAST_START_OFFSET} - ${dayOffset} end`,
    getKey({ run }) {
      const dayCount = (Date.parse(run.startDate) - Date.parse(today)) / DAY_MS;
      return dayCount >= 0 ? dayCount : PAST_START_OFFSET - dayCount;
    },
  };
}

const NEWEST_FIRST: RunOrder = {
  key: sql`(extract(epoch from coalesce(${onboardingRuns.closedAt}, ${onboardingRuns.createdAt})) * -1000)`,
  getKey: ({ run, createdAt }) => -(run.closedAt ?? createdAt).getTime(),
};

export async function listRuns(context: UserContext, { status, userId, search, cursor, limit }: RunQuery) {
  const today = getToday(context);
  const { key, getKey } = status === 'open' ? buildStartDateOrder(today) : NEWEST_FIRST;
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
  return {
    ...page,
    items: page.items.map((row) => summarizeRun(row, stepsByRunId[row.run.id] ?? [], today)),
  };
}
