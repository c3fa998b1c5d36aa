import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import type { CourseProgress } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { describeDueDate } from './courseDisplay';

/** Returns a function that gives "Due Fri 22 Jan" or "Completed 8 Jan 2027". */
export function useProgressDateFormat() {
  const today = useToday();
  const { getDate } = useTimeFormat();
  return (progress: CourseProgress) =>
    progress.completedAt
      ? `Completed ${formatDate(getDate(progress.completedAt), 'd MMM yyyy')}`
      : describeDueDate(progress, today);
}
