import { chunk, escape } from 'es-toolkit';
import type { ReportExport, ReportExportRow, ReportFigures } from '../../../services/generated/api';
import { LOGO_SVG } from '../../../theme/logo';
import { REPORT_CSS } from '../../../theme/reportStyles';
import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatFigure, REPORT_DEFINITIONS, type ReportColumn } from '../reportDefinitions';
import type { ReportFilters } from '../reportFilters';
import { describeLockState, formatPeriod } from '../reportPeriod';

/** Each page is a table of its own, so titles and page numbers do not depend on the phone's print engine. */
const ROWS_PER_PAGE = 31;

interface ExportDetails {
  organizationName: string;
  authorName: string;
  exportTime: string;
}

function buildCells(tag: 'th' | 'td', texts: string[]): string {
  return texts.map((text) => `<${tag}>${escape(text)}</${tag}>`).join('');
}

function buildRow(labels: string[], figures: ReportFigures, columns: ReportColumn[]): string {
  const cells = buildCells('td', [...labels, ...columns.map(({ key }) => formatFigure(figures, key))]);
  return `<tr${figures.unresolvedDayCount > 0 ? ' class="unresolved"' : ''}>${cells}</tr>`;
}

function listRowLabels({ employee, date }: ReportExportRow): string[] {
  const name = employee.active ? employee.displayName : `${employee.displayName} (has left)`;
  return [employee.employeeNumber ?? '', date ? formatDate(date, 'EEE d MMM yyyy') : name];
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
  const pages = chunk(rows, ROWS_PER_PAGE);
  if (pages.length === 0) pages.push([]);

  const sections = pages.map(
    (pageRows, index) => `<section>
      <header>
        ${LOGO_SVG}
        <div><h1>${title}</h1><p>${escape(subtitle)}</p></div>
        <strong>${describeLockState(period, lockedDates)}</strong>
      </header>
      <table>
        <thead><tr>${buildCells('th', headers)}</tr></thead>
        <tbody>${pageRows.map((row) => buildRow(listRowLabels(row), row.figures, columns)).join('')}</tbody>
        ${index === pages.length - 1 ? `<tfoot>${buildRow(['Total', ''], totals, columns)}</tfoot>` : ''}
      </table>
      <footer>
        <span>Unresolved counts the days that are not approved or have an open exception.<br>
          Exported from Shiftmark by ${escape(authorName)} on ${exportTime}.</span>
        <span>Page ${index + 1} of ${pages.length}</span>
      </footer>
    </section>`,
  );
  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>${title}</title><style>${REPORT_CSS}</style></head>
  <body>${sections.join('')}</body>
</html>`;
}
