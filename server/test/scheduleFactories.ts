import { buildShiftInput } from './attendanceFactories.js';
import { expectSuccess } from './factories.js';

export function createDraft(workplace, start, end, overrides = {}) {
  return expectSuccess(workplace.admin.post('/shifts', buildShiftInput(workplace, start, end, overrides)));
}

/** Returns the shift with its version after publication. */
export async function createPublishedShift(workplace, start, end, overrides = {}) {
  const { id } = await createDraft(workplace, start, end, overrides);
  const { items } = await expectSuccess(workplace.admin.post('/shifts/publish', { shiftIds: [id] }));
  return items[0];
}

export function putShift(client, shift, changes) {
  return client.put(`/shifts/${shift.id}`, { ...shift, ...changes });
}

export function getRoster(client) {
  return expectSuccess(client.get('/roster', { from: '2026-06-01', to: '2026-06-07' }));
}

export async function getEmployeeScheduleRow({ manager, employee }, from = '2026-06-01') {
  const { members } = await expectSuccess(manager.get('/schedule', { from }));
  return members.find((member) => member.id === employee.id);
}
