import { CommonActions } from '@react-navigation/native';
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
  const navigate = (name: string, params?: object) =>
    navigation.dispatch(CommonActions.navigate(name, params));
  const id = subjectId ?? '';
  const date = subjectDate ?? '';
  switch (subjectType) {
    case 'employee_documents':
      return navigate('Documents', { userId: id });
    case 'onboarding_run':
      return navigate('OnboardingRun', { runId: id });
    case 'onboarding_overview':
      return navigate('Onboarding');
    case 'shift':
      return navigate('Shift', { shiftId: id });
    case 'roster':
      return navigate('Roster', { date });
    case 'attendance_day':
      return navigate('AttendanceDay', { userId: id, date });
    case 'ticket':
      return navigate('Ticket', { ticketId: id });
    case 'course':
      return navigate('Course', { courseId: id });
  }
}
