import { beforeAll, expect, it } from 'vitest';
import { expectSuccess } from '../../../test/factories.js';
import {
  completeTestTicket,
  createTestTicket,
  createTicketWorkplace,
  putStatus,
} from '../../../test/ticketFactories.js';

const PAST_TIME = '2026-05-30T10:00:00Z';
let workplace, manager, employee;

beforeAll(async () => {
  workplace = await createTicketWorkplace();
  ({ manager, employee } = workplace);
  await createTestTicket(manager, { assigneeId: employee.id, dueAt: PAST_TIME });
  await createTestTicket(employee, { title: 'Café door is 100% stuck' });
  await createTestTicket(employee, { assigneeId: manager.id, dueAt: '2026-06-09T10:00:00.250Z' });
  await completeTestTicket(employee, await createTestTicket(employee, { dueAt: PAST_TIME }));
  await putStatus(employee, await createTestTicket(employee), 'closed');
  await createTestTicket(workplace.otherEmployee, { title: 'Café oven', dueAt: PAST_TIME });
});

async function listNumbers(query) {
  return (await expectSuccess(employee.get('/tickets', query))).items.map(({ number }) => number);
}

it.each([
  ['open', [1, 3, 2]],
  ['mine', [3, 2, 4, 5]],
  ['assigned', [1]],
  ['done', [4, 5]],
])('lists filter=%s in order of urgency', async (filter, expectedNumbers) => {
  expect(await listNumbers({ filter })).toEqual(expectedNumbers);
});

it.each([
  ['CAFE', [2]],
  ['stuck door', [2]],
  ['%', [2]],
  ['#3', [3]],
  ['oven', []],
])('searches the visible tickets for %s', async (search, expectedNumbers) => {
  expect(await listNumbers({ search })).toEqual(expectedNumbers);
});

it('returns each ticket once across pages', async () => {
  const numbers = [];
  let cursor;
  do {
    const page = await expectSuccess(employee.get('/tickets', { limit: 1, ...(cursor && { cursor }) }));
    numbers.push(page.items[0].number);
    cursor = page.nextCursor;
  } while (cursor);
  expect(numbers).toEqual([1, 3, 2, 4, 5]);
});

it.each([
  ['colleague', { openCount: 0, overdueCount: 0 }],
  ['manager', { openCount: 3, overdueCount: 1 }],
  ['admin', { openCount: 4, overdueCount: 2 }],
])('counts the tickets visible to %s', async (name, expectedCounts) => {
  expect((await workplace[name].get('/ticket-counts')).body).toEqual(expectedCounts);
});

it("summarizes an employee's tickets for the dashboard", async () => {
  expect((await employee.get('/dashboard')).body.tickets).toMatchObject({
    ownOpenCount: 2,
    nextTickets: [{ number: 1 }, { number: 2 }],
    unassignedCount: 0,
    awaitingClosureCount: 1,
  });
});

it("counts the team's unassigned tickets for the manager's dashboard", async () => {
  expect((await manager.get('/dashboard')).body.tickets.unassignedCount).toBe(1);
});
