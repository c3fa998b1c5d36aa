import { createShift, updateShift } from '../../src/services/generated/api';
import { addDaysToDate, buildInstant, getLocalDate, getWeekStart } from '../../src/utils/dates';
import { DAY_MS, HOUR_MS } from '../../src/utils/duration';
import type { DemoOrganization, DemoUser } from './demoOrganization';
import { buildDemoShift, calculateGapMs, listUserShifts } from './seedShifts';
import { TEST_LOGINS } from './testLogins';

interface DemoDraft {
  /** 0 is next Monday. */
  dayIndex: number;
  startTime: string;
  note?: string;
}

/** Each falls on the person's day off. Lena's follows a late shift, which raises a rest warning. */
const DRAFTS_BY_USERNAME: Record<string, DemoDraft> = {
  'lena.fox': { dayIndex: 0, startTime: '07:00', note: 'A coach party checks out at 08:00.' },
  'dev.patel': { dayIndex: 5, startTime: '06:00' },
  'omar.said': { dayIndex: 2, startTime: '22:00' },
};

const CHANGE_NOTE = 'The conference group arrives late, so we need you an hour later.';

async function seedDraft(
  demo: DemoOrganization,
  user: DemoUser,
  { dayIndex, startTime, note }: DemoDraft,
): Promise<void> {
  const date = addDaysToDate(getWeekStart(demo.today, 1), 7 + dayIndex);
  const input = { ...buildDemoShift(demo, user, buildInstant(date, startTime, demo.timezone)), note };
  const shifts = await listUserShifts(demo, user);
  const isFree = shifts.every(
    (shift) => getLocalDate(shift.start, demo.timezone) !== date && calculateGapMs(shift, input) >= 0,
  );
  if (isFree) await createShift(input, demo.getUser(TEST_LOGINS.admin).auth);
}

async function seedPendingChange(demo: DemoOrganization, user: DemoUser): Promise<void> {
  const shifts = (await listUserShifts(demo, user)).filter(({ end }) => Date.parse(end) > Date.now());
  const shift = shifts.find(
    ({ start, status }) => status === 'published' && Date.parse(start) > Date.now() + 2 * DAY_MS,
  );
  if (!shift || shifts.some(({ note }) => note === CHANGE_NOTE)) return;

  const input = buildDemoShift(demo, user, new Date(Date.parse(shift.start) + HOUR_MS).toISOString());
  if (shifts.some((other) => other !== shift && calculateGapMs(other, input) < 0)) return;
  await updateShift(
    shift.id,
    { ...input, note: CHANGE_NOTE, version: shift.version },
    demo.getUser(TEST_LOGINS.admin).auth,
  );
}

export async function seedSchedule(demo: DemoOrganization): Promise<void> {
  for (const user of demo.users) {
    const draft = DRAFTS_BY_USERNAME[user.username];
    if (draft) await seedDraft(demo, user, draft);
    if (user.username === TEST_LOGINS.employee) await seedPendingChange(demo, user);
  }
}
