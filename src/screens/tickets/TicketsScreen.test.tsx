import { screen, waitFor } from '@testing-library/react-native';
import { buildTicket } from '../../../dev/fake-api/ticketFixtures';
import { simulateFilePick } from '../../../test/pickFile';
import { expectText, fillField, pressButton, pressByRole, renderSignedInApp } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/testPhone';

const STATUS_ROUTE = 'PUT /tickets/ticket-1/status';
const COMMENT_ROUTE = 'POST /tickets/ticket-1/comments';
let api;

async function openList(overrides = {}) {
  const phone = await startTestPhone();
  const ticket = buildTicket(overrides);
  api = phone.api;
  api.setResponse('GET /tickets', { items: [ticket], nextCursor: null });
  api.setResponse('GET /tickets/ticket-1', ticket);
  api.setResponse('GET /tickets/ticket-1/comments', { items: [], nextCursor: null });
  api.setResponse('POST /files', { key: 'file-1', mime: 'application/pdf', size: 2048 });
  api.setResponse('POST /tickets', ticket);
  api.setResponse(STATUS_ROUTE, ticket);
  api.setResponse(COMMENT_ROUTE, {});
  await renderSignedInApp(phone);
  await pressByRole('tab', 'Tickets');
}

async function openTicket(overrides = {}) {
  await openList(overrides);
  await pressButton(/Replace the ribbon/);
  await expectText('Ticket 214');
}

async function pickFile(name = 'scan.pdf') {
  await pressButton('Files');
  await simulateFilePick({ name, uri: `file:///${name}` });
  await expectText(name);
}

it('marks an overdue ticket in the list', async () => {
  await openList({ dueAt: '2020-01-15T12:00:00Z' });
  await expectText(/^Overdue since/);
});

describe('new ticket', () => {
  beforeEach(async () => {
    await openList();
    await pressButton('Add ticket');
    await fillField('Title', 'Leaking tap');
    await pressButton(/^Category/);
    await pressByRole('radio', 'Maintenance');
    await pickFile('first.pdf');
  });

  async function submitTwice() {
    await pressButton('Create ticket');
    await expectText(/^No connection/);
    await pressButton('Create ticket');
    await expectText('Ticket 214 created');
  }

  it('keeps the draft and repeats only the failed upload', async () => {
    await pickFile('second.pdf');
    api.queueFaults('POST /files', {}, { isResponseLost: true });
    await submitTwice();
    expect(api.listRequestBodies('POST /files')).toHaveLength(3);
    expect(api.listRequestBodies('POST /tickets')).toMatchObject([
      { title: 'Leaking tap', category: 'Maintenance', attachmentKeys: ['file-1', 'file-1'] },
    ]);
  });

  it('repeats the id after a lost response', async () => {
    api.queueFaults('POST /tickets', { isResponseLost: true });
    await submitTwice();
    const [firstBody, secondBody] = api.listRequestBodies('POST /tickets');
    expect(firstBody.id).toBeDefined();
    expect(secondBody).toEqual(firstBody);
  });
});

describe('completion', () => {
  beforeEach(() => openTicket());

  it('asks for proof and completes once a file is attached', async () => {
    await pressButton('Mark done');
    await expectText('Proof is needed first');
    await pickFile();
    await expectText('Marked done');
    expect(api.listRequestBodies(STATUS_ROUTE)).toEqual([{ status: 'done', proofKey: 'file-1' }]);
  });

  it('sends a file together with a note', async () => {
    await pickFile();
    await pressButton('Add note');
    await fillField('Note', 'Replaced');
    await pressButton('Save and mark done');
    await expectText('Marked done');
    expect(api.listRequestBodies(STATUS_ROUTE)).toEqual([
      { status: 'done', proofKey: 'file-1', proofNote: 'Replaced' },
    ]);
  });

  it('keeps the file after a failed upload', async () => {
    api.queueFaults('POST /files', { isResponseLost: true });
    await pickFile();
    await pressButton('Mark done');
    await expectText(/^No connection/);
    await pressButton('Mark done');
    await expectText('Marked done');
  });
});

describe('comments', () => {
  beforeEach(async () => {
    await openTicket();
    await fillField('Comment', 'Which desk?');
  });

  it('repeats the id after a lost response, then clears the field', async () => {
    api.queueFaults(COMMENT_ROUTE, { isResponseLost: true });
    await pressButton('Send comment');
    await expectText('Not sent');
    await pressButton('Send comment');
    await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
    const [firstBody, secondBody] = api.listRequestBodies(COMMENT_ROUTE);
    expect(firstBody).toEqual({ id: expect.any(String), body: 'Which desk?' });
    expect(secondBody).toEqual(firstBody);
  });

  it('asks before discarding an unsent comment', async () => {
    await pressButton('Back');
    await expectText('Discard your changes?');
  });
});

it('asks before closing a ticket that is not done', async () => {
  await openTicket({ allowedActions: ['close'] });
  await pressButton('More actions');
  await pressButton(/Close ticket/);
  await pressButton('Close anyway');
  await expectText('Ticket closed');
  expect(api.listRequestBodies(STATUS_ROUTE)).toEqual([{ status: 'closed' }]);
});
