import { z } from '@hono/zod-openapi';
import { and, eq, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { timesheets } from '../../db/schema/timesheets.js';
import { addDaysToDate, getLocalDate, listDates, type LocalDate } from '../../utils/time.js';
import { buildFigureQueries } from '../reports/figureQueries.js';
import { sumFigures } from '../reports/figures.js';
import { listLockedDates } from '../reports/listLockedDates.js';
import { FiguresSchema } from '../reports/schemas.js';

const LOOKBACK_DAY_COUNT = 365;

export const ReportsSummarySchema = z
  .object({ from: z.iso.date(), to: z.iso.date(), totals: FiguresSchema })
  .openapi('ReportsSummary', {
    description: 'The earliest month with unlocked hours, or else the current month.',
  });

const getMonthStart = (date: LocalDate) => `${date.slice(0, 7)}-01`;

async function findFirstUnlockedWorkDate(context: UserContext, today: LocalDate) {
  const { db, currentUser } = context;
  const from = addDaysToDate(today, -LOOKBACK_DAY_COUNT);
  const unlockedDates = difference(
    listDates(from, today),
    await listLockedDates(context, { from, to: today }),
  );
  // A scalar subquery is one index lookup per date, whereas EXISTS may be planned as a scan of the year.
  const timesheetQuery = db
    .select({ userId: timesheets.userId })
    .from(timesheets)
    .where(and(eq(timesheets.orgId, currentUser.orgId), eq(timesheets.date, sql`unlocked_date`)))
    .orderBy(timesheets.userId)
    .limit(1);
  const [row] = await db
    .select({ date: sql<LocalDate | null>`min(unlocked_date)` })
    .from(sql`unnest(${sql.param(unlockedDates)}::date[]) as unlocked_date`)
    .where(sql`${timesheetQuery} is not null`);
  return row?.date;
}

export async function getReportsSummary(context: UserContext) {
  const { permissions, timezone } = context.currentUser;
  if (!permissions.has('period.lock') || !permissions.has('report.view')) return null;
  const today = getLocalDate(context.now, timezone);
  const from = getMonthStart((await findFirstUnlockedWorkDate(context, today)) ?? today);
  const to = addDaysToDate(getMonthStart(addDaysToDate(from, 31)), -1);
  const { dayQuery } = await buildFigureQueries(context, { type: 'hours', from, to });
  return { from, to, totals: sumFigures(await dayQuery) };
}
