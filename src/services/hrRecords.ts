import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  deleteEmploymentTerm,
  getHrRecord,
  listRecordHistory,
  listTeamContacts,
  updateHrRecord,
  type HrRecord,
  type HrRecordInput,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

function buildRecordQuery(userId: string) {
  return queryOptions({ queryKey: ['hrRecord', userId], queryFn: () => getHrRecord(userId) });
}

export function useHrRecord(userId: string) {
  return useQuery(buildRecordQuery(userId));
}

export function useReloadHrRecord(userId: string) {
  const queryClient = useQueryClient();
  return () => queryClient.fetchQuery({ ...buildRecordQuery(userId), staleTime: 0 });
}

/** Caches the returned record, so that an edit made straight afterwards has the new version. */
function useRecordMutation<Input>(mutationFn: (input: Input) => Promise<HrRecord>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (record) => queryClient.setQueryData(buildRecordQuery(record.userId).queryKey, record),
  });
}

export function useUpdateHrRecord(userId: string) {
  return useRecordMutation((input: HrRecordInput) => updateHrRecord(userId, input));
}

export function useDeleteEmploymentTerm(userId: string) {
  return useRecordMutation((effectiveFrom: string) => deleteEmploymentTerm(userId, effectiveFrom));
}

export function useRecordHistory(userId: string) {
  return usePagedQuery(['recordHistory', userId], (cursor) => listRecordHistory(userId, { cursor }));
}

export function useTeamContacts(search: string) {
  return usePagedQuery(['teamContacts', search], (cursor) => listTeamContacts({ search, cursor }));
}
