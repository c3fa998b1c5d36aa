import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { buildDemoCardImage, buildDemoPdf, uploadDemoFile } from '../dev/seed/demoFiles';
import * as api from '../src/services/generated/api';
import { test } from './support/AppDriver';
import { chooseFile } from './support/files';
import { createTestUser, createTestWorkplace } from './support/testData';

const PERMIT_PDF = buildDemoPdf('Work permit', ['Eli Park']);

async function submitUpload(app, source, fileName, file) {
  await chooseFile(app, source, fileName, file);
  await app.pickDateTime('Expiry date', '2099-03-31');
  await app.pressButton('Send to HR');
  await app.expectText('With HR');
}

test('HR returns an uploaded document, and verifies its replacement', async ({ app, page }) => {
  const { admin, employee } = await createTestWorkplace();
  const hr = await createTestUser(admin, 'Hana Sato', 'hr');

  await app.signIn(hr);
  await app.pressButton('Staff documents');
  await app.pressButton('Set up documents');
  await app.pressButton(/^ID or work permit/);
  await app.fillField('Name', 'Work permit');
  await app.pressButton('Save document type');
  await app.expectText('In use');
  await app.signOut();

  await app.signIn(employee);
  await app.pressButton(/^Upload 1 document/);
  await app.pressButton(/^Work permit/);
  await submitUpload(app, 'Camera', 'permit.png', buildDemoCardImage('#2f5fa8'));
  await app.signOut();

  await app.signIn(hr);
  await app.pressButton(/^1 document to review/);
  await app.pressButton(/Eli Park/);
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 960);
  await app.pressButton('Return');
  await app.fillField('Reason', 'The date is cut off.');
  await app.pressButton('Return document');
  await app.expectText('Nothing to review');
  await app.signOut();

  await app.signIn(employee);
  await test.step('an inbox item opens its subject', async () => {
    await app.pressButton(/^Inbox/);
    await app.pressButton(/^Work permit was returned/);
    await app.expectText('Required · 0 of 1 verified');
  });
  await app.pressButton(/^Work permit The date is cut off\. Returned/);
  await app.pressButton('Upload again');
  await submitUpload(app, 'Files', 'permit.pdf', PERMIT_PDF);
  await app.signOut();

  await app.signIn(hr);
  await app.pressButton(/^1 document to review/);
  await app.pressButton(/Eli Park/);
  await app.expectText('Version 1');
  const download = page.waitForEvent('download');
  await app.pressButton('Share');
  expect(await text(await (await download).createReadStream())).toBe(await PERMIT_PDF.text());
  await app.pressButton('Verify');
  await app.expectText('Nothing to review');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Work permit');

  expect((await api.listEmployeeDocuments(employee.id, employee.auth)).items).toMatchObject([
    {
      status: 'verified',
      expiryDate: '2099-03-31',
      versions: [{ reviewStatus: 'verified' }, { reviewStatus: 'rejected' }],
    },
  ]);
});

test('the server answers an oversized upload with 413 over a real connection', async () => {
  const { employee } = await createTestWorkplace();
  const oversizedFile = new Blob([PERMIT_PDF, Buffer.alloc(12 * 1024 * 1024)]);
  await expect(uploadDemoFile(employee, oversizedFile)).rejects.toMatchObject({ response: { status: 413 } });
});
