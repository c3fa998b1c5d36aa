import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null | undefined;

/** CSV for Excel: a byte-order mark, CRLF line ends, and an apostrophe before text that would run as a formula. */
export function formatCsv(headers: string[], rows: CsvCell[][]): string {
  return stringify([headers, ...rows], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
}
