import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildEvent,
  getTimesheets,
  parseTime,
  publishTestShift,
  recordEvents,
  uploadEvents,
} from '../../../test/attendanceFactories.js';
import { createTestCheckpoint, createTestWorkplace } from '../../../test/factories.js';
import { anonymousClient, createApiClient, db, setTime } from '../../../test/testServer.js';
import { attendanceEvents } from '../../db/schema/attendance.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

const getRejectReasons = (results) => results.map((result) => result.rejectReason);

describe('scan validation', () => {
  it('accepts an active QR code and returns the matching shift', async () => {
    const shift = await publishTestShift(workplace, '22:00', '06-02 06:00');
    expect(await recordEvents(workplace, ['check_in', '22:00'])).toMatchObject([
      { syncState: 'synced', shiftId: shift.id },
    ]);
  });

  it('accepts a registered NFC tag', async () => {
    const checkpoint = await createTestCheckpoint(workplace, { kind: 'nfc', tagUid: '04A224B2C35E80' });
    expect(await recordEvents({ ...workplace, checkpoint }, ['check_in', '22:00'])).toMatchObject([
      { syncState: 'synced', shiftId: null },
    ]);
  });

  it.each([{ secret: 'wrong' }, { method: 'nfc' }, { checkpointId: null }])(
    'rejects a scan with %o',
    async (overrides) => {
      const results = await uploadEvents(workplace.employee, [
        { ...buildEvent(workplace, 'check_in', '08:00'), ...overrides },
      ]);
      expect(getRejectReasons(results)).toEqual(['checkpoint_not_approved']);
    },
  );

  it("rejects another organization's checkpoint", async () => {
    const { checkpoint } = await createTestWorkplace();
    const results = await recordEvents({ ...workplace, checkpoint }, ['check_in', '08:00']);
    expect(getRejectReasons(results)).toEqual(['checkpoint_not_approved']);
  });

  it('rejects a checkpoint revoked before upload and accepts the following event', async () => {
    const checkpoint = await createTestCheckpoint(workplace);
    await workplace.admin.post(`/checkpoints/${checkpoint.id}/revoke`);
    const events = [
      buildEvent({ checkpoint }, 'check_in', '08:00'),
      buildEvent(workplace, 'check_out', '16:00'),
    ];
    expect(getRejectReasons(await uploadEvents(workplace.employee, events))).toEqual([
      'checkpoint_not_approved',
      null,
    ]);
  });
});

describe('idempotency', () => {
  it('returns the first result for a repeated id', async () => {
    const events = [buildEvent(workplace, 'check_in', '08:00')];
    const firstResults = await uploadEvents(workplace.employee, events);
    await workplace.admin.post(`/checkpoints/${workplace.checkpoint.id}/revoke`);
    setTime(parseTime('23:00'));
    expect(await uploadEvents(workplace.employee, events)).toEqual(firstResults);
  });

  it('stores a batch once when it is sent concurrently', async () => {
    const events = [buildEvent(workplace, 'check_in', '08:00'), buildEvent(workplace, 'check_out', '12:00')];
    await Promise.all(Array.from({ length: 5 }, () => uploadEvents(workplace.employee, events)));
    expect((await workplace.employee.get('/attendance/clock')).body.events).toHaveLength(2);
  });

  it('accepts one of five check-ins within a second', async () => {
    const results = await recordEvents(workplace, ...Array(5).fill(['check_in', '08:00']));
    expect(getRejectReasons(results)).toEqual([null, 'duplicate', 'duplicate', 'duplicate', 'duplicate']);
  });

  it.each([
    ['08:01:00', 'duplicate'],
    ['08:01:01', null],
  ])('applies the 60-second duplicate window at %s', async (time, expectedReason) => {
    const results = await recordEvents(workplace, ['check_in', '08:00:00'], ['check_in', time]);
    expect(getRejectReasons(results)).toEqual([null, expectedReason]);
  });

  it('accepts a repeated type when another event lies between', async () => {
    const results = await recordEvents(
      workplace,
      ['check_in', '08:00:00'],
      ['check_out', '08:00:10'],
      ['check_in', '08:00:20'],
    );
    expect(getRejectReasons(results)).toEqual([null, null, null]);
  });

  it('refuses to modify a stored event', async () => {
    await recordEvents(workplace, ['check_in', '08:00']);
    await expect(db.delete(attendanceEvents)).rejects.toMatchObject({
      cause: { message: expect.stringContaining('append-only') },
    });
  });
});

describe('clock skew at server time 22:00', () => {
  it.each([
    ['22:10', null],
    ['22:11', 'clock_skew'],
    ['21:49', 'clock_skew'],
  ])('compares sentAt=%s with the server clock', async (sentAt, expectedReason) => {
    const results = await uploadEvents(
      workplace.employee,
      [buildEvent(workplace, 'check_in', '08:00')],
      parseTime(sentAt),
    );
    expect(getRejectReasons(results)).toEqual([expectedReason]);
  });

  it('rejects a deviceTime over 10 minutes in the future', async () => {
    expect(getRejectReasons(await recordEvents(workplace, ['check_in', '22:11']))).toEqual(['clock_skew']);
  });
});

describe('eventSyncToken', () => {
  const createSyncClient = () => createApiClient(() => workplace.employee.tokens.eventSyncToken);

  function uploadEventsAroundCutoff() {
    setTime(parseTime('06-03 09:00'));
    const entries = [
      ['check_in', '14:00'],
      ['check_out', '21:59'],
      ['check_in', '22:01'],
    ];
    return uploadEvents(
      createSyncClient(),
      entries.map(([type, time]) => buildEvent(workplace, type, time)),
    );
  }

  it('accepts only the events dated before deactivation', async () => {
    await workplace.admin.post(`/users/${workplace.employee.id}/deactivate`);
    expect(getRejectReasons(await uploadEventsAroundCutoff())).toEqual([null, null, 'account_not_active']);
    expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 479 }]);
  });

  it('accepts only the events dated before sign-out', async () => {
    await anonymousClient.post('/auth/logout', { refreshToken: workplace.employee.tokens.refreshToken });
    expect(getRejectReasons(await uploadEventsAroundCutoff())).toEqual([null, null, 'account_not_active']);
  });

  it('stores the events for review after the user has lost attendance.record', async () => {
    await workplace.admin.patch('/permissions', {
      role: 'employee',
      key: 'attendance.record',
      allowed: false,
    });
    expect(getRejectReasons(await uploadEventsAroundCutoff())).toEqual(Array(3).fill('account_not_active'));
  });

  it('returns 401 on every other route', async () => {
    expect(await createSyncClient().get('/me')).toMatchObject({ status: 401 });
  });
});

it('returns 400 for a batch of over 200 events', async () => {
  const events = Array.from({ length: 201 }, () => buildEvent(workplace, 'check_in', '08:00'));
  const response = await workplace.employee.post('/attendance/events', {
    sentAt: parseTime('22:00'),
    events,
  });
  expect(response).toMatchObject({ status: 400, body: { fields: { events: expect.any(String) } } });
});
