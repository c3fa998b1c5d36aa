import { compact } from 'es-toolkit/array/compact';
import { formatCount } from '../../utils/text';
import type { TodoContext, TodoItem } from '../home/todoItem';

export function listOnboardingTodos({ dashboard: { onboarding }, navigation }: TodoContext): TodoItem[] {
  const { dueHrStepCount = 0, overdueCount = 0 } = onboarding?.runs ?? {};
  const notReadyCount = onboarding?.notReadyCount ?? 0;
  return compact<TodoItem | false>([
    dueHrStepCount > 0 && {
      key: 'onboarding.hrSteps',
      title: `${formatCount(dueHrStepCount, 'onboarding step')} for HR`,
      detail: 'Due today or overdue',
      icon: 'rocket-outline',
      tone: 'indigo',
      onPress: () => navigation.navigate('Onboarding', { tab: 'hrSteps' }),
    },
    overdueCount > 0 && {
      key: 'onboarding.overdue',
      title: `${formatCount(overdueCount, 'starter is', 'starters are')} behind`,
      detail: 'Onboarding has overdue steps',
      icon: 'alarm-outline',
      tone: 'red',
      onPress: () => navigation.navigate('Onboarding', { tab: 'runs' }),
    },
    notReadyCount > 0 && {
      key: 'onboarding.notReady',
      title: `${formatCount(notReadyCount, 'starter is', 'starters are')} not ready`,
      detail: 'Check before planning a first shift',
      icon: 'rocket-outline',
      tone: 'amber',
      onPress: () => navigation.navigate('NewHires'),
    },
  ]);
}
