import { beforeAll, beforeEach, expect, it } from 'vitest';
import { sendRawRequest, uploadTestFile } from '../../../test/fileFactories.js';
import {
  completeTestTicket,
  createTestTicket,
  createTicketWorkplace,
  listNotificationTitles,
  listThread,
  putStatus,
} from '../../../test/ticketFactories.js';

let admin, manager, employee, ticket;

beforeAll(async () => {
  ({ admin, manager, employee } = await createTicketWorkplace());
});

beforeEach(async () => {
  ticket = await createTestTicket(manager, { assigneeId: employee.id });
});

it('returns 422 for done without proof', async () => {
  expect(await putStatus(employee, ticket, 'done')).toMatchObject({
    status: 422,
    body: { code: 'proof_required' },
  });
  expect((await employee.get(`/tickets/${ticket.id}`)).body.status).toBe('open');
});

it('returns 400 for a blank proofNote', async () => {
  expect((await putStatus(employee, ticket, 'done', { proofNote: ' \n' })).status).toBe(400);
});

it('completes an open ticket with a file', async () => {
  const proof = await uploadTestFile(employee);
  const { body } = await putStatus(employee, ticket, 'done', { proofKey: proof.key });
  expect(body).toMatchObject({ status: 'done', proof, proofNote: null });
});

it('lets the creator complete a ticket without an assignee', async () => {
  expect((await completeTestTicket(employee, await createTestTicket(employee))).status).toBe('done');
});

it("returns 403 when the creator completes an assignee's ticket", async () => {
  expect((await putStatus(manager, ticket, 'done', { proofNote: 'Replaced' })).status).toBe(403);
});

it.each(['closed', 'open'])('returns 403 when the assignee sets %s', async (status) => {
  await completeTestTicket(employee, ticket);
  expect((await putStatus(employee, ticket, status, { comment: 'Checked' })).status).toBe(403);
});

it('returns 409 for completing a closed ticket', async () => {
  await putStatus(manager, ticket, 'closed');
  expect((await putStatus(employee, ticket, 'done', { proofNote: 'Replaced' })).status).toBe(409);
});

it('records and announces a repeated completion once', async () => {
  const fields = { proofKey: (await uploadTestFile(employee)).key };
  const responses = await Promise.all([1, 2].map(() => putStatus(employee, ticket, 'done', fields)));
  expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect(await listThread(manager, ticket)).toHaveLength(1);
  expect(await listNotificationTitles(manager, ticket)).toEqual([
    `Test User finished ticket ${ticket.number}`,
  ]);
});

it('accepts one of two concurrent closures', async () => {
  const responses = await Promise.all([manager, admin].map((client) => putStatus(client, ticket, 'closed')));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('keeps the proof of a closed ticket', async () => {
  await completeTestTicket(employee, ticket);
  expect((await putStatus(manager, ticket, 'closed')).body).toMatchObject({
    status: 'closed',
    proofNote: 'Replaced',
  });
});

it('returns 422 for reopening without a comment', async () => {
  await completeTestTicket(employee, ticket);
  expect(await putStatus(manager, ticket, 'open')).toMatchObject({
    status: 422,
    body: { code: 'comment_required' },
  });
});

it('keeps the proof of a reopened ticket in the thread only', async () => {
  const proof = await uploadTestFile(employee);
  await putStatus(employee, ticket, 'done', { proofKey: proof.key });
  expect((await putStatus(manager, ticket, 'open', { comment: 'Still blank' })).body.proof).toBeNull();
  expect(await listThread(manager, ticket)).toMatchObject([
    { status: 'open', body: 'Still blank' },
    { status: 'done', proof },
  ]);
  const response = await sendRawRequest(manager, `/tickets/${ticket.id}/files/${proof.key}`);
  expect((await response.arrayBuffer()).byteLength).toBe(proof.size);
});

it("lists each user's allowed actions", async () => {
  expect(ticket.allowedActions).toEqual(['close', 'assign', 'edit']);
  expect((await putStatus(employee, ticket, 'in_progress')).body.allowedActions).toEqual(['complete']);
});
