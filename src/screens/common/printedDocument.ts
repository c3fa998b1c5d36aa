import { escape } from 'es-toolkit/string/escape';
import { LOGO_SVG } from '../../theme/logo';
import { PRINTED_DOCUMENT_CSS } from '../../theme/printedDocumentStyles';

/** `detail` is a smaller second line. */
type TableCell = string | { text: string; detail: string | null };

function buildCellHtml(cell: TableCell): string {
  if (typeof cell === 'string') return `<td>${escape(cell)}</td>`;
  return `<td>${escape(cell.text)}<small>${escape(cell.detail ?? '')}</small></td>`;
}

export function buildCellsHtml(cells: TableCell[]): string {
  return cells.map(buildCellHtml).join('');
}

export function buildTableHeadHtml(headings: string[]): string {
  return `<thead><tr>${headings.map((heading) => `<th>${escape(heading)}</th>`).join('')}</tr></thead>`;
}

export function buildTableHtml(headings: string[], rows: TableCell[][]): string {
  const rowsHtml = rows.map((cells) => `<tr>${buildCellsHtml(cells)}</tr>`).join('');
  return `<table>${buildTableHeadHtml(headings)}<tbody>${rowsHtml}</tbody></table>`;
}

interface DocumentTexts {
  title: string;
  subtitle: string;
  status: string;
  footnote: string;
}

/** An A4 document. Each of `pagesHtml`, which the caller escapes, starts a page with the header and the footer. */
export function buildDocumentHtml(
  { title, subtitle, status, footnote }: DocumentTexts,
  pagesHtml: string[],
): string {
  const sections = pagesHtml.map(
    (pageHtml, index) => `<section>
      <header>
        ${LOGO_SVG}
        <div><h1>${escape(title)}</h1><p>${escape(subtitle)}</p></div>
        <strong>${escape(status)}</strong>
      </header>
      ${pageHtml}
      <footer>
        <p>${escape(footnote)}</p>
        ${pagesHtml.length > 1 ? `<span>Page ${index + 1} of ${pagesHtml.length}</span>` : ''}
      </footer>
    </section>`,
  );
  return `<!doctype html>
<html lang="en">
  <head><meta charset="utf-8"><title>${escape(title)}</title><style>${PRINTED_DOCUMENT_CSS}</style></head>
  <body>${sections.join('')}</body>
</html>`;
}
