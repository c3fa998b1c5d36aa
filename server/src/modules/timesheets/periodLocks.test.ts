import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  getOpenExceptions,
  getTimesheets,
  parseTime,
  publishTestShift,
  recordEvents,
  recordSession,
} from '../../../test/attendanceFactories.js';
import {
  approveAllDays,
  buildChange,
  decideException,
  lockTestPeriod,
  postCorrection,
} from '../../../test/correctionFactories.js';
import { createTestUser, createTestWorkplace } from '../../../test/factories.js';
import { setTime } from '../../../test/testServer.js';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const LOCKED_RESPONSE = { status: 409, body: { code: 'period_locked' } };
let workplace;
let financeUser;
let checkOutId;

beforeEach(async () => {
  setTime(parseTime('07-01 20:00'));
  workplace = await createTestWorkplace();
  financeUser = await createTestUser(workplace, { roles: ['finance'] });
  await publishTestShift(workplace, '06-30 08:00', '06-30 16:00');
  checkOutId = (await recordSession(workplace, '06-30 08:00', '06-30 16:00'))[1].id;
});

const retimeCheckOut = (time = '17:00') =>
  postCorrection(workplace, buildChange('check_out', `06-30 ${time}`, checkOutId));

describe('locking', () => {
  it('lists the unapproved days', async () => {
    expect((await financeUser.get('/periods/checklist', JUNE)).body).toMatchObject({
      unapprovedDayCount: 1,
      unresolvedDays: [{ date: '2026-06-30', openExceptionCount: 0 }],
    });
  });

  it('requires confirmation while a day is unapproved', async () => {
    expect(await financeUser.post('/periods/lock', JUNE)).toMatchObject({
      body: { code: 'lock_not_confirmed' },
    });
  });

  it('needs no confirmation once every day is approved', async () => {
    await approveAllDays(workplace);
    await financeUser.post('/periods/lock', JUNE);
    expect(await getTimesheets(workplace)).toMatchObject([{ status: 'locked' }]);
  });

  describe('with a pending request about an approved day', () => {
    beforeEach(async () => {
      await approveAllDays(workplace);
      await workplace.employee.post('/attendance/correction-requests', {
        ...buildChange('check_out', '06-30 17:00', checkOutId),
        id: randomUUID(),
        date: '2026-06-30',
        reason: 'Stayed longer',
      });
    });

    it('lists the day', async () => {
      expect((await financeUser.get('/periods/checklist', JUNE)).body).toMatchObject({
        pendingRequestCount: 1,
        unresolvedDays: [{ date: '2026-06-30', openExceptionCount: 0, pendingRequestCount: 1 }],
      });
    });

    it('requires confirmation', async () => {
      expect((await financeUser.post('/periods/lock', JUNE)).body.code).toBe('lock_not_confirmed');
    });
  });

  it('refuses today', async () => {
    expect(
      await financeUser.post('/periods/lock', { ...JUNE, to: '2026-07-01', isConfirmed: true }),
    ).toMatchObject({ status: 422 });
  });

  it('offers only the days before a running night shift', async () => {
    setTime(parseTime('07-01 03:00'));
    await recordEvents(workplace, ['check_in', '06-30 22:00']);
    expect((await financeUser.get('/periods/checklist', JUNE)).body.lockableTo).toBe('2026-06-29');
  });

  it('never lets a concurrent correction change the locked day', async () => {
    for (let minute = 10; minute < 30; minute++) {
      const lockAndRead = financeUser
        .post('/periods/lock', { ...JUNE, isConfirmed: true })
        .then(() => getTimesheets(workplace));
      const [timesheetsAtLock, correction] = await Promise.all([lockAndRead, retimeCheckOut(`16:${minute}`)]);
      expect(await getTimesheets(workplace)).toEqual(timesheetsAtLock);
      expect(timesheetsAtLock[0].workedMin === 480 + minute).toBe(correction.status === 200);
      await workplace.admin.post('/periods/unlock', { ...JUNE, reason: 'Next round' });
    }
  });
});

describe('with June locked', () => {
  beforeEach(() => lockTestPeriod(workplace, JUNE.from, JUNE.to));

  it('rejects and keeps an offline event of 30 June', async () => {
    expect(await recordEvents(workplace, ['break_start', '06-30 12:00'])).toMatchObject([
      { rejectReason: 'period_locked' },
    ]);
    expect(await getTimesheets(workplace)).toMatchObject([
      { workedMin: 480, openExceptionKinds: ['rejected_event'] },
    ]);
  });

  it('accepts events and corrections of 1 July', async () => {
    await recordEvents(workplace, ['check_in', '07-01 08:00']);
    await postCorrection(workplace, buildChange('check_out', '07-01 12:00'));
    expect((await getTimesheets(workplace))[1]).toMatchObject({ date: '2026-07-01', workedMin: 240 });
  });

  it('refuses a correction', async () => {
    expect(await retimeCheckOut()).toMatchObject(LOCKED_RESPONSE);
  });

  it('refuses a policy change that alters a locked day', async () => {
    const policy = {
      effectiveFrom: '2026-06-29',
      timezone: 'Europe/Berlin',
      weekStartsOn: 1,
      overtimeDailyMin: 420,
      overtimeWeeklyMin: 2400,
    };
    expect(await workplace.admin.post('/overtime-policies', policy)).toMatchObject(LOCKED_RESPONSE);
  });

  it('refuses to count a rejected event', async () => {
    await recordEvents(workplace, ['break_start', '06-30 12:00']);
    expect(await decideException(workplace, 'rejected_event', 'count_event')).toMatchObject(LOCKED_RESPONSE);
  });

  it('allows excluding a rejected event', async () => {
    await recordEvents(workplace, ['break_start', '06-30 12:00']);
    await decideException(workplace, 'rejected_event', 'exclude_event');
    expect(await getOpenExceptions(workplace)).toEqual([]);
  });

  it('allows the correction after an admin unlocks', async () => {
    await workplace.admin.post('/periods/unlock', { ...JUNE, reason: 'Late claim' });
    expect(await retimeCheckOut()).toMatchObject({ status: 200 });
  });
});

it("refuses a correction to an unlocked day that changes a locked day's weekly overtime", async () => {
  setTime(parseTime('07-10 12:00'));
  for (const date of ['07-01', '07-02', '07-03', '07-04', '07-05'])
    await recordSession(workplace, `${date} 08:00`, `${date} 16:00`);
  await lockTestPeriod(workplace, '2026-07-01', '2026-07-05');
  expect(await retimeCheckOut('12:00')).toMatchObject(LOCKED_RESPONSE);
});

it('accepts the next check-in after a locked day with a forgotten check-out', async () => {
  await recordEvents(workplace, ['check_in', '06-30 20:00']);
  await lockTestPeriod(workplace, JUNE.from, JUNE.to);
  expect(await recordEvents(workplace, ['check_in', '07-01 20:00'])).toMatchObject([{ syncState: 'synced' }]);
});
