import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { IconName } from '../../components/Icon';
import type { OnboardingStepKind, OnboardingStepOwner } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { formatCount } from '../../utils/text';

export const STEP_KIND_DISPLAYS: Record<
  OnboardingStepKind,
  { label: string; detail: string; icon: IconName; tone: Tone }
> = {
  task: {
    label: 'Task',
    detail: 'Ticked off by the starter or by HR',
    icon: 'checkbox-outline',
    tone: 'sky',
  },
  profile_form: { label: 'Form', detail: 'Fills in their HR record', icon: 'person-outline', tone: 'pink' },
  document: {
    label: 'Document',
    detail: 'An upload that HR verifies',
    icon: 'id-card-outline',
    tone: 'amber',
  },
  acknowledgement: {
    label: 'Read and accept',
    detail: 'A text or PDF, signed with their name',
    icon: 'create-outline',
    tone: 'indigo',
  },
  course: {
    label: 'Course',
    detail: 'Done when they finish the course',
    icon: 'school-outline',
    tone: 'green',
  },
};

export const OWNER_LABELS: Record<OnboardingStepOwner, string> = { self: 'Starter', hr: 'HR' };

export function describeDueDayOffset(dueDayOffset: number): string {
  if (dueDayOffset === 0) return 'On the first day';
  return `${formatCount(Math.abs(dueDayOffset), 'day')} ${dueDayOffset < 0 ? 'before' : 'after'} the start`;
}

function getPeriodLabel({ dueDayOffset }: { dueDayOffset: number }): string {
  if (dueDayOffset < 0) return 'Before the first day';
  if (dueDayOffset === 0) return 'First day';
  if (dueDayOffset <= 7) return 'First week';
  return dueDayOffset <= 31 ? 'First month' : 'Later';
}

export function groupStepsByPeriod<Step extends { dueDayOffset: number }>(
  steps: Step[],
): [label: string, steps: Step[]][] {
  return Object.entries(groupBy(sortBy(steps, ['dueDayOffset']), getPeriodLabel));
}
