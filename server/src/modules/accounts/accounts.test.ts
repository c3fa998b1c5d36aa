import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildUserInput,
  createTestOrganization,
  createTestUser,
  createTestWorkplace,
} from '../../../test/factories.js';
import { db } from '../../../test/testServer.js';
import { permissions } from '../../db/schema/accounts.js';
import { auditEntries } from '../../db/schema/audit.js';

let organization;
let admin;
let hrUser;

beforeEach(async () => {
  organization = await createTestOrganization();
  admin = organization.admin;
  hrUser = await createTestUser(organization, { roles: ['hr'] });
});

async function updateUser(client, userId, changes) {
  const { body: user } = await client.get(`/users/${userId}`);
  return client.put(`/users/${userId}`, { ...user, ...changes });
}

describe('POST /users', () => {
  it('returns 400 without username and email', async () => {
    expect(await admin.post('/users', buildUserInput({ username: null }))).toMatchObject({ status: 400 });
  });

  it('returns 409 for a username that differs only in case', async () => {
    await admin.post('/users', buildUserInput({ username: 'maya' }));
    expect(await admin.post('/users', buildUserInput({ username: 'MAYA' }))).toMatchObject({
      body: { code: 'username_taken' },
    });
  });

  it("returns 404 for another organization's team", async () => {
    const { team } = await createTestWorkplace();
    expect(await admin.post('/users', buildUserInput({ teamIds: [team.id] }))).toMatchObject({ status: 404 });
  });

  it('returns 400 for a NUL byte in displayName', async () => {
    expect(await admin.post('/users', buildUserInput({ displayName: 'a\0b' }))).toMatchObject({
      status: 400,
    });
  });
});

describe('without permission.manage', () => {
  const expectedResponse = { status: 403, body: { code: 'privileged_account' } };

  it.each(['hr', 'finance', 'admin'])('refuses to grant %s', async (role) => {
    expect(await hrUser.post('/users', buildUserInput({ roles: [role] }))).toMatchObject(expectedResponse);
  });

  it("refuses to change an admin's email", async () => {
    expect(await updateUser(hrUser, admin.id, { email: 'other@example.com' })).toMatchObject(
      expectedResponse,
    );
  });

  it("refuses to change the current user's roles", async () => {
    expect(await updateUser(hrUser, hrUser.id, { roles: ['hr', 'manager'] })).toMatchObject(expectedResponse);
  });

  it.each(['sign-in-codes', 'deactivate'])('refuses POST %s for an admin', async (action) => {
    expect(await hrUser.post(`/users/${admin.id}/${action}`)).toMatchObject(expectedResponse);
  });
});

describe('the last active admin', () => {
  it('cannot lose the role', async () => {
    expect(await updateUser(admin, admin.id, { roles: ['hr'] })).toMatchObject({
      body: { code: 'last_admin' },
    });
  });

  it('remains when two admins deactivate each other concurrently', async () => {
    const otherAdmin = await createTestUser(organization, { roles: ['admin'] });
    await Promise.all([
      admin.post(`/users/${otherAdmin.id}/deactivate`),
      otherAdmin.post(`/users/${admin.id}/deactivate`),
    ]);
    expect((await hrUser.get('/users', { role: 'admin', status: 'active' })).body.items).toHaveLength(1);
  });
});

describe('POST /users/:id/sign-in-codes for an account in use', () => {
  it('hides the code when the account can receive mail', async () => {
    const user = await createTestUser(organization, { email: 'maya@example.com' });
    expect((await admin.post(`/users/${user.id}/sign-in-codes`)).body).toMatchObject({
      code: null,
      isMailed: true,
    });
  });

  it('ends the auth sessions when the code is displayed', async () => {
    expect((await admin.post(`/users/${hrUser.id}/sign-in-codes`)).body.code).toMatch(/^\d{8}$/);
    expect(await hrUser.get('/me')).toMatchObject({ status: 401 });
  });
});

describe('GET /users', () => {
  it('ignores case, accents and word order in search', async () => {
    await admin.post('/users', buildUserInput({ displayName: 'Zoë Müller' }));
    expect((await admin.get('/users', { search: 'MULLER zoe' })).body.items).toMatchObject([
      { displayName: 'Zoë Müller' },
    ]);
  });

  it('pages by name', async () => {
    const { nextCursor } = (await admin.get('/users', { limit: 1 })).body;
    expect((await admin.get('/users', { cursor: nextCursor })).body).toMatchObject({
      items: [{ id: hrUser.id }],
      nextCursor: null,
    });
  });
});

it('applies a role change to the next request', async () => {
  await updateUser(admin, hrUser.id, { roles: ['employee'] });
  expect(await hrUser.get('/users')).toMatchObject({ status: 403 });
});

it("applies the organization's permission overrides", async () => {
  const { orgId } = (await admin.get('/me')).body;
  await db.insert(permissions).values({ orgId, role: 'hr', key: 'account.manage', allowed: false });
  expect(await hrUser.get('/users')).toMatchObject({ status: 403 });
});

it('records the changed fields in the audit log', async () => {
  await updateUser(admin, hrUser.id, { displayName: 'New Name' });
  expect(await db.select().from(auditEntries).where(eq(auditEntries.subjectId, hrUser.id))).toContainEqual(
    expect.objectContaining({
      actorId: admin.id,
      changes: [{ field: 'displayName', oldValue: 'Test User', newValue: 'New Name' }],
    }),
  );
});

describe('GET /users?status=unmanaged', () => {
  const listUnmanagedIds = async (client) =>
    (await client.get('/users', { status: 'unmanaged' })).body.items.map(({ id }) => id);

  it('lists only the employee who is in no managed team', async () => {
    const workplace = await createTestWorkplace();
    const user = await createTestUser(workplace);
    expect(await listUnmanagedIds(workplace.admin)).toEqual([user.id]);
  });

  it('lists an employee whose only manager is deactivated', async () => {
    const workplace = await createTestWorkplace();
    await workplace.admin.post(`/users/${workplace.manager.id}/deactivate`);
    expect(await listUnmanagedIds(workplace.admin)).toEqual([workplace.employee.id]);
  });
});
