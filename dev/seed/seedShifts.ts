import {
  createShift,
  listShifts,
  publishShifts,
  type Shift,
  type ShiftInput,
} from '../../src/services/generated/api';
import {
  addDaysToDate,
  buildInstant,
  getLocalDate,
  getWeekStart,
  type LocalDate,
} from '../../src/utils/dates';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/duration';
import { findRequired, type DemoOrganization, type DemoUser } from './demoOrganization';
import { DEMO_TEAMS, type WorkPattern } from './demoPeople';
import { runAtTime } from './seedServer';
import { TEST_LOGINS } from './testLogins';

const SHIFT_DURATION_MS = 8.5 * HOUR_MS;
const START_ROUNDING_MS = 15 * MINUTE_MS;

type Interval = Pick<ShiftInput, 'start' | 'end'>;

function buildInterval(startMs: number, endMs = startMs + SHIFT_DURATION_MS): Interval {
  return { start: new Date(startMs).toISOString(), end: new Date(endMs).toISOString() };
}

/** From the first of last month, so that there is a payroll period to close, to the end of next week. */
export function getSeedRange({ today }: DemoOrganization) {
  const lastMonthEnd = addDaysToDate(`${today.slice(0, 7)}-01`, -1);
  return { from: `${lastMonthEnd.slice(0, 7)}-01`, to: addDaysToDate(getWeekStart(today, 1), 13) };
}

export async function listUserShifts(demo: DemoOrganization, user: DemoUser): Promise<Shift[]> {
  const { items } = await listShifts(
    { ...getSeedRange(demo), userId: user.id, limit: 500 },
    demo.getUser(TEST_LOGINS.admin).auth,
  );
  return items.filter((shift) => shift.status !== 'cancelled');
}

function listPatternIntervals(
  pattern: WorkPattern,
  from: LocalDate,
  to: LocalDate,
  timezone: string,
): Interval[] {
  const intervals: Interval[] = [];
  for (let date = from; date <= to; date = addDaysToDate(date, 1)) {
    if (pattern.daysOff.includes(new Date(date).getUTCDay())) continue;
    intervals.push(buildInterval(Date.parse(buildInstant(date, `${pattern.startHour}:00`, timezone))));
  }
  return intervals;
}

/** Null when a shift is already running or about to start. */
function buildCurrentInterval(existingShifts: Interval[]): Interval | null {
  const startMs = Math.ceil(Date.now() / START_ROUNDING_MS) * START_ROUNDING_MS;
  const nextShift = existingShifts.find((shift) => Date.parse(shift.end) > startMs);
  const endMs = Math.min(startMs + SHIFT_DURATION_MS, nextShift ? Date.parse(nextShift.start) : Infinity);
  return endMs - startMs > 30 * MINUTE_MS ? buildInterval(startMs, endMs) : null;
}

export async function seedShifts(
  demo: DemoOrganization,
  user: DemoUser,
  pattern: WorkPattern,
): Promise<void> {
  const { auth } = demo.getUser(TEST_LOGINS.admin);
  const { siteName, jobRole } = findRequired(DEMO_TEAMS, (team) => team.name === pattern.teamName);
  const { siteId } = findRequired(demo.checkpoints, (checkpoint) => checkpoint.siteName === siteName);
  const range = getSeedRange(demo);
  const existingShifts = await listUserShifts(demo, user);
  const lastShift = existingShifts.at(-1);
  const from = lastShift ? getLocalDate(lastShift.end, demo.timezone) : range.from;

  const currentInterval =
    user.username === TEST_LOGINS.employee ? buildCurrentInterval(existingShifts) : null;
  const fixedIntervals = currentInterval ? [currentInterval] : [];
  const isFree = ({ start, end }: Interval) =>
    [...existingShifts, ...fixedIntervals].every((other) => other.end < start || other.start > end);
  const intervals = [
    ...listPatternIntervals(pattern, from, range.to, demo.timezone).filter(isFree),
    ...fixedIntervals,
  ];
  if (intervals.length === 0) return;

  const publishedAt = new Date(Math.min(Date.now(), ...intervals.map(({ start }) => Date.parse(start))));
  await runAtTime(publishedAt, async () => {
    const shiftIds: string[] = [];
    for (const interval of intervals)
      shiftIds.push(
        (await createShift({ ...interval, userId: user.id, siteId, jobRole, unpaidBreakMin: 30 }, auth)).id,
      );
    await publishShifts({ shiftIds }, auth);
  });
}
