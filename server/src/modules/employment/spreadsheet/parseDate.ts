import { DateSchema } from '../../../http/schemas.js';
import { addDaysToDate, type LocalDate } from '../../../utils/time.js';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const EXCEL_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 60;

/** The day, month and year as written, without a weekday, an ordinal suffix or a time of day. */
function splitDate(text: string): string[] {
  if (text.length > MAX_DATE_LENGTH) return [];
  const dateText = text
    .toLowerCase()
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)|[t\s]\d{1,2}:\d\d.*/g, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return dateText.match(/\d+|\p{L}+/gu) ?? [];
}

/** Null unless `parts` is a numeric date with the year last, whose reading depends on the DateOrder. */
function getLeadingNumbers(parts: string[]) {
  return /^\d\d? \d\d? (\d\d){1,2}$/.test(parts.join(' '))
    ? { first: Number(parts[0]), second: Number(parts[1]) }
    : null;
}

/** `dateOrder` is set when the dates prove exactly one order. `ambiguousText` is a date that reads both ways. */
export function detectDateOrder(texts: string[]) {
  const provenOrders = new Set<DateOrder>();
  let ambiguousText: string | undefined;
  for (const text of texts) {
    const numbers = getLeadingNumbers(splitDate(text));
    if (!numbers || numbers.first === numbers.second) continue;
    if (numbers.first <= 12 && numbers.second <= 12) ambiguousText ??= text;
    else if (numbers.second <= 12) provenOrders.add('day_first');
    else if (numbers.first <= 12) provenOrders.add('month_first');
  }
  return provenOrders.size === 1 ? { dateOrder: [...provenOrders][0] } : { ambiguousText };
}

function orderDateParts(parts: string[], dateOrder: DateOrder) {
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third };
  const isMonthFirst = getLeadingNumbers(parts) ? dateOrder === 'month_first' : /\D/.test(first);
  return isMonthFirst
    ? { year: third, month: first, day: second }
    : { year: third, month: second, day: first };
}

function parseMonth(text: string): number {
  return text.length >= 3 ? MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1 : Number(text);
}

/** A two-digit year becomes the latest such year up to `maxYear`. Returns undefined for an invalid date. */
export function parseDate(text: string, dateOrder: DateOrder, maxYear: number): LocalDate | undefined {
  // A date cell that lost its format shows Excel's serial day number.
  if (/^\d{5}$/.test(text)) return addDaysToDate(EXCEL_EPOCH, Number(text));
  const parts = splitDate(text);
  if (parts.length !== 3) return undefined;
  const { year, month, day } = orderDateParts(parts, dateOrder);
  const fullYear = year.length === 2 ? maxYear - ((maxYear - Number(year)) % 100) : year;
  return DateSchema.safeParse(
    `${fullYear}-${String(parseMonth(month)).padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}
