import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/sheet/confirmAction';
import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { waiveOnboardingStepBody } from '../../../services/generated/bodySchemas';
import { useReopenOnboardingStep, useWaiveOnboardingStep } from '../../../services/onboardingRuns';
import { getFirstName } from '../../../utils/text';
import { TextPromptSheet } from '../../common/TextPromptSheet';
import { useAction } from '../../common/useAction';
import type { StepSheetProps } from './stepProps';

export function WaiveStepButton({ run, step, onClose }: StepSheetProps) {
  const sheet = useDisclosure();
  const waiveStep = useWaiveOnboardingStep(run.id, step.order);
  const submitWaiver = async (reason: string) => {
    await waiveStep.mutateAsync(reason);
    showToast('Step waived');
    onClose();
  };
  return (
    <>
      <Button label="Waive this step" variant="plain" onPress={sheet.open} />
      {sheet.isOpen && (
        <TextPromptSheet
          title="Waive this step?"
          subtitle={step.title}
          label="Reason"
          hint="The step then counts as done. Only HR sees the reason."
          submitLabel="Waive step"
          schema={waiveOnboardingStepBody.shape.reason}
          isMultiline
          onSubmit={submitWaiver}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function ReopenStepButton({ run, step, onClose }: StepSheetProps) {
  const reopenStep = useReopenOnboardingStep(run.id, step.order);
  const action = useAction(async () => {
    const message = `“${step.title}” goes back on ${getFirstName(run.displayName)}’s checklist and has to be done again.`;
    if (!(await confirmAction({ title: 'Reopen this step?', message, confirmLabel: 'Reopen' }))) return;
    await reopenStep.mutateAsync();
    showToast('Step reopened');
    onClose();
  });
  return <Button label="Reopen this step" icon="refresh" variant="plain" {...action} />;
}
