import { and, eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  buildDocumentTypeInput,
  createDocumentWorkplace,
  createTestDocumentType,
  getTestDocument,
  postDocument,
  uploadTestDocument,
} from '../../../test/documentFactories.js';
import { createTestUser, expectSuccess } from '../../../test/factories.js';
import { sendRawRequest, TEST_PDF } from '../../../test/fileFactories.js';
import { anonymousClient, db } from '../../../test/testServer.js';
import { permissions } from '../../db/schema/accounts.js';
import { auditEntries } from '../../db/schema/audit.js';

let clients, hr, employee, type, version;

beforeAll(async () => {
  const workplace = await createDocumentWorkplace();
  ({ hr, employee, type } = workplace);
  version = await uploadTestDocument(employee, employee, type);
  clients = {
    ...workplace,
    anonymous: anonymousClient,
    colleague: await createTestUser(workplace, { teamIds: [workplace.team.id] }),
    finance: await createTestUser(workplace, { roles: ['finance'] }),
    foreignHr: (await createDocumentWorkplace()).hr,
  };
});

const downloadFile = (client, { id }) => sendRawRequest(client, `/document-versions/${id}/file`);

it.each(['employee', 'hr'])('serves the file to %s without caching', async (name) => {
  const response = await downloadFile(clients[name], version);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(TEST_PDF);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

describe.each([
  ['anonymous', 401],
  ['colleague', 403],
  ['manager', 403],
  ['finance', 403],
  ['admin', 403],
  ['foreignHr', 404],
])('%s receives %i', (name, expectedStatus) => {
  it.each([
    ['download', (client) => downloadFile(client, version)],
    ['list', (client) => client.get(`/hr/${employee.id}/documents`)],
    [
      'upload',
      (client) =>
        client.post(`/hr/${employee.id}/documents`, { documentTypeId: type.id, fileKey: version.file.key }),
    ],
    ['verify', (client) => client.post(`/document-versions/${version.id}/verify`)],
    ['reject', (client) => client.post(`/document-versions/${version.id}/reject`, { reason: 'No' })],
    [
      'expiry change',
      (client) => client.patch(`/document-versions/${version.id}`, { expiryDate: '2031-01-01' }),
    ],
    ['delete', (client) => client.delete(`/document-versions/${version.id}`)],
    ['type update', (client) => client.put(`/document-types/${type.id}`, type)],
  ])('on %s', async (_operation, sendRequest) => {
    expect((await sendRequest(clients[name])).status).toBe(expectedStatus);
  });
});

it('lists no problem of another organization', async () => {
  expect(
    (await clients.foreignHr.get('/document-problems', { filter: 'pending_review' })).body.items,
  ).toEqual([]);
});

it('returns 404 for a job title of another organization', async () => {
  const { id } = await expectSuccess(clients.foreignHr.post('/job-titles', { name: 'Cook' }));
  const input = buildDocumentTypeInput({ requirement: 'job_titles', jobTitleIds: [id] });
  expect((await hr.post('/document-types', input)).status).toBe(404);
});

it('limits a manager with hr.view to the managed teams', async () => {
  const workplace = await createDocumentWorkplace();
  const { orgId } = await expectSuccess(workplace.hr.get('/me'));
  await db.insert(permissions).values({ orgId, role: 'manager', key: 'hr.view', allowed: true });
  expect((await workplace.manager.get('/document-problems/counts')).body.missingCount).toBe(2);
  expect((await workplace.manager.get(`/hr/${workplace.employee.id}/documents`)).body.canUpload).toBe(false);
  expect((await workplace.manager.get(`/hr/${workplace.hr.id}/documents`)).status).toBe(403);
});

it('returns 403 when the employee deletes a verified version', async () => {
  const { id } = await uploadTestDocument(hr, employee, await createTestDocumentType(hr));
  expect((await employee.delete(`/document-versions/${id}`)).status).toBe(403);
});

describe('an HR-only type', () => {
  let hiddenType, hiddenVersion;
  beforeAll(async () => {
    hiddenType = await createTestDocumentType(hr, { isVisibleToEmployee: false, hasExpiry: true });
    hiddenVersion = await uploadTestDocument(hr, employee, hiddenType, '2026-01-01');
  });

  it('is not listed for the employee', async () => {
    expect(await getTestDocument(employee, employee, hiddenType)).toBeUndefined();
  });

  it('is not counted on the dashboard of the employee', async () => {
    expect((await employee.get('/dashboard')).body.documents).toMatchObject({
      own: { expiredCount: 0 },
      employees: null,
    });
  });

  it('returns 404 for a download by the employee', async () => {
    expect((await downloadFile(employee, hiddenVersion)).status).toBe(404);
  });

  it('returns 404 for an upload by the employee', async () => {
    expect((await postDocument(employee, employee, hiddenType)).status).toBe(404);
  });
});

describe('an own document of an HR user', () => {
  it('needs another reviewer when one exists', async () => {
    const workplace = await createDocumentWorkplace();
    const secondHr = await createTestUser(workplace, { roles: ['hr'] });
    const { id } = await uploadTestDocument(secondHr, secondHr, workplace.type);
    expect((await secondHr.post(`/document-versions/${id}/verify`)).body.code).toBe('own_document');
    await expectSuccess(workplace.hr.post(`/document-versions/${id}/verify`));
  });

  it('is verified and marked in the audit log when no other reviewer exists', async () => {
    expect((await uploadTestDocument(hr, hr, type)).reviewStatus).toBe('verified');
    const [entry] = await db
      .select()
      .from(auditEntries)
      .where(and(eq(auditEntries.subjectId, hr.id), eq(auditEntries.action, 'document.uploaded')));
    expect(entry.changes).toContainEqual({ field: 'isSelfReview', oldValue: null, newValue: true });
  });
});
