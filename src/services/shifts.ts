import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorResponse } from './apiErrors';
import {
  createShifts,
  getShiftDetail,
  publishShifts,
  removeShift,
  updateShift,
  type Shift,
  type ShiftInput,
  type ShiftOverlapResponse,
  type ShiftUpdate,
  type ShiftVersion,
} from './generated/api';

/** A refusal can mean that another manager changed the schedule, so it refetches too. */
function useShiftMutation<Input, Result>(mutationFn: (input: Input) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError(error) {
      if (getErrorResponse(error)) void queryClient.invalidateQueries();
    },
  });
}

export function getConflictingShift(error: unknown): Shift | undefined {
  const response: ShiftOverlapResponse | null = getErrorResponse(error);
  return response?.conflictingShift;
}

/** Not persisted, because a manager's warnings derive from HR data. */
export function useShiftDetail(id: string) {
  return useQuery({ queryKey: ['shifts', id], queryFn: () => getShiftDetail(id) });
}

export function useCreateShifts() {
  return useShiftMutation((shifts: ShiftInput[]) => createShifts({ shifts }));
}

export function useUpdateShift() {
  return useShiftMutation(({ id, ...update }: ShiftUpdate & { id: string }) => updateShift(id, update));
}

export function useRemoveShift() {
  return useShiftMutation(({ id, version }: ShiftVersion) => removeShift(id, { version }));
}

export function usePublishShifts() {
  return useShiftMutation((shiftIds: string[]) => publishShifts({ shiftIds }));
}
