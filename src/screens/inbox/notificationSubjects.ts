import type { IconName } from '../../components/Icon';
import type { Notification, NotificationSubjectType } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import type { AppNavigation } from '../routes';

export type NotificationSubject = Pick<Notification, 'subjectType' | 'subjectId' | 'subjectDate'>;

export const SUBJECT_ICONS: Record<NotificationSubjectType, { icon: IconName; tone: Tone }> = {
  employee_documents: { icon: 'document-text-outline', tone: 'pink' },
  onboarding_run: { icon: 'rocket-outline', tone: 'indigo' },
  onboarding_overview: { icon: 'rocket-outline', tone: 'indigo' },
  shift: { icon: 'calendar-outline', tone: 'green' },
  roster: { icon: 'calendar-outline', tone: 'green' },
  attendance_day: { icon: 'stopwatch-outline', tone: 'indigo' },
  ticket: { icon: 'construct-outline', tone: 'amber' },
  course: { icon: 'school-outline', tone: 'sky' },
};

export function openNotificationSubject(
  navigation: AppNavigation,
  { subjectType, subjectId, subjectDate }: NotificationSubject,
): void {
  const id = subjectId ?? '';
  const date = subjectDate ?? '';
  switch (subjectType) {
    case 'employee_documents':
      return navigation.navigate('Documents', { userId: id });
    case 'onboarding_run':
      return navigation.navigate('OnboardingRun', { runId: id });
    case 'onboarding_overview':
      return navigation.navigate('Onboarding');
    case 'shift':
      return navigation.navigate('Shift', { shiftId: id });
    case 'roster':
      return navigation.navigate('Roster', { date });
    case 'attendance_day':
      return navigation.navigate('AttendanceDay', { userId: id, date });
    case 'ticket':
      return navigation.navigate('Ticket', { ticketId: id });
    case 'course':
      return navigation.navigate('Course', { courseId: id });
  }
}
