import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { LocalDate } from './time.js';

/** "Tue 12 Jan" by default, for text that users read. */
export function formatDate(date: LocalDate, pattern = 'EEE d MMM'): string {
  return format(new TZDate(date, 'UTC'), pattern);
}
