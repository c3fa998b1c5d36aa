import type { UserContext } from '../../context.js';
import { listDates, type LocalDate } from '../../utils/time.js';
import { loadLockedDates } from '../timesheets/periodLocks.js';
import type { DateRange } from '../timesheets/schemas.js';

export async function listLockedDates(context: UserContext, { from, to }: DateRange): Promise<LocalDate[]> {
  const lockedDates = await loadLockedDates(context, context.currentUser.orgId, from);
  return listDates(from, to).filter((date) => lockedDates.has(date));
}
