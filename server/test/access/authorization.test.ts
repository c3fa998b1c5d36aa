import { beforeAll, describe, expect, it } from 'vitest';
import { role } from '../../src/db/schema/accounts.js';
import { createTestOrganization, createTestUser, expectSuccess } from '../factories.js';
import { anonymousClient } from '../testServer.js';
import {
  createAccessFixture,
  createUserWithAllRoles,
  dumpRowsMentioning,
  EMPLOYEE_NAME,
} from './accessFixture.js';
import { OPERATIONS } from './operations.js';
import { buildSampleRequest, sendSampleRequest } from './sampleRequests.js';

const PUBLIC_OPERATION_IDS = [
  'checkReachability',
  'downloadMedia',
  'getHealth',
  'refreshTokens',
  'requestSignInCode',
  'signInUser',
  'signOutUser',
];

/** Stated independently of the server's table, so that a change to either fails a test. */
const EXPECTED_PERMISSIONS = {
  employee: ['attendance.record', 'ticket.create'],
  manager: [
    'attendance.record',
    'attendance.view',
    'attendance.correct',
    'schedule.edit',
    'report.view',
    'ticket.create',
    'ticket.assign',
  ],
  hr: ['hr.view', 'hr.edit', 'onboarding.manage', 'training.manage', 'account.manage', 'ticket.create'],
  finance: ['attendance.view', 'report.view', 'period.lock', 'ticket.create'],
  admin: [
    'attendance.view',
    'attendance.correct',
    'schedule.edit',
    'report.view',
    'period.unlock',
    'account.manage',
    'ticket.create',
    'ticket.assign',
    'organization.manage',
    'checkpoint.manage',
    'permission.manage',
    'audit.view',
  ],
};

const protectedOperations = OPERATIONS.filter((operation) => !operation.isPublic);
let fixture;

beforeAll(async () => {
  fixture = await createAccessFixture();
});

const sendSample = (client, operation) =>
  sendSampleRequest(client, operation, buildSampleRequest(operation, fixture));

/** Asserts that the request neither reveals the employee nor changes a row that mentions `protectedIds`. */
async function expectNoAccess(client, operation, protectedIds) {
  const expectedRows = await dumpRowsMentioning(protectedIds);
  const response = await sendSample(client, operation);
  expect(response.status, response.text).toBeLessThan(500);
  expect(response.text).not.toContain(EMPLOYEE_NAME);
  if (response.status < 300) expect(response.text).not.toContain(fixture.ids.userId);
  expect(await dumpRowsMentioning(protectedIds)).toEqual(expectedRows);
  return response;
}

it('has no public operation besides the expected ones', () => {
  expect(
    OPERATIONS.filter((operation) => operation.isPublic)
      .map((operation) => operation.operationId)
      .sort(),
  ).toEqual(PUBLIC_OPERATION_IDS);
});

it.each(protectedOperations)('$operationId returns 401 without a token', async (operation) => {
  expect(await sendSample(anonymousClient, operation)).toMatchObject({ status: 401 });
});

describe.each(role.enumValues)('role %s', (roleName) => {
  const expectedPermissions = EXPECTED_PERMISSIONS[roleName];
  const forbiddenOperations = OPERATIONS.filter(
    ({ permissions }) =>
      permissions.length > 0 && !permissions.some((key) => expectedPermissions.includes(key)),
  );
  let user;

  beforeAll(async () => {
    user = await createTestUser(fixture.workplace, { roles: [roleName] });
  });

  it('has the default permissions', async () => {
    expect((await user.get('/me')).body.permissions).toEqual(expectedPermissions);
  });

  it.each(forbiddenOperations)('$operationId returns 403', async (operation) => {
    expect(await sendSample(user, operation)).toMatchObject({ status: 403 });
  });
});

describe('a user of another organization with every role', () => {
  let user;

  beforeAll(async () => {
    user = await createUserWithAllRoles(await createTestOrganization());
  });

  it.each(protectedOperations)('$operationId reads and changes nothing', async (operation) => {
    const { status, text } = await expectNoAccess(user, operation, [
      fixture.orgId,
      fixture.ids.userId,
      fixture.ids.siteId,
      fixture.ids.teamId,
    ]);
    const hasIdInPath = Object.values(operation.schemas.params.properties).some(
      (schema) => schema.format === 'uuid',
    );
    if (hasIdInPath) expect(status, text).toBe(404);
    // A sample that fails validation would never reach the authorization that these tests are for.
    if (!operation.isUpload) expect(status, text).not.toBe(400);
  });
});

describe.each([
  ['the default permissions', []],
  ['every permission that concerns people', [...EXPECTED_PERMISSIONS.hr, 'audit.view', 'period.lock']],
])('a manager of another team with %s', (description, extraPermissions) => {
  let manager;

  beforeAll(async () => {
    const { admin } = fixture.workplace;
    manager = await createTestUser(fixture.workplace, { roles: ['manager'] });
    await expectSuccess(admin.post('/teams', { name: description, managerIds: [manager.id] }));
    for (const key of extraPermissions)
      await expectSuccess(admin.patch('/permissions', { role: 'manager', key, allowed: true }));
  });

  it.each(protectedOperations)(
    "$operationId reads and changes nothing of the employee's",
    async (operation) => {
      await expectNoAccess(manager, operation, [fixture.ids.userId]);
    },
  );
});
