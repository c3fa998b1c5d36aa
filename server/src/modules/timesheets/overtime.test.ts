import { beforeEach, describe, expect, it } from 'vitest';
import { getTimesheets, recordSession } from '../../../test/attendanceFactories.js';
import { createTestWorkplace } from '../../../test/factories.js';
import { setTime } from '../../../test/testServer.js';

let workplace;

beforeEach(async () => {
  setTime('2026-08-01T12:00:00Z');
  workplace = await createTestWorkplace();
});

async function recordDays(dates, checkOutTime) {
  for (const date of dates) await recordSession(workplace, `${date} 08:00`, `${date} ${checkOutTime}`);
}

async function getOvertimeMinutes(from, to) {
  return (await getTimesheets(workplace, from, to)).map((timesheet) => timesheet.overtimeMin);
}

function postPolicy(overrides) {
  const policy = {
    timezone: 'Europe/Berlin',
    weekStartsOn: 1,
    overtimeDailyMin: 480,
    overtimeWeeklyMin: 2400,
  };
  return workplace.admin.post('/overtime-policies', { ...policy, ...overrides });
}

describe('weekly overtime', () => {
  it('excludes the daily overtime already counted', async () => {
    await recordDays(['06-01', '06-02', '06-03', '06-04', '06-05'], '18:00');
    await recordDays(['06-06'], '12:00');
    expect(await getOvertimeMinutes()).toEqual([120, 120, 120, 120, 120, 240]);
  });

  it('is calculated on the whole week when the period starts inside it', async () => {
    await recordDays(['06-29', '06-30', '07-01', '07-02', '07-03', '07-04'], '16:00');
    expect(await getOvertimeMinutes('2026-06-01', '2026-06-30')).toEqual([0, 0]);
    expect(await getOvertimeMinutes('2026-07-01', '2026-07-31')).toEqual([0, 0, 0, 480]);
  });

  it('changes on later days when an earlier day is uploaded last', async () => {
    await recordDays(['06-02', '06-03', '06-04', '06-05', '06-06', '06-01'], '16:00');
    expect(await getOvertimeMinutes()).toEqual([0, 0, 0, 0, 0, 480]);
  });
});

describe('POST /overtime-policies', () => {
  it('recalculates from effectiveFrom and leaves earlier weeks unchanged', async () => {
    await recordDays(['06-05', '06-08'], '16:00');
    await postPolicy({ effectiveFrom: '2026-06-08', overtimeDailyMin: 420 });
    expect(await getOvertimeMinutes()).toEqual([0, 60]);
  });

  it('disables a threshold that is null', async () => {
    await postPolicy({ effectiveFrom: '2026-06-01', overtimeDailyMin: null });
    await recordDays(['06-01'], '20:00');
    expect(await getOvertimeMinutes()).toEqual([0]);
  });

  it('starts weeks on the configured day', async () => {
    await postPolicy({ effectiveFrom: '2026-08-03', weekStartsOn: 0, overtimeWeeklyMin: 480 });
    setTime('2026-09-01T12:00:00Z');
    await recordDays(['08-08', '08-09', '08-10'], '16:00');
    expect(await getOvertimeMinutes()).toEqual([0, 0, 480]);
  });

  it('returns 422 when effectiveFrom is not the start of a week', async () => {
    expect(await postPolicy({ effectiveFrom: '2026-06-03' })).toMatchObject({ status: 422 });
  });

  it('returns 422 for a time zone change in the past', async () => {
    expect(await postPolicy({ effectiveFrom: '2026-06-01', timezone: 'Asia/Tokyo' })).toMatchObject({
      status: 422,
    });
  });
});
