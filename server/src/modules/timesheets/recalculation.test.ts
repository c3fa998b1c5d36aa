import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildEvent,
  getOpenExceptions,
  getTimesheets,
  publishTestShift,
  uploadEvents,
} from '../../../test/attendanceFactories.js';
import { buildChange, postCorrection } from '../../../test/correctionFactories.js';
import { expectSuccess, createTestUser, createTestWorkplace } from '../../../test/factories.js';
import { db, dependencies, setTime } from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { attendanceCorrections, attendanceEvents } from '../../db/schema/attendance.js';
import { shifts } from '../../db/schema/shifts.js';
import { HOUR_MS } from '../../utils/time.js';
import { deriveAttendance } from './deriveAttendance.js';
import { loadPolicies } from './policyQueries.js';
import { recalculateTimesheets } from './recalculateTimesheets.js';

const formatTime = (dayIndex, hour) =>
  new Date(Date.parse('2026-06-01') + (dayIndex * 24 + hour) * HOUR_MS).toISOString();

const dayIndexArbitrary = fc.constantFrom(0, 1, 4, 5, 6, 7, 8, 12, 13, 14, 15, 20, 21, 22);
const operationsArbitrary = fc.uniqueArray(
  fc.record({
    type: fc.constantFrom(
      'shift',
      'check_in',
      'check_in',
      'break_start',
      'break_end',
      'check_out',
      'check_out',
    ),
    source: fc.constantFrom('scan', 'scan', 'scan', 'add', 'retime', 'void'),
    dayIndex: dayIndexArbitrary,
    hour: fc.constantFrom(2, 6, 14, 18, 23),
  }),
  {
    minLength: 30,
    maxLength: 50,
    selector: ({ type, dayIndex, hour }) => `${type}:${dayIndex}:${type === 'shift' || hour}`,
  },
);

async function deriveFromAllRows({ employee, checkpoint }) {
  const events = await db.select().from(attendanceEvents).where(eq(attendanceEvents.userId, employee.id));
  return deriveAttendance({
    events: events.map((event) => ({ ...event, siteId: null })),
    shifts: await db.select().from(shifts).where(eq(shifts.userId, employee.id)).orderBy(shifts.start),
    corrections: await db
      .select()
      .from(attendanceCorrections)
      .where(eq(attendanceCorrections.userId, employee.id))
      .orderBy(attendanceCorrections.id),
    policies: await loadPolicies({ db }, checkpoint.orgId),
    now: dependencies.clock(),
  });
}

/** Creates an employee and applies `operations` in order. A retime or void targets the oldest unchanged scan. */
async function createHistory(baseWorkplace, operations) {
  const workplace = {
    ...baseWorkplace,
    employee: await createTestUser(baseWorkplace, { teamIds: [baseWorkplace.team.id] }),
  };
  const scans = [];
  for (const { type, source, dayIndex, hour } of operations) {
    const time = formatTime(dayIndex, hour);
    if (type === 'shift') {
      await publishTestShift(workplace, formatTime(dayIndex, 18), formatTime(dayIndex, 26), {
        unpaidBreakMin: 30,
      });
    } else if (source === 'scan' || scans.length === 0) {
      scans.push(...(await uploadEvents(workplace.employee, [buildEvent(workplace, type, time)])));
    } else {
      const change = buildChange(
        type,
        source === 'void' ? null : time,
        source === 'add' ? null : scans.shift().id,
      );
      await expectSuccess(postCorrection(workplace, change));
    }
  }
  return workplace;
}

async function assertForRandomHistories(numRuns, assertion) {
  setTime('2026-07-01T12:00:00Z');
  const baseWorkplace = await createTestWorkplace();
  const property = fc.asyncProperty(operationsArbitrary, async (operations) =>
    assertion(await createHistory(baseWorkplace, operations)),
  );
  await fc.assert(property, { seed: 20260601, numRuns, endOnFailure: true });
}

it(
  'stores the result of a full calculation for any arrival order of events, corrections and shifts',
  () =>
    assertForRandomHistories(20, async (workplace) => {
      const expected = await deriveFromAllRows(workplace);
      const expectedExceptions = expected.exceptions.map(({ kind, date }) => ({ kind, date }));
      expect(await getTimesheets(workplace)).toMatchObject(expected.timesheets);
      expect(sortBy(await getOpenExceptions(workplace), ['date', 'kind'])).toEqual(
        sortBy(expectedExceptions, ['date', 'kind']),
      );
    }),
  300_000,
);

it(
  'changes nothing when recalculating from the start',
  () =>
    assertForRandomHistories(5, async (workplace) => {
      const expectedTimesheets = await getTimesheets(workplace);
      await recalculateTimesheets(createContext(dependencies), workplace.checkpoint.orgId, [
        { userId: workplace.employee.id, changedAt: new Date('2026-01-01') },
      ]);
      expect(await getTimesheets(workplace)).toEqual(expectedTimesheets);
    }),
  300_000,
);
