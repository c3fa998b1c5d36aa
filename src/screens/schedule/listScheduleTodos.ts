import type { TodoContext, TodoItem } from '../home/todoItem';

export function listScheduleTodos(_context: TodoContext): TodoItem[] {
  return [];
}
