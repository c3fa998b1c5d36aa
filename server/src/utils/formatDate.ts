import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from './time.js';

/** "Tue 12 Jan", for text that users read. */
export function formatDate(date: LocalDate): string {
  return format(parseISO(date), 'EEE d MMM');
}
