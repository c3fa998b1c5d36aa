import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { getMonthStart } from '../../src/utils/periods';
import { test } from '../support/AppDriver';
import { getPastDate, recordTestDay } from '../support/attendanceData';
import {
  buildDemoAccount,
  captureQueryStates,
  captureScreen,
  savePrintPreview,
} from '../support/screenshots';
import { createTestUser, createTestWorkplace } from '../support/testData';

const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));

async function captureTable(app, name) {
  await scrollToTop(app.page.getByRole('button', { name: /Employee(, sorted|$)/ }));
  await captureScreen(app, `${name}-table`);
  await scrollToTop(app.page.getByRole('radio', { name: 'Hours' }));
}

test('reports', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.finance));
  await captureScreen(app, 'home-finance');
  await captureQueryStates(app, 'reports', () => app.pressButton('Open report'));
  await captureTable(app, 'reports');
  for (const type of ['Overtime', 'Attendance']) {
    await app.pressByRole('radio', type);
    await captureScreen(app, `reports-${type.toLowerCase()}`);
    await captureTable(app, `reports-${type.toLowerCase()}`);
  }
  await app.pressButton('Next month');
  await captureScreen(app, 'reports-unresolved');
  await app.pressButton('Sort by Absent');
  await captureTable(app, 'reports-unresolved');
  await app.pressButton('Export');
  await app.pressButton(/^PDF/);
  await savePrintPreview(app, 'report');
});

test('report filters and export', async ({ app, page }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.finance));
  await app.openTab('Reports');
  await app.pressButton('Next month');
  await captureScreen(app, 'reports-empty');
  await app.pressButton('Filter');
  await app.pressByRole('radio', 'Last week');
  await captureScreen(app, 'reports-filter');
  await app.pressButton(/^Period: /);
  await captureScreen(app, 'reports-dates');
  await app.pressButton('Use these dates');
  await app.pressButton(/^Employee: /);
  await captureScreen(app, 'reports-employee-picker');
  await app.pressButton('Close');
  await app.pressButton('Show report');
  await captureScreen(app, 'reports-week');
  await page
    .getByRole('button', { name: / · Worked / })
    .first()
    .click();
  await captureScreen(app, 'reports-employee');
  await app.pressButton('Export');
  await captureScreen(app, 'reports-export');
  await app.pressButton(/^PDF/);
  await savePrintPreview(app, 'report-employee');
});

test('lock and unlock', async ({ app }) => {
  const workplace = await createTestWorkplace();
  await recordTestDay(workplace, getMonthStart(getPastDate(workplace, 0), -1), { check_in: '08:00' });
  await app.signIn(await createTestUser(workplace.admin, 'Fay Lund', 'finance'));
  await captureQueryStates(app, 'lock-checklist', () => app.pressButton('Close month'));
  await app.pressButton(/^Lock /);
  await captureScreen(app, 'lock-confirmation');
  await app.pressButton('Lock anyway');
  await app.expectText(/ is locked$/);
  await captureScreen(app, 'lock-done');
  await app.returnToTabs();
  await app.openTab('Home');
  await app.expectText('Month in progress');
  await captureScreen(app, 'home-finance-in-progress');
  await app.signOut();

  await app.signIn(workplace.admin);
  await app.openTab('Reports');
  await app.pressButton('Previous month');
  await app.pressButton('Unlock');
  await app.pressButton('Unlock period');
  await captureScreen(app, 'lock-unlock');
});
