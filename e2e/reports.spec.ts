import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import * as api from '../src/services/generated/api';
import { getMonthStart } from '../src/utils/periods';
import { test } from './support/AppDriver';
import { getPastDate, recordTestDay } from './support/attendanceData';
import { createTestUser, createTestWorkplace } from './support/testData';

let workplace;
let finance;
let workDate;

async function listTimesheets() {
  return (await api.listTimesheets({ from: workDate, to: workDate }, finance.auth)).items;
}

test.beforeEach(async () => {
  workplace = await createTestWorkplace();
  finance = await createTestUser(workplace.admin, 'Fay Lund', 'finance');
  workDate = getMonthStart(getPastDate(workplace, 0), -1);
  await recordTestDay(workplace, workDate, { check_in: '08:00', check_out: '17:45' });
  await api.approveTimesheets({ days: await listTimesheets() }, workplace.manager.auth);
});

test('finance has no Schedule, opens Reports and locks the period', async ({ app }) => {
  await app.signIn(finance);
  await app.expectText('Waiting to be closed');
  await expect(app.getText('Schedule')).toHaveCount(0);
  await app.openTab('Reports');
  await app.pressButton('Previous month');
  await app.expectText('Ready for payroll');
  await app.pressButton('Lock period');
  await app.pressButton(/^Lock \w+ \d{4}$/);
  await app.pressButton('Lock');
  await app.expectText(/ is locked$/);
  expect(await listTimesheets()).toMatchObject([{ status: 'locked' }]);

  await app.pressButton('Back');
  await app.expectText('Locked for payroll');
  await app.openTab('Home');
  await app.expectText('Month in progress');
});

test('a total opens down to the scans of a day', async ({ app }) => {
  await app.signIn(finance);
  await app.pressButton('Open report');
  await app.pressButton('Eli Park · Worked 9h 15m · Overtime 1h 15m');
  await app.pressButton(/^\w{3} 1 \w{3} · Worked 9h 15m/);
  await app.expectText(/Back door/);
});

test('the screen, the CSV and the PDF show the same figures', async ({ app, page }) => {
  await app.signIn(finance);
  await app.pressButton('Open report');
  await app.expectText('9h 15m');

  await app.pressButton('Export');
  const download = page.waitForEvent('download');
  await app.pressButton(/^CSV per employee/);
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /Eli Park,.*,555,9\.25,480,8\.00,75,1\.25,/,
  );

  await app.pressButton('Export');
  await app.pressButton(/^PDF/);
  const printPreview = page.getByTitle('Print preview').contentFrame();
  await expect(printPreview.getByRole('row', { name: 'Total 1 30m 8h 1h 15m 9h 15m' })).toBeVisible();
});

test('an admin unlocks a period only with a reason', async ({ app }) => {
  await api.lockPeriod({ from: workDate, to: workDate }, finance.auth);
  await app.signIn(workplace.admin);
  await app.openTab('Reports');
  await app.pressButton('Previous month');
  await app.pressButton('Unlock');
  await app.pressButton('Unlock period');
  await app.pressButton('Unlock');
  await app.expectText('Required');
  await app.fillField('Reason', 'A shift was entered twice');
  await app.pressButton('Unlock');
  await app.expectText('Period unlocked');
  expect(await listTimesheets()).toMatchObject([{ status: 'approved' }]);
});
