import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { test } from '../support/AppDriver';
import { buildDemoAccount, captureQueryStates, captureScreen, captureSheet } from '../support/screenshots';
import { createTestWorkplace } from '../support/testData';

test('monitor and review', async ({ app, page }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.manager));
  await captureScreen(app, 'home-manager');
  await captureQueryStates(app, 'monitor', () => app.openTab('Monitor'));
  await app.pressButton('Filter');
  await captureScreen(app, 'monitor-filter');
  await app.pressButton('Done');

  await captureSheet(app, 'Choose day', 'monitor-day');
  await app.pressButton('Review');
  await page.getByRole('checkbox').first().click();
  await captureScreen(app, 'review-exceptions');
  await captureQueryStates(app, 'review-timesheets', () => app.pressByRole('radio', 'Timesheets'));
  await app.pressByRole('radio', 'Requests');
  await captureScreen(app, 'review-requests');
  await app.pressButton(/^Carla Ruiz/);
  await app.expectText(/^Worked becomes/);
  await captureScreen(app, 'review-request');
  await captureSheet(app, 'Decline', 'review-request-decline');
  await app.pressButton('Close');

  await app.pressByRole('radio', 'Exceptions');
  await app.pressButton(/^Carla Ruiz/);
  await app.pressButton('Open the day to correct it');
  await captureScreen(app, 'day-exception');
  await app.pressButton('Add entry');
  await app.expectText(/^Worked becomes/);
  await captureScreen(app, 'day-correction');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await page
    .getByRole('button', { name: /^Priya Nair/ })
    .first()
    .click();
  await captureScreen(app, 'review-decision');
  await app.pressButton('Open the day to correct it');
  await app.pressButton('Enter the day');
  await app.pickDateTime('Break from', '12:00');
  await captureScreen(app, 'day-whole');
});

test("an employee's day", async ({ app, page }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.employee));
  await app.pressButton('My hours');
  await app.pressButton('Previous month');
  await captureScreen(app, 'hours-last-month');
  await captureQueryStates(app, 'day-own', () =>
    page
      .getByRole('button', { name: /Approved$/ })
      .first()
      .click(),
  );
  await app.pressButton(/^Checked out/);
  await captureScreen(app, 'day-request');
});

test('empty monitor and review', async ({ app }) => {
  await app.signIn((await createTestWorkplace()).manager);
  await app.openTab('Monitor');
  await captureScreen(app, 'monitor-empty');
  await app.openTab('Home');
  await captureQueryStates(app, 'review-empty', () => app.pressButton('Review hours'));
  await app.pressByRole('radio', 'Requests');
  await captureScreen(app, 'review-requests-empty');
  await app.pressByRole('radio', 'Timesheets');
  await captureScreen(app, 'review-timesheets-empty');
});
