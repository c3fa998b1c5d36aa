import { IconBox } from '../../components/IconBox';
import type { OnboardingStepKind } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { STEP_KIND_DISPLAYS } from './stepDisplay';

export function StepIcon({ kind, tone }: { kind: OnboardingStepKind; tone?: Tone }) {
  const display = STEP_KIND_DISPLAYS[kind];
  return <IconBox icon={display.icon} tone={tone ?? display.tone} />;
}
