import type { ComponentType } from 'react';
import type { OnboardingStepKind } from '../../../../services/generated/api';
import { CourseAction } from './CourseAction';
import { DocumentAction } from './DocumentAction';
import { FormAction } from './FormAction';
import type { StepActionProps } from './stepActionProps';
import { TaskAction } from './TaskAction';

const ACTIONS: Record<OnboardingStepKind, ComponentType<StepActionProps>> = {
  task: TaskAction,
  profile_form: FormAction,
  document: DocumentAction,
  acknowledgement: FormAction,
  course: CourseAction,
};

/** The button that does a step's work. Renders nothing when the current user has nothing to do. */
export function StepAction(props: StepActionProps) {
  const Action = ACTIONS[props.step.kind];
  return <Action {...props} />;
}
