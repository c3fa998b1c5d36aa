import type { TodoContext, TodoItem } from '../home/todoItem';

export function listTrainingTodos(_context: TodoContext): TodoItem[] {
  return [];
}
