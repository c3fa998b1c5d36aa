import { useMutation, useQuery } from '@tanstack/react-query';
import { createSite, deleteSite, listSites, updateSite, type SiteInput } from './generated/api';
import { PERSISTED_QUERY } from './queryClient';

export function useSites() {
  return useQuery({
    queryKey: ['sites'],
    queryFn: async () => (await listSites()).items,
    ...PERSISTED_QUERY,
  });
}

export function useSaveSite(id: string | undefined) {
  return useMutation({ mutationFn: (input: SiteInput) => (id ? updateSite(id, input) : createSite(input)) });
}

export function useDeleteSite() {
  return useMutation({ mutationFn: (id: string) => deleteSite(id) });
}
