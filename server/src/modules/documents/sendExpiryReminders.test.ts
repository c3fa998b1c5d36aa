import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createDocumentWorkplace, uploadTestDocument } from '../../../test/documentFactories.js';
import { expectSuccess } from '../../../test/factories.js';
import { db, dependencies } from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { addDaysToDate } from '../../utils/time.js';
import { sendExpiryRemindersJob } from './jobs.js';

const EXPIRY_DATE = '2026-07-10';
let hr, employee, manager, type, version;

beforeEach(async () => {
  ({ hr, employee, manager, type } = await createDocumentWorkplace());
  version = await uploadTestDocument(hr, employee, type, EXPIRY_DATE);
});

function runJob(remainingDays, localTime = '08:05') {
  const now = new Date(`${addDaysToDate(EXPIRY_DATE, -remainingDays)}T${localTime}+02:00`);
  return sendExpiryRemindersJob.run({ ...createContext(dependencies), now }, {});
}

async function listTitles(client) {
  const { items } = await expectSuccess(client.get('/notifications'));
  return items.map((item) => item.title).reverse();
}

it('reminds the employee and HR at 30 days, at 7 days and on the day, once each', async () => {
  for (const remainingDays of [31, 30, 30, 29, 8, 7, 6, 1, 0, 0, -1]) await runJob(remainingDays);
  const expectedTitles = ['in 30 days', 'in 7 days', 'today'].map((text) => `Work permit expires ${text}`);
  expect(await listTitles(employee)).toEqual(expectedTitles);
  expect(await listTitles(hr)).toEqual(expectedTitles.map((title) => `Test User: ${title}`));
  expect(await listTitles(manager)).toEqual([]);
});

it('sends one reminder when two jobs run concurrently', async () => {
  await Promise.all([runJob(7), runJob(7)]);
  expect(await listTitles(employee)).toHaveLength(1);
});

it('sends only the last reminder after missed runs', async () => {
  await runJob(-2);
  expect(await listTitles(employee)).toEqual(['Work permit has expired']);
});

it('sends nothing before 08:00', async () => {
  await runJob(30, '07:05');
  expect(await listTitles(employee)).toEqual([]);
});

it('reminds again after the expiry date changes', async () => {
  await runJob(30);
  await expectSuccess(
    hr.patch(`/document-versions/${version.id}`, { expiryDate: addDaysToDate(EXPIRY_DATE, 30) }),
  );
  await runJob(0);
  expect(await listTitles(employee)).toEqual(Array(2).fill('Work permit expires in 30 days'));
});

it('reminds only HR of an HR-only document', async () => {
  await expectSuccess(hr.put(`/document-types/${type.id}`, { ...type, isVisibleToEmployee: false }));
  await runJob(7);
  expect(await listTitles(employee)).toEqual([]);
  expect(await listTitles(hr)).toHaveLength(1);
});

it.each([
  ['a renewal is verified', () => uploadTestDocument(hr, employee, type)],
  [
    'the type is archived',
    () => expectSuccess(hr.put(`/document-types/${type.id}`, { ...type, isArchived: true })),
  ],
  ['the user is deactivated', () => db.update(users).set({ active: false }).where(eq(users.id, employee.id))],
])('sends nothing after %s', async (_name, applyChange) => {
  await applyChange();
  await runJob(7);
  expect(await listTitles(hr)).toEqual([]);
});
