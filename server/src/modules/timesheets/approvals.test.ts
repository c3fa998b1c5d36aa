import { beforeEach, expect, it } from 'vitest';
import {
  getTimesheets,
  publishTestShift,
  recordEvents,
  recordSession,
} from '../../../test/attendanceFactories.js';
import { approveAllDays } from '../../../test/correctionFactories.js';
import { createTestWorkplace } from '../../../test/factories.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
  for (const date of ['05-27', '05-28']) {
    await publishTestShift(workplace, `${date} 08:00`, `${date} 16:00`);
    await recordSession(workplace, `${date} 08:00`, `${date} 16:00`);
  }
});

const getStatuses = async () => (await getTimesheets(workplace)).map((timesheet) => timesheet.status);

it('skips a day with an open exception', async () => {
  await recordSession(workplace, '05-29 08:00', '05-29 12:00');
  expect((await approveAllDays(workplace)).body).toEqual({ approvedCount: 2, skippedCount: 1 });
  expect(await getStatuses()).toEqual(['approved', 'approved', 'open']);
});

it('skips a day on which the person is still working', async () => {
  await publishTestShift(workplace, '20:00', '23:00');
  await recordEvents(workplace, ['check_in', '20:00']);
  await approveAllDays(workplace);
  expect(await getStatuses()).toEqual(['approved', 'approved', 'open']);
});

it('skips a day that changed after the manager loaded it', async () => {
  const days = await getTimesheets(workplace);
  await recordEvents(workplace, ['break_start', '05-27 12:00'], ['break_end', '05-27 12:30']);
  await workplace.manager.post('/timesheets/approve', { days });
  expect(await getStatuses()).toEqual(['open', 'approved']);
});

it('reopens only the approved day whose figures change', async () => {
  await approveAllDays(workplace);
  await recordEvents(workplace, ['break_start', '05-27 12:00'], ['break_end', '05-27 12:30']);
  expect(await getStatuses()).toEqual(['open', 'approved']);
});

it("omits the manager's own time from the approval list", async () => {
  await recordSession({ ...workplace, employee: workplace.manager }, '05-27 08:00', '05-27 16:00');
  const { body } = await workplace.manager.get('/timesheets/by-user', {
    from: '2026-05-25',
    to: '2026-05-31',
  });
  expect(body.items).toMatchObject([{ userId: workplace.employee.id, timesheets: { length: 2 } }]);
});
