import { expect } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { buildQrPayload } from '../src/offline/qrPayload';
import * as api from '../src/services/generated/api';
import { getLocalDate } from '../src/utils/dates';
import { HOUR_MS } from '../src/utils/duration';
import { test } from './support/AppDriver';
import { createTestWorkplace, publishTestShift } from './support/testData';

let workplace;

test.beforeEach(async () => {
  workplace = await createTestWorkplace();
});

async function openClock(app) {
  await app.signIn(workplace.employee);
  await app.openTab('Clock');
}

async function scanQrCode(app, payload = buildQrPayload(workplace.checkpoint)) {
  await app.pressButton('Scan QR');
  await app.simulateScan(payload);
  await app.pressButton('Done');
}

async function listServerEvents() {
  const { events } = await api.getClockSnapshot(workplace.employee.auth);
  return events.map(({ type, syncState }) => `${type} ${syncState}`);
}

test('a scan at the start of a shift syncs and shows on the monitor', async ({ app }) => {
  await publishTestShift(workplace, Date.now());
  await openClock(app);
  await scanQrCode(app);
  await app.expectText('Synced');
  await app.signOut();

  await app.signIn(workplace.manager);
  await app.openTab('Monitor');
  await expect(app.page.getByRole('button', { name: /^Eli Park On shift/ })).toBeVisible();
});

test('a revoked code is refused and no event is saved', async ({ app }) => {
  await openClock(app);
  await api.revokeCheckpoint(workplace.checkpoint.id, workplace.admin.auth);
  await app.pressButton('Scan QR');
  await app.simulateScan(buildQrPayload(workplace.checkpoint));
  await app.expectText('This code is not approved');

  await app.pressButton('Cancel');
  await app.pressButton('Recent entries');
  await app.expectText('No entries yet');
  expect(await listServerEvents()).toEqual([]);
});

test('four offline events sync in order on reconnect', async ({ app, context }) => {
  await openClock(app);
  await context.setOffline(true);
  await scanQrCode(app);
  await app.pressButton('Start break');
  await app.pressButton('End break');
  await scanQrCode(app);
  await app.expectText('Offline. 4 entries saved on this phone.');

  await context.setOffline(false);
  await expect
    .poll(listServerEvents)
    .toEqual(['check_in synced', 'break_start synced', 'break_end synced', 'check_out synced']);
  await expect(app.getText('Waiting to sync')).toHaveCount(0);
});

test('check-out is refused until the break ends', async ({ app }) => {
  await openClock(app);
  await scanQrCode(app);
  await app.pressButton('Start break');
  await app.expectText('On break');
  await app.pressButton('Scan QR');
  await app.expectText('End your break first');

  await app.pressButton('End break');
  await scanQrCode(app);
  await app.expectText('Off shift');
});

test('an offline 10-hour span with a 30-minute break gives 570 worked and 90 overtime', async ({
  app,
  page,
}) => {
  const endMs = Date.now();
  await publishTestShift(workplace, endMs - 10 * HOUR_MS, 10 * HOUR_MS);
  await openClock(app);
  await app.setDeviceState({ isOffline: true });

  await page.clock.setFixedTime(endMs - 10 * HOUR_MS);
  await scanQrCode(app);
  await page.clock.setFixedTime(endMs - 6 * HOUR_MS);
  await app.pressButton('Start break');
  await page.clock.setFixedTime(endMs - 5.5 * HOUR_MS);
  await app.pressButton('End break');
  await page.clock.setFixedTime(endMs);
  await scanQrCode(app);
  await app.setDeviceState({ isOffline: false });

  await app.openTab('Home');
  await app.pressButton('My hours');
  await app.pressButton(/: 9h 30m, Not approved yet$/);
  await app.expectText('9h 30m');
  await app.expectText('1h 30m overtime');
});

test('a user deactivated while offline uploads the queue and is then signed out', async ({ app }) => {
  const { admin, employee } = workplace;
  await openClock(app);
  await app.setDeviceState({ isOffline: true });
  await scanQrCode(app);
  await scanQrCode(app);
  await api.deactivateUser(employee.id, admin.auth);

  await app.setDeviceState({ isOffline: false });
  await app.expectText('Welcome to Shiftmark');
  await app.expectText('Account not active — contact your organization');

  const today = getLocalDate(Date.now(), workplace.timezone);
  const { items } = await api.listTimesheets({ from: today, to: today, userId: employee.id }, admin.auth);
  expect(items).toMatchObject([{ openExceptionKinds: ['unscheduled'] }]);
});

test('a pending event survives a restart', async ({ app, page }) => {
  await openClock(app);
  await app.setDeviceState({ isOffline: true });
  await scanQrCode(app);
  await page.reload();
  await expect.poll(listServerEvents).toEqual(['check_in synced']);
});

test("the poster's rendered QR image checks an employee in", async ({ app, page }) => {
  await app.signIn(workplace.admin);
  await app.openTab('Admin');
  await app.pressButton(/^QR codes/);
  await app.pressButton(/^Back door/);
  await app.pressButton('Print poster');
  await expect(
    page.getByTitle('Print preview').contentFrame().getByRole('heading', { name: 'Back door' }),
  ).toBeVisible();
  const image = PNG.sync.read(await page.getByTitle('Print preview').screenshot());
  const payload = decodeQrCode(new Uint8ClampedArray(image.data), image.width, image.height).data;
  await app.pressButton('Close print preview');
  await app.pressButton('Close');
  await app.signOut();

  await openClock(app);
  await scanQrCode(app, payload);
  await expect.poll(listServerEvents).toEqual(['check_in synced']);
});

test('a tag registered by tapping checks an employee in', async ({ app }) => {
  const tagUid = '04A224B2C35E80';
  await app.signIn(workplace.admin);
  await app.openTab('Admin');
  await app.pressButton(/^NFC tags/);
  await app.pressButton('New NFC tag');
  await app.fillField('Label', 'Oven room');
  await app.pressButton('Tap the tag');
  await app.simulateScan(tagUid);
  await app.expectText('This tag is approved');
  await app.pressButton('Close');
  await app.signOut();

  await openClock(app);
  await app.pressButton('Tap NFC');
  await app.simulateScan(tagUid);
  await expect.poll(listServerEvents).toEqual(['check_in synced']);
});
