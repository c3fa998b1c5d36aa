import type { TodoContext, TodoItem } from '../home/todoItem';

export function listOnboardingTodos(_context: TodoContext): TodoItem[] {
  return [];
}
