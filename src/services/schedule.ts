import { useMutation, useQuery } from '@tanstack/react-query';
import {
  copyPreviousWeek,
  getSchedule,
  getScheduleOptions,
  listShiftAssignees,
  type GetScheduleParams,
  type WeekCopyInput,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

export function useSchedule(params: GetScheduleParams) {
  return useQuery({ queryKey: ['schedule', params], queryFn: () => getSchedule(params) });
}

export function useScheduleOptions() {
  return useQuery({ queryKey: ['scheduleOptions'], queryFn: () => getScheduleOptions() });
}

export function useShiftAssignees(search: string) {
  return usePagedQuery(['shiftAssignees', search], (cursor) => listShiftAssignees({ search, cursor }));
}

export function useCopyPreviousWeek() {
  return useMutation({ mutationFn: (input: WeekCopyInput) => copyPreviousWeek(input) });
}
