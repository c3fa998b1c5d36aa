import { createTestUser, createTestWorkplace, expectSuccess } from './factories.js';

/** A test workplace with an HR officer. */
export async function createHrWorkplace(options = {}) {
  const workplace = await createTestWorkplace(options);
  return { ...workplace, hr: await createTestUser(workplace, { displayName: 'Hana Sato', roles: ['hr'] }) };
}

export function buildHireInput(overrides = {}) {
  return {
    displayName: 'Ben Novak',
    roles: ['employee'],
    teamIds: [],
    startDate: '2026-01-01',
    shouldInvite: false,
    ...overrides,
  };
}

export async function hireTestEmployee(hr, overrides = {}) {
  return (await expectSuccess(hr.post('/people', buildHireInput(overrides)))).user;
}

export function getTestRecord(client, userId) {
  return expectSuccess(client.get(`/hr/${userId}`));
}

/** Saves `values` on the current version, and returns the record. */
export async function updateTestRecord(client, userId, values) {
  const { version } = await getTestRecord(client, userId);
  return expectSuccess(client.put(`/hr/${userId}`, { version, ...values }));
}

export async function listPeopleNames(client, query) {
  const { items } = await expectSuccess(client.get('/people', query));
  return items.map((person) => person.displayName);
}
