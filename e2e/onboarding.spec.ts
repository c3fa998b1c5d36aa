import { expect } from '@playwright/test';
import { buildDemoPdf } from '../dev/seed/demoFiles';
import * as api from '../src/services/generated/api';
import { test } from './support/AppDriver';
import { chooseFile } from './support/files';
import { createTestUser, createTestWorkplace, TEST_PASSWORD } from './support/testData';

const PERMIT_TYPE = {
  name: 'Work permit',
  category: 'identity',
  instructions: null,
  requirement: 'optional',
  jobTitleIds: [],
  hasExpiry: false,
  isVisibleToEmployee: true,
  isArchived: false,
};
let workplace, hr;

test.beforeEach(async () => {
  workplace = await createTestWorkplace();
  hr = await createTestUser(workplace.admin, 'Hana Sato', 'hr');
});

async function addStep(app, kindLabel, title, fillSettings) {
  await app.pressButton(/^Add a step/);
  await app.pressButton(new RegExp(`^${kindLabel} `));
  await app.fillField('Title', title);
  await fillSettings();
  await app.pressButton('Save step');
}

async function uploadPermit(app) {
  await app.pressButton('Upload');
  await chooseFile(app, 'Files', 'permit.pdf', buildDemoPdf('Work permit', ['Ben Novak']));
  await app.pressButton('Send to HR');
  await app.expectText(/The rest is with HR/);
}

test('a template takes a new hire from their first sign-in to a complete HR record', async ({
  app,
  page,
}) => {
  test.slow();
  await api.createDocumentType(PERMIT_TYPE, hr.auth);
  await api.createJobTitle({ name: 'Baker' }, hr.auth);
  await app.signIn(hr);
  await app.openTab('Onboarding');

  await test.step('HR writes a template', async () => {
    await app.pressByRole('radio', 'Templates');
    await app.pressButton('New template');
    await app.fillField('Name', 'Bakery starter');
    await addStep(app, 'Form', 'Your details', () => app.selectOption('Due', 'Before the first day'));
    await addStep(app, 'Form', 'Next of kin', () => app.selectOption('Asks for', 'Emergency contact'));
    await addStep(app, 'Read and accept', 'Handbook', () =>
      chooseFile(app, 'Files', 'handbook.pdf', buildDemoPdf('Handbook', [])),
    );
    await addStep(app, 'Document', 'Your permit', () => app.selectOption('Document type', 'Work permit'));
    await addStep(app, 'Task', 'Issue an apron', () => app.selectOption('Who does it', 'HR'));
    await app.pressButton('Job titles: None');
    await app.pressByRole('checkbox', 'Baker');
    await app.pressButton('Done');
    await app.pressButton('Save template');
    await app.expectText('5 steps · Default for Baker');
  });

  const code = await test.step('HR hires a person without e-mail', async () => {
    await app.pressByRole('radio', 'Starters');
    await app.pressButton('Add a starter');
    await app.pressButton('Add a new person');
    await app.fillField('Full name', 'Ben Novak');
    await app.fillField('Phone', '040 123');
    await app.pickDateTime('Start date', '2099-01-05');
    await app.selectOption('Job title', 'Baker');
    await app.expectText('Bakery starter');
    await app.pressButton('Add person');
    const signInCode = await app.getText(/^\d{4} \d{4}$/).innerText();
    await app.pressButton('Done');
    await app.signOut();
    return signInCode;
  });
  const account = { orgCode: hr.orgCode, identifier: 'ben.novak' };
  const [{ userId }] = (await api.listOnboardingRuns({}, hr.auth)).items;

  await test.step('the new hire does their steps', async () => {
    await app.signIn({ ...account, code });
    await app.pressButton('Open your checklist');
    await app.pressButton('Fill in');
    await app.pickDateTime('Date of birth', '1999-04-02');
    await app.fillField('Address', 'Dock 1');
    await app.pressButton('Save details');
    await app.expectText('1 of 5');
    await app.pressButton('Fill in');
    await app.fillField('Name', 'Eva Novak');
    await app.fillField('Phone', '040 456');
    await app.pressButton('Save contact');
    await app.pressButton('Read and accept');
    await app.expectText('Open PDF');
    await app.fillField('Your full name', 'Ben Novak');
    await app.pressButton('I have read and accept this');
    await uploadPermit(app);
    await app.signOut();
  });

  await test.step('HR verifies the document and does its own step', async () => {
    await app.signIn(hr);
    await app.openTab('Onboarding');
    await app.pressByRole('radio', 'My steps · 2');
    await app.pressButton(/^Your permit/);
    await page.getByRole('dialog').getByRole('button', { name: 'Review document' }).click();
    await app.pressButton('Verify');
    await app.pressButton('Mark as done');
    await app.expectText('Completed');
    await app.pressButton('More actions');
    await app.pressButton(/^Export as PDF/);
    await expect(page.getByTitle('Print preview')).toHaveAttribute(
      'srcdoc',
      /Acceptance: Handbook[\s\S]*Onboarding completed/,
    );
    await app.setDeviceState({ printedHtml: null });
    await app.signOut();
  });

  await app.signIn({ ...account, password: TEST_PASSWORD });
  await app.pressButton(/^Inbox/);
  await app.pressButton(/^Your onboarding is complete/);
  await app.expectText('All done, Ben!');
  expect(await api.getHrRecord(userId, hr.auth)).toMatchObject({
    legalName: 'Ben Novak',
    dateOfBirth: '1999-04-02',
    phone: '040 123',
    address: 'Dock 1',
    emergencyContacts: [{ name: 'Eva Novak', phone: '040 456' }],
  });
  expect((await api.listEmployeeDocuments(userId, hr.auth)).items).toMatchObject([{ status: 'verified' }]);
});

test('HR starts a run from the record, adjusts it and cancels it', async ({ app }) => {
  await app.signIn(hr);
  await app.openTab('People');
  await app.pressButton(/^Eli Park/);
  await app.pressButton(/^Start onboarding/);
  await app.pressButton('Start onboarding');
  await app.expectText('0 of 6');

  await app.pressButton('More actions');
  await addStep(app, 'Task', 'Order shoes', () => app.selectOption('Who does it', 'HR'));
  await app.pressButton(/^Order shoes/);
  await app.pressButton('Waive this step');
  await app.fillField('Reason', 'Has a pair');
  await app.pressButton('Waive step');
  await app.pressButton(/^1 step done/);
  await app.pressButton(/^Order shoes/);
  await app.pressButton('Reopen this step');
  await app.pressButton('Reopen');
  await app.expectText('0 of 7');

  await app.pressButton('More actions');
  await app.pressButton(/^Send a reminder/);
  await app.expectText('Reminder sent to Eli');
  await app.pressButton('More actions');
  await app.pressButton(/^Cancel onboarding/);
  await app.fillField('Reason', 'Wrong template');
  await app.pressButton('Cancel onboarding');
  await app.pressByRole('radio', 'History');
  for (const text of ['Wrong template', 'Reminder sent', 'Reopened: Order shoes', 'Has a pair'])
    await app.expectText(text);
});
