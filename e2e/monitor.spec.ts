import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildQrPayload } from '../src/offline/qrPayload';
import * as api from '../src/services/generated/api';
import { buildInstant } from '../src/utils/dates';
import { test } from './support/AppDriver';
import { getPastDate, recordTestDay } from './support/attendanceData';
import { createTestUser, createTestWorkplace, publishTestShift } from './support/testData';

let workplace;
let yesterday;

test.beforeEach(async () => {
  workplace = await createTestWorkplace();
  yesterday = getPastDate(workplace, 1);
});

async function openYesterday(app, account = workplace.manager) {
  await app.signIn(account);
  await app.openTab('Monitor');
  await app.pressButton('Choose day');
  await app.page.getByLabel('Picker value').fill(yesterday);
  await app.pressButton('Done');
  await app.pressButton(/^Eli Park/);
}

async function listTimesheets() {
  return (
    await api.listTimesheets({ from: getPastDate(workplace, 7), to: yesterday }, workplace.employee.auth)
  ).items;
}

test('the open monitor shows a check-in without a refresh', async ({ app }) => {
  const { employee, checkpoint } = workplace;
  await publishTestShift(workplace, Date.now());
  await app.signIn(workplace.manager);
  await app.openTab('Monitor');
  await app.expectText('Upcoming');

  const event = {
    id: crypto.randomUUID(),
    type: 'check_in',
    deviceTime: new Date(),
    checkpointId: checkpoint.id,
    method: 'qr',
    secret: checkpoint.secret,
  };
  await api.uploadEvents({ sentAt: new Date(), events: [event] }, employee.auth);

  await expect(app.page.getByRole('button', { name: /^Eli Park On shift/ })).toBeVisible();
});

test('a manager sees the effect of a correction, saves it and approves the day', async ({ app }) => {
  await recordTestDay(workplace, yesterday, { check_in: '08:00' });
  await openYesterday(app);
  await app.pressButton('Add entry');
  await app.pickDateTime('Time', '17:00');
  await app.expectText('Worked becomes 8h 30m, with 30m overtime.');
  await app.fillField('Reason', 'Phone battery was flat');
  await app.pressButton('Save correction');
  await app.expectText('Entered as 17:00 by Mia Torres: Phone battery was flat');

  await app.pressButton('Approve day');
  await app.expectText('Approved');
  expect(await listTimesheets()).toMatchObject([{ workedMin: 510, status: 'approved' }]);
});

test('a manager enters a whole day for someone without a phone', async ({ app }) => {
  await recordTestDay(workplace, yesterday);
  await openYesterday(app);
  await app.pressButton('Enter the day');
  await app.fillField('Reason', 'No phone');
  await app.pressButton('Save day');
  await app.expectText('Checked out 16:00');
  expect(await listTimesheets()).toMatchObject([{ workedMin: 450, openExceptionKinds: [] }]);
});

test('a manager decides two of three absences at once', async ({ app, page }) => {
  for (const daysAgo of [1, 2, 3]) await recordTestDay(workplace, getPastDate(workplace, daysAgo));
  await app.signIn(workplace.manager);
  await app.pressButton(/^Decide 3 exceptions/);
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await app.pressButton('Decide 2');
  await app.pressByRole('radio', 'Sick');
  await app.pressButton('Save decision');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  expect((await api.listOpenExceptions({}, workplace.manager.auth)).items).toMatchObject([
    { date: yesterday },
  ]);
});

test('a forgotten check-out is requested offline and approved', async ({ app }) => {
  await recordTestDay(workplace, yesterday, { check_in: '08:00' });
  await publishTestShift(workplace, Date.now());
  await app.signIn(workplace.employee);
  await app.setDeviceState({ isOffline: true });
  await app.pressButton('Check in');
  await app.simulateScan(buildQrPayload(workplace.checkpoint));
  await app.pressButton('Done');
  await app.expectText('When did you leave?');
  await app.expectText(/^You checked in at 08:00 that day/);
  await app.pressButton('Send request');
  await app.pressButton('My hours');
  await app.expectText('Waiting to sync');
  await app.setDeviceState({ isOffline: false });
  await app.expectText('Pending');
  await app.signOut();

  await app.signIn(workplace.manager);
  await app.pressButton(/^Answer 1 request/);
  await app.pressButton(/^Eli Park/);
  await app.pressButton('Approve');
  await app.expectText('No requests waiting');
  expect(await listTimesheets()).toMatchObject([{ workedMin: 450 }]);
});

test("an exception leads to the employee's request about that day", async ({ app }) => {
  const { employee, manager, timezone } = workplace;
  await recordTestDay(workplace, yesterday, { check_in: '08:00' });
  const change = { eventId: null, type: 'check_out', newTime: buildInstant(yesterday, '16:00', timezone) };
  await api.createCorrectionRequest(
    { ...change, id: randomUUID(), date: yesterday, reason: 'Forgot' },
    employee.auth,
  );
  await app.signIn(manager);
  await app.pressButton(/^Decide 1 exception/);
  await app.pressButton(/^Eli Park/);
  await app.pressButton('Review');
  await app.pressButton('Approve');
  await app.expectText('No open exceptions');
  expect(await listTimesheets()).toMatchObject([{ workedMin: 450 }]);
});

test('a missing check-out offers Save decision only once removal is chosen', async ({ app, page }) => {
  const saveButton = page.getByRole('button', { name: 'Save decision' });
  await recordTestDay(workplace, yesterday, { check_in: '08:00' });
  await app.signIn(workplace.manager);
  await app.pressButton(/^Decide 1 exception/);
  await app.pressButton(/^Eli Park/);
  await app.expectText('Open the day to correct it');
  await expect(saveButton).toHaveCount(0);
  await app.pressByRole('radio', 'Remove the time');
  await expect(saveButton).toBeVisible();
});

test('finance reads a day but has no actions', async ({ app, page }) => {
  await recordTestDay(workplace, yesterday, { check_in: '08:00', check_out: '16:00' });
  await openYesterday(app, await createTestUser(workplace.admin, 'Fay Reed', 'finance'));
  await app.expectText('Checked out 16:00');
  await expect(page.getByRole('button', { name: /Add entry|Approve day|Checked/ })).toHaveCount(0);
});

test('editing a correction in a locked period is refused', async ({ app }) => {
  const { admin, manager, employee, timezone } = workplace;
  await recordTestDay(workplace, yesterday, { check_in: '08:00' });
  const changes = [{ eventId: null, type: 'check_out', newTime: buildInstant(yesterday, '16:00', timezone) }];
  await api.createCorrection({ userId: employee.id, changes, reason: 'Forgot' }, manager.auth);
  const financeUser = await createTestUser(admin, 'Fay Reed', 'finance');
  await api.lockPeriod({ from: yesterday, to: yesterday, isConfirmed: true }, financeUser.auth);

  await openYesterday(app);
  await app.pressButton(/^Checked out 16:00/);
  await app.pickDateTime('Time', '18:00');
  await app.fillField('Reason', 'Stayed longer');
  const response = app.page.waitForResponse((candidate) =>
    candidate.url().endsWith('/attendance/corrections'),
  );
  await app.pressButton('Save correction');

  expect((await response).status()).toBe(409);
  await app.expectText('Period locked');
  await app.expectText(/An administrator can unlock it/);
  expect(await listTimesheets()).toMatchObject([{ workedMin: 450, status: 'locked' }]);
});
