import { asc, desc, eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { selectEmployees } from './employeeQueries.js';
import { buildFigureQueries } from './figureQueries.js';
import { sumFigures } from './figures.js';
import { listLockedDates } from './listLockedDates.js';
import { requireFilterInScope } from './reportScope.js';
import type { ReportQuery } from './schemas.js';

type FigureQueries = Awaited<ReturnType<typeof buildFigureQueries>>;

async function listRows(
  { db }: UserContext,
  { from, sortBy, order, cursor, limit }: ReportQuery,
  { rowQuery }: FigureQueries,
) {
  const sums = rowQuery.as('sums');
  // A figure descends by its sign, which keeps equal figures in name order.
  const sign = order === 'desc' ? -1 : 1;
  const isReversed = order === 'desc' && !sortBy;
  const sortKey = [
    sql`${sign}::int * ${sortBy ? sums.figures[sortBy] : 0}`,
    users.normalizedName,
    users.id,
    sql`coalesce(${sums.date}, ${from})`,
  ];
  const rows = await db
    .select({
      userId: users.id,
      displayName: users.displayName,
      normalizedName: users.normalizedName,
      active: users.active,
      date: sums.date,
      figures: sums.figures,
    })
    .from(sums)
    .innerJoin(users, eq(users.id, sums.userId))
    .where(isReversed && cursor ? sql`${sortKey} < ${cursor}` : buildCursorCondition(sortKey, cursor))
    .orderBy(...sortKey.map(isReversed ? desc : asc))
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [
    sortBy ? sign * row.figures[sortBy] : 0,
    row.normalizedName,
    row.userId,
    row.date ?? from,
  ]);
  return { items: items.map((row) => omit(row, ['normalizedName'])), nextCursor };
}

async function getOverview(context: UserContext, query: ReportQuery, { dayQuery }: FigureQueries) {
  const [days, lockedDates, employee] = await Promise.all([
    dayQuery,
    listLockedDates(context, query),
    query.userId ? selectEmployees(context, query).then(getSingleRow) : null,
  ]);
  return { totals: sumFigures(days), days, lockedDates, employee };
}

export async function getReport(context: UserContext, query: ReportQuery) {
  await requireFilterInScope(context, query);
  const figureQueries = await buildFigureQueries(context, query);
  const [page, overview] = await Promise.all([
    listRows(context, query, figureQueries),
    query.cursor ? null : getOverview(context, query, figureQueries),
  ]);
  return { ...page, overview };
}
