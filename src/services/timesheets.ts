import { useMutation, useQuery } from '@tanstack/react-query';
import {
  approveTimesheets,
  listTimesheetsByUser,
  type ApprovalDay,
  type ListTimesheetsByUserParams,
  listTimesheets,
  type ListTimesheetsParams,
} from './generated/api';
import { PERSISTED_QUERY } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

/** The longest date range has 366 days, so one page always holds one user's timesheets. */
const PAGE_SIZE = 366;

export function useUserTimesheets(params: ListTimesheetsParams & { userId: string }) {
  return useQuery({
    queryKey: ['timesheets', params],
    queryFn: async () => (await listTimesheets({ ...params, limit: PAGE_SIZE })).items,
    ...PERSISTED_QUERY,
  });
}

export function useTimesheetsByUser(params: ListTimesheetsByUserParams) {
  return usePagedQuery(['timesheetsByUser', params], (cursor) => listTimesheetsByUser({ ...params, cursor }));
}

export function useApproveTimesheets() {
  return useMutation({ mutationFn: (days: ApprovalDay[]) => approveTimesheets({ days }) });
}
