import type { Ticket } from '../../src/services/generated/api';

export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    id: 'ticket-1',
    orgId: 'org-1',
    number: 214,
    title: 'Replace the ribbon',
    category: 'Maintenance',
    description: '',
    creatorId: 'manager-1',
    creatorName: 'Elin Berg',
    assigneeId: null,
    assigneeName: null,
    status: 'open',
    dueAt: null,
    attachments: [],
    proof: null,
    proofNote: null,
    createdAt: new Date().toISOString(),
    allowedActions: ['start', 'complete'],
    ...overrides,
  };
}
