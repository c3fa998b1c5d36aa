import { useMutation, useQuery, type QueryClient } from '@tanstack/react-query';
import { acknowledgeShifts, getRoster, type GetRosterParams, type Roster, type Shift } from './generated/api';
import { PERSISTED_QUERY } from './queryClient';

export function useRoster(params: GetRosterParams) {
  return useQuery({ queryKey: ['roster', params], queryFn: () => getRoster(params), ...PERSISTED_QUERY });
}

export function listCachedRosterShifts(queryClient: QueryClient): Shift[] {
  return queryClient
    .getQueriesData<Roster>({ queryKey: ['roster'] })
    .flatMap(([, roster]) => roster?.shifts ?? []);
}

export function useAcknowledgeShifts() {
  return useMutation({
    mutationFn: (shifts: Shift[]) =>
      acknowledgeShifts({ shifts: shifts.map(({ id, version }) => ({ id, version })) }),
  });
}
