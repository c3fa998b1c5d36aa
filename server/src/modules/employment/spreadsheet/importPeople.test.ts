import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectSuccess } from '../../../../test/factories.js';
import { postFile } from '../../../../test/fileFactories.js';
import {
  createHrWorkplace,
  getTestRecord,
  hireTestEmployee,
  listPeopleNames,
  updateTestRecord,
} from '../../../../test/hrFactories.js';
import { dependencies } from '../../../../test/testServer.js';
import { createContext, runInTransaction } from '../../../context.js';
import { users } from '../../../db/schema/accounts.js';
import { lockUsers } from '../../timesheets/recalculateTimesheets.js';

let workplace, hr;

beforeEach(async () => {
  workplace = await createHrWorkplace();
  hr = workplace.hr;
});

const previewFile = (text, query = '') =>
  expectSuccess(postFile(hr, text, `/people/import-preview?${query}`));
const importFile = (text, query = '') => expectSuccess(postFile(hr, text, `/people/import?${query}`));
const exportFile = async (query) => (await expectSuccess(hr.get('/people/export', query))).content;

async function findRecord(search) {
  const { items } = await expectSuccess(hr.get('/people', { search }));
  expect(items).toHaveLength(1);
  return getTestRecord(hr, items[0].userId);
}

describe('values', () => {
  it('creates the account, record, term, department and team of a row', async () => {
    await importFile(
      'Emp. No.;Name;Dept;Team;Contract type;Hours/week;Start;DOB;Shoe size\nH-1;Chen, Maya;Spa;front office, Bar;part time;37,5;25.03.25;1.2.68;38',
    );
    expect(await findRecord('H-1')).toMatchObject({
      displayName: 'Maya Chen',
      username: 'maya.chen',
      department: 'Spa',
      teamNames: ['Bar', 'Front office'],
      employmentType: 'part_time',
      contractHoursWeek: 37.5,
      startDate: '2025-03-25',
      dateOfBirth: '1968-02-01',
    });
  });

  it.each([
    ['Surname,First name\nChen,Maya', { displayName: 'Maya Chen' }],
    ['Name,Surname\nMaya,Chen', { displayName: 'Maya Chen' }],
    ['Name,Vorname\nChen,Maya', { displayName: 'Maya Chen' }],
    ['Name\n"Sam Chen, Jr."', { displayName: 'Sam Chen, Jr.' }],
    ['Name,Known as\nRobert Chen,Bob', { displayName: 'Bob Chen', legalName: 'Robert Chen' }],
  ])('derives the name from %j', async (text, expectedNames) => {
    await importFile(text);
    expect(await findRecord('Chen')).toMatchObject(expectedNames);
  });

  it('reads "Hrs" in a header as hours', async () => {
    await importFile('Name,Contracted Hrs\nMaya Chen,20');
    expect((await findRecord('Chen')).contractHoursWeek).toBe(20);
  });

  it('matches a name whose apostrophe is of the other kind', async () => {
    await hireTestEmployee(hr, { displayName: 'Zoë O’Neill' });
    expect((await importFile("Name\nZoë O'Neill")).newCount).toBe(0);
  });

  it('applies columnFields instead of the headers', async () => {
    await importFile('Name,Who,Badge\nBar,Maya Chen,H-1', 'columnFields=,fullName,employeeNumber');
    expect((await findRecord('H-1')).displayName).toBe('Maya Chen');
  });

  it('creates an inactive account for a past last working day', async () => {
    await importFile('Name,Leaving date\nTom Reed,2025-12-31');
    expect((await findRecord('Reed')).status).toBe('terminated');
  });

  it('requires dateOrder for an ambiguous date', async () => {
    const text = 'Name,Start date\nMaya Chen,03/04/2025';
    expect((await previewFile(text)).ambiguousDate).toEqual({
      text: '03/04/2025',
      dayFirstDate: '2025-04-03',
      monthFirstDate: '2025-03-04',
    });
    expect((await postFile(hr, text, '/people/import')).body.code).toBe('import_date_order_required');
    await importFile(text, 'dateOrder=month_first');
    expect((await findRecord('Chen')).startDate).toBe('2025-03-04');
  });

  it('imports 10,000 rows', { timeout: 60_000 }, async () => {
    const lines = range(10_000).map((index) => `${index},Person ${index},Title ${index % 40},2025-03-04`);
    await importFile(['Employee number,Name,Job title,Start date', ...lines].join('\n'));
    expect((await hr.get('/people/counts', { search: 'person' })).body.employed).toBe(10_000);
  });
});

