import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildShiftInput,
  publishTestShift,
  recordEvents,
  recordSession,
} from '../../../test/attendanceFactories.js';
import {
  approveAllDays,
  buildChange,
  decideException,
  lockTestPeriod,
  requestCorrection,
} from '../../../test/correctionFactories.js';
import { expectSuccess } from '../../../test/factories.js';
import { createReportWorkplace, getTestReport, recordShift } from '../../../test/reportFactories.js';

const JULY = { from: '2026-07-01', to: '2026-07-31' };
let workplace;

beforeEach(async () => {
  workplace = await createReportWorkplace();
});

const getOverview = async (query = {}) => (await getTestReport(workplace.finance, query)).overview;
const getTotals = async (query = {}) => (await getOverview({ type: 'attendance', ...query })).totals;

describe('overtime', () => {
  it('separates daily from weekly overtime', async () => {
    for (const date of ['06-01', '06-02', '06-03', '06-04', '06-05'])
      await recordShift(workplace, date, '18:00');
    await recordShift(workplace, '06-06', '12:00');
    expect(await getTotals({ type: 'overtime' })).toMatchObject({
      workedMin: 3240,
      regularMin: 2400,
      dailyOvertimeMin: 600,
      weeklyOvertimeMin: 240,
      overtimeMin: 840,
    });
  });

  it('reports the overtime of 29 June to 4 July on 4 July only', async () => {
    for (const date of ['06-29', '06-30', '07-01', '07-02', '07-03', '07-04'])
      await recordShift(workplace, date);
    expect((await getOverview()).totals).toMatchObject({ workedMin: 960, overtimeMin: 0 });
    const { days } = await getOverview(JULY);
    expect(days.filter((day) => day.figures.overtimeMin > 0)).toMatchObject([
      { date: '2026-07-04', figures: { overtimeMin: 480 } },
    ]);
  });
});

describe('attendance', () => {
  it('compares planned and worked time on a late day', async () => {
    await publishTestShift(workplace, '08:00', '16:00', { unpaidBreakMin: 30 });
    await recordSession(workplace, '08:20', '16:00');
    expect(await getTotals()).toMatchObject({
      plannedMin: 450,
      workedMin: 430,
      breakMin: 30,
      lateDayCount: 1,
    });
  });

  it('excludes drafts and future shifts from planned time', async () => {
    await expectSuccess(
      workplace.admin.post('/shifts', buildShiftInput(workplace, '07-02 08:00', '07-02 16:00')),
    );
    await publishTestShift(workplace, '07-20 08:00', '07-20 16:00');
    expect(await getTotals(JULY)).toMatchObject({ plannedMin: 0 });
  });

  it('dates a shift in the time zone of the organization', async () => {
    await publishTestShift(workplace, '07-01 00:00', '07-01 04:00');
    expect(await getTotals()).toMatchObject({ plannedMin: 0 });
    expect((await getOverview({ type: 'attendance', ...JULY })).days).toMatchObject([
      { date: '2026-07-01', figures: { plannedMin: 240 } },
    ]);
  });

  it.each(['sick', 'leave', 'unexcused'])('counts an absence decided as %s', async (decision) => {
    await publishTestShift(workplace, '08:00', '16:00');
    await decideException(workplace, 'absent', decision);
    expect(await getTotals()).toMatchObject({
      absenceCount: 1,
      [`${decision}Count`]: 1,
      undecidedCount: 0,
      unresolvedDayCount: 0,
    });
  });

  it('drops an absence after a late upload', async () => {
    await recordShift(workplace, '06-01');
    expect(await getTotals()).toMatchObject({ absenceCount: 0 });
  });
});

describe('unresolved days', () => {
  it('counts an undecided absence', async () => {
    await publishTestShift(workplace, '08:00', '16:00');
    expect(await getTotals()).toMatchObject({ undecidedCount: 1, unresolvedDayCount: 1 });
  });

  it('counts an unapproved day with two exceptions once', async () => {
    await recordEvents(workplace, ['check_in', '08:00']);
    expect(await getTotals()).toMatchObject({ openExceptionCount: 2, unresolvedDayCount: 1 });
  });

  it('counts a day until it is approved', async () => {
    await recordShift(workplace, '06-01');
    expect(await getTotals()).toMatchObject({ approvedDayCount: 0, unresolvedDayCount: 1 });
    await approveAllDays(workplace);
    expect(await getTotals()).toMatchObject({ approvedDayCount: 1, unresolvedDayCount: 0 });
  });

  it('counts an approved day with two pending requests once', async () => {
    await recordShift(workplace, '06-01');
    await approveAllDays(workplace);
    await requestCorrection(workplace, buildChange('break_start', '12:00'));
    await requestCorrection(workplace, buildChange('break_end', '12:30'));
    expect(await getTotals()).toMatchObject({ unresolvedDayCount: 1 });
  });

  it('counts an unapproved day with a pending request once', async () => {
    await recordShift(workplace, '06-01');
    await requestCorrection(workplace, buildChange('break_start', '12:00'));
    expect(await getTotals()).toMatchObject({ unresolvedDayCount: 1 });
  });

  it('counts an absence with a pending request once', async () => {
    await publishTestShift(workplace, '08:00', '16:00');
    await requestCorrection(workplace, buildChange('check_in', '08:00'));
    expect(await getTotals()).toMatchObject({ unresolvedDayCount: 1 });
  });
});

describe('dashboard', () => {
  const getSummary = async (client) => (await expectSuccess(client.get('/dashboard'))).reports;

  beforeEach(async () => {
    await recordShift(workplace, '05-12');
    await recordShift(workplace, '06-15', '12:00');
  });

  it('returns the earliest month with unlocked hours', async () => {
    expect(await getSummary(workplace.finance)).toMatchObject({
      from: '2026-05-01',
      to: '2026-05-31',
      totals: { workedMin: 480 },
    });
  });

  it('returns the current month once earlier months are locked', async () => {
    await lockTestPeriod(workplace, '2026-05-01', '2026-06-30');
    expect(await getSummary(workplace.finance)).toMatchObject(JULY);
  });

  it('returns null without period.lock', async () => {
    expect(await getSummary(workplace.manager)).toBeNull();
  });
});
