import { buildDemoCardImage } from '../../dev/seed/demoFiles';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { test } from '../support/AppDriver';
import { chooseFile } from '../support/files';
import { buildDemoAccount, captureQueryStates, captureScreen, captureSheet } from '../support/screenshots';
import { createTestUser, createTestWorkplace } from '../support/testData';

test('document lists and review', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.hr));
  await captureQueryStates(app, 'documents-to-review', () => app.pressButton('Staff documents'));
  await app.pressButton(/Maya Chen/);
  await app.expectText('Verify');
  await captureScreen(app, 'documents-review');
  await captureSheet(app, /^Version 1/, 'documents-earlier-version');
  await app.pressButton(/^View /);
  await captureScreen(app, 'documents-image-viewer');
  await app.pressButton('Close');
  await app.pressButton('Return');
  await captureScreen(app, 'documents-return');
  await app.pressButton('Close');
  await app.pressButton('Change date');
  await captureScreen(app, 'documents-expiry-date');
  await app.pressButton('Close');
  await app.pressButton('Close');
  await app.pressByRole('radio', 'Missing');
  await captureScreen(app, 'documents-missing');
  await app.pressByRole('radio', 'Expiring');
  await captureScreen(app, 'documents-expiring');
  await app.pressButton(/Maya Chen/);
  await captureScreen(app, 'documents-pdf');
  await app.pressButton('Close');
  await captureQueryStates(app, 'documents-types', () => app.pressButton('Document types'));
  await app.pressButton(/^First aid/);
  await captureScreen(app, 'documents-type-form');
});

test('own documents', async ({ app }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.employee));
  await captureQueryStates(app, 'documents-own', () => app.pressButton('My documents'));
});

test('inbox and upload', async ({ app, page }) => {
  await app.signIn(buildDemoAccount('omar.said'));
  await captureScreen(app, 'documents-home-employee');
  await captureQueryStates(app, 'inbox', () => app.pressButton(/^Inbox/));
  await app.pressButton(/was returned/);
  await captureScreen(app, 'documents-own-returned');
  await app.pressButton(/^ID or work permit/);
  await captureScreen(app, 'documents-returned');
  await app.pressButton('Upload again');
  await captureScreen(app, 'documents-upload');
  await chooseFile(app, 'Camera', 'Photo.png', buildDemoCardImage('#2f5fa8'));
  await app.pickDateTime('Expiry date', '2031-03-31');
  // The request stays pending, which also leaves the demo data unchanged.
  await page.route('**/files', () => undefined);
  await app.pressButton('Send to HR');
  await captureScreen(app, 'documents-uploading');
});

test('empty states', async ({ app }) => {
  const { admin } = await createTestWorkplace();
  await app.signIn(await createTestUser(admin, 'Hana Sato', 'hr'));
  await app.pressButton(/^Inbox/);
  await captureScreen(app, 'inbox-empty');
  await app.returnToTabs();
  await app.pressButton('My documents');
  await captureScreen(app, 'documents-own-empty');
  await app.returnToTabs();
  await app.pressButton('Staff documents');
  await app.expectText('No document types yet');
  await captureScreen(app, 'documents-no-types');
  await app.pressButton('Set up documents');
  await captureScreen(app, 'documents-types-empty');
  await app.pressButton(/^Employment contract/);
  await app.pressButton('Save document type');
  await app.expectText('In use');
  await app.pressButton('Back');
  await captureScreen(app, 'documents-to-review-empty');
  await app.returnToTabs();
  await app.pressButton('My documents');
  await app.pressButton(/^Add: /);
  await captureScreen(app, 'documents-add');
});