describe('matching', () => {
  it.each([
    'Employee number,Name,Hours\nH-1,Maya Chen,37:20',
    'Name,E-mail\nMaya Chen,Maya@Example.com',
    'Name,Job title\n"Chen, Maya",Cook',
    'Name,Known as,Legal name\nRobert Chen,Bob,Robert Li Chen',
    'Employee number,Name\nH-1,Maya Chen\n,Maya Chen',
  ])('changes nothing when %j is imported twice', async (text) => {
    await importFile(text);
    expect(await importFile(text)).toMatchObject({ newCount: 0, changedCount: 0, invalidCount: 0 });
  });

  it('matches on employeeNumber and lists the changes', async () => {
    await hireTestEmployee(hr, { employeeNumber: 'H-1' });
    const { rows } = await previewFile('Employee number,Name\nH-1,Ben Meyer');
    expect(rows).toMatchObject([
      {
        outcome: 'changed',
        changes: [{ field: 'fullName', oldValues: ['Ben Novak'], newValues: ['Ben Meyer'] }],
      },
    ]);
  });

  it('keeps the stored value of an empty cell', async () => {
    await hireTestEmployee(hr, { email: 'ben@example.com', phone: '040 123' });
    await importFile('E-mail,Phone,Address\nben@example.com,,Dock 1');
    expect(await findRecord('Novak')).toMatchObject({ phone: '040 123', address: 'Dock 1' });
  });

  it('starts a new term today for changed hours', async () => {
    await hireTestEmployee(hr, { employeeNumber: 'H-1', term: { contractHoursWeek: 40 } });
    await importFile('Employee number,Hours\nH-1,30');
    expect((await findRecord('H-1')).terms).toMatchObject([
      { contractHoursWeek: 40 },
      { effectiveFrom: '2026-06-01', contractHoursWeek: 30 },
    ]);
  });

  it('treats a namesake with another employeeNumber as new', async () => {
    await hireTestEmployee(hr, { employeeNumber: 'H-1' });
    expect((await importFile('Employee number,Name\nH-2,Ben Novak')).newCount).toBe(1);
  });

  it('creates each person once when two imports run concurrently', async () => {
    const results = await Promise.all(range(2).map(() => importFile('Name\nMaya Chen')));
    expect(results.map((result) => result.newCount).sort()).toEqual([0, 1]);
  });

  it('does not wait for the lock of a person whom it leaves unchanged', async () => {
    await importFile('Name\nMaya Chen');
    const { userId } = await findRecord('Maya Chen');
    const result = await runInTransaction(createContext(dependencies), async (context) => {
      await lockUsers(context, eq(users.id, userId));
      return importFile('Name\nMaya Chen\nBen Novak');
    });
    expect(result).toMatchObject({ newCount: 1, unchangedCount: 1 });
  });
});

describe('invalid rows', () => {
  it.each([
    ['Name,E-mail\nMaya Chen,maya@', { field: 'email', cause: 'invalid_format', text: 'maya@' }],
    ['Name,Hours\nMaya Chen,400', { field: 'contractHoursWeek', cause: 'invalid_format' }],
    ['Name,Job title\n,Cook', { field: 'fullName', cause: 'required' }],
    [`Name\n${'x'.repeat(101)}`, { field: 'fullName', cause: 'too_long' }],
    ['Name,Site\nMaya Chen,Moon', { field: 'mainSite', cause: 'unknown_site' }],
    ['Name,Next of kin\nMaya Chen,Li Chen', { field: 'emergencyContactPhone', cause: 'required' }],
    [
      'Name,Start,Contract end\nMaya Chen,2026-02-01,2026-01-01',
      { field: 'contractEndDate', cause: 'date_before_start' },
    ],
    [
      'Name,Staff ID\nMaya Chen,7\nBen Novak,7',
      { field: 'employeeNumber', cause: 'duplicate_row', otherRowNumber: 2 },
    ],
    ['Name\nTest User', { cause: 'ambiguous_name' }],
    ['Name,E-mail\nHana Sato,new@example.com', { field: 'email', cause: 'privileged_account' }],
    ['Name,Leaving date\nHana Sato,2026-01-01', { cause: 'termination_not_importable' }],
    ['Name,Team\nChen, Maya,Bar', { cause: 'extra_cells' }],
    ['Name,Hours\nMaya Chen,40\nTotal,40', { cause: 'summary_row' }],
  ])('reports the last row of %j', async (text, expectedError) => {
    expect((await previewFile(text)).rows.at(-1)).toMatchObject({
      outcome: 'invalid',
      errors: [expectedError],
    });
  });

  it("reports another person's email", async () => {
    await hireTestEmployee(hr, { employeeNumber: 'H-1' });
    const { rows } = await previewFile('Employee number,E-mail\nH-1,admin@example.com');
    expect(rows[0].errors).toMatchObject([{ field: 'email', cause: 'identifier_taken' }]);
  });

  it('writes no part of an invalid row', async () => {
    await importFile('Name,Department,Start date\nMaya Chen,Spa,2025-03-04\nLi Chen,Bar,soon');
    expect(await listPeopleNames(hr, { search: 'Chen' })).toEqual(['Maya Chen']);
    expect((await hr.get('/departments')).body.items).toMatchObject([{ name: 'Spa' }]);
  });
});

it('writes nothing for a preview', async () => {
  expect((await previewFile('Name,Department\nMaya Chen,Spa')).addedReferences).toEqual([
    { kind: 'department', name: 'Spa' },
  ]);
  expect(await listPeopleNames(hr, { search: 'Chen' })).toEqual([]);
  expect((await hr.get('/departments')).body.items).toEqual([]);
});

describe('export', () => {
  it('imports as unchanged', async () => {
    const team = await expectSuccess(hr.post('/teams', { name: 'Bar; Lounge, Roof', managerIds: [] }));
    const { id } = await hireTestEmployee(hr, {
      displayName: 'Novak, Ben "B"',
      employeeNumber: '007',
      teamIds: [team.id],
      phone: '+49 40 123',
    });
    await updateTestRecord(hr, id, {
      address: '=Dock 1\r\nHamburg',
      term: { effectiveFrom: '2026-01-01', employmentType: 'casual', contractHoursWeek: 0 },
    });
    expect(await importFile(await exportFile())).toMatchObject({
      unchangedCount: 5,
      changedCount: 0,
      newCount: 0,
    });
  });

  it('starts with a byte-order mark and keeps a formula as text', async () => {
    await hireTestEmployee(hr, { displayName: '=1+1' });
    expect(await exportFile({ search: '=1' })).toMatch(/^\ufeffName,.*\r\n'=1\+1,.*\r\n$/);
  });

  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('keeps startDate 2026-01-01 in %s', async (timezone) => {
    ({ hr } = await createHrWorkplace({ timezone }));
    await hireTestEmployee(hr, { startDate: '2026-01-01' });
    expect(await exportFile({ search: 'Novak' })).toContain(',2026-01-01,');
  });
});
