import { FAKE_QR_CHECKPOINT } from '../../dev/fake-api/fixtures';
import { QR_PAYLOAD, startTestPhone } from '../../test/testPhone';
import { HOUR_MS } from '../utils/duration';
import { buildQrPayload } from './qrPayload';

let phone;
let timeClock;

beforeEach(async () => {
  phone = await startTestPhone();
  await phone.signIn();
  timeClock = phone.session.timeClock;
});

const checkIn = (value = QR_PAYLOAD) => timeClock.recordEvent('check_in', { method: 'qr', value });

it.each([{ secret: 'other-secret' }, { id: 'other-checkpoint' }])(
  'refuses a QR code with %o',
  async (overrides) => {
    const payload = buildQrPayload({ ...FAKE_QR_CHECKPOINT, ...overrides });
    expect(await checkIn(payload)).toEqual({ error: 'not_approved' });
  },
);

it('records one of two concurrent check-ins', async () => {
  const results = await Promise.all([checkIn(), checkIn()]);
  expect(results.map((result) => result.error)).toEqual([null, 'already_checked_in']);
});

describe('refresh', () => {
  it('keeps an event that is acknowledged while the snapshot is in flight', async () => {
    const { event } = await checkIn();
    const refresh = timeClock.refresh();
    await phone.auth.queue.saveOutcomes([{ id: event.id, syncState: 'synced', rejectReason: null }]);
    await refresh;
    expect(phone.auth.queue.listEvents(event.userId)).toHaveLength(1);
  });

  it('does not report latency as a clock offset', async () => {
    // The server reads its clock 10 ms after the request is sent, and 10 ms before the response arrives.
    phone.api.queueFaults('GET /attendance/clock', { delayMs: 20 });
    phone.api.state.serverClockOffsetMs = -10;
    await timeClock.refresh();
    expect(timeClock.store.getState().clockOffsetMs).toBe(0);
  });

  it('reports a positive offset when the phone is ahead of the server', async () => {
    phone.api.state.serverClockOffsetMs = -HOUR_MS;
    await timeClock.refresh();
    expect(timeClock.store.getState().clockOffsetMs / HOUR_MS).toBeCloseTo(1, 1);
  });
});
