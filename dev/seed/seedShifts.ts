import {
  acknowledgeShifts,
  createShift,
  getRoster,
  getShiftDetail,
  listNotifications,
  listShifts,
  markNotificationsRead,
  publishShifts,
  removeShift,
  updateShift,
  type Shift,
  type ShiftInput,
} from '../../src/services/generated/api';
import { addDaysToDate, buildInstant, getLocalDate, getWeekStart } from '../../src/utils/dates';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/duration';
import { getMonthStart } from '../../src/utils/periods';
import { findRequired, type DemoOrganization, type DemoUser } from './demoOrganization';
import { DEMO_TEAMS, type WorkPattern } from './demoPeople';
import { runAtTime } from './seedServer';
import { TEST_LOGINS } from './testLogins';

const SHIFT_DURATION_MS = 8.5 * HOUR_MS;
const MIN_REST_MS = 11 * HOUR_MS;
const START_ROUNDING_MS = 15 * MINUTE_MS;

/** From the first of last month, so that there is a payroll period to close, to the end of next week. */
export function getSeedRange({ today }: DemoOrganization) {
  return { from: getMonthStart(today, -1), to: addDaysToDate(getWeekStart(today, 1), 13) };
}

export async function listUserShifts(demo: DemoOrganization, user: DemoUser): Promise<Shift[]> {
  const { items } = await listShifts(
    { ...getSeedRange(demo), userId: user.id, limit: 500 },
    demo.getUser(TEST_LOGINS.admin).auth,
  );
  return items.filter((shift) => shift.status !== 'cancelled');
}

export function buildDemoShift(demo: DemoOrganization, user: DemoUser, start: string): ShiftInput {
  const { siteName, jobRole } = findRequired(DEMO_TEAMS, (team) => team.name === user.pattern?.teamName);
  const { siteId } = findRequired(demo.checkpoints, (checkpoint) => checkpoint.siteName === siteName);
  const end = new Date(Date.parse(start) + SHIFT_DURATION_MS).toISOString();
  return { userId: user.id, siteId, jobRole, start, end, unpaidBreakMin: 30 };
}

/** Negative when the shifts overlap. */
export function calculateGapMs(a: ShiftInput, b: ShiftInput): number {
  return Math.max(Date.parse(a.start) - Date.parse(b.end), Date.parse(b.start) - Date.parse(a.end));
}

async function publishNewShifts(demo: DemoOrganization, inputs: ShiftInput[]): Promise<string[]> {
  if (inputs.length === 0) return [];
  const { auth } = demo.getUser(TEST_LOGINS.admin);
  const publishedAt = new Date(Math.min(Date.now(), ...inputs.map(({ start }) => Date.parse(start))));
  return runAtTime(publishedAt, async () => {
    const shiftIds: string[] = [];
    for (const input of inputs) shiftIds.push((await createShift(input, auth)).id);
    await publishShifts({ shiftIds }, auth);
    return shiftIds;
  });
}

async function seedPatternShifts(
  demo: DemoOrganization,
  user: DemoUser,
  pattern: WorkPattern,
): Promise<string[]> {
  const range = getSeedRange(demo);
  const existingShifts = await listUserShifts(demo, user);
  const lastShift = existingShifts.findLast((shift) => shift.status === 'published');
  const from = lastShift ? addDaysToDate(getLocalDate(lastShift.start, demo.timezone), 1) : range.from;

  const inputs: ShiftInput[] = [];
  for (let date = from; date <= range.to; date = addDaysToDate(date, 1)) {
    if (pattern.daysOff.includes(new Date(date).getUTCDay())) continue;
    const input = buildDemoShift(demo, user, buildInstant(date, `${pattern.startHour}:00`, demo.timezone));
    if (existingShifts.every((shift) => calculateGapMs(shift, input) >= 0)) inputs.push(input);
  }
  return publishNewShifts(demo, inputs);
}

/**
 * Moves today's shift to about now, and cancels any other that would leave too little rest.
 * Changes nothing once one of them has been clocked. Returns the ids of the changed shifts.
 */
async function seedCurrentShift(demo: DemoOrganization, user: DemoUser): Promise<string[]> {
  const { auth } = demo.getUser(TEST_LOGINS.admin);
  const startMs = Math.ceil(Date.now() / START_ROUNDING_MS) * START_ROUNDING_MS;
  const input = buildDemoShift(demo, user, new Date(startMs).toISOString());
  const isSameDay = (shift: Shift) =>
    getLocalDate(shift.start, demo.timezone) === getLocalDate(startMs, demo.timezone);
  const nearbyShifts = (await listUserShifts(demo, user)).filter(
    (shift) => isSameDay(shift) || calculateGapMs(shift, input) < MIN_REST_MS,
  );
  const details = await Promise.all(nearbyShifts.map((shift) => getShiftDetail(shift.id, auth)));
  if (details.some(({ attendance }) => attendance?.workSessions.length)) return [];

  const movedShift = nearbyShifts.find((shift) => isSameDay(shift) && shift.status === 'published');
  for (const { id, version } of nearbyShifts) {
    if (id !== movedShift?.id) await removeShift(id, { version }, auth);
  }
  const changedIds = nearbyShifts.map((shift) => shift.id);
  if (!movedShift) return [...changedIds, ...(await publishNewShifts(demo, [input]))];
  await updateShift(movedShift.id, { ...input, version: movedShift.version }, auth);
  return changedIds;
}

/** Otherwise every seeded shift would show as an unseen change. */
async function acknowledgeSeededShifts(
  demo: DemoOrganization,
  { auth }: DemoUser,
  shiftIds: string[],
): Promise<void> {
  const { changedShifts } = await getRoster({ from: demo.today, to: demo.today }, auth);
  const shifts = changedShifts.filter((shift) => shiftIds.includes(shift.id));
  if (shifts.length > 0) await acknowledgeShifts({ shifts }, auth);
  for (const { id, subjectType, subjectId, readAt } of (await listNotifications({}, auth)).items) {
    const isSeeded = subjectType === 'roster' || shiftIds.includes(subjectId ?? '');
    if (isSeeded && readAt === null) await markNotificationsRead({ id, includesEarlier: false }, auth);
  }
}

export async function seedShifts(
  demo: DemoOrganization,
  user: DemoUser,
  pattern: WorkPattern,
): Promise<void> {
  const shiftIds = await seedPatternShifts(demo, user, pattern);
  if (user.username === TEST_LOGINS.employee) shiftIds.push(...(await seedCurrentShift(demo, user)));
  if (shiftIds.length > 0) await acknowledgeSeededShifts(demo, user, shiftIds);
}
