import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useAuth, useUserSession } from '../../../auth/AuthContext';
import { useDevice } from '../../../device/DeviceContext';
import { useDashboard } from '../../../services/dashboard';
import { MINUTE_MS } from '../../../utils/duration';
import { openNotificationSubject } from '../../inbox/notificationSubjects';
import { useAppNavigation } from '../../routes';
import { useReminderPreference } from './reminderPreference';
import {
  presentUnreadNotifications,
  syncShiftReminders,
  takeNewNotifications,
} from './shiftNotificationSync';

const POLL_INTERVAL_MS = 2 * MINUTE_MS;

const subjectSchema = z.object({
  subjectType: z.enum(['shift', 'roster']),
  subjectId: z.string().nullable().default(null),
  subjectDate: z.string().nullable().default(null),
});

function useShiftReminders(): void {
  const auth = useAuth();
  const { notifier } = useDevice();
  const { timeClock } = useUserSession();
  const hasShifts = useStore(timeClock.store, ({ snapshot }) => Boolean(snapshot?.shifts.length));

  useEffect(() => {
    const syncReminders = () => void syncShiftReminders(auth, notifier);
    syncReminders();
    const subscriptions = [timeClock.store, auth.queue.store, useReminderPreference].map((store) =>
      store.subscribe(syncReminders),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [auth, notifier, timeClock]);

  // The system's prompt waits until there is a shift to be notified about.
  useEffect(() => {
    if (hasShifts) void notifier.requestPermission().then(() => syncShiftReminders(auth, notifier));
  }, [auth, notifier, hasShifts]);
}

function useRosterChangeNotifications(): void {
  const { queryClient } = useAuth();
  const { notifier } = useDevice();
  const { sync } = useUserSession();
  const { data, refetch } = useDashboard();
  const notifications = data?.schedule?.notifications;

  useEffect(() => {
    const timer = setInterval(() => AppState.currentState === 'active' && void refetch(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refetch]);

  useEffect(() => {
    if (!notifications) return;
    void takeNewNotifications(notifications).then(async (newNotifications) => {
      if (newNotifications.length === 0) return;
      void sync.requestSync();
      void queryClient.invalidateQueries();
      await presentUnreadNotifications(notifier, newNotifications);
    });
  }, [notifications, notifier, queryClient, sync]);
}

function useNotificationTaps(): void {
  const { notifier } = useDevice();
  const navigation = useAppNavigation();
  const handleTap = useEffectEvent((data: unknown) => {
    const { data: subject } = subjectSchema.safeParse(data);
    if (subject) openNotificationSubject(navigation, subject);
  });
  useEffect(() => notifier.subscribeToTaps((data) => handleTap(data)), [notifier]);
}

/** Render it after the navigator, which must be mounted before a launching tap is handled. */
export function ShiftNotificationEffects() {
  useShiftReminders();
  useRosterChangeNotifications();
  useNotificationTaps();
  return null;
}
