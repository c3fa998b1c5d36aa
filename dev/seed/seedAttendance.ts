import { createHash } from 'node:crypto';
import {
  listTimesheets,
  uploadEvents,
  type Checkpoint,
  type EventInput,
  type EventType,
  type Shift,
} from '../../src/services/generated/api';
import { getLocalDate } from '../../src/utils/dates';
import { MINUTE_MS } from '../../src/utils/duration';
import type { DemoOrganization, DemoUser } from './demoOrganization';
import { runAtTime } from './seedServer';
import { getSeedRange, listUserShifts } from './seedShifts';
import { TEST_LOGINS } from './testLogins';

/** Ids and times derive from the shift's id, so seeding a shift twice stores nothing new. */
function buildShiftEvents(shift: Shift, checkpoint: Checkpoint): EventInput[] {
  const digest = createHash('sha256').update(shift.id).digest();
  const pickNumber = (byteIndex: number, limit: number) => digest.readUInt8(byteIndex) % limit;
  const isLate = pickNumber(0, 14) === 0;
  const hasOvertime = pickNumber(1, 7) === 0;
  const breakStartMin = 200 + pickNumber(2, 60);
  const offsets: [EventType, string, number][] = [
    ['check_in', shift.start, isLate ? 7 + pickNumber(3, 15) : -pickNumber(3, 8)],
    ['break_start', shift.start, breakStartMin],
    ['break_end', shift.start, breakStartMin + 28 + pickNumber(4, 10)],
    ['check_out', shift.end, hasOvertime ? 30 + pickNumber(5, 60) : pickNumber(5, 5)],
  ];
  const scan = { checkpointId: checkpoint.id, method: checkpoint.kind, secret: checkpoint.secret };
  return offsets.map(([type, instant, offsetMin], index) => ({
    id: `${shift.id.slice(0, -1)}${index}`,
    type,
    deviceTime: new Date(Date.parse(instant) + offsetMin * MINUTE_MS).toISOString(),
    ...(type === 'check_in' || type === 'check_out' ? scan : null),
  }));
}

/** Irregular days, by username and by how many ended shifts ago they lie. */
const INCIDENTS: Record<string, Record<number, (events: EventInput[]) => EventInput[]>> = {
  'carla.ruiz': { 2: (events) => events.filter(({ type }) => type !== 'check_out') },
  'priya.nair': { 2: () => [], 12: () => [], 13: () => [] },
  'dev.patel': {
    2: (events) =>
      events.map((event) => (event.type === 'check_out' ? { ...event, secret: 'outdated' } : event)),
  },
  'nina.roth': { 9: () => [] },
};

export async function seedAttendance(demo: DemoOrganization, user: DemoUser): Promise<void> {
  const { items: timesheets } = await listTimesheets({ ...getSeedRange(demo), userId: user.id }, user.auth);
  const lastDate = timesheets.at(-1)?.date ?? '';
  const needsEvents = (shift: Shift) => {
    const date = getLocalDate(shift.start, demo.timezone);
    // The test employee's current shift is left for the developer to clock.
    return user.username === TEST_LOGINS.employee
      ? date > lastDate && Date.parse(shift.end) < Date.now()
      : date >= lastDate;
  };

  const shifts = await listUserShifts(demo, user);
  const endedCount = shifts.filter((shift) => Date.parse(shift.end) < Date.now()).length;
  for (const [index, shift] of shifts.entries()) {
    const checkpoint = demo.checkpoints.findLast(
      ({ siteId, status }) => siteId === shift.siteId && status === 'active',
    );
    if (!checkpoint || shift.status !== 'published' || !needsEvents(shift)) continue;
    const hasEnded = index < endedCount;
    const events = buildShiftEvents(shift, checkpoint);
    for (const event of INCIDENTS[user.username]?.[endedCount - index]?.(events) ?? events) {
      if (!hasEnded && Date.parse(event.deviceTime) > Date.now()) break;
      const time = new Date(Math.min(Date.parse(event.deviceTime), Date.now()));
      const deviceTime = time.toISOString();
      await runAtTime(time, () =>
        uploadEvents({ sentAt: deviceTime, events: [{ ...event, deviceTime }] }, user.auth),
      );
    }
  }
}
