import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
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

export async function loadPolicies({ db }: Context, orgId: string): Promise<PolicyHistory> {
  const [first, ...rest] = await db
    .select()
    .from(overtimePolicies)
    .where(eq(overtimePolicies.orgId, orgId))
    .orderBy(overtimePolicies.effectiveFrom);
  if (!first) throw new Error(`No overtime policy for orgId=${orgId}`);
  return [first, ...rest];
}
