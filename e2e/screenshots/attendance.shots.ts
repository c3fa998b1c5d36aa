import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { buildQrPayload } from '../../src/offline/qrPayload';
import * as api from '../../src/services/generated/api';
import { HOUR_MS } from '../../src/utils/duration';
import { test } from '../support/AppDriver';
import { buildDemoAccount, captureQueryStates, captureScreen } from '../support/screenshots';
import { createTestWorkplace, publishTestShift } from '../support/testData';

test('employee screens', async ({ app }) => {
  const signIn = () => app.signIn(buildDemoAccount(TEST_LOGINS.employee));
  await captureQueryStates(app, 'home-employee', signIn, '**/dashboard');
  await captureQueryStates(app, 'hours', () => app.pressButton('My hours'));
  await app.returnToTabs();
  await app.openTab('Profile');
  await captureScreen(app, 'profile');
  await app.pressButton('Change password');
  await app.pressButton('Save password');
  await captureScreen(app, 'profile-password-invalid');
  await app.pressButton('Close');
  await app.openTab('Clock');
  await captureScreen(app, 'clock-off');
  await app.pressButton('Recent entries');
  await captureScreen(app, 'clock-history');
});

test('scanner and NFC prompt', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.employee));
  await app.pressButton('Check in');
  await app.simulateScan('unknown');
  await captureScreen(app, 'scan-refused');
  await app.pressButton('Tap NFC instead');
  await captureScreen(app, 'scan-nfc');
  await app.simulateScan('04C8D1226B7F90');
  await app.expectText('This code is not approved');
  await captureScreen(app, 'scan-nfc-refused');
  await app.setDeviceState({ isNfcDisabled: true, isCameraDenied: true });
  await app.pressButton('Try again');
  await captureScreen(app, 'scan-nfc-off');
  await app.pressButton('Cancel');
  await app.pressButton('Check in');
  await captureScreen(app, 'scan-camera-denied');
});

test('the Clock on a failing and a slow server', async ({ app, page }) => {
  const workplace = await createTestWorkplace();
  await publishTestShift(workplace, Date.now());
  await page.route('**/attendance/clock', (route) => route.fulfill({ status: 500 }));
  await app.signIn(workplace.employee);
  await app.openTab('Clock');
  await captureScreen(app, 'clock-failed');
  await page.route('**/attendance/clock', () => {});
  await app.pressButton('Retry');
  await captureScreen(app, 'clock-loading', { isLoading: true });

  await page.unroute('**/attendance/clock');
  await page.reload();
  await page.route('**/attendance/events', () => {});
  await app.openTab('Clock');
  await app.pressButton('Scan QR');
  await app.simulateScan(buildQrPayload(workplace.checkpoint));
  await app.pressButton('Done');
  await app.expectText(/^Syncing/);
  await captureScreen(app, 'clock-syncing');
});

test('an offline shift', async ({ app, page }) => {
  const workplace = await createTestWorkplace();
  const nowMs = Date.now();
  await publishTestShift(workplace, nowMs - 5.7 * HOUR_MS, 8.5 * HOUR_MS);
  await app.signIn(workplace.employee);
  await app.openTab('Clock');
  await app.pressButton('Recent entries');
  await captureScreen(app, 'clock-history-empty');
  await app.pressButton('Back');
  await app.setDeviceState({ isOffline: true });

  await page.clock.setFixedTime(nowMs - 7 * HOUR_MS);
  await app.pressButton('Scan QR');
  await captureScreen(app, 'clock-early');
  await app.pressButton('Not now');
  await page.clock.setFixedTime(nowMs - 5.8 * HOUR_MS);
  await app.pressButton('Scan QR');
  await app.simulateScan(buildQrPayload(workplace.checkpoint));
  await captureScreen(app, 'clock-checked-in');
  await app.pressButton('Done');

  await page.clock.setFixedTime(nowMs - 2.2 * HOUR_MS);
  await app.pressButton('Start break');
  await page.clock.setFixedTime(nowMs - 1.7 * HOUR_MS);
  await app.expectText('0:30:00');
  await captureScreen(app, 'clock-on-break');
  await app.pressButton('End break');
  await page.clock.setFixedTime(nowMs);
  await app.expectText('5:18:00');
  await app.openTab('Home');
  await captureScreen(app, 'home-on-shift');
  await app.openTab('Profile');
  await captureScreen(app, 'profile-pending');
  await app.openTab('Clock');
  await captureScreen(app, 'clock-offline');

  await api.revokeCheckpoint(workplace.checkpoint.id, workplace.admin.auth);
  await app.setDeviceState({ isOffline: false });
  await app.expectText('Not accepted');
  await captureScreen(app, 'clock-rejected');
  await page.clock.setFixedTime(nowMs + 20 * HOUR_MS);
  await app.expectText('Forgot to check out?');
  await captureScreen(app, 'clock-forgotten');
  await app.setDeviceState({ isOffline: true });
  await app.pressButton('Add time');
  await app.fillField('Reason', 'Phone battery was flat');
  await captureScreen(app, 'clock-forgotten-request');
  await app.pressButton('Send request');
  await app.openTab('Profile');
  await captureScreen(app, 'profile-unsent-request');
  await app.pressButton('Sign out');
  await captureScreen(app, 'profile-sign-out');
});

test('a completed shift', async ({ app, page }) => {
  const workplace = await createTestWorkplace();
  const nowMs = Date.now();
  await app.signIn(workplace.employee);
  await captureScreen(app, 'home-empty');
  await app.pressButton('My hours');
  await captureScreen(app, 'hours-empty');
  await app.returnToTabs();
  await publishTestShift(workplace, nowMs - 8 * HOUR_MS);
  await page.reload();
  await app.openTab('Clock');
  await app.expectText('Scan QR');
  await app.setDeviceState({ isOffline: true });
  await page.clock.setFixedTime(nowMs - 8 * HOUR_MS);
  await app.pressButton('Scan QR');
  await app.simulateScan(buildQrPayload(workplace.checkpoint));
  await app.pressButton('Done');
  await page.clock.setFixedTime(nowMs);
  await app.pressButton('Scan QR');
  await app.simulateScan(buildQrPayload(workplace.checkpoint));
  await captureScreen(app, 'clock-checked-out');
});
