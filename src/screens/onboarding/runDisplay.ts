import type { PillProps } from '../../components/Pill';
import type { OnboardingRunSummary } from '../../services/generated/api';

export function buildReadinessPill(isReady: boolean): PillProps {
  return isReady ? { label: 'Ready', tone: 'green' } : { label: 'Not ready', tone: 'amber' };
}

/** The most urgent comes first. */
export function listRunPills({
  status,
  overdueCount,
  isReady,
}: OnboardingRunSummary): [PillProps, ...PillProps[]] {
  if (status === 'completed') return [{ label: 'Completed', tone: 'green' }];
  if (status === 'cancelled') return [{ label: 'Cancelled', tone: 'neutral' }];
  const readinessPill = buildReadinessPill(isReady);
  return overdueCount > 0
    ? [{ label: `${overdueCount} overdue`, tone: 'red' }, readinessPill]
    : [readinessPill];
}

export function formatProgress({ doneCount, stepStates }: OnboardingRunSummary): string {
  return `${doneCount} of ${stepStates.length}`;
}
