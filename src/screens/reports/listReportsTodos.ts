import type { TodoContext, TodoItem } from '../home/todoItem';

export function listReportsTodos(_context: TodoContext): TodoItem[] {
  return [];
}
