import { sql } from 'drizzle-orm';
import { groupBy, sortBy, zipObject } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import { selectEmployees } from './employeeQueries.js';
import { buildFigureQueries } from './figureQueries.js';
import { sumFigures, ZERO_FIGURES } from './figures.js';
import { listLockedDates } from './listLockedDates.js';
import { requireFilterInScope } from './reportScope.js';
import type { ExportQuery, FigureKey } from './schemas.js';

/** Every day of a month for 10,000 people. An export is held in memory, on the server and on the phone. */
const MAX_ROW_COUNT = 310_000;

/** Selects the figures as one JSON value, because Drizzle decodes that many separate fields slowly. */
async function listSums(context: UserContext, query: ExportQuery) {
  const { rowQuery } = await buildFigureQueries(context, query);
  const sums = rowQuery.as('sums');
  const keys = Object.keys(ZERO_FIGURES) as FigureKey[];
  const figures = sql`json_build_array(${sql.join(
    keys.map((key) => sums.figures[key]),
    sql`, `,
  )})`.mapWith((values: number[]) => zipObject(keys, values));
  return context.db
    .select({ userId: sums.userId, date: sums.date, figures })
    .from(sums)
    .limit(MAX_ROW_COUNT + 1);
}

export async function exportReport(context: UserContext, query: ExportQuery) {
  await requireFilterInScope(context, query);
  const [sums, employees, lockedDates] = await Promise.all([
    listSums(context, query),
    selectEmployees(context, query),
    listLockedDates(context, query),
  ]);
  if (sums.length > MAX_ROW_COUNT)
    throw new ApiError(
      'export_too_large',
      `Export from=${query.from} to=${query.to} exceeds ${MAX_ROW_COUNT} rows`,
    );

  const sumsByUserId = groupBy(sums, (row) => row.userId);
  const rows = employees.flatMap((employee) =>
    sortBy(sumsByUserId[employee.id] ?? [], ['date']).map(({ date, figures }) => ({
      employee,
      date,
      figures,
    })),
  );
  await recordAuditEntry(context, {
    action: 'report.exported',
    subjectId: context.currentUser.orgId,
    changes: listFieldChanges({}, { ...query, rowCount: rows.length }),
  });
  return { rows, totals: sumFigures(rows), lockedDates, exportedAt: context.now };
}
