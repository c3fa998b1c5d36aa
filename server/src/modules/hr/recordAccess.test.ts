import { beforeAll, describe, expect, it } from 'vitest';
import { createTestUser, expectSuccess } from '../../../test/factories.js';
import { postFile } from '../../../test/fileFactories.js';
import {
  buildHireInput,
  createHrWorkplace,
  getTestRecord,
  updateTestRecord,
} from '../../../test/hrFactories.js';
import { db } from '../../../test/testServer.js';
import { permissions } from '../../db/schema/accounts.js';

const CONTACT_VALUES = {
  phone: '040 123',
  emergencyContacts: [{ name: 'Li Chen', relationship: 'Mother', phone: '040 456' }],
};
let clients, employee;

beforeAll(async () => {
  const workplace = await createHrWorkplace();
  employee = workplace.employee;
  clients = {
    ...workplace,
    colleague: await createTestUser(workplace, {
      displayName: 'Zed Colleague',
      teamIds: [workplace.team.id],
    }),
    finance: await createTestUser(workplace, { roles: ['finance'] }),
    otherManager: await createTestUser(workplace, { roles: ['manager'] }),
    foreignHr: (await createHrWorkplace()).hr,
  };
  await updateTestRecord(workplace.hr, employee.id, { ...CONTACT_VALUES, notes: 'Written warning' });
  await expectSuccess(
    workplace.hr.post(`/hr/${employee.id}/deactivate`, {
      lastWorkingDate: '2026-12-31',
      reason: 'Dismissed',
    }),
  );
});

it.each([
  ['colleague', 403],
  ['manager', 403],
  ['finance', 403],
  ['admin', 403],
  ['foreignHr', 404],
])('refuses every route of a record to %s with %i', async (clientName, expectedStatus) => {
  const client = clients[clientName];
  const path = `/hr/${employee.id}`;
  const responses = await Promise.all([
    client.get(path),
    client.get(`${path}/history`),
    client.put(path, { version: 2, phone: '999' }),
    client.delete(`${path}/terms/2026-01-01`),
    client.post(`${path}/deactivate`, {}),
    client.post(`${path}/reinstate`),
    client.post(`${path}/rehire`, { startDate: '2027-01-01' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => expectedStatus));
});

it.each(['colleague', 'manager', 'finance', 'admin'])(
  'refuses the list, hiring, import and export to %s',
  async (clientName) => {
    const client = clients[clientName];
    const responses = await Promise.all([
      client.get('/people'),
      client.get('/people/counts'),
      client.get('/people/export'),
      client.post('/people', buildHireInput()),
      postFile(client, 'Name\nBen Novak', '/people/import-preview'),
      postFile(client, 'Name\nBen Novak', '/people/import'),
    ]);
    expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 403));
  },
);

describe("the record's owner", () => {
  it('reads it without notes and terminationReason', async () => {
    expect(await getTestRecord(employee, employee.id)).toMatchObject({
      ...CONTACT_VALUES,
      notes: null,
      terminationReason: null,
    });
  });

  it('cannot read its history', async () => {
    expect((await employee.get(`/hr/${employee.id}/history`)).status).toBe(403);
  });

  it('edits contact details', async () => {
    expect(await updateTestRecord(employee, employee.id, { address: 'Dock 1' })).toMatchObject({
      address: 'Dock 1',
      notes: null,
    });
  });

  it.each([
    { notes: null },
    { startDate: '2020-01-01' },
    { teamIds: [] },
    { term: { effectiveFrom: '2026-01-01', contractHoursWeek: 1 } },
  ])('cannot save %j', async (values) => {
    expect((await employee.put(`/hr/${employee.id}`, { version: 2, ...values })).status).toBe(403);
  });
});

describe('GET /team-contacts', () => {
  it('gives a manager only the phone and emergency contacts', async () => {
    const { items } = await expectSuccess(clients.manager.get('/team-contacts', { search: 'test' }));
    expect(items).toEqual([{ userId: employee.id, displayName: 'Test User', ...CONTACT_VALUES }]);
  });

  it.each(['colleague', 'otherManager', 'finance', 'admin'])('is empty for %s', async (clientName) => {
    expect((await expectSuccess(clients[clientName].get('/team-contacts'))).items).toEqual([]);
  });
});

it('limits the list, counts and export to managed teams when managers hold hr.view', async () => {
  const { manager } = await createHrWorkplace();
  const { orgId } = await expectSuccess(manager.get('/me'));
  await db.insert(permissions).values({ orgId, role: 'manager', key: 'hr.view', allowed: true });
  expect((await manager.get('/people')).body.items).toHaveLength(2);
  expect((await manager.get('/people/counts')).body.active).toBe(2);
  expect((await manager.get('/people/export')).body.content.trim().split('\r\n')).toHaveLength(3);
});
