import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildUserInput,
  createTestOrganization,
  createTestUser,
  expectSuccess,
} from '../../../test/factories.js';

let organization;

beforeEach(async () => {
  organization = await createTestOrganization();
});

async function setRoles(client, userId, roles) {
  const user = await expectSuccess(client.get(`/users/${userId}`));
  return client.put(`/users/${userId}`, { ...user, roles });
}

describe('without permission.manage', () => {
  const expectedResponse = { status: 403, body: { code: 'privileged_account' } };
  let hrUser;

  beforeEach(async () => {
    hrUser = await createTestUser(organization, { roles: ['hr'] });
  });

  it('refuses to grant a privileged role together with an ordinary one', async () => {
    const input = buildUserInput({ roles: ['employee', 'admin'] });
    expect(await hrUser.post('/users', input)).toMatchObject(expectedResponse);
  });

  it('refuses to remove a privileged role', async () => {
    const { id } = await createTestUser(organization, { roles: ['finance'] });
    expect(await setRoles(hrUser, id, ['employee'])).toMatchObject(expectedResponse);
  });
});

it('does not count a deactivated admin as a remaining one', async () => {
  const { admin } = organization;
  const { id } = await createTestUser(organization, { roles: ['admin'] });
  await expectSuccess(admin.post(`/users/${id}/deactivate`));
  expect(await setRoles(admin, admin.id, ['hr'])).toMatchObject({ body: { code: 'last_admin' } });
});
