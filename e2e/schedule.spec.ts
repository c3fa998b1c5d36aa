import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import * as api from '../src/services/generated/api';
import { test } from './support/AppDriver';
import { createTestDrafts, dragShift, getWeekDate } from './support/scheduleData';
import { createTestUser, createTestWorkplace } from './support/testData';

async function createPublishedShifts(workplace, dayIndexes) {
  const drafts = await createTestDrafts(workplace, dayIndexes);
  await api.publishShifts({ shiftIds: drafts.map(({ id }) => id) }, workplace.manager.auth);
}

async function openNextWeek(app, account, tabName) {
  await app.signIn(account);
  await app.openTab(tabName);
  await app.pressButton('Next week');
}

const expectCell = ({ page }, name) => expect(page.getByRole('button', { name, exact: true })).toBeVisible();

test("a published draft reaches the employee's roster and inbox", async ({ app }) => {
  const { manager, employee } = await createTestWorkplace();
  await openNextWeek(app, manager, 'Schedule');
  await app.pressButton('Eli Park, Tuesday: add shift');
  await app.pickDateTime('Start', '22:00');
  await app.pickDateTime('End', '06:00');
  await app.fillField('Note', 'Start the sourdough');
  await app.pressButton('Save draft');
  await app.pressButton('Publish 1');
  await app.pressButton('Publish and notify');
  await expectCell(app, 'Eli Park, Tuesday: 22:00 – 06:00, published, not seen yet');
  await app.signOut();

  await openNextWeek(app, employee, 'Roster');
  await app.expectText('22:00 – 06:00 Wed');
  await app.openTab('Home');
  await app.pressButton('Inbox, 1 unread');
  await app.pressButton(/^You have a new shift/);
  await app.expectText('Start the sourdough');
});

test('finance cannot open the schedule editor', async ({ app, page }) => {
  const workplace = await createTestWorkplace();
  const finance = await createTestUser(workplace.admin, 'Fay Ford', 'finance');
  await app.signIn(finance);
  await app.expectText('Fay');
  await expect(page.getByText('Schedule', { exact: true })).toHaveCount(0);
  await expect(api.getSchedule({ from: getWeekDate(workplace, 0) }, finance.auth)).rejects.toMatchObject({
    status: 403,
  });
});

test('a manager copies, adjusts and publishes a week', async ({ app, page }) => {
  const workplace = await createTestWorkplace();
  await createPublishedShifts(workplace, [0, 1, 2]);
  await createTestDrafts(workplace, [7]);
  await openNextWeek(app, workplace.manager, 'Schedule');

  await app.pressButton('Copy last week');
  await app.pressButton('Copy as drafts');
  await app.expectText('2 copied, 1 skipped');
  await app.pressButton('Done');

  await dragShift(app, 'Eli Park, Tuesday: 08:00', 'Mia Torres, Friday');
  await page.mouse.up();
  await expectCell(app, 'Mia Torres, Friday: 08:00 – 16:00, draft');

  await app.pressButton('Eli Park, Saturday: add shift');
  await app.pressByRole('checkbox', 'Sunday');
  await app.pressButton('08:00 – 16:00, 30m break');

  await app.pressButton('Publish 5');
  await app.expectText('2 people will be notified');
  await app.pressButton('Publish and notify');
  await expectCell(app, 'Eli Park, Sunday: 08:00 – 16:00, published, not seen yet');
  await app.signOut();

  await openNextWeek(app, workplace.employee, 'Roster');
  await app.expectText('4 shifts · 30h planned');
});

test('moving a shift onto another names the conflict', async ({ app }) => {
  const workplace = await createTestWorkplace();
  await createTestDrafts(workplace, [7, 8]);
  await openNextWeek(app, workplace.manager, 'Schedule');
  await app.pressButton(/^Eli Park, Monday: 08:00/);
  await app.pressButton('Move');
  await app.pickDateTime('Date', getWeekDate(workplace, 8));
  await app.pressButton('Move draft');
  await app.expectText(/^This overlaps their shift on Tue .*, 08:00 – 16:00 at Main Street\.$/);
});

test('the manager sees that an edit was acknowledged', async ({ app, page }) => {
  const workplace = await createTestWorkplace();
  await createPublishedShifts(workplace, [11]);
  await openNextWeek(app, workplace.manager, 'Schedule');
  await app.pressButton(/^Eli Park, Friday: 08:00/);
  await app.pressButton('Edit');
  await app.pickDateTime('Start', '10:00');
  await app.pressButton('Save and notify');
  await expectCell(app, 'Eli Park, Friday: 10:00 – 16:00, published, not seen yet');
  await app.signOut();

  await app.signIn(workplace.employee);
  await app.pressButton(/^Check your roster changes/);
  await app.expectText(/is now 10:00 – 16:00, not 08:00 – 16:00\.$/);
  await app.pressButton('Got it');
  await expect(page.getByRole('button', { name: 'Got it' })).toHaveCount(0);
  await app.signOut();

  await openNextWeek(app, workplace.manager, 'Schedule');
  await expectCell(app, 'Eli Park, Friday: 10:00 – 16:00, published');
});

test('a grid of 200 people is virtualized, and dragging works after scrolling', async ({ app, page }) => {
  const workplace = await createTestWorkplace();
  for (const number of range(100, 298)) {
    const input = {
      displayName: `Worker ${number}`,
      username: `worker${number}`,
      roles: ['employee'],
      teamIds: [workplace.team.id],
    };
    const user = await api.createUser(input, workplace.admin.auth);
    await createTestDrafts(workplace, [7], user.id);
  }
  await openNextWeek(app, workplace.manager, 'Schedule');
  await page.getByRole('button', { name: 'Worker 100, Monday' }).hover();
  await page.mouse.wheel(0, 5400);

  await dragShift(app, 'Worker 200, Monday', 'Worker 201, Tuesday');
  await page.mouse.up();
  await expectCell(app, 'Worker 201, Tuesday: 08:00 – 16:00, draft');
  expect(await page.getByRole('button', { name: /^Worker \d+, Monday/ }).count()).toBeLessThan(40);
});
