import { pick, sortBy } from 'es-toolkit';
import type { LocalDate } from '../../../utils/time.js';
import type { RunRow, StepSummary } from './runQueries.js';

export function summarizeRun({ run, displayName, jobTitle }: RunRow, steps: StepSummary[], today: LocalDate) {
  const openSteps = steps.filter((step) => step.waitingFor !== null);
  const [nextStep] = sortBy(openSteps, ['dueDate', 'order']);
  return {
    ...run,
    displayName,
    jobTitle,
    doneCount: steps.filter((step) => step.doneAt !== null).length,
    overdueCount: openSteps.filter((step) => step.dueDate < today).length,
    isReady: !steps.some((step) => step.isBlocking),
    nextStep: nextStep ? pick(nextStep, ['title', 'waitingFor']) : null,
    stepStates: sortBy(steps, ['order']).map(({ order, doneAt }) => ({
      order,
      done: doneAt !== null,
      doneAt,
    })),
  };
}
