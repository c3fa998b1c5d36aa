import { groupBy, sortBy } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { ApiError } from '../../http/errors.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import { selectEmployees } from './employeeQueries.js';
import { buildFigureQueries } from './figureQueries.js';
import { sumFigures } from './figures.js';
import { listLockedDates } from './listLockedDates.js';
import { requireFilterInScope } from './reportScope.js';
import type { ExportQuery } from './schemas.js';

/** Every day of a month for 10,000 people. An export is held in memory, on the server and on the phone. */
const MAX_ROW_COUNT = 310_000;

export async function exportReport(context: UserContext, query: ExportQuery) {
  await requireFilterInScope(context, query);
  const { rowQuery } = await buildFigureQueries(context, query);
  const [sums, employees, lockedDates] = await Promise.all([
    rowQuery.limit(MAX_ROW_COUNT + 1),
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
