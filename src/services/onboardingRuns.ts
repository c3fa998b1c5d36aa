import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  addOnboardingStep,
  cancelOnboardingRun,
  countOnboardingRuns,
  getOnboardingRun,
  listNewHireReadiness,
  listOnboardingHrSteps,
  listOnboardingRuns,
  reopenOnboardingStep,
  sendOnboardingReminder,
  startOnboardingRun,
  updateOnboardingStep,
  waiveOnboardingStep,
  type ListOnboardingRunsParams,
  type OnboardingRun,
  type OnboardingStepInput,
  type OnboardingStepUpdate,
} from './generated/api';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 50;

export function useOnboardingRuns(params: ListOnboardingRunsParams) {
  return usePagedQuery(['onboardingRuns', params], (cursor) =>
    listOnboardingRuns({ ...params, cursor, limit: PAGE_SIZE }),
  );
}

export function useOnboardingCounts() {
  return useQuery({ queryKey: ['onboardingCounts'], queryFn: () => countOnboardingRuns() });
}

export function useOnboardingHrSteps() {
  return usePagedQuery(['onboardingHrSteps'], (cursor) =>
    listOnboardingHrSteps({ cursor, limit: PAGE_SIZE }),
  );
}

export function useNewHireReadiness() {
  return usePagedQuery(['newHireReadiness'], (cursor) => listNewHireReadiness({ cursor }));
}

function buildRunQuery(runId: string) {
  return queryOptions({ queryKey: ['onboardingRun', runId], queryFn: () => getOnboardingRun(runId) });
}

export function useOnboardingRun(runId: string) {
  return useQuery(buildRunQuery(runId));
}

/** Shows the returned run at once. A failure usually means that someone else changed it, so it is refetched. */
function useRunMutation<Input = void>(mutationFn: (input: Input) => Promise<OnboardingRun>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (run) => queryClient.setQueryData(buildRunQuery(run.id).queryKey, run),
    onError: () => void queryClient.invalidateQueries({ queryKey: ['onboardingRun'] }),
  });
}

export function useStartOnboardingRun(userId: string) {
  return useRunMutation((templateId: string) => startOnboardingRun({ userId, templateId }));
}

export function useCancelOnboardingRun(runId: string) {
  return useRunMutation((reason: string) => cancelOnboardingRun(runId, { reason }));
}

export function useSendOnboardingReminder(runId: string) {
  return useRunMutation(() => sendOnboardingReminder(runId));
}

export function useAddOnboardingStep(runId: string) {
  return useRunMutation((input: OnboardingStepInput) => addOnboardingStep(runId, input));
}

export function useUpdateOnboardingStep(runId: string, order: number) {
  return useRunMutation((update: OnboardingStepUpdate) => updateOnboardingStep(runId, order, update));
}

export function useWaiveOnboardingStep(runId: string, order: number) {
  return useRunMutation((reason: string) => waiveOnboardingStep(runId, order, { reason }));
}

export function useReopenOnboardingStep(runId: string, order: number) {
  return useRunMutation(() => reopenOnboardingStep(runId, order));
}
