import { useQuery } from '@tanstack/react-query';
import { getDashboard } from './generated/api';
import { PERSISTED_QUERY } from './queryClient';

export function useDashboard() {
  return useQuery({ queryKey: ['dashboard'], queryFn: () => getDashboard(), ...PERSISTED_QUERY });
}
