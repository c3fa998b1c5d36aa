import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { test } from '../support/AppDriver';
import { buildDemoAccount, captureQueryStates, captureScreen, captureSheet } from '../support/screenshots';

test('organization, permissions and audit log', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.admin));
  await app.openTab('Admin');
  await captureQueryStates(app, 'settings-organization', () => app.pressButton(/^Organization/));
  await captureSheet(app, /^Name/, 'settings-name');
  await app.pressButton(/^Time zone and week/);
  await captureScreen(app, 'settings-calendar');
  await app.pressButton(/^Time zone: /);
  await captureScreen(app, 'settings-timezone');
  await app.pressButton('Close');
  await app.pressButton('Close');
  await app.pressButton(/^Overtime/);
  await captureScreen(app, 'settings-overtime');

  await app.returnToTabs();
  await captureQueryStates(app, 'settings-permissions', () => app.pressButton(/^Permissions/));
  await app.returnToTabs();
  await captureQueryStates(app, 'settings-audit', () => app.pressButton(/^Audit log/));
  await app.pressByRole('radio', 'Settings');
  await app.pressButton('Filter by date');
  await app.expectText(/^Code or tag revoked/);
  await captureScreen(app, 'settings-audit-filtered');
});
