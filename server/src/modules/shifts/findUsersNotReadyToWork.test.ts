import { beforeEach, expect, it } from 'vitest';
import { createDocumentWorkplace, uploadTestDocument } from '../../../test/documentFactories.js';
import { createDraft, getEmployeeScheduleRow } from '../../../test/scheduleFactories.js';

const NOT_READY_WARNING = { kind: 'not_ready', shiftId: null, date: null, durationMin: null };
let workplace;

beforeEach(async () => {
  workplace = await createDocumentWorkplace();
  await createDraft(workplace, '06-05 08:00', '06-05 16:00');
});

it('warns of a missing document without naming it', async () => {
  expect((await getEmployeeScheduleRow(workplace)).warnings).toEqual([NOT_READY_WARNING]);
});

it.each([
  ['2026-06-04', [NOT_READY_WARNING]],
  ['2026-06-05', []],
])('judges a document that expires on %s by the date of the shift', async (expiryDate, expectedWarnings) => {
  await uploadTestDocument(workplace.hr, workplace.employee, workplace.type, expiryDate);
  expect((await getEmployeeScheduleRow(workplace)).warnings).toEqual(expectedWarnings);
});
