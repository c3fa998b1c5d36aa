import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import type { CourseProgress } from '../../services/generated/api';
import { formatFullDate } from '../../utils/dates';
import { describeCourseDueDate } from './courseDisplay';

/** Returns a function that gives "Due Fri 22 Jan" or "Completed 8 Jan 2027". */
export function useProgressDateFormat() {
  const today = useToday();
  const { getDate } = useTimeFormat();
  return (progress: CourseProgress) =>
    progress.completedAt
      ? `Completed ${formatFullDate(getDate(progress.completedAt))}`
      : describeCourseDueDate(progress, today);
}
