import { formatCount } from '../../utils/text';
import type { TodoContext, TodoItem } from '../home/todoItem';

export function listAccountTodos({ dashboard: { setup }, currentUser, navigation }: TodoContext): TodoItem[] {
  if (!setup?.unmanagedEmployeeCount || !currentUser.permissions.includes('account.manage')) return [];
  return [
    {
      key: 'accounts.unmanaged',
      title: `${formatCount(setup.unmanagedEmployeeCount, 'employee has', 'employees have')} no manager`,
      detail: 'They need a team that has one',
      icon: 'people-outline',
      tone: 'amber',
      onPress: () => navigation.navigate('Accounts', { status: 'unmanaged' }),
    },
  ];
}
