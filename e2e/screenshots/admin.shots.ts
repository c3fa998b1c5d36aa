import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { test } from '../support/AppDriver';
import {
  buildDemoAccount,
  captureQueryStates,
  captureScreen,
  captureSheet,
  savePrintPreview,
} from '../support/screenshots';
import { createEmptyOrganization, createTestWorkplace, TEST_PASSWORD } from '../support/testData';

test('sign-in and a new organization', async ({ app }) => {
  await app.expectText('Welcome to Shiftmark');
  await captureScreen(app, 'auth-sign-in');
  await app.submitSignIn(buildDemoAccount('unknown.user'));
  await app.expectText(/^Account not active/);
  await captureScreen(app, 'auth-refused');
  await app.pressButton('Forgot your password?');
  await captureScreen(app, 'auth-forgot-password');
  await app.pressButton('Use my password');
  await app.submitSignIn(await createEmptyOrganization());
  await app.fillField('New password', TEST_PASSWORD);
  await captureScreen(app, 'auth-choose-password');
  await app.pressButton('Save password');
  await app.expectText('Add a site');
  await captureScreen(app, 'admin-setup');
  await app.pressButton(/^Make a QR code/);
  await captureScreen(app, 'admin-codes-empty');
  await app.pressButton('New QR code');
  await captureScreen(app, 'admin-code-no-site');
  await captureSheet(app, 'New site', 'admin-site-new');
  await app.pressButton('Close');
  await app.returnToTabs();
  await app.openTab('Admin');
  await app.pressButton(/^Sites/);
  await captureScreen(app, 'admin-sites-empty');
  await app.pressButton('Back');
  await app.pressButton(/^Teams/);
  await captureScreen(app, 'teams-empty');
  await app.pressButton('New team');
  await app.fillField('Name', 'Bakers');
  await captureScreen(app, 'teams-new');
});

test('sites and checkpoints', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.admin));
  await captureScreen(app, 'home-admin');
  await app.openTab('Admin');
  await captureScreen(app, 'admin');
  await captureQueryStates(app, 'admin-sites', () => app.pressButton(/^Sites/));
  await app.pressButton(/^Pier Café/);
  await captureScreen(app, 'admin-site-edit');
  await app.pressButton('Close');
  await app.returnToTabs();
  await captureQueryStates(app, 'admin-codes', () => app.pressButton(/^QR codes/));
  await app.pressButton('Add QR code');
  await captureScreen(app, 'admin-code-new');
  await app.pressButton('Close');
  await app.pressByRole('radio', 'NFC tags');
  await captureScreen(app, 'admin-tags');
  await captureSheet(app, /^Locker room/, 'admin-tag');
  await captureSheet(app, 'Add NFC tag', 'admin-tag-new');
  await app.pressByRole('radio', 'QR codes');
  await app.pressButton(/^Staff entrance/);
  await captureScreen(app, 'admin-code');
  await app.pressButton('Revoke QR code');
  await captureScreen(app, 'admin-code-revoke');
  await app.pressButton('Cancel');
  await app.pressButton('Print poster');
  await savePrintPreview(app, 'poster');
});

test('accounts', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.admin));
  await app.openTab('Admin');
  await captureQueryStates(app, 'accounts', () => app.pressButton(/^Accounts/));
  await captureQueryStates(app, 'accounts-active', () => app.pressButton(/^Amara Obi/));
  await captureSheet(app, 'Deactivate account', 'accounts-deactivation');
  await app.pressButton('Edit account');
  await captureScreen(app, 'accounts-form');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton('Add account');
  await app.fillField('Full name', 'Rosa Lindqvist');
  await app.pressButton('Create account');
  await captureScreen(app, 'accounts-form-invalid');
  await app.fillField('Username', 'rosa');
  await app.pressButton('Create account');
  await app.pressButton('Invite');
  await app.expectText('One-time code');
  await captureScreen(app, 'accounts-code');
  await app.pressButton('Done');
  await captureScreen(app, 'accounts-detail');
});

test('teams', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.admin));
  await app.openTab('Admin');
  await captureQueryStates(app, 'teams', () => app.pressButton(/^Teams/));
  await captureQueryStates(app, 'teams-detail', () => app.pressButton(/^Kitchen/));
  await app.pressButton('Choose members');
  await captureScreen(app, 'teams-members');
  await app.pressButton('Done');
  await app.pressButton('Edit team');
  await captureScreen(app, 'teams-edit');
});

test('registering a tag', async ({ app }) => {
  await app.signIn((await createTestWorkplace()).admin);
  await app.openTab('Admin');
  await app.pressButton(/^NFC tags/);
  await app.pressButton('New NFC tag');
  await app.fillField('Label', 'Oven room');
  await app.pressButton('Tap the tag');
  await captureScreen(app, 'admin-tag-prompt');
  await app.simulateScan('04A224B2C35E80');
  await app.expectText('This tag is approved');
  await captureScreen(app, 'admin-tag-registered');
});
