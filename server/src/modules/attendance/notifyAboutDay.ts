import { intersection, without } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { listPermissionHolderIds, selectManagerIds } from '../../http/permissionHolders.js';
import { formatDate } from '../../utils/formatDate.js';
import type { LocalDate } from '../../utils/time.js';
import { notifyUsers, type NotificationContent } from '../notifications/notifyUsers.js';

interface UserDay {
  userId: string;
  date: LocalDate;
}

function buildDayNotification(
  { currentUser }: UserContext,
  { userId, date }: UserDay,
  headline: string,
  reason: string,
): NotificationContent {
  return {
    title: `${headline} for ${formatDate(date)}`,
    body: `${currentUser.displayName}: ${reason}`,
    subjectType: 'attendance_day',
    subjectId: userId,
    subjectDate: date,
  };
}

export async function notifyAboutDay(
  context: UserContext,
  day: UserDay,
  headline: string,
  reason: string,
): Promise<void> {
  if (day.userId === context.currentUser.id) return;
  await notifyUsers(context, [day.userId], buildDayNotification(context, day, headline, reason));
}

/** Notifies the current user's managers, or else whoever else may decide the request. */
export async function notifyAboutRequest(
  context: UserContext,
  date: LocalDate,
  reason: string,
): Promise<void> {
  const { id: userId } = context.currentUser;
  const reviewerIds = without(
    await listPermissionHolderIds(context, 'attendance.correct', context.currentUser),
    userId,
  );
  const managers = await selectManagerIds(context, userId);
  const managerIds = intersection(
    reviewerIds,
    managers.map(({ id }) => id),
  );
  const content = buildDayNotification(context, { userId, date }, 'Correction requested', reason);
  await notifyUsers(context, managerIds.length > 0 ? managerIds : reviewerIds, content);
}
