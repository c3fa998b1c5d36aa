import { useInfiniteQuery, useMutation, useQuery, type QueryKey } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { MINUTE_MS } from '../utils/duration';
import {
  getLockChecklist,
  getReport,
  listReportEmployees,
  listReportTeams,
  lockPeriod,
  unlockPeriod,
  exportReport,
  exportReportCsv,
  type ExportReportParams,
  type GetLockChecklistParams,
  type GetReportParams,
  type LockInput,
  type ReportFigures,
  type ReportPage,
  type ReportRow,
  type UnlockInput,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

/** A large organization's export is several megabytes. */
const EXPORT_OPTIONS = { timeout: 2 * MINUTE_MS };

export type ReportSort = Pick<GetReportParams, 'sortBy' | 'order'>;

export type ReportTableItem =
  { kind: 'header' } | { kind: 'row'; row: ReportRow } | { kind: 'total'; totals: ReportFigures };

/** The total follows the rows once the last page has loaded. */
function listTableItems(pages: ReportPage[]): ReportTableItem[] {
  const rows = pages.flatMap((page) => page.items).map((row) => ({ kind: 'row' as const, row }));
  const totals = pages[0]?.overview?.totals;
  if (rows.length === 0 || !totals) return [];
  const items: ReportTableItem[] = [{ kind: 'header' }, ...rows];
  return pages.at(-1)?.nextCursor ? items : [...items, { kind: 'total', totals }];
}

export function useReport(params: ExportReportParams, sort: ReportSort) {
  const options = {
    queryKey: ['report', params, sort],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      getReport({ ...params, ...sort, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page: ReportPage) => page.nextCursor,
    // Rows stay while they are sorted again, but never appear under another period or filter.
    placeholderData: <Data>(previousData: Data, previousQuery?: { queryKey: QueryKey }) =>
      isEqual(previousQuery?.queryKey[1], params) ? previousData : undefined,
  };
  const tableQuery = useInfiniteQuery({ ...options, select: ({ pages }) => listTableItems(pages) });
  const { data: overview } = useInfiniteQuery({ ...options, select: ({ pages }) => pages[0]?.overview });
  return { tableQuery, overview };
}

export function useReportTeams() {
  return useQuery({ queryKey: ['reportTeams'], queryFn: async () => (await listReportTeams()).items });
}

export function useReportEmployees(search: string) {
  return usePagedQuery(['reportEmployees', search], (cursor) => listReportEmployees({ search, cursor }));
}

export function useExportReport() {
  return useMutation({ mutationFn: (params: ExportReportParams) => exportReport(params, EXPORT_OPTIONS) });
}

export function useExportReportCsv() {
  return useMutation({ mutationFn: (params: ExportReportParams) => exportReportCsv(params, EXPORT_OPTIONS) });
}

export function useLockChecklist(params: GetLockChecklistParams) {
  return useQuery({
    queryKey: ['lockChecklist', params],
    queryFn: () => getLockChecklist(params),
    staleTime: 0,
  });
}

export function useLockPeriod() {
  return useMutation({
    mutationFn: (input: LockInput) => lockPeriod(input),
    // A refusal means that the checklist on screen is out of date.
    onError: (_error, _input, _result, { client }) =>
      void client.invalidateQueries({ queryKey: ['lockChecklist'] }),
  });
}

export function useUnlockPeriod() {
  return useMutation({ mutationFn: (input: UnlockInput) => unlockPeriod(input) });
}
