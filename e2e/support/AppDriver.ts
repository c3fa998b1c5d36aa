import { test as baseTest, expect } from '@playwright/test';
import { TEST_PASSWORD } from './testData';

/** Operates the app by role and label, as a user would. */
class AppDriver {
  constructor(page) {
    this.page = page;
  }

  pressByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true }).click();
  }

  pressButton(name) {
    return this.pressByRole('button', name);
  }

  openTab(name) {
    return this.pressByRole('tab', name);
  }

  fillField(label, value) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }

  /** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
  async pickDateTime(label, value) {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.page.getByLabel('Picker value').fill(value);
    await this.pressButton('Done');
  }

  async selectOption(label, optionName) {
    await this.pressButton(new RegExp(`^${label}: `));
    await this.pressByRole('radio', optionName);
  }

  /** Excludes inactive tabs and whatever a sheet covers. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  expectText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  setDeviceState(state) {
    return this.page.evaluate((value) => globalThis.fakeDeviceStore.setState(value), state);
  }

  async simulateScan(value) {
    await this.page.waitForFunction(() => globalThis.fakeDeviceStore.getState().scanListener);
    await this.page.evaluate(
      (text) => void globalThis.fakeDeviceStore.getState().scanListener.onValue(text),
      value,
    );
  }

  async submitSignIn({ orgCode, identifier, password, code }) {
    if (code) await this.pressButton('Use a one-time code');
    await this.fillField('Organization code', orgCode);
    await this.fillField('E-mail or username', identifier);
    await this.fillField(code ? 'One-time code' : 'Password', code ?? password);
    await this.pressButton('Sign in');
  }

  /** With `account.code`, also chooses the password. */
  async signIn(account) {
    await this.submitSignIn(account);
    if (account.code) {
      await this.fillField('New password', TEST_PASSWORD);
      await this.pressButton('Save password');
    }
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  async returnToTabs() {
    const backButton = this.page.getByRole('button', { name: 'Back', exact: true });
    const homeTab = this.page.getByRole('tab', { name: 'Home' });
    await expect(backButton.or(homeTab)).toBeVisible();
    while (!(await homeTab.isVisible())) await backButton.click();
  }

  async signOut() {
    await this.returnToTabs();
    await this.openTab('Profile');
    await this.pressButton('Sign out');
    await this.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }
}

export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.goto(`${process.env.PREVIEW_URL}/?controls=off&api=${process.env.API_URL}`);
    await provideFixture(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});
