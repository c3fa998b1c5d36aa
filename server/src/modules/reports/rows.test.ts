import { beforeEach, describe, expect, it } from 'vitest';
import { parseTime } from '../../../test/attendanceFactories.js';
import { lockTestPeriod } from '../../../test/correctionFactories.js';
import { createTestWorkplace, expectSuccess } from '../../../test/factories.js';
import { updateTestRecord } from '../../../test/hrFactories.js';
import {
  addEmployee,
  createReportWorkplace,
  getCsvRows,
  getTestReport,
  JUNE_HOURS,
  recordShift,
} from '../../../test/reportFactories.js';
import { setTime } from '../../../test/testServer.js';

const PATHS = ['/reports', '/reports/export', '/reports/csv'];
let workplace;
let finance;
let otherEmployee;

beforeEach(async () => {
  workplace = await createReportWorkplace();
  finance = workplace.finance;
  const otherWorkplace = await addEmployee(workplace, 'Zoë Adler');
  otherEmployee = otherWorkplace.employee;
  await recordShift(workplace, '06-01', '12:00');
  await recordShift(workplace, '06-02', '12:00');
  await recordShift(otherWorkplace, '06-01', '17:20');
});

const listEmployees = async (client, query = {}) =>
  (await expectSuccess(client.get('/reports/employees', query))).items;

describe('paging', () => {
  it.each([
    [{}, [480, 560]],
    [{ order: 'desc' }, [560, 480]],
    [{ sortBy: 'overtimeMin', order: 'desc' }, [560, 480]],
    [{ sortBy: 'workedDayCount', order: 'asc' }, [560, 480]],
    [{ groupBy: 'day', sortBy: 'workedMin', order: 'desc' }, [560, 240, 240]],
  ])('orders rows across pages for %j', async (query, expectedWorkedMin) => {
    let page = await getTestReport(finance, { ...query, limit: 1 });
    const rows = [...page.items];
    while (page.nextCursor) {
      page = await getTestReport(finance, { ...query, limit: 1, cursor: page.nextCursor });
      rows.push(...page.items);
    }
    expect(rows.map((row) => row.figures.workedMin)).toEqual(expectedWorkedMin);
  });

  it('totals all rows on the first page', async () => {
    expect((await getTestReport(finance, { limit: 1 })).overview.totals.workedMin).toBe(1040);
  });
});

describe('scope', () => {
  it('filters by team', async () => {
    expect((await getTestReport(finance, { teamId: workplace.team.id })).items).toMatchObject([
      { userId: workplace.employee.id },
    ]);
  });

  it('filters by employee', async () => {
    expect((await getTestReport(finance, { userId: otherEmployee.id })).overview).toMatchObject({
      employee: { displayName: 'Zoë Adler' },
      totals: { workedMin: 560 },
    });
  });

  it('limits the totals, export and search of a manager to their teams', async () => {
    expect((await getTestReport(workplace.manager)).overview.totals.workedMin).toBe(480);
    expect(await getCsvRows(workplace.manager)).toMatchObject([{ Name: 'Test User' }]);
    expect(await listEmployees(workplace.manager, { search: 'zoe' })).toEqual([]);
  });

  it.each(PATHS)('returns 403 from %s without report.view', async (path) => {
    expect((await workplace.employee.get(path, JUNE_HOURS)).status).toBe(403);
  });

  it('returns 403 for an employee outside the teams of a manager', async () => {
    expect(
      (await workplace.manager.get('/reports', { ...JUNE_HOURS, userId: otherEmployee.id })).status,
    ).toBe(403);
  });

  it.each(PATHS)('returns 404 from %s for ids of another organization', async (path) => {
    const { team, employee } = await createTestWorkplace();
    expect((await finance.get(path, { ...JUNE_HOURS, teamId: team.id })).status).toBe(404);
    expect((await finance.get(path, { ...JUNE_HOURS, userId: employee.id })).status).toBe(404);
  });

  it.each([
    ['from', '2026-07-01'],
    ['to', '2028-01-01'],
    ['sortBy', 'salary'],
    ['cursor', 'invalid'],
  ])('rejects %s=%s', async (field, value) => {
    expect((await finance.get('/reports', { ...JUNE_HOURS, [field]: value })).body.fields).toHaveProperty(
      field,
    );
  });

  it('keeps an employee deactivated on 8 June in the report, filter and export', async () => {
    const { employee, hr, manager } = workplace;
    setTime(parseTime('06-08 12:00'));
    for (const date of ['06-03', '06-04', '06-05']) await recordShift(workplace, date, '12:00');
    await expectSuccess(hr.post(`/hr/${employee.id}/deactivate`, {}));
    setTime(parseTime('07-10 12:00'));
    expect((await getTestReport(manager)).items).toMatchObject([{ userId: employee.id, active: false }]);
    expect(await listEmployees(manager)).toContainEqual(expect.objectContaining({ id: employee.id }));
    expect(await getCsvRows(manager)).toMatchObject([{ 'Has left': 'Yes', 'Worked minutes': '1200' }]);
  });
});

describe('export', () => {
  it('writes employee numbers, minutes and decimal hours', async () => {
    await updateTestRecord(workplace.hr, otherEmployee.id, { employeeNumber: 'E-17' });
    expect((await getCsvRows(finance))[1]).toMatchObject({
      'Employee number': 'E-17',
      Name: 'Zoë Adler',
      'Worked minutes': '560',
      'Worked hours': '9.33',
      'Daily overtime minutes': '80',
    });
  });

  it('marks locked and unresolved days', async () => {
    await lockTestPeriod(workplace, '2026-06-01', '2026-06-01');
    expect(await getCsvRows(workplace.manager, { groupBy: 'day' })).toMatchObject([
      { Date: '2026-06-01', Locked: 'Yes', 'Unresolved days': '1' },
      { Date: '2026-06-02', Locked: 'No', 'Unresolved days': '1' },
    ]);
  });

  it('writes a byte-order mark and CRLF line ends', async () => {
    const { content } = await expectSuccess(finance.get('/reports/csv', JUNE_HOURS));
    expect(content).toMatch(/^\uFEFFEmployee number,(.+\r\n){3}$/);
  });

  it('escapes a name that starts a formula', async () => {
    await recordShift(await addEmployee(workplace, '=SUM(1,"2")'), '06-01');
    expect((await getCsvRows(finance)).map((row) => row.Name)).toContain(`'=SUM(1,"2")`);
  });

  it.each(['hours', 'overtime', 'attendance'])('agrees with the %s report', async (type) => {
    const { items, overview } = await getTestReport(finance, { type });
    const { rows, totals } = await expectSuccess(finance.get('/reports/export', { ...JUNE_HOURS, type }));
    expect(totals).toEqual(overview.totals);
    expect(rows.map((row) => row.figures)).toEqual(items.map((row) => row.figures));
    expect((await getCsvRows(finance, { type })).map((row) => Number(row['Worked minutes']))).toEqual(
      items.map((row) => row.figures.workedMin),
    );
  });
});
