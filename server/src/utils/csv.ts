import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { chunk } from 'es-toolkit';

export type CsvColumn<Row> = [header: string, getCell: (row: Row) => string | number | null | undefined];

const BATCH_ROW_COUNT = 250;
const OPTIONS = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;]/ };

/** CSV for Excel: a byte-order mark, CRLF line ends, and an apostrophe before text that would run as a formula. */
export async function formatCsv<Row>(columns: CsvColumn<Row>[], rows: Row[]): Promise<string> {
  let content = stringify([columns.map(([header]) => header)], { ...OPTIONS, bom: true });
  for (const batch of chunk(rows, BATCH_ROW_COUNT)) {
    const records = batch.map((row) => columns.map(([, getCell]) => getCell(row)));
    content += stringify(records, OPTIONS);
    // Yields to the event loop, so that a large export does not delay other requests.
    await setImmediate();
  }
  return content;
}
