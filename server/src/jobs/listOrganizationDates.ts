import { desc, lte } from 'drizzle-orm';
import type { Context } from '../context.js';
import { overtimePolicies } from '../db/schema/timesheets.js';
import { getLocalDate, getStartOfDate, HOUR_MS } from '../utils/time.js';

/** In the organization's time zone. */
export const FIRST_REMINDER_HOUR = 8;

/** Each organization's current date, for recurring jobs that act once per local day. */
export async function listOrganizationDates({ db, now }: Context) {
  const rows = await db
    .selectDistinctOn([overtimePolicies.orgId], {
      orgId: overtimePolicies.orgId,
      timezone: overtimePolicies.timezone,
    })
    .from(overtimePolicies)
    .where(lte(overtimePolicies.effectiveAt, now))
    .orderBy(overtimePolicies.orgId, desc(overtimePolicies.effectiveFrom));
  return rows.map(({ orgId, timezone }) => {
    const today = getLocalDate(now, timezone);
    return {
      orgId,
      timezone,
      today,
      hoursSinceMidnight: (now.getTime() - getStartOfDate(today, timezone).getTime()) / HOUR_MS,
    };
  });
}
