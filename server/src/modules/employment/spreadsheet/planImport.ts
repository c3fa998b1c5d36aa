import { compact } from 'es-toolkit';
import { getToday, type UserContext } from '../../../context.js';
import type { LocalDate } from '../../../utils/time.js';
import { createUsernameGenerator } from '../../accounts/usernames.js';
import { loadPeople } from '../../hr/loadPeople.js';
import { listReferences } from '../../hr/references.js';
import { DATE_FIELDS, type ImportField, type RowCells } from './fields.js';
import { matchHeaders } from './matchHeaders.js';
import { matchRows, type ImportRow } from './matchRows.js';
import { detectDateOrder, parseDate, type DateOrder } from './parseDate.js';
import { createRowSchema, getMaxYear } from './parseRowCells.js';
import { planOnboarding } from './planOnboarding.js';
import { planRow } from './planRow.js';
import type { Table, TableRow } from './readTable.js';
import { createReferenceIndex } from './referenceIndex.js';
import type { ImportOptions, RowError } from './schemas.js';

const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/a)$/i;
const SUMMARY_ROW_PATTERN = /^(grand |sub)?totals?\b/i;

function mapRow({ rowNumber, cells: texts }: TableRow, fields: (ImportField | null)[]): ImportRow {
  const cells: RowCells = {};
  for (const [index, field] of fields.entries()) {
    const text = texts[index];
    if (field && text && !PLACEHOLDER_PATTERN.test(text)) cells[field] = text;
  }
  const errors: RowError[] = [];
  // An unquoted delimiter inside a cell moves every later cell to the wrong column.
  if (texts.slice(fields.length).some(Boolean)) errors.push({ cause: 'extra_cells' });
  if (SUMMARY_ROW_PATTERN.test(texts.find(Boolean) ?? '')) errors.push({ cause: 'summary_row' });
  return { rowNumber, cells, errors };
}

function describeAmbiguousDate(text: string, today: LocalDate) {
  const parseInOrder = (dateOrder: DateOrder) => parseDate(text, dateOrder, getMaxYear(today)) ?? null;
  return { text, dayFirstDate: parseInOrder('day_first'), monthFirstDate: parseInOrder('month_first') };
}

/** Compares `table` with the organization's records. Writes nothing. */
export async function planImport(context: UserContext, table: Table, options: ImportOptions) {
  const today = getToday(context);
  const requestedFields = options.columnFields ?? matchHeaders(table.headers);
  const columns = table.headers.map((header, index) => ({
    header,
    field: requestedFields[index] ?? null,
    sampleText: table.rows.find(({ cells }) => cells[index])?.cells[index] ?? null,
  }));
  const fields = columns.map((column) => column.field);
  const rows = table.rows.map((row) => mapRow(row, fields));
  const { dateOrder, ambiguousText } = detectDateOrder(
    compact(rows.flatMap(({ cells }) => DATE_FIELDS.map((field) => cells[field]))),
  );

  const people = await loadPeople(context);
  const usernames = [
    ...people.map(({ account }) => account.username),
    ...rows.map(({ cells }) => cells.username?.toLowerCase()),
  ];
  const rowContext = {
    today,
    currentUser: context.currentUser,
    references: createReferenceIndex(await listReferences(context)),
    generateUsername: createUsernameGenerator(compact(usernames)),
    rowSchema: createRowSchema(dateOrder ?? options.dateOrder ?? 'day_first', today),
  };
  const rowPlans = matchRows(rows, people).map((row) => planRow(row, rowContext));
  const updates = compact(rowPlans.map((plan) => plan.update));
  return {
    columns,
    ambiguousDate: ambiguousText ? describeAmbiguousDate(ambiguousText, today) : null,
    rows: rowPlans.map((plan) => plan.preview),
    addedReferences: rowContext.references.addedReferences,
    updates,
    runPlans: await planOnboarding(context, updates),
  };
}
