import { useMutation } from '@tanstack/react-query';
import { listNotifications, markNotificationsRead, type NotificationReadInput } from './generated/api';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery(['notifications'], (cursor) => listNotifications({ cursor }));
}

export function useMarkNotificationsRead() {
  return useMutation({ mutationFn: (input: NotificationReadInput) => markNotificationsRead(input) });
}
