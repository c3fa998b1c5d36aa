import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { test } from '../support/AppDriver';
import { createTestDrafts, dragShift } from '../support/scheduleData';
import { buildDemoAccount, captureQueryStates, captureScreen } from '../support/screenshots';
import { createTestUser, createTestWorkplace } from '../support/testData';

test('schedule editor', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.manager));
  await captureQueryStates(app, 'schedule', '**/schedule?*', () => app.openTab('Schedule'));
  await app.pressButton('Next week');
  await captureScreen(app, 'schedule-drafts');
  await app.pressButton('Dev Patel, Tuesday: add shift');
  await captureScreen(app, 'schedule-add');
  await app.pressButton('Close');
  await app.pressButton(/^Publish \d/);
  await captureScreen(app, 'schedule-publish');
  await app.pressButton('Close');
  await app.pressButton(/^\d+ warning|^Lena has/);
  await captureScreen(app, 'schedule-warnings');
  await app.pressButton('Close');
  await app.pressButton('Filter');
  await app.selectOption('Site', 'Harbor Hotel');
  await captureScreen(app, 'schedule-filter');
  await app.pressButton('Show schedule');
  await captureScreen(app, 'schedule-filtered');
  await app.pressButton(/^Lena Fox, Monday/);
  await captureScreen(app, 'schedule-cell');
  await app.pressButton(/^07:00 – 15:30/);
  await captureScreen(app, 'shift-manager');
  await app.pressButton('Move');
  await captureScreen(app, 'shift-move');
  await app.pressButton(/^Person: /);
  await captureScreen(app, 'shift-person');
});

test('roster', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.employee));
  await app.openTab('Roster');
  await app.expectText('Got it');
  await captureScreen(app, 'roster');
  await app.pressByRole('radio', 'Month');
  await captureScreen(app, 'roster-month');
  await captureQueryStates(app, 'roster-last-month', '**/roster?*', () => app.pressButton('Previous month'));
  await app.pressButton(/^Tuesday (8|9|1[0-4]) /);
  await app.page
    .getByRole('button', { name: /^07:00 – 15:30/ })
    .first()
    .click();
  await app.expectText('Recorded');
  await captureScreen(app, 'shift');
  await app.returnToTabs();
  await app.openTab('Profile');
  await app.getText('Shift reminders').scrollIntoViewIfNeeded();
  await captureScreen(app, 'profile-reminders');
  await app.openTab('Home');
  await app.pressButton(/^Check your roster changes/);
  await captureScreen(app, 'roster-changed');
  await app.setDeviceState({ isOffline: true });
  await app.pressButton(/Changed$/);
  await captureScreen(app, 'shift-offline');
});

test('planning in a new organization', async ({ app, page }) => {
  const workplace = await createTestWorkplace();
  await createTestDrafts(workplace, [0, 1, 2, 7]);
  await app.signIn(await createTestUser(workplace.admin, 'Noa Reed', 'manager'));
  await app.pressButton('Roster');
  await captureScreen(app, 'roster-empty');
  await app.returnToTabs();
  await app.openTab('Schedule');
  await captureScreen(app, 'schedule-empty');
  await app.signOut();

  await app.signIn(workplace.manager);
  await app.openTab('Schedule');
  await app.pressButton('Next week');
  await app.pressButton('Copy last week');
  await app.pressButton('Copy as drafts');
  await app.expectText('2 copied, 1 skipped');
  await captureScreen(app, 'schedule-copy-result');
  await app.pressButton('Done');
  await app.pressButton(/^Eli Park, Monday/);
  await app.pressButton('Duplicate');
  await app.pressByRole('checkbox', 'Wednesday');
  await app.pressButton('Save draft');
  await app.expectText(/^This overlaps/);
  await captureScreen(app, 'schedule-overlap');
  await app.pickDateTime('Start', '19:00');
  await app.pickDateTime('End', '22:00');
  await app.pressButton('Save draft');
  await app.pressButton(/^Eli Park, Monday/);
  await app.pressButton('Delete');
  await app.expectText('Undo');
  await captureScreen(app, 'schedule-undo');
  await dragShift(app, 'Eli Park, Tuesday', 'Mia Torres, Friday');
  await page.screenshot({ path: 'screenshots/390-light/schedule-drag.png' });
});
