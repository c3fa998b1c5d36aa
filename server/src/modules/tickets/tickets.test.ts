import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTestUser } from '../../../test/factories.js';
import { sendRawRequest, TEST_PDF, uploadTestFile } from '../../../test/fileFactories.js';
import {
  createTestTicket,
  createTicketWorkplace,
  listNotificationTitles,
  listThread,
  TICKET_INPUT,
} from '../../../test/ticketFactories.js';

let workplace, admin, manager, employee, colleague;

beforeAll(async () => {
  workplace = await createTicketWorkplace();
  ({ admin, manager, employee, colleague } = workplace);
});

const putAssignee = (client, ticket, assigneeId) =>
  client.put(`/tickets/${ticket.id}/assignee`, { assigneeId });
const postComment = (client, ticket, input) => client.post(`/tickets/${ticket.id}/comments`, input);

describe('creation', () => {
  it('gives concurrent tickets consecutive numbers', async () => {
    const { number } = await createTestTicket(employee);
    const tickets = await Promise.all([employee, manager, admin].map((client) => createTestTicket(client)));
    expect(tickets.map((ticket) => ticket.number - number).sort()).toEqual([1, 2, 3]);
  });

  it('creates and announces a repeated id once', async () => {
    const input = { id: randomUUID(), attachmentKeys: [(await uploadTestFile(employee)).key] };
    const [first, second] = await Promise.all([
      createTestTicket(employee, input),
      createTestTicket(employee, input),
    ]);
    expect(second).toEqual(first);
    expect(await listNotificationTitles(manager, first)).toHaveLength(1);
  });

  it("returns 409 for the id of another user's ticket", async () => {
    const { id } = await createTestTicket(employee);
    expect(await colleague.post('/tickets', { ...TICKET_INPUT, id })).toMatchObject({ status: 409 });
  });

  it("creates nothing when an attachment is another user's upload", async () => {
    const input = {
      ...TICKET_INPUT,
      id: randomUUID(),
      attachmentKeys: [(await uploadTestFile(colleague)).key],
    };
    expect((await employee.post('/tickets', input)).body.code).toBe('file_unavailable');
    expect((await employee.get(`/tickets/${input.id}`)).status).toBe(404);
  });

  it("sends an unassigned ticket to the creator's managers only", async () => {
    const ticket = await createTestTicket(employee);
    expect(await listNotificationTitles(manager, ticket)).toEqual([
      `Test User raised ticket ${ticket.number}`,
    ]);
    expect(await listNotificationTitles(admin, ticket)).toEqual([]);
  });

  it('sends an unassigned ticket to the admins when the creator has no manager', async () => {
    const ticket = await createTestTicket(await createTestUser(workplace));
    expect(await listNotificationTitles(admin, ticket)).toHaveLength(1);
  });
});

describe('assignment', () => {
  it.each([
    ['employee', 'employee', 200],
    ['employee', 'manager', 200],
    ['employee', 'colleague', 403],
    ['employee', 'otherManager', 403],
    ['manager', 'colleague', 200],
    ['manager', 'otherEmployee', 403],
    ['admin', 'otherEmployee', 200],
  ])('by %s to %s returns %i', async (creator, assignee, expectedStatus) => {
    const input = { ...TICKET_INPUT, assigneeId: workplace[assignee].id };
    expect((await workplace[creator].post('/tickets', input)).status).toBe(expectedStatus);
  });

  it('offers an employee themselves and their manager', async () => {
    const { items } = (await employee.get('/ticket-assignees')).body;
    expect(items.map(({ id }) => id).sort()).toEqual([employee.id, manager.id].sort());
  });

  it('lets the creator assign an unassigned ticket', async () => {
    expect((await putAssignee(employee, await createTestTicket(employee), manager.id)).status).toBe(204);
  });

  it('returns 403 when an employee reassigns', async () => {
    const ticket = await createTestTicket(employee, { assigneeId: manager.id });
    expect((await putAssignee(employee, ticket, employee.id)).status).toBe(403);
  });

  it('notifies the previous and the new assignee', async () => {
    const ticket = await createTestTicket(manager, { assigneeId: employee.id });
    await putAssignee(manager, ticket, colleague.id);
    expect(await listNotificationTitles(employee, ticket)).toContain(
      `Test User reassigned ticket ${ticket.number}`,
    );
    expect(await listNotificationTitles(colleague, ticket)).toEqual([
      `Test User assigned ticket ${ticket.number} to you`,
    ]);
  });
});

