import type { TodoContext, TodoItem } from '../home/todoItem';

export function listHrTodos(_context: TodoContext): TodoItem[] {
  return [];
}
