import AsyncStorage from '@react-native-async-storage/async-storage';
import { fakeDeviceStore } from '../../dev/device/fakeDeviceStore';
import { buildErrorFault } from '../../dev/fake-api/FakeApi';
import { FAKE_QR_CHECKPOINT } from '../../dev/fake-api/fixtures';
import { startTestPhone } from '../../test/testPhone';

const UPLOAD_ROUTE = 'POST /attendance/events';
let phone;

beforeEach(async () => {
  phone = await startTestPhone();
  await phone.signIn();
});

async function recordOffline(...types) {
  fakeDeviceStore.setState({ isOffline: true });
  for (const type of types) await phone.recordEvent(type);
  await phone.auth.syncAllUsers();
  fakeDeviceStore.setState({ isOffline: false });
}

const listStoredTypes = () => [...phone.api.state.events.values()].map((event) => event.type);

it.each([
  ['403', buildErrorFault(403, 'forbidden')],
  ['404', buildErrorFault(404, 'not_found')],
  ['408', { response: { status: 408, body: '' } }],
  ['429', buildErrorFault(429, 'too_many_attempts')],
  ['500', buildErrorFault(500, 'internal_error')],
  ['a captive portal page', { response: { status: 200, body: '<html>Log in</html>' } }],
  ['a 400 from a proxy', { response: { status: 400, body: '<html>Bad request</html>' } }],
  ['a response without results', { response: { status: 200, body: '{"results":[]}' } }],
  [
    "another event's result",
    { response: { status: 200, body: '{"results":[{"id":"other","syncState":"synced"}]}' } },
  ],
  ['a 400 for sentAt', buildErrorFault(400, 'validation_failed', { sentAt: 'Unsupported year' })],
])('fails the sync and keeps the batch pending after %s', async (_description, fault) => {
  await recordOffline('check_in');
  phone.api.queueFaults(UPLOAD_ROUTE, fault);
  await phone.auth.syncAllUsers();
  expect(phone.listPendingEvents()).toHaveLength(1);
  expect(phone.session.sync.store.getState().error).not.toBeNull();
});

it('refreshes the tokens and resends the batch after a 401', async () => {
  await recordOffline('check_in');
  phone.api.state.validTokens.clear();
  await phone.auth.syncAllUsers();
  expect(listStoredTypes()).toEqual(['check_in']);
});

it.each([400, 413, 422])('resends singly after a %i and rejects only the invalid event', async (status) => {
  await recordOffline('check_in', 'break_start', 'break_end');
  const fault = buildErrorFault(status, 'validation_failed');
  phone.api.queueFaults(UPLOAD_ROUTE, fault, {}, fault);
  await phone.auth.syncAllUsers();
  expect(listStoredTypes()).toEqual(['check_in', 'break_end']);
  expect(phone.auth.queue.listEvents(phone.session.userId)).toMatchObject([
    { type: 'break_start', rejectReason: 'invalid_event' },
  ]);
});

it('uploads at most 200 events per batch', async () => {
  await recordOffline(...Array(101).fill(['check_in', 'check_out']).flat());
  await phone.auth.syncAllUsers();
  expect(phone.api.listRequestBodies(UPLOAD_ROUTE).map((batch) => batch.events.length)).toEqual([200, 2]);
});

it('records after a cold start with no network and expired tokens', async () => {
  phone.api.state.validTokens.clear();
  fakeDeviceStore.setState({ isOffline: true });
  await phone.restart();
  expect(await phone.recordEvent('check_in')).toMatchObject({ error: null });
});

it('does not confirm an event that storage failed to persist', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  expect(await phone.recordEvent('check_in')).toEqual({ error: 'storage_failed' });
  expect(phone.listPendingEvents()).toEqual([]);
});

it('removes the scanned secret from storage after the upload', async () => {
  await recordOffline('check_in');
  await phone.auth.syncAllUsers();
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(FAKE_QR_CHECKPOINT.secret);
});

it('uploads an event stored in queue format version 1', async () => {
  const { userId } = phone.session;
  const event = {
    id: 'event-1',
    type: 'break_start',
    deviceTime: '2026-06-01T10:00:00.000Z',
    checkpointId: null,
    method: null,
    secret: null,
  };
  const storedEvent = {
    ...event,
    userId,
    sequence: 0,
    checkpointLabel: null,
    syncState: 'pending',
    rejectReason: null,
  };
  await AsyncStorage.setItem(`shiftmark.event.v1.${userId}.event-1`, JSON.stringify(storedEvent));
  await phone.restart();
  await phone.auth.syncAllUsers();
  expect(phone.api.listRequestBodies(UPLOAD_ROUTE)).toMatchObject([{ events: [event] }]);
});

describe('checkpoint refresh before a scan', () => {
  beforeEach(() => {
    phone.api.state.checkpoints = [];
  });

  it('refuses a code that was revoked since the last sync', async () => {
    phone.session.timeClock.checkpointCache.refreshBeforeScan();
    expect(await phone.recordEvent('check_in')).toEqual({ error: 'not_approved' });
  });

  it('falls back to the cache when the response is slow', async () => {
    phone.api.queueFaults('GET /checkpoints/cache', { delayMs: 14_000 });
    phone.session.timeClock.checkpointCache.refreshBeforeScan();
    expect(await phone.recordEvent('check_in')).toMatchObject({ error: null });
  });
});

describe('a correction request', () => {
  const REQUEST_ROUTE = 'POST /attendance/correction-requests';
  const request = {
    date: '2026-06-01',
    eventId: null,
    type: 'check_out',
    newTime: '2026-06-01T16:00:00Z',
    reason: 'Forgot',
  };

  beforeEach(async () => {
    phone.api.setResponse(REQUEST_ROUTE, {});
    fakeDeviceStore.setState({ isOffline: true });
    await phone.session.requestCorrection(request);
    await phone.restart();
    fakeDeviceStore.setState({ isOffline: false });
  });

  it('keeps its id across a restart and a lost response', async () => {
    phone.api.queueFaults(REQUEST_ROUTE, { isResponseLost: true });
    await phone.auth.syncAllUsers();
    await phone.auth.syncAllUsers();
    const [firstBody, secondBody] = phone.api.listRequestBodies(REQUEST_ROUTE);
    expect(secondBody).toEqual({ ...request, id: firstBody.id });
  });

  it('leaves the queue after its upload', async () => {
    await phone.auth.syncAllUsers();
    expect(phone.session.requestQueue.store.getState().requests).toEqual([]);
  });

  it('is not resent after the server refused it as invalid', async () => {
    phone.api.queueFaults(REQUEST_ROUTE, buildErrorFault(400, 'validation_failed'));
    await phone.auth.syncAllUsers();
    await phone.auth.syncAllUsers();
    expect(phone.api.listRequestBodies(REQUEST_ROUTE)).toHaveLength(1);
  });

  it('uploads at the next sign-in after a sign-out', async () => {
    await phone.auth.signOut();
    await phone.signIn();
    expect(phone.api.listRequestBodies(REQUEST_ROUTE)).toMatchObject([request]);
  });
});
