import { useNow } from '../hooks/useNow';
import { getLocalDate, type LocalDate } from '../utils/dates';
import { MINUTE_MS } from '../utils/duration';
import { useCurrentUser } from './AuthContext';

/** The current date in the organization's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(useNow(MINUTE_MS), useCurrentUser().organization.timezone);
}
