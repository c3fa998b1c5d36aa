import { buildShelfImage } from '../../dev/seed/demoTickets';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { test } from '../support/AppDriver';
import { chooseFile } from '../support/files';
import { buildDemoAccount, captureQueryStates, captureScreen } from '../support/screenshots';
import { createTestWorkplace } from '../support/testData';

const NOT_FOUND_RESPONSE = { code: 'not_found', message: 'Ticket not found' };

test('an assignee completes a ticket', async ({ app, page }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.employee));
  await captureQueryStates(app, 'ticket', () => app.pressButton(/^Replace key card/));
  await app.pressButton('Mark done');
  await app.getText(/^Will do/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'ticket-proof-required');
  await app.pressButton('Add note');
  await captureScreen(app, 'ticket-proof-note');
  await app.pressButton('Close');
  // The failure also leaves the demo data unchanged.
  await page.route('**/files', (route) => route.abort());
  await chooseFile(app, 'Camera', 'Photo.png', buildShelfImage(4));
  await app.getText(/^No connection/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'ticket-upload-failed');
});

test('a manager assigns and reviews tickets', async ({ app, page }) => {
  await app.signIn(buildDemoAccount(TEST_LOGINS.manager));
  await captureQueryStates(app, 'tickets', () => app.pressButton('Tickets'));
  await app.pressButton(/^Coffee grinder/);
  await captureScreen(app, 'ticket-unassigned');
  await app.pressButton('More actions');
  await captureScreen(app, 'ticket-menu');
  await app.pressButton('Change assignee');
  await captureScreen(app, 'ticket-assignee');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressByRole('radio', 'Done');
  await app.pressButton(/^Restock the linen/);
  await app.getText(/marked this done/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'ticket-done');
  await app.pressButton('Reopen');
  await captureScreen(app, 'ticket-reopen');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await page.route('**/tickets/*-*', (route) => route.fulfill({ status: 404, json: NOT_FOUND_RESPONSE }));
  await app.pressButton(/^New name badge/);
  await captureScreen(app, 'ticket-unavailable');
});

test('the empty list and the form', async ({ app }) => {
  await app.signIn((await createTestWorkplace()).employee);
  await app.openTab('Tickets');
  await captureScreen(app, 'tickets-empty');
  await app.pressButton('New ticket');
  await captureScreen(app, 'ticket-form');
  await app.pickDateTime('Due date', '2031-03-31');
  await chooseFile(app, 'Camera', 'Photo.png', buildShelfImage(1));
  await app.expectText('Photo.png');
  await app.getText(/^Up to 5/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'ticket-form-attachment');
  await app.pressButton('Back');
  await captureScreen(app, 'ticket-form-discard');
});
