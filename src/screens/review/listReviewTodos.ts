import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import type { TodoContext, TodoItem } from '../home/todoItem';

export function listReviewTodos({ dashboard: { review }, navigation, today }: TodoContext): TodoItem[] {
  if (!review) return [];
  const { openExceptionCount, pendingRequestCount, unapprovedDayCount, firstUnapprovedDate } = review;
  const items = [
    {
      key: 'exceptions',
      count: openExceptionCount,
      title: `Decide ${formatCount(openExceptionCount, 'exception')}`,
      detail: 'Absences and irregular scans',
      icon: 'alert-circle-outline',
      tone: 'amber',
    },
    {
      key: 'requests',
      count: pendingRequestCount,
      title: `Answer ${formatCount(pendingRequestCount, 'request')}`,
      detail: 'To correct recorded hours',
      icon: 'create-outline',
      tone: 'pink',
    },
    {
      key: 'timesheets',
      count: unapprovedDayCount,
      title: `Approve ${formatCount(unapprovedDayCount, 'day')}`,
      detail: `Timesheets since ${formatDate(firstUnapprovedDate ?? today)}`,
      icon: 'checkmark-done-outline',
      tone: 'green',
    },
  ] as const;
  return items.flatMap(({ count, ...item }) =>
    count > 0 ? [{ ...item, onPress: () => navigation.navigate('Review', { section: item.key }) }] : [],
  );
}
