import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { compact, isEqual, maxBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile, { type CellValue } from 'read-excel-file/node';
import { ApiError } from '../../../http/errors.js';
import { MINUTE_MS } from '../../../utils/time.js';
import { matchHeaders } from './matchHeaders.js';

const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 200;
const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const HEADER_SEARCH_ROW_COUNT = 30;
const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export interface TableRow {
  /** As a spreadsheet program numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

/** Recognized headers count first, then non-empty cells, so a title row loses to the header row. */
function scoreHeaderRow(cells: string[]): number {
  const headers = cells.slice(0, MAX_COLUMN_COUNT);
  return compact(matchHeaders(headers)).length * 2 + Math.min(compact(headers).length, 2);
}

function findHeaderRow(grid: string[][]): string[] {
  return maxBy(grid.slice(0, HEADER_SEARCH_ROW_COUNT), scoreHeaderRow) ?? [];
}

function scoreGrid(grid: string[][]): number {
  return scoreHeaderRow(findHeaderRow(grid));
}

/** Excel stores a duration such as 37:30 as an instant in the days after its epoch. */
const EXCEL_EPOCH = new Date('1899-12-30');
const MAX_DURATION_MIN = 7 * 24 * 60;

function formatXlsxCell(value: CellValue | null): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const durationMin = Math.round((value.getTime() - EXCEL_EPOCH.getTime()) / MINUTE_MS);
  if (durationMin > MAX_DURATION_MIN) return value.toISOString().slice(0, 10);
  return `${Math.floor(durationMin / 60)}:${String(durationMin % 60).padStart(2, '0')}`;
}

/** Reads the archive's directory only; the filter declines to unpack every entry. */
function assertUnpackedSize(bytes: Buffer): void {
  let byteCount = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_UNPACKED_BYTES)
    throw new ApiError(
      'import_limit_exceeded',
      `Unpacked byteCount=${byteCount} exceeds ${MAX_UNPACKED_BYTES}`,
    );
}

async function readXlsxGrid(bytes: Buffer): Promise<string[][]> {
  try {
    assertUnpackedSize(bytes);
    const grids = (await readXlsxFile(bytes)).map(({ data }) => data.map((row) => row.map(formatXlsxCell)));
    return maxBy(grids, scoreGrid) ?? [];
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('import_file_unreadable', `Invalid XLSX file: ${String(error)}`);
  }
}

function readCsvGrid(bytes: Buffer): string[][] {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').replace(/\r+\n?/g, '\n');
  if (text.includes('\0')) throw new ApiError('import_file_unreadable', 'File is neither text nor XLSX');
  const delimiter = maxBy(DELIMITERS, (candidate) =>
    scoreGrid(Papa.parse<string[]>(text, { delimiter: candidate, preview: HEADER_SEARCH_ROW_COUNT }).data),
  );
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  // A stray quotation mark merges the following rows into one cell.
  const [error] = errors;
  if (error)
    throw new ApiError(
      'import_quote_unclosed',
      `Invalid CSV at row=${(error.row ?? 0) + 1}: ${error.message}`,
    );
  return data;
}

/** Also removes the apostrophe with which an export keeps a formula as text. */
function cleanCell(text: string): string {
  return text
    .replaceAll('\u200b', '')
    .trim()
    .replace(/^'(?=[=+\-@])/, '');
}

/** Reads CSV or XLSX, judged by content. Title rows, blank rows and repeated header rows are skipped. */
export async function readTable(bytes: Buffer): Promise<Table> {
  const grid = bytes.subarray(0, 4).equals(ZIP_SIGNATURE) ? await readXlsxGrid(bytes) : readCsvGrid(bytes);
  const headerRow = findHeaderRow(grid);
  const headerIndex = grid.indexOf(headerRow);
  const headers = headerRow.map(cleanCell);
  if (headers.length > MAX_COLUMN_COUNT)
    throw new ApiError('import_limit_exceeded', `columnCount=${headers.length} exceeds ${MAX_COLUMN_COUNT}`);

  const rows: TableRow[] = [];
  for (const [index, row] of grid.entries()) {
    const cells = row.map(cleanCell);
    if (index > headerIndex && cells.some(Boolean) && !isEqual(cells, headers))
      rows.push({ rowNumber: index + 1, cells });
    if (rows.length > MAX_ROW_COUNT)
      throw new ApiError('import_limit_exceeded', `File has more than ${MAX_ROW_COUNT} rows`);
  }
  if (rows.length === 0) throw new ApiError('import_file_empty', 'File has no row after its header row');
  return { headers, rows };
}
