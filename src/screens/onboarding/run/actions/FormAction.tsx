import type { ComponentType } from 'react';
import { Button } from '../../../../components/Button';
import type { IconName } from '../../../../components/Icon';
import { showToast } from '../../../../components/toast';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useUpdateOnboardingStep } from '../../../../services/onboardingRuns';
import { useRunRoles } from '../useRunRoles';
import type { StepActionProps, StepFormProps } from './stepActionProps';

interface FormActionProps extends StepActionProps {
  label: string;
  icon: IconName;
  Form: ComponentType<StepFormProps>;
}

/** For the kinds that the new hire completes by submitting a form. */
export function FormAction({ run, step, onDone, Form, ...buttonProps }: FormActionProps) {
  const canActAs = useRunRoles(run);
  const sheet = useDisclosure();
  const updateStep = useUpdateOnboardingStep(run.id, step.order);
  if (step.waitingFor !== 'self' || !canActAs.self) return null;

  const completeStep: StepFormProps['onSubmit'] = async (values) => {
    await updateStep.mutateAsync({ ...values, done: true });
    showToast('Step done');
    sheet.close();
    onDone?.();
  };
  return (
    <>
      <Button {...buttonProps} onPress={sheet.open} />
      {sheet.isOpen && <Form run={run} step={step} onSubmit={completeStep} onClose={sheet.close} />}
    </>
  );
}
