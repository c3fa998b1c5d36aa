import { compact } from 'es-toolkit/array/compact';
import type { PeopleStatusFilter } from '../../services/generated/api';
import { formatCount } from '../../utils/text';
import type { TodoContext, TodoItem } from '../home/todoItem';

export function listHrTodos({ dashboard: { hr }, navigation }: TodoContext): TodoItem[] {
  if (!hr) return [];
  const buildLink = (status: PeopleStatusFilter) => ({
    key: `hr.${status}`,
    onPress: () => navigation.navigate('People', { status }),
  });
  return compact<TodoItem | false>([
    hr.probationEndingCount > 0 && {
      ...buildLink('probation_ending'),
      title: `${formatCount(hr.probationEndingCount, 'probation')} ending`,
      detail: 'Within 30 days',
      icon: 'flag-outline',
      tone: 'sky',
    },
    hr.contractEndingCount > 0 && {
      ...buildLink('contract_ending'),
      title: `${formatCount(hr.contractEndingCount, 'contract')} ending`,
      detail: 'Extend, or record the departure',
      icon: 'calendar-outline',
      tone: 'amber',
    },
    hr.incompleteCount > 0 && {
      ...buildLink('incomplete'),
      title: `${formatCount(hr.incompleteCount, 'record')} to complete`,
      detail: 'No start date or job title yet',
      icon: 'id-card-outline',
      tone: 'pink',
    },
  ]);
}
