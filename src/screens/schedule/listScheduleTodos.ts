import { compact } from 'es-toolkit/array/compact';
import type { ShiftCounts } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import type { TodoContext, TodoItem } from '../home/todoItem';

export function listScheduleTodos({ dashboard, timeFormat, navigation }: TodoContext): TodoItem[] {
  if (!dashboard.schedule) return [];
  const { ownChanges, drafts, teamChanges } = dashboard.schedule;

  const buildLink = (screenName: 'Roster' | 'Schedule', { shiftCount, firstStart }: ShiftCounts) => {
    const date = timeFormat.getDate(firstStart);
    return {
      detail: `${formatCount(shiftCount, 'shift')} ${shiftCount === 1 ? 'on' : 'from'} ${formatDate(date)}`,
      onPress: () => navigation.navigate(screenName, { date }),
    };
  };

  return compact<TodoItem | null>([
    ownChanges && {
      key: 'roster-changes',
      title: 'Check your roster changes',
      icon: 'swap-horizontal',
      tone: 'indigo',
      ...buildLink('Roster', ownChanges),
    },
    drafts && {
      key: 'schedule-drafts',
      title: 'Publish your drafts',
      icon: 'grid-outline',
      tone: 'sky',
      ...buildLink('Schedule', drafts),
    },
    teamChanges && {
      key: 'schedule-changes',
      title: `${formatCount(teamChanges.userCount, 'person has', 'people have')} not seen a change`,
      icon: 'eye-off-outline',
      tone: 'amber',
      ...buildLink('Schedule', teamChanges),
    },
  ]);
}
