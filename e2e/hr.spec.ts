import { text as readText } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import * as api from '../src/services/generated/api';
import { DAY_MS } from '../src/utils/duration';
import { test } from './support/AppDriver';
import { chooseFile } from './support/files';
import { createTestUser, createTestWorkplace, publishTestShift } from './support/testData';

let workplace, hr;

test.beforeEach(async () => {
  workplace = await createTestWorkplace();
  hr = await createTestUser(workplace.admin, 'Hana Sato', 'hr');
});

async function openPeople(app) {
  await app.signIn(hr);
  await app.openTab('People');
}

test('a new hire without e-mail signs in by code and adds an emergency contact', async ({ app }) => {
  await openPeople(app);
  await app.pressButton('New person');
  await app.fillField('Full name', 'Ben Novak');
  await app.pressButton('Job title: Choose');
  await app.pressButton('New job title');
  await app.fillField('Name', 'Baker');
  await app.pressButton('Save job title');
  await app.fillField('Hours a week', '37,5');
  await app.pressButton('Teams: Choose');
  await app.pressByRole('checkbox', 'Bakers');
  await app.pressButton('Done');
  await app.pressButton('Add person');
  const code = await app.getText(/^\d{4} \d{4}$/).innerText();
  await app.pressButton('Done');
  await app.expectText('Mia Torres');
  await app.signOut();

  await app.signIn({ orgCode: hr.orgCode, identifier: 'ben.novak', code });
  await app.pressButton('My record');
  await app.expectText('Baker');
  await app.expectText('37h 30m a week');
  await app.pressByRole('radio', 'Personal');
  await app.pressButton('Add: Emergency contacts');
  await app.fillField('Name', 'Eva Novak');
  await app.fillField('Phone', '040 123');
  await app.pressButton('Save');
  await app.expectText('Record saved');

  const { items } = await api.listTeamContacts({ search: 'Novak' }, workplace.manager.auth);
  expect(items).toMatchObject([{ emergencyContacts: [{ name: 'Eva Novak', phone: '040 123' }] }]);
});

test('an import skips invalid rows and prints a code for each new person', async ({ app, page }) => {
  const lines = [
    'Staff list',
    'Badge;Name;Start;Mail',
    'B-1;Müller, Zoë;03.04.25;',
    'B-2;Said, Omar;soon;',
    'B-3;Fox, Lena;05.06.25;lena@',
  ];
  await openPeople(app);
  await app.pressButton('Import, export and more');
  await app.pressButton(/^Import people/);
  await chooseFile(
    app,
    'Choose a file',
    'staff.csv',
    new Blob([Buffer.from(lines.join('\r\n'), 'latin1')], { type: 'text/csv' }),
  );

  await app.expectText('Row 4 · will be skipped');
  await app.expectText(/Start: “soon” is not a date/);
  await app.expectText(/Mail: “lena@” is not an e-mail address/);
  await app.pressButton(/^3 of 4 columns matched/);
  await app.selectOption('Badge', 'Employee number');
  await app.pressButton('Apply');
  await app.pressByRole('radio', '3 Apr 2025');
  expect((await api.countPeople({}, hr.auth)).active).toBe(4);
  await app.pressButton('Import 1 person');

  await app.expectText('2 rows skipped');
  const { items } = await api.listPeople({ search: 'B-' }, hr.auth);
  expect(items).toMatchObject([
    { displayName: 'Zoë Müller', employeeNumber: 'B-1', startDate: '2025-04-03' },
  ]);
  await app.pressButton('Print codes for 1 person');
  await expect(page.getByTitle('Print preview')).toHaveAttribute('srcdoc', /zoe\.muller[\s\S]*\d{4} \d{4}/);
});

test('a departure shows its effects and blocks sign-in, and a rehire restores it', async ({ app }) => {
  const { manager } = workplace;
  const credentials = {
    orgCode: manager.orgCode,
    identifier: manager.identifier,
    password: manager.password,
  };
  await publishTestShift({ ...workplace, employee: manager }, Date.now() + DAY_MS);
  await openPeople(app);
  await app.pressButton(/^Mia Torres/);
  await app.pressButton('More actions');
  await app.pressButton(/^Record departure/);
  await app.pressByRole('radio', 'Right now');
  await app.fillField('Reason', 'Moving abroad');
  await app.pressButton('Continue');
  await app.expectText('1 later shift cancelled');
  await app.expectText('1 team left without a manager');
  await app.pressButton('Deactivate');
  await app.expectText(/^Last working day: /);
  await expect(api.signInUser(credentials)).rejects.toMatchObject({ status: 403 });

  await app.pressButton('More actions');
  await app.pressButton(/^Rehire/);
  await app.pressButton('Confirm rehire');
  await app.expectText('Employed');
  await app.pressByRole('radio', 'History');
  await app.expectText(/Reason for leaving: Moving abroad$/);
  expect((await api.signInUser(credentials)).userId).toBe(manager.id);
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('startDate 2026-01-01 shows, saves and exports as 1 Jan', async ({ app, page }) => {
      await openPeople(app);
      await app.pressButton(/^Eli Park/);
      await app.pressButton('Edit: Employment');
      await app.pickDateTime('Start date', '2026-01-01');
      await app.pressButton('Save');
      await app.expectText('Record saved');
      await app.expectText('1 Jan 2026');
      expect((await api.getHrRecord(workplace.employee.id, hr.auth)).startDate).toBe('2026-01-01');

      await app.returnToTabs();
      await app.pressButton('Import, export and more');
      const download = page.waitForEvent('download');
      await app.pressButton(/^Export this list/);
      expect(await readText(await (await download).createReadStream())).toMatch(/Eli Park,.*,2026-01-01,/);
    });
  });
}
