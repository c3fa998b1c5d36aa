import type { IconName } from '../../../components/Icon';
import type { OnboardingEvent, OnboardingEventType } from '../../../services/generated/api';
import type { Tone } from '../../../theme/colors';

export const RUN_EVENT_DISPLAYS: Record<OnboardingEventType, { label: string; icon: IconName; tone: Tone }> =
  {
    started: { label: 'Onboarding started', icon: 'rocket-outline', tone: 'indigo' },
    step_added: { label: 'Step added', icon: 'add', tone: 'indigo' },
    step_submitted: { label: 'Sent for review', icon: 'cloud-upload-outline', tone: 'sky' },
    step_rejected: { label: 'Returned', icon: 'arrow-undo-outline', tone: 'red' },
    step_completed: { label: 'Done', icon: 'checkmark', tone: 'green' },
    step_waived: { label: 'Waived', icon: 'remove-circle-outline', tone: 'neutral' },
    step_reopened: { label: 'Reopened', icon: 'refresh', tone: 'amber' },
    reminder_sent: { label: 'Reminder sent', icon: 'notifications-outline', tone: 'amber' },
    completed: { label: 'Onboarding completed', icon: 'checkmark-done', tone: 'green' },
    reopened: { label: 'Onboarding reopened', icon: 'refresh', tone: 'amber' },
    cancelled: { label: 'Onboarding cancelled', icon: 'close-circle-outline', tone: 'red' },
  };

export function describeRunEvent({ type, stepTitle }: OnboardingEvent): string {
  const { label } = RUN_EVENT_DISPLAYS[type];
  return stepTitle ? `${label}: ${stepTitle}` : label;
}
