import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
  approveCorrectionRequest,
  createCorrection,
  decideExceptions,
  declineCorrectionRequest,
  getAttendanceDay,
  getMonitor,
  listMonitorTeams,
  listOpenExceptions,
  listPendingCorrectionRequests,
  previewCorrection,
  type CorrectionInput,
  type CorrectionPreviewInput,
  type DecisionInput,
  type GetMonitorParams,
  type MonitorPage,
} from './generated/api';
import { PERSISTED_QUERY } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

const MONITOR_REFRESH_INTERVAL_MS = 7000;

export function useMonitor(params: GetMonitorParams, isPolling: boolean) {
  const options = {
    queryKey: ['monitor', params],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      getMonitor({ ...params, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page: MonitorPage) => page.nextCursor,
    placeholderData: keepPreviousData,
  };
  const rowsQuery = useInfiniteQuery({
    ...options,
    refetchInterval: isPolling && MONITOR_REFRESH_INTERVAL_MS,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  const { data: summary } = useInfiniteQuery({ ...options, select: ({ pages }) => pages[0] });
  return { rowsQuery, summary };
}

export function useMonitorTeams() {
  return useQuery({ queryKey: ['monitorTeams'], queryFn: async () => (await listMonitorTeams()).items });
}

export function useAttendanceDay(userId: string, date: string) {
  return useQuery({
    queryKey: ['attendanceDay', userId, date],
    queryFn: () => getAttendanceDay(userId, date),
    ...PERSISTED_QUERY,
  });
}

export function useCorrectionPreview(input: CorrectionPreviewInput) {
  return useQuery({
    queryKey: ['correctionPreview', input],
    queryFn: () => previewCorrection(input),
    gcTime: 0,
  });
}

export function useCreateCorrection() {
  return useMutation({ mutationFn: (input: CorrectionInput) => createCorrection(input) });
}

export function useOpenExceptions() {
  return usePagedQuery(['openExceptions'], (cursor) => listOpenExceptions({ cursor }));
}

export function useDecideExceptions() {
  return useMutation({ mutationFn: (decisions: DecisionInput[]) => decideExceptions({ decisions }) });
}

export function usePendingCorrectionRequests() {
  return usePagedQuery(['pendingCorrectionRequests'], (cursor) => listPendingCorrectionRequests({ cursor }));
}

export function useApproveCorrectionRequest(id: string) {
  return useMutation({ mutationFn: () => approveCorrectionRequest(id) });
}

export function useDeclineCorrectionRequest(id: string) {
  return useMutation({ mutationFn: (reason: string) => declineCorrectionRequest(id, { reason }) });
}
