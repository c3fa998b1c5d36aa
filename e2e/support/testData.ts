import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { findMiddayTimezone } from '../../dev/fake-api/fixtures';
import * as api from '../../src/services/generated/api';
import { configureHttpClient } from '../../src/services/httpClient';
import { HOUR_MS } from '../../src/utils/duration';

export const TEST_PASSWORD = 'correct horse battery';

configureHttpClient(process.env.API_URL, null);

/** Runs the operator's command, and returns the admin's invitation. */
export async function createEmptyOrganization() {
  const orgCode = `org-${randomBytes(4).toString('hex')}`;
  const identifier = 'admin@example.com';
  const options = [
    '--org-code',
    orgCode,
    '--name',
    'Northside Bakery',
    '--timezone',
    findMiddayTimezone(),
    '--admin-email',
    identifier,
    '--admin-name',
    'Ada Stone',
  ];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/createOrganization.ts', ...options],
    { cwd: 'server' },
  );
  return { orgCode, identifier, code: stdout.trim().split('\n').at(-1) };
}

/** `auth` is the last argument of an API function, to call it as this user. */
async function acceptInvitation({ orgCode, identifier, code }) {
  const { userId, accessToken } = await api.signInUser({ orgCode, identifier, code });
  const auth = { bearerToken: accessToken };
  await api.setPassword({ newPassword: TEST_PASSWORD }, auth);
  return { id: userId, orgCode, identifier, password: TEST_PASSWORD, auth };
}

export async function createTestUser(admin, displayName, role, teamIds = []) {
  const username = displayName.toLowerCase().replaceAll(' ', '.');
  const user = await api.createUser({ displayName, username, roles: [role], teamIds }, admin.auth);
  const { code } = await api.issueSignInCode(user.id, admin.auth);
  return acceptInvitation({ orgCode: admin.orgCode, identifier: username, code });
}

/** An organization with a QR checkpoint, and a team of one manager and one employee. */
export async function createTestWorkplace() {
  const admin = await acceptInvitation(await createEmptyOrganization());
  const site = await api.createSite({ name: 'Main Street' }, admin.auth);
  const checkpoint = await api.createCheckpoint(
    { siteId: site.id, kind: 'qr', label: 'Back door' },
    admin.auth,
  );
  const manager = await createTestUser(admin, 'Mia Torres', 'manager');
  const team = await api.createTeam({ name: 'Bakers', managerIds: [manager.id] }, admin.auth);
  const employee = await createTestUser(admin, 'Eli Park', 'employee', [team.id]);
  const { timezone } = (await api.getProfile(admin.auth)).organization;
  return { admin, manager, employee, site, team, checkpoint, timezone };
}

export async function publishTestShift({ manager, employee, site }, startMs, durationMs = 8 * HOUR_MS) {
  const interval = { start: new Date(startMs), end: new Date(startMs + durationMs) };
  const shift = await api.createShift(
    { ...interval, userId: employee.id, siteId: site.id, unpaidBreakMin: 30 },
    manager.auth,
  );
  await api.publishShifts({ shiftIds: [shift.id] }, manager.auth);
  return shift;
}
