import type { OnboardingStepUpdate } from '../../../../services/generated/api';
import type { StepProps } from '../stepProps';

export interface StepActionProps extends StepProps {
  /** Called once the user has done their part of the step. */
  onDone?: () => void;
}

export interface StepFormProps extends StepProps {
  /** Completes the step, and closes the form. */
  onSubmit: (values: Omit<OnboardingStepUpdate, 'done'>) => Promise<void>;
  onClose: () => void;
}
