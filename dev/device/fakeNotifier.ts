import { createStore } from 'zustand/vanilla';
import type { LocalNotification, Notifier, ScheduledNotification } from '../../src/device/Notifier';

interface FakeNotifierState {
  isDenied: boolean;
  presented: LocalNotification[];
  scheduled: ScheduledNotification[];
  /** Kept until a listener receives it, like the tap that launches the app. */
  pendingTap: LocalNotification | null;
}

export const fakeNotifierStore = createStore<FakeNotifierState>(() => ({
  isDenied: false,
  presented: [],
  scheduled: [],
  pendingTap: null,
}));

function listOtherPresented({ id }: LocalNotification): LocalNotification[] {
  return fakeNotifierStore.getState().presented.filter((other) => other.id !== id);
}

export function tapFakeNotification(notification: LocalNotification): void {
  fakeNotifierStore.setState({ pendingTap: notification, presented: listOtherPresented(notification) });
}

const hasPermission = async () => !fakeNotifierStore.getState().isDenied;

export const fakeNotifier: Notifier = {
  hasPermission,
  requestPermission: hasPermission,
  presentNotification: async (notification) =>
    fakeNotifierStore.setState({ presented: [...listOtherPresented(notification), notification] }),
  replaceScheduledNotifications: async (scheduled) => fakeNotifierStore.setState({ scheduled }),
  dismissPresentedNotifications: async () => fakeNotifierStore.setState({ presented: [] }),
  subscribeToTaps(listener) {
    const deliverTap = ({ pendingTap }: FakeNotifierState) => {
      if (!pendingTap) return;
      fakeNotifierStore.setState({ pendingTap: null });
      listener(pendingTap.data);
    };
    deliverTap(fakeNotifierStore.getState());
    return fakeNotifierStore.subscribe(deliverTap);
  },
};
