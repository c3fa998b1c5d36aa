import { beforeEach, describe, expect, it } from 'vitest';
import {
  createTestOrganization,
  createTestUser,
  inviteTestUser,
  TEST_PASSWORD,
} from '../../../test/factories.js';
import { advanceTime, anonymousClient, runPendingJobs, sentMails } from '../../../test/testServer.js';
import { HOUR_MS, MINUTE_MS } from '../../utils/time.js';

let organization;
let user;

beforeEach(async () => {
  organization = await createTestOrganization();
  user = await createTestUser(organization, { username: 'maya', email: 'maya@example.com' });
  await user.put('/auth/password', { newPassword: TEST_PASSWORD });
});

const postLogin = (overrides) => anonymousClient.post('/auth/login', { ...user.account, ...overrides });

async function requestMailedCode(account = user.account) {
  await anonymousClient.post('/auth/code-requests', account);
  await runPendingJobs();
  return sentMails.at(-1).text.match(/One-time code: (\d+)/)[1];
}

describe('sign-in by password', () => {
  it('ignores case and outer spaces in orgCode and identifier', async () => {
    const response = await postLogin({
      orgCode: ` ${organization.orgCode.toUpperCase()} `,
      identifier: ' Maya@Example.com',
      password: TEST_PASSWORD,
    });
    expect(response).toMatchObject({ status: 200, body: { userId: user.id } });
  });

  it('returns one response for a wrong password, an unknown account and a deactivated account', async () => {
    const wrongPasswordResponse = await postLogin({ password: 'wrong' });
    await organization.admin.post(`/users/${user.id}/deactivate`);
    expect(wrongPasswordResponse).toMatchObject({ status: 403, body: { code: 'account_not_active' } });
    expect(await postLogin({ identifier: 'unknown', password: TEST_PASSWORD })).toEqual(
      wrongPasswordResponse,
    );
    expect(await postLogin({ password: TEST_PASSWORD })).toEqual(wrongPasswordResponse);
  });

  it('returns 429 after 10 failures for one account', async () => {
    await Promise.all(Array.from({ length: 10 }, () => postLogin({ password: 'wrong' })));
    expect(await postLogin({ password: TEST_PASSWORD })).toMatchObject({ status: 429 });
  });

  it('does not throttle another account on the same address', async () => {
    await Promise.all(
      Array.from({ length: 11 }, () => postLogin({ identifier: 'other', password: 'wrong' })),
    );
    expect(await postLogin({ password: TEST_PASSWORD })).toMatchObject({ status: 200 });
  });
});

describe('sign-in by one-time code', () => {
  it('accepts a code once, also for concurrent requests', async () => {
    const invitation = await inviteTestUser(organization);
    const responses = await Promise.all([postLogin(invitation), postLogin(invitation)]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
  });

  it.each([
    [4, 200],
    [5, 403],
  ])('after %i failed attempts returns %i', async (attemptCount, status) => {
    const invitation = await inviteTestUser(organization);
    for (let index = 0; index < attemptCount; index++) await postLogin({ ...invitation, code: 'wrong' });
    expect(await postLogin(invitation)).toMatchObject({ status });
  });

  it.each([
    [71, 200],
    [72, 403],
  ])('for an invitation aged %i hours returns %i', async (ageHours, status) => {
    const invitation = await inviteTestUser(organization);
    advanceTime(ageHours * HOUR_MS);
    expect(await postLogin(invitation)).toMatchObject({ status });
  });

  it.each([
    [9, 200],
    [10, 403],
  ])('for a mailed code aged %i minutes returns %i', async (ageMinutes, status) => {
    const code = await requestMailedCode();
    advanceTime(ageMinutes * MINUTE_MS);
    expect(await postLogin({ code })).toMatchObject({ status });
  });

  it('keeps an invitation valid after an anonymous code request', async () => {
    const invitation = await inviteTestUser(organization, { email: 'ben@example.com' });
    await requestMailedCode(invitation);
    expect(await postLogin(invitation)).toMatchObject({ status: 200 });
  });

  it('returns 204 for a code request of an unknown account', async () => {
    const response = await anonymousClient.post('/auth/code-requests', {
      ...user.account,
      identifier: 'unknown',
    });
    expect(response.status).toBe(204);
  });

  it('escapes the display name in the HTML mail', async () => {
    await inviteTestUser(organization, { displayName: '<b>Ben</b>', email: 'ben@example.com' });
    await runPendingJobs();
    expect(sentMails.at(-1).html).toContain('&lt;b&gt;Ben');
  });
});

describe('PUT /auth/password', () => {
  const newPassword = 'another long password';

  it('requires the current password once one was chosen', async () => {
    expect(await user.put('/auth/password', { newPassword })).toMatchObject({
      body: { code: 'wrong_password' },
    });
  });

  it('replaces the password', async () => {
    await user.put('/auth/password', { currentPassword: TEST_PASSWORD, newPassword });
    expect(await postLogin({ password: TEST_PASSWORD })).toMatchObject({ status: 403 });
    expect(await postLogin({ password: newPassword })).toMatchObject({ status: 200 });
  });

  it("ends the user's other auth sessions", async () => {
    const { refreshToken } = (await postLogin({ password: TEST_PASSWORD })).body;
    await user.put('/auth/password', { currentPassword: TEST_PASSWORD, newPassword });
    expect(await anonymousClient.post('/auth/refresh', { refreshToken })).toMatchObject({ status: 401 });
  });
});
