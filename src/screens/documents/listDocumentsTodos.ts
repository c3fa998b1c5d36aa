import type { TodoContext, TodoItem } from '../home/todoItem';

export function listDocumentsTodos(_context: TodoContext): TodoItem[] {
  return [];
}
