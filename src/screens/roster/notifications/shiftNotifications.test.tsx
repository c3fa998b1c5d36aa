import { act, waitFor } from '@testing-library/react-native';
import { fakeDeviceStore } from '../../../../dev/device/fakeDeviceStore';
import { fakeNotifier, fakeNotifierStore, tapFakeNotification } from '../../../../dev/device/fakeNotifier';
import { buildDashboard } from '../../../../dev/fake-api/fixtures';
import { buildClockShift, buildShiftDetail } from '../../../../dev/fake-api/shiftFixtures';
import {
  expectText,
  pressButton,
  pressByRole,
  renderApp,
  renderSignedInApp,
  setDeviceState,
} from '../../../../test/renderApp';
import { startTestPhone } from '../../../../test/testPhone';
import { DAY_MS } from '../../../utils/duration';
import { useReminderPreference } from './reminderPreference';
import { syncShiftNotifications } from './shiftNotificationSync';

const SHIFT = { ...buildClockShift(Date.now() + DAY_MS), note: 'Bring the keys' };
const SUBJECT = { subjectType: 'shift', subjectId: SHIFT.id, subjectDate: null };
const NOTIFICATION = { id: 7, title: 'Your shift changed', body: 'New times', readAt: null, ...SUBJECT };
let phone;

function setNotifications(notifications) {
  const ownChanges = { shiftCount: 1, userCount: 1, firstStart: SHIFT.start };
  phone.api.setResponse(
    'GET /dashboard',
    buildDashboard({ schedule: { ownChanges, teamChanges: null, drafts: null, notifications } }),
  );
}

function expectNotifierState(expectedState) {
  return waitFor(() => expect(fakeNotifierStore.getState()).toMatchObject(expectedState));
}

beforeEach(async () => {
  fakeNotifierStore.setState(fakeNotifierStore.getInitialState());
  useReminderPreference.setState({ isEnabled: true });
  phone = await startTestPhone();
  phone.api.state.snapshot.shifts = [SHIFT];
  phone.api.setResponse(`GET /shifts/${SHIFT.id}`, buildShiftDetail(SHIFT));
  setNotifications([]);
});

describe('in the foreground', () => {
  beforeEach(async () => {
    await renderSignedInApp(phone);
    await expectText('Check your roster changes');
    await expectNotifierState({ scheduled: [{ data: SUBJECT }] });
  });

  it('presents a new notification', async () => {
    setNotifications([NOTIFICATION]);
    await phone.auth.queryClient.invalidateQueries();
    await expectNotifierState({ presented: [{ title: 'Your shift changed', data: SUBJECT }] });
  });

  it('cancels the reminder of a cancelled shift', async () => {
    phone.api.state.snapshot.shifts = [];
    setNotifications([NOTIFICATION]);
    await phone.auth.queryClient.invalidateQueries();
    await expectNotifierState({ scheduled: [] });
  });

  it('schedules the check-out reminder after an offline check-in', async () => {
    phone.api.state.snapshot.shifts = [buildClockShift(Date.now())];
    await phone.session.sync.requestSync();
    setDeviceState({ isOffline: true });
    await phone.recordEvent('check_in');
    await expectNotifierState({ scheduled: [{ title: 'You are still checked in' }] });
  });

  it('cancels reminders when they are switched off', async () => {
    await pressByRole('tab', 'Profile');
    await pressByRole('switch', 'Shift reminders');
    await expectNotifierState({ scheduled: [] });
  });

  it('cancels reminders at sign-out', async () => {
    await phone.auth.signOut();
    await expectNotifierState({ scheduled: [] });
  });

  it('opens the shift of a tapped reminder', async () => {
    act(() => tapFakeNotification(fakeNotifierStore.getState().scheduled[0]));
    await expectText('Bring the keys');
  });
});

it('opens the shift of the notification that launched the app', async () => {
  tapFakeNotification({ id: 'inbox-7', data: SUBJECT });
  await phone.signIn();
  renderApp(phone);
  await expectText('Bring the keys');
});

it("links to the phone's settings when notifications are denied", async () => {
  fakeNotifierStore.setState({ isDenied: true });
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Profile');
  await pressButton('Allow');
  await waitFor(() => expect(fakeDeviceStore.getState().openedSettings).toBe('app'));
});

describe('in the background', () => {
  const runBackgroundSync = () => syncShiftNotifications(phone.auth, fakeNotifier);

  beforeEach(async () => {
    setNotifications([{ ...NOTIFICATION, id: 6 }]);
    await phone.signIn();
    await runBackgroundSync();
  });

  it('schedules reminders and presents nothing from before sign-in', async () => {
    await expectNotifierState({ scheduled: [{ data: SUBJECT }], presented: [] });
  });

  it('presents a notification once across restarts', async () => {
    setNotifications([NOTIFICATION]);
    await runBackgroundSync();
    await expectNotifierState({ presented: [{ data: SUBJECT }] });
    await fakeNotifier.dismissPresentedNotifications();
    await phone.restart();
    await runBackgroundSync();
    await expectNotifierState({ presented: [] });
  });
});
