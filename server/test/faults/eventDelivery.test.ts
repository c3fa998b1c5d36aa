import { setTimeout as delay } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { chunk, Mutex, range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { attendanceEvents } from '../../src/db/schema/attendance.js';
import { timesheets } from '../../src/db/schema/timesheets.js';
import { deriveAttendance } from '../../src/modules/timesheets/deriveAttendance.js';
import { loadPolicies } from '../../src/modules/timesheets/policyQueries.js';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time.js';
import { buildEvent } from '../attendanceFactories.js';
import { createTestUser, createTestWorkplace } from '../factories.js';
import { startServerProcess } from '../serverProcess.js';
import { db, setTime } from '../testServer.js';

const USER_COUNT = 100;
const DAY_COUNT = 250;
const BATCH_SIZE = 50;
const MAX_ATTEMPT_COUNT = 100;

function buildYearOfEvents(workplace, userIndex) {
  const firstDayMs = Date.now() - (DAY_COUNT + 1) * DAY_MS;
  return range(DAY_COUNT).flatMap((dayIndex) => {
    const extraMin = (dayIndex * 7 + userIndex) % 90;
    const offsets = { check_in: 0, break_start: 240, break_end: 270, check_out: 480 + extraMin };
    return Object.entries(offsets).map(([type, offsetMin]) =>
      buildEvent(
        workplace,
        type,
        new Date(firstDayMs + dayIndex * DAY_MS + offsetMin * MINUTE_MS).toISOString(),
      ),
    );
  });
}

/** Two server processes. Faults are injected by request number. */
async function startFaultyCluster() {
  const servers = await Promise.all([startServerProcess(), startServerProcess()]);
  const counts = { requests: 0, failures: 0 };

  // One fault at a time, because a process that loses its connection while migrating exits, and nothing here supervises it.
  const faultMutex = new Mutex();

  async function restartFirstServer() {
    servers[0].child.kill('SIGKILL');
    servers[0] = await startServerProcess();
  }

  async function dropConnections() {
    await db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'server_process'`,
    );
  }

  async function runFault(fault) {
    await faultMutex.acquire();
    await fault().finally(() => faultMutex.release());
  }

  async function injectFault(requestNumber) {
    if (requestNumber % 700 === 0) await runFault(restartFirstServer);
    else if (requestNumber % 300 === 0) await runFault(dropConnections);
  }

  async function deliverBatch({ tokens }, events) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      const requestNumber = ++counts.requests;
      await injectFault(requestNumber);
      const status = await fetch(`${servers[requestNumber % 2].url}/attendance/events`, {
        method: 'POST',
        headers: { authorization: `Bearer ${tokens.eventSyncToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ sentAt: new Date(), events }),
      })
        .then((response) => response.text().then(() => response.status))
        .catch(() => 0);
      const isResponseLost = requestNumber % 11 === 0;
      if (status === 200 && !isResponseLost) return;
      if (status !== 200) counts.failures += 1;
      await delay(100);
    }
    throw new Error(`Batch was not delivered in ${MAX_ATTEMPT_COUNT} attempts`);
  }
  return { servers, counts, deliverBatch };
}

it('stores 100,000 events exactly once through killed processes, dropped connections and lost responses', async () => {
  setTime(Date.now());
  const workplace = await createTestWorkplace();
  const phones = [];
  for (const index of range(USER_COUNT))
    phones.push({ user: await createTestUser(workplace), events: buildYearOfEvents(workplace, index) });
  const cluster = await startFaultyCluster();

  await Promise.all(
    chunk(phones, 10).map(async (group) => {
      for (const { user, events } of group) {
        for (const batch of chunk(events, BATCH_SIZE)) await cluster.deliverBatch(user, batch);
      }
    }),
  );

  expect(cluster.counts.failures).toBeGreaterThan(0);
  expect(cluster.servers[1].child.exitCode).toBeNull();
  expect(await db.$count(attendanceEvents)).toBe(100_000);
  const policies = await loadPolicies({ db }, workplace.checkpoint.orgId);
  for (const { user, events } of phones) {
    const sentEvents = events.map((event) => ({
      ...event,
      occurredAt: event.deviceTime,
      rejectReason: null,
    }));
    const expected = deriveAttendance({
      events: sentEvents,
      corrections: [],
      shifts: [],
      policies,
      now: new Date(),
    });
    expect(
      await db.select().from(timesheets).where(eq(timesheets.userId, user.id)).orderBy(timesheets.date),
    ).toMatchObject(expected.timesheets);
  }
}, 1_200_000);
