import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import {
  countPeople,
  exportPeople,
  getTerminationEffects,
  hireEmployee,
  listPeople,
  rehireEmployee,
  reinstateEmployment,
  terminateEmployment,
  type CountPeopleParams,
  type ExportPeopleParams,
  type HireInput,
  type ListPeopleParams,
  type RehireInput,
  type TerminationInput,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 50;

export function usePeople(params: ListPeopleParams) {
  return usePagedQuery(['people', params], (cursor) => listPeople({ ...params, cursor, limit: PAGE_SIZE }));
}

export function usePeopleCounts(params: CountPeopleParams) {
  return useQuery({
    queryKey: ['peopleCounts', params],
    queryFn: () => countPeople(params),
    placeholderData: keepPreviousData,
  });
}

export function useExportPeople() {
  return useMutation({ mutationFn: (params: ExportPeopleParams) => exportPeople(params) });
}

export function useHireEmployee() {
  return useMutation({ mutationFn: (input: HireInput) => hireEmployee(input) });
}

/** Never cached, because a confirmation depends on it. */
export function useTerminationEffects(userId: string, lastWorkingDate: string | undefined) {
  return useQuery({
    queryKey: ['terminationEffects', userId, lastWorkingDate],
    queryFn: () => getTerminationEffects(userId, { lastWorkingDate }),
    gcTime: 0,
  });
}

export function useTerminateEmployment(userId: string) {
  return useMutation({ mutationFn: (input: TerminationInput) => terminateEmployment(userId, input) });
}

export function useReinstateEmployment(userId: string) {
  return useMutation({ mutationFn: () => reinstateEmployment(userId) });
}

export function useRehireEmployee(userId: string) {
  return useMutation({ mutationFn: (input: RehireInput) => rehireEmployee(userId, input) });
}
