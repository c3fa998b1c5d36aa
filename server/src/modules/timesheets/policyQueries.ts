import { sql, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQueries.js';
import { overtimePolicies } from '../../db/schema/timesheets.js';
import { getStartOfDate } from '../../utils/time.js';
import type { PolicyHistory } from './policyCalendar.js';

const FIRST_POLICY_DATE = '2000-01-03';

export async function insertDefaultPolicy({ db }: Context, orgId: string, timezone: string): Promise<void> {
  await db.insert(overtimePolicies).values({
    orgId,
    timezone,
    effectiveFrom: FIRST_POLICY_DATE,
    effectiveAt: getStartOfDate(FIRST_POLICY_DATE, timezone),
    weekStartsOn: 1,
    overtimeDailyMin: 480,
    overtimeWeeklyMin: 2400,
  });
}

const selectPolicies = definePreparedQuery('select_policies', (db) =>
  db
    .select()
    .from(overtimePolicies)
    .where(eq(overtimePolicies.orgId, sql.placeholder('orgId')))
    .orderBy(overtimePolicies.effectiveFrom),
);

export async function loadPolicies({ db }: Context, orgId: string): Promise<PolicyHistory> {
  const [first, ...rest] = await selectPolicies(db, { orgId });
  if (!first) throw new Error(`No overtime policy for orgId=${orgId}`);
  return [first, ...rest];
}
