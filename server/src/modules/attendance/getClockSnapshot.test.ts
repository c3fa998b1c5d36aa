import { beforeEach, expect, it } from 'vitest';
import {
  buildEvent,
  buildShiftInput,
  parseTime,
  publishTestShift,
  recordEvents,
  recordSession,
  uploadEvents,
} from '../../../test/attendanceFactories.js';
import { createTestWorkplace } from '../../../test/factories.js';

let workplace;

beforeEach(async () => {
  workplace = await createTestWorkplace();
});

const getSnapshot = async () => (await workplace.employee.get('/attendance/clock')).body;
const formatTime = (time) => parseTime(time).toISOString();

it('returns the open work session with its break and deadline', async () => {
  const shift = await publishTestShift(workplace, '16:00', '23:00');
  await recordEvents(workplace, ['check_in', '16:00'], ['break_start', '21:45']);
  expect((await getSnapshot()).openSession).toEqual({
    checkInAt: formatTime('16:00'),
    shiftId: shift.id,
    deadline: formatTime('06-02 03:00'),
    breaks: [{ start: formatTime('21:45'), end: null }],
  });
});

it('returns no open session after check-out', async () => {
  await recordSession(workplace, '08:00', '16:00');
  expect((await getSnapshot()).openSession).toBeNull();
});

it('counts a check-in rejected for clock skew at its adjusted time', async () => {
  await uploadEvents(workplace.employee, [buildEvent(workplace, 'check_in', '22:30')], parseTime('23:00'));
  expect((await getSnapshot()).openSession).toMatchObject({ checkInAt: formatTime('21:30') });
});

it('omits draft shifts', async () => {
  await workplace.admin.post('/shifts', buildShiftInput(workplace, '06-02 08:00', '06-02 16:00'));
  expect((await getSnapshot()).shifts).toEqual([]);
});
