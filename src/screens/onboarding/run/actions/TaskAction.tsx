import { Button } from '../../../../components/Button';
import { showToast } from '../../../../components/toast';
import { useUpdateOnboardingStep } from '../../../../services/onboardingRuns';
import { useAction } from '../../../common/useAction';
import { useRunRoles } from '../useRunRoles';
import type { StepActionProps } from './stepActionProps';

export function TaskAction({ run, step, onDone }: StepActionProps) {
  const canActAs = useRunRoles(run);
  const updateStep = useUpdateOnboardingStep(run.id, step.order);
  const action = useAction(async () => {
    await updateStep.mutateAsync({ done: !step.done });
    showToast(step.done ? 'Step reopened' : 'Step done');
    onDone?.();
  });

  if (run.status !== 'open' || !canActAs[step.owner]) return null;
  if (!step.done) return <Button label="Mark as done" icon="checkmark" {...action} />;
  // HR has ReopenStepButton instead.
  return (
    step.status === 'done' &&
    !run.canManage && <Button label="Mark as not done" variant="secondary" {...action} />
  );
}
