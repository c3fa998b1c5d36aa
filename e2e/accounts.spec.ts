import { expect } from '@playwright/test';
import * as api from '../src/services/generated/api';
import { test } from './support/AppDriver';
import { createEmptyOrganization, createTestWorkplace } from './support/testData';

async function createAccount(app, displayName, username) {
  await app.fillField('Full name', displayName);
  await app.fillField('Username', username);
  await app.pressButton('Create account');
  await app.expectText('Not joined');
}

test('an admin sets up a new organization and the employee signs in', async ({ app }) => {
  const invitation = await createEmptyOrganization();
  await app.signIn(invitation);

  await app.pressButton(/^Add a site/);
  await app.fillField('Name', 'Main Street');
  await app.pressButton('Save site');
  await app.expectText('Main Street');
  await app.returnToTabs();

  await app.pressButton(/^Make a QR code/);
  await app.fillField('Label', 'Back door');
  await app.pressButton('Generate code');
  await app.expectText('Print poster');
  await app.pressButton('Close');
  await app.expectText('Back door');
  await app.returnToTabs();

  await app.pressButton(/^Add a manager/);
  await createAccount(app, 'Mia Torres', 'mia');
  await app.returnToTabs();

  await app.pressButton(/^Create a team/);
  await app.fillField('Name', 'Bakers');
  await app.pressButton('Managers: Choose');
  await app.pressByRole('checkbox', 'Mia Torres');
  await app.pressButton('Done');
  await app.pressButton('Save team');
  await app.expectText('1 person · Managed by Mia Torres');
  await app.returnToTabs();

  await app.pressButton(/^Invite an employee/);
  await app.pressByRole('checkbox', 'Bakers');
  await createAccount(app, 'Eli Park', 'eli');
  await app.pressButton('Invite');
  const code = await app.getText(/^\d{4} \d{4}$/).innerText();
  await app.pressButton('Done');
  await app.signOut();

  await app.signIn({ orgCode: invitation.orgCode, identifier: 'eli', code });
  await app.expectText('No shifts published yet');
});

test('a deactivated account cannot sign in and loads no data', async ({ app, page }) => {
  const { admin, employee } = await createTestWorkplace();
  await api.deactivateUser(employee.id, admin.auth);
  const requestedUrls = [];
  page.on(
    'request',
    (request) => request.url().startsWith(process.env.API_URL) && requestedUrls.push(request.url()),
  );

  await app.submitSignIn(employee);

  await app.expectText('Account not active — contact your organization');
  expect(requestedUrls).toEqual([`${process.env.API_URL}/auth/login`]);
});

test('a refused one-time code is explained', async ({ app }) => {
  await app.submitSignIn({ ...(await createEmptyOrganization()), code: '00000000' });
  await app.expectText(/one-time code, which works once and expires\.$/);
});

test('a changed password works at the next sign-in', async ({ app }) => {
  const { employee } = await createTestWorkplace();
  const password = 'a completely new password';
  await app.signIn(employee);
  await app.openTab('Profile');
  await app.pressButton('Change password');
  await app.fillField('Current password', employee.password);
  await app.fillField('New password', password);
  await app.pressButton('Save password');
  await app.signOut();

  await app.signIn({ ...employee, password });
  await app.expectText('Eli');
});

test('an admin sees the effects before deactivating an account', async ({ app }) => {
  const { admin } = await createTestWorkplace();
  await app.signIn(admin);
  await app.pressButton('Accounts');
  await app.pressButton(/^Mia Torres/);
  await app.pressButton('Deactivate account');
  await app.expectText('1 team left without a manager');
  await app.pressButton('Deactivate');
  await app.expectText('Reactivate account');
});
