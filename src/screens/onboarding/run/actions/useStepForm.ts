import type { ComponentType } from 'react';
import type { IconName } from '../../../../components/Icon';
import { showToast } from '../../../../components/toast';
import type { OnboardingStepKind } from '../../../../services/generated/api';
import { useUpdateOnboardingStep } from '../../../../services/onboardingRuns';
import type { StepSheetProps } from '../stepProps';
import { useRunRoles } from '../useRunRoles';
import { AcknowledgementSheet } from './AcknowledgementSheet';
import { ProfileSheet } from './ProfileSheet';
import type { StepFormProps } from './stepActionProps';

interface StepForm {
  label: string;
  icon: IconName;
  Sheet: ComponentType<StepFormProps>;
}

/** The kinds that the new hire completes by submitting a form. */
const FORMS: Partial<Record<OnboardingStepKind, StepForm>> = {
  profile_form: { label: 'Fill in', icon: 'create-outline', Sheet: ProfileSheet },
  acknowledgement: { label: 'Read and accept', icon: 'reader-outline', Sheet: AcknowledgementSheet },
};

/** Null unless the step has a form that waits for the current user. */
export function useStepForm({ run, step, onClose }: StepSheetProps) {
  const canActAs = useRunRoles(run);
  const updateStep = useUpdateOnboardingStep(run.id, step.order);
  const form = FORMS[step.kind];
  if (!form || step.waitingFor !== 'self' || !canActAs.self) return null;

  const onSubmit: StepFormProps['onSubmit'] = async (values) => {
    await updateStep.mutateAsync({ ...values, done: true });
    showToast('Step done');
    onClose();
  };
  return { ...form, sheetProps: { run, step, onSubmit, onClose } };
}
