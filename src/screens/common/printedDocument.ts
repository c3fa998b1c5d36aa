import { escape } from 'es-toolkit';
import { LOGO_SVG } from '../../theme/logo';
import { PRINTED_DOCUMENT_CSS } from '../../theme/printedDocumentStyles';

/** `detail` is a smaller second line. */
type TableCell = string | { text: string; detail: string | null };

function buildCellHtml(cell: TableCell): string {
  if (typeof cell === 'string') return `<td>${escape(cell)}</td>`;
  return `<td>${escape(cell.text)}<small>${escape(cell.detail ?? '')}</small></td>`;
}

export function buildTableHtml(headings: string[], rows: TableCell[][]): string {
  const headingsHtml = headings.map((heading) => `<th>${escape(heading)}</th>`).join('');
  const rowsHtml = rows.map((cells) => `<tr>${cells.map(buildCellHtml).join('')}</tr>`).join('');
  return `<table><thead><tr>${headingsHtml}</tr></thead><tbody>${rowsHtml}</tbody></table>`;
}

interface DocumentHeader {
  title: string;
  subtitle: string;
  organizationName: string;
  /** At the top right, such as when the document was made. */
  note: string;
}

/** An A4 document under the logo and a title. The caller escapes `bodyHtml`. */
export function buildDocumentHtml(
  { title, subtitle, organizationName, note }: DocumentHeader,
  bodyHtml: string,
): string {
  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>${escape(title)}</title><style>${PRINTED_DOCUMENT_CSS}</style></head>
  <body>
    <header>${LOGO_SVG}${escape(organizationName)}<small>${escape(note)}</small></header>
    <h1>${escape(title)}</h1>
    <p class="subtitle">${escape(subtitle)}</p>
    ${bodyHtml}
  </body>
</html>`;
}
