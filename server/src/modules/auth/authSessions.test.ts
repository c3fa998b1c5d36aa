import { beforeEach, expect, it } from 'vitest';
import { createTestOrganization, createTestUser } from '../../../test/factories.js';
import { advanceTime, anonymousClient, createApiClient } from '../../../test/testServer.js';
import { DAY_MS, MINUTE_MS } from '../../utils/time.js';

let organization;
let user;

beforeEach(async () => {
  organization = await createTestOrganization();
  user = await createTestUser(organization);
});

const postRefresh = ({ refreshToken }) => anonymousClient.post('/auth/refresh', { refreshToken });

it.each([
  [14, 200],
  [15, 401],
])('for an access token aged %i minutes returns %i', async (ageMinutes, status) => {
  advanceTime(ageMinutes * MINUTE_MS);
  expect(await createApiClient(() => user.tokens.accessToken).get('/me')).toMatchObject({ status });
});

it.each([
  [29, 200],
  [30, 401],
])('for a refresh token aged %i days returns %i', async (ageDays, status) => {
  advanceTime(ageDays * DAY_MS);
  expect(await postRefresh(user.tokens)).toMatchObject({ status });
});

it('returns the same refresh token when a refresh is repeated', async () => {
  const { body } = await postRefresh(user.tokens);
  expect(await postRefresh(user.tokens)).toMatchObject({
    status: 200,
    body: { refreshToken: body.refreshToken },
  });
});

it('invalidates a refresh token once its successor is used', async () => {
  await postRefresh((await postRefresh(user.tokens)).body);
  expect(await postRefresh(user.tokens)).toMatchObject({ status: 401 });
});

it('returns 403 from refresh and from other routes after deactivation', async () => {
  await organization.admin.post(`/users/${user.id}/deactivate`);
  const expectedResponse = { status: 403, body: { code: 'account_not_active' } };
  expect(await postRefresh(user.tokens)).toMatchObject(expectedResponse);
  expect(await user.get('/me')).toMatchObject(expectedResponse);
});

it('invalidates the access and refresh tokens at sign-out', async () => {
  await anonymousClient.post('/auth/logout', { refreshToken: user.tokens.refreshToken });
  expect(await user.get('/me')).toMatchObject({ status: 401 });
  expect(await postRefresh(user.tokens)).toMatchObject({ status: 401 });
});
