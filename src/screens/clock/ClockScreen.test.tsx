import { screen } from '@testing-library/react-native';
import { fakeDeviceStore } from '../../../dev/device/fakeDeviceStore';
import { FAKE_NFC_CHECKPOINT } from '../../../dev/fake-api/fixtures';
import { buildClockShift } from '../../../dev/fake-api/shiftFixtures';
import {
  expectText,
  pressButton,
  pressByRole,
  renderSignedInApp,
  setDeviceState,
  simulateScans,
} from '../../../test/renderApp';
import { QR_PAYLOAD, startTestPhone } from '../../../test/testPhone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/duration';

let phone;

beforeEach(async () => {
  phone = await startTestPhone();
  phone.api.state.snapshot.shifts = [buildClockShift(Date.now() + 10 * MINUTE_MS)];
});

async function openClock() {
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Clock');
}

it('records one event for five camera callbacks', async () => {
  await openClock();
  setDeviceState({ isOffline: true });
  await pressButton('Scan QR');
  await simulateScans(...Array(5).fill(QR_PAYLOAD));
  await expectText('You’re on time. Have a good shift.');
  expect(phone.listPendingEvents()).toHaveLength(1);
});

it('shows the pending count while an upload is unanswered', async () => {
  await openClock();
  phone.api.queueFaults('POST /attendance/events', { delayMs: MINUTE_MS });
  await pressButton('Scan QR');
  await simulateScans(QR_PAYLOAD);
  await pressButton('Done');
  await expectText('Syncing. 1 entry saved on this phone.');
});

it('keeps the scanner open after a refused code', async () => {
  await openClock();
  await pressButton('Scan QR');
  await simulateScans('https://example.com/menu');
  await expectText('This code is not approved');
  await simulateScans(QR_PAYLOAD);
  await expectText(/^Checked in at/);
});

it('checks in with an NFC tag', async () => {
  await openClock();
  await pressButton('Tap NFC');
  await simulateScans(FAKE_NFC_CHECKPOINT.secret);
  await expectText('Locker room');
});

it('hides the NFC option without NFC hardware', async () => {
  setDeviceState({ isNfcMissing: true });
  await openClock();
  await screen.findByRole('button', { name: 'Scan QR' });
  expect(screen.queryByRole('button', { name: 'Tap NFC' })).toBeNull();
});

it.each([
  ['Scan QR', { isCameraDenied: true }, 'Camera access is off', 'app'],
  ['Tap NFC', { isNfcDisabled: true }, 'NFC is switched off', 'nfc'],
])(
  'links to the settings when %s is unavailable',
  async (buttonName, deviceState, expectedReason, expectedSettings) => {
    setDeviceState(deviceState);
    await openClock();
    await pressButton(buttonName);
    await expectText(expectedReason);
    await pressButton('Open settings');
    expect(fakeDeviceStore.getState().openedSettings).toBe(expectedSettings);
  },
);

it('offers unscheduled time before check-in opens', async () => {
  phone.api.state.snapshot.shifts = [buildClockShift(Date.now() + 2 * HOUR_MS)];
  await openClock();
  await pressButton('Scan QR');
  await expectText(/^Check-in opens at/);
  await pressButton('Record unscheduled time');
  await simulateScans(QR_PAYLOAD);
  await expectText('Unscheduled');
});

it('allows a new check-in after a forgotten check-out', async () => {
  const checkInAt = new Date(Date.now() - DAY_MS).toISOString();
  phone.api.state.snapshot.openSession = {
    checkInAt,
    shiftId: null,
    deadline: new Date(Date.now() - HOUR_MS).toISOString(),
    breaks: [],
  };
  await renderSignedInApp(phone);
  await pressButton('Check in');
  await simulateScans(QR_PAYLOAD);
  await expectText(/^Checked in at/);
});

it("shows a rejected event's reason", async () => {
  phone.api.state.rejectReason = 'checkpoint_not_approved';
  await openClock();
  await phone.recordEvent('check_in');
  await expectText('This code is no longer approved. Your manager will review it.');
});

it("warns when the phone's clock is over 10 minutes wrong", async () => {
  phone.api.state.serverClockOffsetMs = -25 * MINUTE_MS;
  await openClock();
  await expectText('Your phone’s clock is 25m fast');
});

it('syncs pending events on reconnect', async () => {
  await openClock();
  setDeviceState({ isOffline: true });
  await phone.recordEvent('check_in');
  await expectText('Offline. 1 entry saved on this phone.');
  setDeviceState({ isOffline: false });
  await expectText('Synced');
});
