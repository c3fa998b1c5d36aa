import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { fakeDeviceStore } from '../../dev/device/fakeDeviceStore';
import { buildErrorFault } from '../../dev/fake-api/FakeApi';
import { buildProfile } from '../../dev/fake-api/fixtures';
import { startTestPhone } from '../../test/testPhone';
import { removeUploadedData } from '../offline/syncSignedOutUsers';
import { clearCaches } from '../services/cacheStorage';
import { getDashboard } from '../services/generated/api';

let phone;

beforeEach(async () => {
  phone = await startTestPhone();
  await phone.signIn();
});

describe('token refresh', () => {
  beforeEach(() => {
    phone.api.state.validTokens.delete(phone.auth.tokenStore.getAccessToken());
  });

  it('runs once for concurrent requests', async () => {
    await Promise.all([getDashboard(), getDashboard(), getDashboard()]);
    expect(phone.api.listRequestBodies('POST /auth/refresh')).toHaveLength(1);
  });

  it.each([
    ['a 503', buildErrorFault(503, 'internal_error')],
    ['a lost response', { isResponseLost: true }],
    ["a captive portal's 403", { response: { status: 403, body: '<html>Forbidden</html>' } }],
  ])('keeps the user signed in after %s', async (_description, fault) => {
    phone.api.queueFaults('POST /auth/refresh', fault);
    await expect(getDashboard()).rejects.toThrow();
    await phone.auth.syncAllUsers();
    expect(phone.session).not.toBeNull();
  });

  it('uploads the queue and then signs out after a 403', async () => {
    await phone.session.timeClock.recordEvent('check_in', { method: 'nfc', value: '04A224B2C35E80' });
    phone.api.queueFaults('POST /auth/refresh', buildErrorFault(403, 'account_not_active'));
    const eventCountAtSignOut = new Promise((resolve) =>
      phone.auth.store.subscribe(() => resolve(phone.api.state.events.size)),
    );
    await expect(getDashboard()).rejects.toThrow();
    expect(await eventCountAtSignOut).toBe(1);
    expect(phone.auth.store.getState()).toEqual({ session: null, signOutReason: 'account_not_active' });
  });
});

describe('sign-out with a pending event', () => {
  beforeEach(async () => {
    fakeDeviceStore.setState({ isOffline: true });
    await phone.recordEvent('check_in');
    await phone.auth.signOut();
    await phone.restart();
    fakeDeviceStore.setState({ isOffline: false });
  });

  it('keeps only the event and its sync token', async () => {
    expect((await AsyncStorage.getAllKeys()).sort()).toEqual([
      expect.stringContaining('eventSyncToken'),
      expect.stringContaining('shiftmark.event.'),
    ]);
  });

  it('uploads the event and then deletes the token', async () => {
    await phone.auth.syncAllUsers();
    expect(phone.api.state.events.size).toBe(1);
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it("does not refresh the next user's tokens when the sync token has expired", async () => {
    phone.api.state.validTokens.clear();
    phone.api.state.profile = buildProfile({ id: 'other-user' });
    await phone.signIn();
    await phone.auth.syncAllUsers();
    expect(phone.api.listRequestBodies('POST /auth/refresh')).toEqual([]);
  });

  it('keeps the sync token when the user signs in again during the upload', async () => {
    await phone.signIn();
    const { queue, tokenStore } = phone.auth;
    await removeUploadedData(queue, tokenStore, phone.session.userId);
    expect(await tokenStore.getEventSyncToken(phone.session.userId)).not.toBeNull();
  });

  it("does not count the event toward the next user's clock", async () => {
    phone.api.queueFaults('POST /attendance/events', buildErrorFault(503, 'internal_error'));
    phone.api.state.profile = buildProfile({ id: 'other-user' });
    await phone.signIn();
    expect(await phone.recordEvent('check_out')).toEqual({ error: 'not_checked_in' });
  });
});

it('discards keychain tokens that survived an uninstall', async () => {
  await clearCaches();
  await phone.restart();
  expect(phone.auth.tokenStore.getRefreshToken()).toBeNull();
});
