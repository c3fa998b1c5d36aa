import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativeNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const DATA = { subjectId: 'shift-1' };
const RESPONSE = { notification: { request: { content: { data: DATA } } } };
const buildNotification = (id) => ({ id, title: 'Title', body: 'Body', data: DATA, triggerAtMs: 1000 });
let requests;

beforeEach(() => {
  jest.resetAllMocks();
  requests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => requests.push(request));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => (requests = []));
});

it('shows a banner in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('creates the Android channel before requesting permission', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Platform.OS === 'ios' || Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await nativeNotifier.requestPermission()).toBe(true);
});

it('presents a notification without a date trigger', async () => {
  await nativeNotifier.presentNotification(buildNotification('a'));
  expect(requests[0].trigger).toEqual({ channelId: 'shifts' });
});

it('keeps only the later of two concurrent replacements', async () => {
  await Promise.all([
    nativeNotifier.replaceScheduledNotifications(['a', 'b'].map(buildNotification)),
    nativeNotifier.replaceScheduledNotifications([buildNotification('c')]),
  ]);
  expect(requests).toMatchObject([{ identifier: 'c', trigger: { type: 'date', date: 1000 } }]);
});

it('reports the data of a tapped notification', () => {
  const listener = jest.fn();
  nativeNotifier.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);
  expect(listener).toHaveBeenCalledWith(DATA);
});

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  nativeNotifier.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith(DATA);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
