import type { UserContext } from '../../context.js';
import { formatDate } from '../../utils/formatDate.js';
import type { LocalDate } from '../../utils/time.js';
import { notifyUsers } from '../notifications/notifyUsers.js';

export async function notifyAboutDay(
  context: UserContext,
  { userId, date }: { userId: string; date: LocalDate },
  headline: string,
  reason: string,
): Promise<void> {
  if (userId === context.currentUser.id) return;
  await notifyUsers(context, [userId], {
    title: `${headline} for ${formatDate(date)}`,
    body: `${context.currentUser.displayName}: ${reason}`,
    subjectType: 'attendance_day',
    subjectId: userId,
    subjectDate: date,
  });
}
