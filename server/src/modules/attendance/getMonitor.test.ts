import { beforeEach, describe, expect, it } from 'vitest';
import { parseTime, publishTestShift, recordEvents } from '../../../test/attendanceFactories.js';
import { createTestCheckpoint, createTestUser, createTestWorkplace } from '../../../test/factories.js';
import { setTime } from '../../../test/testServer.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

const getMonitor = async (query) => (await workplace.manager.get('/attendance/monitor', query)).body;

describe('a shift from 08:00 to 16:00', () => {
  it.each([
    ['upcoming', '08:05', []],
    ['absent', '08:06', []],
    ['on_shift', '07:50', [['check_in', '07:45']]],
    [
      'on_break',
      '12:10',
      [
        ['check_in', '08:00'],
        ['break_start', '12:00'],
      ],
    ],
    [
      'done',
      '17:00',
      [
        ['check_in', '08:00'],
        ['check_out', '16:00'],
      ],
    ],
    ['missing_check_out', '20:00', [['check_in', '08:00']]],
  ])('is %s at %s', async (status, time, entries) => {
    setTime(parseTime(time));
    await publishTestShift(workplace, '08:00', '16:00');
    await recordEvents(workplace, ...entries);
    expect((await getMonitor()).items).toMatchObject([{ status }]);
  });
});

it('counts a late person as on shift too', async () => {
  await publishTestShift(workplace, '20:00', '23:00');
  await recordEvents(workplace, ['check_in', '20:14']);
  expect(await getMonitor()).toMatchObject({
    counts: { onShift: 1, late: 1, absent: 0 },
    items: [{ lateMin: 14 }],
  });
});

it("includes last night's shift while it is running", async () => {
  await publishTestShift(workplace, '22:00', '06-02 06:00');
  await recordEvents(workplace, ['check_in', '22:00']);
  setTime(parseTime('06-02 03:00'));
  expect((await getMonitor()).items).toMatchObject([{ date: '2026-06-01', status: 'on_shift' }]);
});

it('includes unscheduled attendance', async () => {
  await recordEvents(workplace, ['check_in', '21:00']);
  expect((await getMonitor()).items).toMatchObject([{ shift: null, status: 'on_shift' }]);
});

it('counts one work session through back-to-back shifts once', async () => {
  await publishTestShift(workplace, '16:00', '20:00');
  await publishTestShift(workplace, '20:00', '23:00');
  await recordEvents(workplace, ['check_in', '16:00']);
  expect((await getMonitor()).counts).toEqual({ onShift: 1, onBreak: 0, late: 0, absent: 0 });
});

describe('with a present member, an absent member at another site and an absent non-member', () => {
  let otherSiteId;

  beforeEach(async () => {
    otherSiteId = (await createTestCheckpoint(workplace)).siteId;
    const member = await createTestUser(workplace, { displayName: 'Zoe', teamIds: [workplace.team.id] });
    await publishTestShift(workplace, '20:00', '23:00');
    await publishTestShift({ ...workplace, employee: member }, '20:00', '23:00', { siteId: otherSiteId });
    await publishTestShift({ ...workplace, employee: await createTestUser(workplace) }, '20:00', '23:00');
    await recordEvents(workplace, ['check_in', '20:00']);
  });

  it("lists the manager's teams only, problems first", async () => {
    expect((await getMonitor()).items).toMatchObject([{ status: 'absent' }, { status: 'on_shift' }]);
  });

  it('continues from nextCursor', async () => {
    const { nextCursor } = await getMonitor({ limit: 1 });
    expect(await getMonitor({ cursor: nextCursor })).toMatchObject({
      items: [{ status: 'on_shift' }],
      nextCursor: null,
    });
  });

  it('applies the site filter to the counts', async () => {
    expect((await getMonitor({ siteId: otherSiteId })).counts).toMatchObject({ onShift: 0, absent: 1 });
  });

  it('gives Home the same counts', async () => {
    expect((await workplace.manager.get('/dashboard')).body.monitor).toEqual((await getMonitor()).counts);
  });
});
