import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  buildEvent,
  getOpenExceptions,
  getTimesheets,
  publishTestShift,
} from '../../../test/attendanceFactories.js';
import { createTestUser, createTestWorkplace } from '../../../test/factories.js';
import { dependencies, setTime } from '../../../test/testServer.js';
import { createContext, runInTransaction } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { authenticateRequest } from '../../http/authentication.js';
import { lockUsers } from '../timesheets/recalculateTimesheets.js';
import { submitUpload } from './uploadQueue.js';

let workplace;
let colleague;

beforeEach(async () => {
  workplace = await createTestWorkplace();
  colleague = await createTestUser(workplace);
});

async function buildUpload(client, events) {
  const context = createContext(dependencies);
  const { currentUser } = await authenticateRequest(context, ['access'], await client.getToken());
  return { context: { ...context, currentUser }, authSessionEndedAt: null, sentAt: context.now, events };
}

const buildSession = (checkInTime, checkOutTime) => [
  buildEvent(workplace, 'check_in', checkInTime),
  buildEvent(workplace, 'check_out', checkOutTime),
];

/** Uploads that are submitted in the same tick share a transaction. */
const submitAsGroup = (...uploads) => Promise.allSettled(uploads.map(submitUpload));

/** Submits `blockedUploads`, which belong to `colleague`, and calls `callback` while they wait for the lock. */
async function runWhileBlocked(blockedUploads, callback) {
  let submissions;
  const result = await runInTransaction(createContext(dependencies), async (context) => {
    await lockUsers(context, eq(users.id, colleague.id));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    submissions = blockedUploads.map(submitUpload);
    await vi.advanceTimersByTimeAsync(5000);
    vi.useRealTimers();
    return callback();
  });
  await Promise.all(submissions);
  return result;
}

it("calculates each user's timesheet from that user's events", async () => {
  await submitAsGroup(
    await buildUpload(workplace.employee, buildSession('08:00', '12:00')),
    await buildUpload(colleague, buildSession('09:00', '10:00')),
  );
  expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 240 }]);
  expect(await getTimesheets({ ...workplace, employee: colleague })).toMatchObject([{ workedMin: 60 }]);
});

describe('with uploads received a week apart', () => {
  let laterShift, outcomes;

  beforeEach(async () => {
    laterShift = await publishTestShift(workplace, '06-08 22:00', '06-09 06:00');
    const earlierUpload = await buildUpload(colleague, [buildEvent(workplace, 'check_in', '22:00')]);
    setTime(laterShift.start);
    const laterUpload = await buildUpload(workplace.employee, [
      buildEvent(workplace, 'check_in', '06-08 22:00'),
    ]);
    outcomes = await submitAsGroup(laterUpload, earlierUpload);
  });

  it('matches the later upload to its shift', () => {
    expect(outcomes[0].value.results).toMatchObject([{ shiftId: laterShift.id }]);
  });

  it('judges the earlier upload at its own time', async () => {
    expect(await getOpenExceptions({ employee: colleague })).toMatchObject([{ kind: 'unscheduled' }]);
  });
});

it('returns separate results when two users send the same event id', async () => {
  const event = buildEvent(workplace, 'check_in', '22:00');
  const outcomes = await submitAsGroup(
    await buildUpload(workplace.employee, [event]),
    await buildUpload(colleague, [{ ...event, secret: 'wrong' }]),
  );
  expect(outcomes.map(({ value }) => value.results)).toMatchObject([
    [{ syncState: 'synced' }],
    [{ syncState: 'rejected' }],
  ]);
});

it('applies two waiting uploads of one user in sequence', async () => {
  const [checkIn, checkOut] = buildSession('08:00', '12:00');
  await submitAsGroup(
    await buildUpload(workplace.employee, [checkIn]),
    await buildUpload(workplace.employee, [checkOut]),
  );
  expect(await getTimesheets(workplace)).toMatchObject([{ workedMin: 240 }]);
});

it('stores the other uploads when one fails', async () => {
  const invalidUpload = await buildUpload(colleague, buildSession('08:00', '12:00'));
  invalidUpload.context.currentUser.id = randomUUID();
  const outcomes = await submitAsGroup(
    await buildUpload(workplace.employee, buildSession('08:00', '12:00')),
    invalidUpload,
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

it('stores a later upload while an earlier one waits for a lock', async () => {
  const blockedUpload = await buildUpload(colleague, buildSession('08:00', '12:00'));
  const laterUpload = await buildUpload(workplace.employee, [buildEvent(workplace, 'check_in', '22:00')]);
  const { results } = await runWhileBlocked([blockedUpload], () => submitUpload(laterUpload));
  expect(results).toMatchObject([{ syncState: 'synced' }]);
});

it('leaves database connections for other requests while 30 uploads wait for a lock', async () => {
  const blockedUpload = await buildUpload(colleague, buildSession('08:00', '12:00'));
  const response = await runWhileBlocked(Array(30).fill(blockedUpload), () => workplace.admin.get('/sites'));
  expect(response.status).toBe(200);
});
