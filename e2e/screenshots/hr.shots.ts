import { TEST_LOGINS } from '../../dev/seed/testLogins';
import * as api from '../../src/services/generated/api';
import { test } from '../support/AppDriver';
import { chooseFile } from '../support/files';
import {
  buildDemoAccount,
  captureQueryStates,
  captureScreen,
  captureSheet,
  savePrintPreview,
} from '../support/screenshots';
import { createTestUser, createTestWorkplace } from '../support/testData';

const STAFF_CSV = `Staff no.;Name;Position;Dept;Start;E-mail;Locker
B-1;Müller, Zoë;Baker;Bakery;03.04.25;zoe@example.com;12
B-2;Said, Omar;Driver;Delivery;soon;omar@;4
B-3;Fox, Lena;Baker;Bakery;05.06.25;;7
B-3;Lang, Ivo;Baker;Bakery;01.02.24;;9
B-5;Park, Eli;Head baker;Bakery;01.09.21;;1`;

async function openPeople(app, account = buildDemoAccount(TEST_LOGINS.hr)) {
  await app.signIn(account);
  await app.openTab('People');
}

async function createHrAccount() {
  const { admin } = await createTestWorkplace();
  return createTestUser(admin, 'Hana Sato', 'hr');
}

test('people list', async ({ app, page }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.hr));
  await captureScreen(app, 'home-hr');
  await captureQueryStates(app, 'hr-people', () => app.openTab('People'));
  await app.pressButton('Filters');
  await app.selectOption('Department', 'Front office');
  await app.selectOption('Status', 'Contract ending');
  await captureScreen(app, 'hr-people-filters');
  await app.pressButton('Show people');
  await app.expectText(/^Ends /);
  await captureScreen(app, 'hr-people-filtered');
  await page.getByRole('searchbox').fill('nobody');
  await app.expectText('No matches');
  await captureScreen(app, 'hr-people-no-matches');
  await app.pressButton('Import, export and more');
  await captureScreen(app, 'hr-people-menu');
  await captureSheet(app, /^Invite everyone/, 'hr-invitation');
});

test('departments', async ({ app }) => {
  await openPeople(app);
  await app.pressButton('Import, export and more');
  await captureQueryStates(app, 'hr-departments', () => app.pressButton('Departments'));
  await captureSheet(app, 'Kitchen', 'hr-department-edit');
});

test('record', async ({ app }) => {
  await openPeople(app);
  await captureQueryStates(app, 'hr-record', () => app.pressButton(/^Maya Chen/));
  await captureSheet(app, 'Edit: Job', 'hr-record-job');
  await captureSheet(app, 'Edit: Employment', 'hr-record-employment');
  await captureSheet(app, 'Edit: HR notes', 'hr-record-notes');
  await captureScreen(app, 'hr-record-work');
  await app.pressByRole('radio', 'Personal');
  await captureSheet(app, 'Edit: Personal details', 'hr-record-identity');
  await captureSheet(app, /^Edit \w+ Chen/, 'hr-record-emergency-contact');
  await captureSheet(app, 'Edit: Contact', 'hr-record-contact');
  await captureScreen(app, 'hr-record-personal');
  await app.pressByRole('radio', 'Documents');
  await captureScreen(app, 'hr-record-documents');
  await captureQueryStates(app, 'hr-record-history', () => app.pressByRole('radio', 'History'));
});

test('departure and rehire', async ({ app }) => {
  await openPeople(app);
  await app.pressButton(/^Amara Obi/);
  await app.pressButton('More actions');
  await captureScreen(app, 'hr-record-menu');
  await app.pressButton(/^Record departure/);
  await captureScreen(app, 'hr-departure');
  await app.pressButton('Continue');
  await app.expectText('History and hours stay');
  await captureScreen(app, 'hr-departure-effects');
  await app.pressButton('Cancel');
  await app.pressButton('Close');
  await app.returnToTabs();
  await app.pressByRole('radio', /^Left/);
  await app.pressButton(/^Tom Reed/);
  await captureScreen(app, 'hr-record-left');
  await app.pressButton('More actions');
  await app.pressButton(/^Rehire/);
  await captureScreen(app, 'hr-rehire');
});

test('hiring and a save conflict', async ({ app }) => {
  const hr = await createHrAccount();
  await openPeople(app, hr);
  await app.pressButton('New person');
  await app.fillField('Full name', 'Ben Novak');
  await captureScreen(app, 'hr-hire');
  await captureSheet(app, 'Job title: Choose', 'hr-hire-job-title');
  await captureSheet(app, 'Teams: Choose', 'hr-hire-teams');
  await captureSheet(app, /^Start date: /, 'hr-hire-date');
  await captureSheet(app, /^Onboarding: /, 'hr-hire-template');
  await app.pressByRole('switch', 'Invite now');
  await captureScreen(app, 'hr-hire-account');
  await app.pressButton('Add person');
  await app.expectText('Add a job title to complete this record.');
  await captureScreen(app, 'hr-record-incomplete');

  await app.pressByRole('radio', 'Personal');
  await app.pressButton('Edit: Contact');
  await app.fillField('Phone', '040 111');
  const { items } = await api.listPeople({ search: 'Novak' }, hr.auth);
  await api.updateHrRecord(
    items[0].userId,
    { version: 1, phone: '040 222', startDate: '2026-01-01' },
    hr.auth,
  );
  await app.pressButton('Save');
  await app.expectText('Changed in the meantime');
  await captureScreen(app, 'hr-record-conflict');
});

test('import', async ({ app }) => {
  await openPeople(app, await createHrAccount());
  await app.pressButton('Import, export and more');
  await app.pressButton(/^Import people/);
  await captureScreen(app, 'hr-import');
  await chooseFile(app, 'Choose a file', 'Empty.csv', new Blob(['Name'], { type: 'text/csv' }));
  await app.expectText('Could not read the file');
  await captureScreen(app, 'hr-import-failed');
  await chooseFile(app, 'Choose another file', 'Staff list.csv', new Blob([STAFF_CSV], { type: 'text/csv' }));
  await app.expectText('Invalid 2');
  await captureScreen(app, 'hr-import-invalid');
  await captureSheet(app, /columns matched/, 'hr-import-columns');
  await app.pressByRole('radio', '3 Apr 2025');
  await app.pressByRole('radio', 'Changed 1');
  await captureScreen(app, 'hr-import-changed');
  await app.pressButton('Import 3 people');
  await app.expectText('2 people to invite');
  await captureScreen(app, 'hr-import-finished');
  await app.pressButton('Print codes for 2 people');
  await savePrintPreview(app, 'code-sheet');
});

test('import of a new hire', async ({ app }) => {
  await openPeople(app, await createHrAccount());
  await app.pressButton('Import, export and more');
  await app.pressButton(/^Import people/);
  const file = new Blob(['Name,Start date\nIvo Lang,2030-01-15'], { type: 'text/csv' });
  await chooseFile(app, 'Choose a file', 'Starters.csv', file);
  await app.expectText('Onboard 1 new starter');
  await captureScreen(app, 'hr-import-onboarding');
});

test("a manager's own record and team contacts", async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.manager));
  await app.pressButton('My record');
  await captureScreen(app, 'hr-own-record');
  await app.returnToTabs();
  await captureQueryStates(app, 'hr-team-contacts', () => app.pressButton('Team contacts'));
  await captureSheet(app, /^Carla Ruiz/, 'hr-team-contact');
});
