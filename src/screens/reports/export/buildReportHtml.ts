import type { ReportExport, ReportExportRow, ReportFigures } from '../../../services/generated/api';
import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { buildCellsHtml, buildDocumentHtml, buildTableHeadHtml } from '../../common/printedDocument';
import { formatFigure, REPORT_DEFINITIONS, type ReportColumn } from '../reportDefinitions';
import type { ReportFilters } from '../reportFilters';
import { describeLockState, formatPeriod } from '../reportPeriod';

/** Each page is a table of its own, so titles and page numbers do not depend on the phone's print engine. */
const LINES_PER_PAGE = 31;
/** The name column's capacity in the report with the most columns. */
const NAME_CHARACTERS_PER_LINE = 32;

interface ExportDetails {
  organizationName: string;
  authorName: string;
  exportTime: string;
}

function buildRow(labels: string[], figures: ReportFigures, columns: ReportColumn[]): string {
  const cells = buildCellsHtml([...labels, ...columns.map(({ key }) => formatFigure(figures, key))]);
  return `<tr${figures.unresolvedDayCount > 0 ? ' class="unresolved"' : ''}>${cells}</tr>`;
}

function listRowLabels({ employee, date }: ReportExportRow): [string, string] {
  const name = employee.active ? employee.displayName : `${employee.displayName} (has left)`;
  return [employee.employeeNumber ?? '', date ? formatDate(date, 'EEE d MMM yyyy') : name];
}

/** Returns at least one page. */
function paginateRows(rows: ReportExportRow[]): ReportExportRow[][] {
  const pages: ReportExportRow[][] = [[]];
  let pageLineCount = 0;
  for (const row of rows) {
    const [, name] = listRowLabels(row);
    const rowLineCount = Math.ceil(name.length / NAME_CHARACTERS_PER_LINE);
    if (pageLineCount + rowLineCount > LINES_PER_PAGE) {
      pages.push([]);
      pageLineCount = 0;
    }
    pages.at(-1)?.push(row);
    pageLineCount += rowLineCount;
  }
  return pages;
}

export function buildReportHtml(
  { rows, totals, lockedDates }: ReportExport,
  { type, period, team, employee }: ReportFilters,
  { organizationName, authorName, exportTime }: ExportDetails,
): string {
  const { label, pdfColumns } = REPORT_DEFINITIONS[type];
  const columns: ReportColumn[] = [...pdfColumns, { key: 'unresolvedDayCount', label: 'Unresolved' }];
  const title = `${label} report, ${formatPeriod(period)}`;
  const subtitle = joinDetails(
    organizationName,
    team?.name,
    employee?.name ?? formatCount(rows.length, 'employee'),
  );
  const headers = ['No.', employee ? 'Day' : 'Employee', ...columns.map((column) => column.label)];
  const pages = paginateRows(rows);

  const tables = pages.map(
    (pageRows, index) => `<table class="figures">
      ${buildTableHeadHtml(headers)}
      <tbody>${pageRows.map((row) => buildRow(listRowLabels(row), row.figures, columns)).join('')}</tbody>
      ${index === pages.length - 1 ? `<tfoot>${buildRow(['Total', ''], totals, columns)}</tfoot>` : ''}
    </table>`,
  );
  const footnote = `Unresolved counts the days that are not approved, or have an open exception or request.
Exported from Shiftmark by ${authorName} on ${exportTime}.`;
  return buildDocumentHtml(
    { title, subtitle, status: describeLockState(period, lockedDates), footnote },
    tables,
  );
}
