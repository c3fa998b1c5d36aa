import { expect } from '@playwright/test';
import { buildShelfImage } from '../dev/seed/demoTickets';
import * as api from '../src/services/generated/api';
import { test } from './support/AppDriver';
import { chooseFile } from './support/files';
import { createTestWorkplace } from './support/testData';

test('a ticket is done only once a photo is attached', async ({ app, page }) => {
  const { manager, employee } = await createTestWorkplace();
  const input = { title: 'Restock the towels', category: 'Supplies', assigneeId: employee.id };
  const { id } = await api.createTicket(input, manager.auth);

  await app.signIn(employee);
  await app.pressButton(/^Restock the towels/);
  await app.pressButton('Mark done');
  await app.expectText('Proof is needed first');
  await expect(api.setTicketStatus(id, { status: 'done' }, employee.auth)).rejects.toMatchObject({
    status: 422,
  });
  expect((await api.getTicket(id, employee.auth)).status).toBe('open');

  await chooseFile(app, 'Camera', 'shelf.png', buildShelfImage(4));
  await app.expectText('Done');
  expect(await api.getTicket(id, manager.auth)).toMatchObject({
    status: 'done',
    proof: { mime: expect.stringMatching(/^image/) },
  });
  await app.pressButton('View Proof');
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 960);
});

test('a ticket is raised, assigned, completed, reopened and closed', async ({ app, page }) => {
  const { manager, employee } = await createTestWorkplace();

  await app.signIn(employee);
  await app.openTab('Tickets');
  await app.pressButton('New ticket');
  await app.fillField('Title', 'We are out of towels');
  await app.selectOption('Category', 'Supplies');
  await app.pickDateTime('Due date', '2099-03-31');
  await app.pickDateTime('Due time', '12:00');
  await chooseFile(app, 'Photos', 'shelf.png', buildShelfImage(1));
  await app.pressButton('Create ticket');
  await app.expectText('Due Tue 31 Mar, 12:00');
  await app.signOut();

  await app.signIn(manager);
  await app.expectText('1 ticket to assign');
  await app.pressButton(/^Inbox/);
  await app.pressButton(/^Eli Park raised ticket 1/);
  await expect(page.getByRole('button', { name: 'View Attachment 1' })).toBeVisible();
  await app.pressButton('Assign');
  await app.pressByRole('radio', 'Mia Torres');
  await app.pressButton('Start work');
  await app.expectText(/^You started this/);
  await app.fillField('Comment', 'Fetching some now');
  await app.pressButton('Send comment');
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('');
  await expect(app.getText('Fetching some now')).toBeInViewport();
  await app.pressButton('Add note');
  await app.fillField('Note', 'Top shelf is full');
  await app.pressButton('Save and mark done');
  await app.expectText('Done');
  await app.signOut();

  await app.signIn(employee);
  await app.pressButton(/^1 ticket to close/);
  await app.pressButton(/^We are out of towels/);
  await app.pressButton('Reopen');
  await app.fillField('What is left to do?', 'The lower shelf too');
  await app.pressButton('Reopen ticket');
  await app.expectText(/^You reopened this/);
  await app.expectText('Top shelf is full');
  await app.pressButton('More actions');
  await app.pressButton('Edit details');
  await app.pressButton('Clear Due time');
  await app.pressButton('Save ticket');
  await app.expectText('Due Tue 31 Mar');
  await app.pressButton('More actions');
  await app.pressButton('Close ticket');
  await app.pressButton('Close anyway');
  await app.expectText('Closed without being done');
});
