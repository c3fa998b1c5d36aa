import { createTestUser, createTestWorkplace, expectSuccess } from './factories.js';

export const TICKET_INPUT = { title: 'Replace the ribbon', category: 'Maintenance' };

/** A workplace with a second employee in the team, and a second team. */
export async function createTicketWorkplace() {
  const workplace = await createTestWorkplace();
  const otherManager = await createTestUser(workplace, { roles: ['manager'] });
  const otherTeam = await expectSuccess(
    workplace.admin.post('/teams', { name: 'Kitchen', managerIds: [otherManager.id] }),
  );
  return {
    ...workplace,
    otherManager,
    colleague: await createTestUser(workplace, { teamIds: [workplace.team.id] }),
    otherEmployee: await createTestUser(workplace, { teamIds: [otherTeam.id] }),
  };
}

export function createTestTicket(client, overrides = {}) {
  return expectSuccess(client.post('/tickets', { ...TICKET_INPUT, ...overrides }));
}

export function putStatus(client, ticket, status, fields = {}) {
  return client.put(`/tickets/${ticket.id}/status`, { status, ...fields });
}

export function completeTestTicket(client, ticket) {
  return expectSuccess(putStatus(client, ticket, 'done', { proofNote: 'Replaced' }));
}

export async function listThread(client, ticket) {
  return (await expectSuccess(client.get(`/tickets/${ticket.id}/comments`))).items;
}

export async function listNotificationTitles(client, ticket) {
  const { items } = await expectSuccess(client.get('/notifications'));
  return items.filter(({ subjectId }) => subjectId === ticket.id).map(({ title }) => title);
}
