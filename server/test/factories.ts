import { randomBytes } from 'node:crypto';
import { decodeJwt } from 'jose';
import { expect } from 'vitest';
import { createContext } from '../src/context.js';
import { signToken } from '../src/http/tokens.js';
import { createOrganization } from '../src/modules/employment/createOrganization.js';
import { anonymousClient, createApiClient, dependencies } from './testServer.js';

export const TEST_PASSWORD = 'correct horse battery';

export function createUniqueName(prefix) {
  return `${prefix}-${randomBytes(4).toString('hex')}`;
}

export async function expectSuccess(request) {
  const response = await request;
  expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
  return response.body;
}

/** Returns a client that signs a new token per request, so a test can move the clock freely. */
async function signInWithCode(orgCode, identifier, code) {
  const tokens = await expectSuccess(anonymousClient.post('/auth/login', { orgCode, identifier, code }));
  const client = createApiClient(() =>
    signToken(createContext(dependencies), 'access', decodeJwt(tokens.accessToken)),
  );
  return { ...client, id: tokens.userId, tokens, account: { orgCode, identifier } };
}

export async function createTestOrganization({ timezone = 'Europe/Berlin' } = {}) {
  const orgCode = createUniqueName('org');
  const adminEmail = 'admin@example.com';
  const { code } = await createOrganization(createContext(dependencies), {
    orgCode,
    name: 'Test Hotel',
    timezone,
    adminEmail,
    adminName: 'Admin',
  });
  return { orgCode, admin: await signInWithCode(orgCode, adminEmail, code) };
}

export function buildUserInput(overrides = {}) {
  return {
    displayName: 'Test User',
    username: createUniqueName('user'),
    roles: ['employee'],
    teamIds: [],
    ...overrides,
  };
}

export async function inviteTestUser({ orgCode, admin }, overrides = {}) {
  const user = await expectSuccess(admin.post('/users', buildUserInput(overrides)));
  const { code } = await expectSuccess(admin.post(`/users/${user.id}/sign-in-codes`));
  return { orgCode, identifier: user.username ?? user.email, code };
}

export async function createTestUser(organization, overrides = {}) {
  const { orgCode, identifier, code } = await inviteTestUser(organization, overrides);
  return signInWithCode(orgCode, identifier, code);
}

export async function createTestCheckpoint({ admin }, overrides = {}) {
  const site = await expectSuccess(admin.post('/sites', { name: createUniqueName('site') }));
  return expectSuccess(
    admin.post('/checkpoints', { siteId: site.id, kind: 'qr', label: 'Entrance', ...overrides }),
  );
}

/** An organization with a checkpoint, and a team of one manager and one employee. */
export async function createTestWorkplace(options = {}) {
  const organization = await createTestOrganization(options);
  const manager = await createTestUser(organization, { roles: ['manager'] });
  const team = await expectSuccess(
    organization.admin.post('/teams', { name: 'Front office', managerIds: [manager.id] }),
  );
  const employee = await createTestUser(organization, { teamIds: [team.id] });
  return { ...organization, manager, team, employee, checkpoint: await createTestCheckpoint(organization) };
}

/** Newest first. */
export async function listTestNotifications(client) {
  return (await expectSuccess(client.get('/notifications'))).items;
}
