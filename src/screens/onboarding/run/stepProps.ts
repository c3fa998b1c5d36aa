import type { OnboardingRun, OnboardingRunStep } from '../../../services/generated/api';

export interface StepProps {
  run: OnboardingRun;
  step: OnboardingRunStep;
}

export interface StepSheetProps extends StepProps {
  onClose: () => void;
}
