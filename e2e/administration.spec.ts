import { expect } from '@playwright/test';
import * as api from '../src/services/generated/api';
import { test } from './support/AppDriver';
import { createTestWorkplace } from './support/testData';

let workplace;

test.beforeEach(async ({ app }) => {
  workplace = await createTestWorkplace();
  await app.signIn(workplace.admin);
  await app.openTab('Admin');
});

test('a permission change updates the tabs without signing in again', async ({ app, page }) => {
  await app.pressButton(/^Permissions/);
  await app.pressByRole('radio', 'Admin');
  await app.pressByRole('switch', 'See who is working');
  await app.expectText('1 change from the defaults');
  await app.returnToTabs();
  await expect(page.getByRole('tab', { name: 'Monitor' })).toHaveCount(0);
});

test('a new overtime policy is planned and audited', async ({ app }) => {
  await app.pressButton(/^Organization/);
  await app.pressButton(/^Overtime/);
  await app.fillField('Hours a day', '7,5');
  await app.expectText('5h 30m');
  await app.pressButton('Save policy');
  await app.expectText('Planned');

  await app.returnToTabs();
  await app.pressButton(/^Audit log/);
  await app.expectText('Daily overtime after: 8h → 7h 30m');
});

test('a time zone change applies from next week', async ({ app, page }) => {
  await app.pressButton(/^Organization/);
  await app.pressButton(/^Time zone and week/);
  await app.pressButton(/^Time zone: /);
  await page.getByRole('searchbox').fill('new york');
  await app.pressByRole('radio', 'New York, America');
  await app.pressButton('Save change');
  await app.expectText('Planned');
  const { items } = await api.listOvertimePolicies(workplace.admin.auth);
  expect(items).toMatchObject([{ timezone: workplace.timezone }, { timezone: 'America/New_York' }]);
});

test('an admin signs a user out of all devices', async ({ app }) => {
  await app.pressButton(/^Accounts/);
  await app.pressButton(/^Eli Park/);
  await app.pressButton('Sign out of all devices');
  await app.pressButton('Sign out everywhere');
  await app.expectText('Signed out of all devices');
  await expect(api.getProfile(workplace.employee.auth)).rejects.toMatchObject({ status: 401 });
});