describe('visibility', () => {
  let ticket, file;

  beforeAll(async () => {
    file = await uploadTestFile(employee);
    ticket = await createTestTicket(employee, { attachmentKeys: [file.key] });
    await putAssignee(admin, ticket, workplace.otherEmployee.id);
  });

  it.each(['employee', 'otherEmployee', 'manager', 'otherManager', 'admin'])(
    'serves the attachment to %s',
    async (name) => {
      const response = await sendRawRequest(workplace[name], `/tickets/${ticket.id}/files/${file.key}`);
      expect(Buffer.from(await response.arrayBuffer())).toEqual(TEST_PDF);
    },
  );

  it('hides the ticket, its thread and its files from a colleague', async () => {
    for (const suffix of ['', '/comments', `/files/${file.key}`])
      expect((await colleague.get(`/tickets/${ticket.id}${suffix}`)).status).toBe(404);
    expect((await postComment(colleague, ticket, { body: 'Hello' })).status).toBe(404);
  });

  it("returns 404 for another ticket's file", async () => {
    const ownTicket = await createTestTicket(colleague);
    expect((await colleague.get(`/tickets/${ownTicket.id}/files/${file.key}`)).status).toBe(404);
  });
});

describe('comments', () => {
  it('stores and announces a repeated id once', async () => {
    const ticket = await createTestTicket(manager, { assigneeId: employee.id });
    const input = { id: randomUUID(), body: 'Which desk?' };
    await postComment(employee, ticket, input);
    expect((await postComment(employee, ticket, input)).status).toBe(200);
    expect(await listThread(manager, ticket)).toMatchObject([
      { ...input, ticketId: ticket.id, authorId: employee.id },
    ]);
    expect(await listNotificationTitles(manager, ticket)).toHaveLength(1);
  });

  it('notifies a commenting manager of the reply, but not of their own comment', async () => {
    const ticket = await createTestTicket(employee, { assigneeId: employee.id });
    await postComment(admin, ticket, { body: 'Any news?' });
    await postComment(employee, ticket, { body: 'Tomorrow' });
    expect(await listNotificationTitles(admin, ticket)).toEqual([
      `Test User commented on ticket ${ticket.number}`,
    ]);
  });

  it('pages the thread from the newest row', async () => {
    const ticket = await createTestTicket(employee);
    for (const body of ['1', '2', '3']) await postComment(employee, ticket, { body });
    const path = `/tickets/${ticket.id}/comments`;
    const { items, nextCursor } = (await employee.get(path, { limit: 2 })).body;
    expect(items).toMatchObject([{ body: '3' }, { body: '2' }]);
    expect((await employee.get(path, { cursor: nextCursor })).body.items).toMatchObject([{ body: '1' }]);
  });
});

describe('editing', () => {
  it('records a repeated edit once', async () => {
    const ticket = await createTestTicket(employee);
    const input = { ...TICKET_INPUT, dueAt: '2026-06-05T10:00:00.000Z' };
    await manager.put(`/tickets/${ticket.id}`, input);
    expect((await manager.put(`/tickets/${ticket.id}`, input)).body).toMatchObject(input);
    expect(await listThread(employee, ticket)).toMatchObject([{ kind: 'edit', authorId: manager.id }]);
  });

  it('returns 403 for the assignee', async () => {
    const ticket = await createTestTicket(manager, { assigneeId: employee.id });
    expect((await employee.put(`/tickets/${ticket.id}`, TICKET_INPUT)).status).toBe(403);
  });
});
