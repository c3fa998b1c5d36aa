import type { TodoContext, TodoItem } from '../home/todoItem';

export function listTicketsTodos(_context: TodoContext): TodoItem[] {
  return [];
}
