import { sql, and, eq, exists, gte, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../context.js';
import { queryBuilder } from '../../db/connection.js';
import { definePreparedQuery } from '../../db/preparedQueries.js';
import { periodLocks } from '../../db/schema/timesheets.js';
import { ApiError } from '../../http/errors.js';
import type { LocalDate } from '../../utils/time.js';
import { getPolicyDate } from './policyCalendar.js';
import { loadPolicies } from './policyQueries.js';

export function createPeriodLockedError(date: LocalDate): ApiError {
  return new ApiError('period_locked', `Period locked: date=${date}`);
}

export function buildLockedCondition(table: { orgId: PgColumn; date: PgColumn }): SQL {
  return exists(
    queryBuilder
      .select({ date: periodLocks.date })
      .from(periodLocks)
      .where(and(eq(periodLocks.orgId, table.orgId), eq(periodLocks.date, table.date))),
  );
}

const selectLockedDates = definePreparedQuery('select_locked_dates', (db) =>
  db
    .select({ date: periodLocks.date })
    .from(periodLocks)
    .where(
      and(
        eq(periodLocks.orgId, sql.placeholder('orgId')),
        gte(periodLocks.date, sql.placeholder('fromDate')),
      ),
    ),
);

export async function loadLockedDates(
  { db }: Context,
  orgId: string,
  fromDate: LocalDate,
): Promise<Set<LocalDate>> {
  const rows = await selectLockedDates(db, { orgId, fromDate });
  return new Set(rows.map((row) => row.date));
}

/** Call after `lockUsers`, which excludes a concurrent period lock. */
export async function assertDatesUnlocked({ db }: Context, orgId: string, dates: LocalDate[]): Promise<void> {
  const [lock] = await db
    .select()
    .from(periodLocks)
    .where(and(eq(periodLocks.orgId, orgId), inArray(periodLocks.date, [...new Set(dates)])))
    .limit(1);
  if (lock) throw createPeriodLockedError(lock.date);
}

export async function assertInstantsUnlocked(
  context: Context,
  orgId: string,
  instants: Date[],
): Promise<void> {
  const policies = await loadPolicies(context, orgId);
  await assertDatesUnlocked(
    context,
    orgId,
    instants.map((instant) => getPolicyDate(policies, instant)),
  );
}
