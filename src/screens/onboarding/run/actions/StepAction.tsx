import type { ComponentType } from 'react';
import type { OnboardingStepKind } from '../../../../services/generated/api';
import { AcknowledgementAction } from './AcknowledgementAction';
import { DocumentAction } from './DocumentAction';
import { ProfileFormAction } from './ProfileFormAction';
import type { StepActionProps } from './stepActionProps';
import { TaskAction } from './TaskAction';

const ACTIONS: Record<OnboardingStepKind, ComponentType<StepActionProps>> = {
  task: TaskAction,
  profile_form: ProfileFormAction,
  document: DocumentAction,
  acknowledgement: AcknowledgementAction,
};

/** The button that does a step's work. Renders nothing when the current user has nothing to do. */
export function StepAction(props: StepActionProps) {
  const Action = ACTIONS[props.step.kind];
  return <Action {...props} />;
}
