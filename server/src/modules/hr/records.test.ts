import { beforeEach, describe, expect, it } from 'vitest';
import { expectSuccess } from '../../../test/factories.js';
import { createHrWorkplace, getTestRecord, updateTestRecord } from '../../../test/hrFactories.js';
import { setTime } from '../../../test/testServer.js';

let workplace, hr, userId;

beforeEach(async () => {
  workplace = await createHrWorkplace();
  hr = workplace.hr;
  userId = workplace.employee.id;
});

const listHistory = async (query) => (await expectSuccess(hr.get(`/hr/${userId}/history`, query))).items;
const saveTerm = (effectiveFrom, values) =>
  updateTestRecord(hr, userId, { term: { effectiveFrom, ...values } });

describe('PUT /hr/{userId}', () => {
  it('clears a null field and keeps an omitted one', async () => {
    await updateTestRecord(hr, userId, { phone: '040 123', address: 'Dock 1' });
    expect(await updateTestRecord(hr, userId, { phone: null })).toMatchObject({
      phone: null,
      address: 'Dock 1',
    });
  });

  it('accepts one of two concurrent saves and returns 409 for the other', async () => {
    const responses = await Promise.all(
      ['111', '222'].map((phone) => hr.put(`/hr/${userId}`, { version: 0, phone })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 409 after a change to the name alone', async () => {
    await updateTestRecord(hr, userId, { displayName: 'Eli Park' });
    const response = await hr.put(`/hr/${userId}`, { version: 0, displayName: 'Elias Park' });
    expect(response.body.code).toBe('stale_record');
  });

  it('keeps the version when nothing changes', async () => {
    const values = { emergencyContacts: [{ name: 'Li Chen', relationship: null, phone: '040 123' }] };
    const { version } = await updateTestRecord(hr, userId, values);
    expect((await updateTestRecord(hr, userId, values)).version).toBe(version);
  });

  it('returns 409 for an employeeNumber that differs only in case', async () => {
    await updateTestRecord(hr, workplace.manager.id, { employeeNumber: 'H-1' });
    const response = await hr.put(`/hr/${userId}`, { version: 0, employeeNumber: 'h-1' });
    expect(response.body.code).toBe('employee_number_taken');
  });

  it.each([
    ['contractEndDate', { startDate: '2026-03-01', contractEndDate: '2026-02-28' }, 422],
    ['dateOfBirth', { dateOfBirth: '2030-01-01' }, 422],
    ['startDate', { startDate: '2026-02-30' }, 400],
    ['phone', { phone: 'none' }, 400],
    ['notes', { notes: 'a\0b' }, 400],
    ['term.contractHoursWeek', { term: { effectiveFrom: '2026-01-01', contractHoursWeek: 169 } }, 400],
  ])('names an invalid %s', async (field, values, expectedStatus) => {
    const { status, body } = await hr.put(`/hr/${userId}`, { version: 0, ...values });
    expect([status, Object.keys(body.fields)]).toEqual([expectedStatus, [field]]);
  });

  it("returns 404 for another organization's site", async () => {
    const { checkpoint } = await createHrWorkplace();
    expect((await hr.put(`/hr/${userId}`, { version: 0, mainSiteId: checkpoint.siteId })).status).toBe(404);
  });
});

describe('employment terms', () => {
  beforeEach(() =>
    updateTestRecord(hr, userId, {
      startDate: '2026-01-01',
      term: { effectiveFrom: '2026-01-01', employmentType: 'full_time', contractHoursWeek: 40 },
    }),
  );

  it("applies a future term from midnight in the organization's time zone", async () => {
    await saveTerm('2026-07-01', { contractHoursWeek: 32.5 });
    setTime('2026-06-30T21:59:00Z');
    expect((await getTestRecord(hr, userId)).contractHoursWeek).toBe(40);
    setTime('2026-06-30T22:00:00Z');
    expect(await getTestRecord(hr, userId)).toMatchObject({
      contractHoursWeek: 32.5,
      employmentType: 'full_time',
    });
  });

  it('propagates a change to a later term only in the fields that it leaves unchanged', async () => {
    await saveTerm('2026-09-01', { contractHoursWeek: 20 });
    const { terms } = await saveTerm('2026-07-01', { employmentType: 'temporary', contractHoursWeek: 30 });
    expect(terms[2]).toMatchObject({ employmentType: 'temporary', contractHoursWeek: 20 });
  });

  it('leaves the current term unchanged when an earlier one is added', async () => {
    expect((await saveTerm('2025-01-01', { contractHoursWeek: 10 })).contractHoursWeek).toBe(40);
  });

  it('reverts propagated values when a term is deleted', async () => {
    await saveTerm('2026-07-01', { employmentType: 'temporary' });
    await saveTerm('2026-09-01', { contractHoursWeek: 20 });
    const { terms } = await expectSuccess(hr.delete(`/hr/${userId}/terms/2026-07-01`));
    expect(terms).toMatchObject([
      { contractHoursWeek: 40 },
      { employmentType: 'full_time', contractHoursWeek: 20 },
    ]);
  });

  it('moves the first term with startDate', async () => {
    const record = await updateTestRecord(hr, userId, { startDate: '2026-08-01' });
    expect(record).toMatchObject({
      status: 'pending_start',
      contractHoursWeek: 40,
      terms: [{ effectiveFrom: '2026-08-01' }],
    });
  });
});

describe('history', () => {
  it('lists the actor, the time and the old and new values', async () => {
    await updateTestRecord(hr, userId, { phone: '111' });
    await updateTestRecord(hr, userId, { phone: '222' });
    expect((await listHistory())[0]).toMatchObject({
      actorName: 'Hana Sato',
      createdAt: '2026-06-01T20:00:00.000Z',
      changes: [{ field: 'phone', oldValues: ['111'], newValues: ['222'] }],
    });
  });

  it('sorts by createdAt, newest first', async () => {
    setTime('2026-05-01T10:00:00Z');
    await updateTestRecord(hr, userId, { phone: '111' });
    expect((await listHistory()).at(-1).action).toBe('hr_record.created');
  });

  it('replaces ids with names', async () => {
    const jobTitle = await expectSuccess(hr.post('/job-titles', { name: 'Porter' }));
    await saveTerm('2026-01-01', { jobTitleId: jobTitle.id });
    expect((await listHistory())[0].changes[0].newValues).toEqual(['Porter']);
  });

  it('pages back to the creation of the account', async () => {
    const { nextCursor } = await expectSuccess(hr.get(`/hr/${userId}/history`, { limit: 1 }));
    expect(await listHistory({ cursor: nextCursor })).toMatchObject([{ action: 'account.created' }]);
  });
});

describe('referenced entities', () => {
  it('returns site_in_use when deleting a main site', async () => {
    const site = await expectSuccess(workplace.admin.post('/sites', { name: 'Annex' }));
    await updateTestRecord(hr, userId, { mainSiteId: site.id });
    expect((await workplace.admin.delete(`/sites/${site.id}`)).body.code).toBe('site_in_use');
  });

  it('returns 409 when deleting a department in use', async () => {
    const { id } = await expectSuccess(hr.post('/departments', { name: 'Kitchen' }));
    await saveTerm('2026-01-01', { departmentId: id });
    expect((await hr.delete(`/departments/${id}`)).body.code).toBe('lookup_entry_in_use');
  });

  it('shows a renamed department on the record', async () => {
    const { id } = await expectSuccess(hr.post('/departments', { name: 'Kitchn' }));
    await saveTerm('2026-01-01', { departmentId: id });
    await expectSuccess(hr.put(`/departments/${id}`, { name: 'Kitchen' }));
    expect((await getTestRecord(hr, userId)).department).toBe('Kitchen');
  });

  it('returns 409 for a duplicate job title', async () => {
    await hr.post('/job-titles', { name: 'Cook' });
    expect((await hr.post('/job-titles', { name: 'COOK' })).body.code).toBe('name_taken');
  });
});
