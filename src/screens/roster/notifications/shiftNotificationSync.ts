import { sortBy } from 'es-toolkit/array/sortBy';
import type { AuthController } from '../../../auth/AuthController';
import type { Notifier } from '../../../device/Notifier';
import { deriveOpenSession } from '../../../offline/clockState';
import { readCache, writeCache } from '../../../services/cacheStorage';
import { getDashboard, type Notification } from '../../../services/generated/api';
import { buildShiftReminders } from './buildShiftReminders';
import { useReminderPreference } from './reminderPreference';

const CACHE_NAME = 'lastShiftNotificationId';

/** Schedules the signed-in user's reminders, and cancels all others. */
export async function syncShiftReminders(auth: AuthController, notifier: Notifier): Promise<void> {
  const isEnabled = (await notifier.hasPermission()) && useReminderPreference.getState().isEnabled;
  const { session } = auth.store.getState();
  const snapshot = session?.timeClock.store.getState().snapshot;
  if (!isEnabled || !session || !snapshot) return notifier.replaceScheduledNotifications([]);
  const openSession = deriveOpenSession(snapshot, auth.queue.listEvents(session.userId));
  return notifier.replaceScheduledNotifications(buildShiftReminders(snapshot, openSession, Date.now()));
}

/** Returns each notification once, oldest first. Those from before sign-in are left to Home and the inbox. */
export async function takeNewNotifications(notifications: Notification[]): Promise<Notification[]> {
  const lastId = await readCache<number>(CACHE_NAME);
  await writeCache(CACHE_NAME, Math.max(lastId ?? 0, ...notifications.map(({ id }) => id)));
  return sortBy(notifications, ['id']).filter(({ id }) => lastId !== null && id > lastId);
}

export async function presentUnreadNotifications(
  notifier: Notifier,
  notifications: Notification[],
): Promise<void> {
  if (!(await notifier.hasPermission())) return;
  for (const { id, title, body, readAt, subjectType, subjectId, subjectDate } of notifications) {
    if (readAt === null)
      await notifier.presentNotification({
        id: `inbox-${id}`,
        title,
        body,
        data: { subjectType, subjectId, subjectDate },
      });
  }
}

/** For the background task, after it has refreshed the clock snapshot. */
export async function syncShiftNotifications(auth: AuthController, notifier: Notifier): Promise<void> {
  await useReminderPreference.persist.rehydrate();
  await syncShiftReminders(auth, notifier);
  if (!auth.store.getState().session) return;
  const { schedule } = await getDashboard();
  await presentUnreadNotifications(notifier, await takeNewNotifications(schedule?.notifications ?? []));
}
