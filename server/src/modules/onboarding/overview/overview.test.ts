import { beforeEach, describe, expect, it } from 'vitest';
import { expectSuccess } from '../../../../test/factories.js';
import { hireTestEmployee, updateTestRecord } from '../../../../test/hrFactories.js';
import {
  createOnboardingWorkplace,
  HR_TASK,
  listTestRuns,
  patchStep,
  postRun,
  postRunAction,
  SELF_TASK,
  startTestRun,
} from '../../../../test/onboardingFactories.js';
import { createDraft, getEmployeeScheduleRow } from '../../../../test/scheduleFactories.js';
import { advanceTime, setTime } from '../../../../test/testServer.js';

let workplace, hr, employee, manager, run;

beforeEach(async () => {
  workplace = await createOnboardingWorkplace();
  ({ hr, employee, manager } = workplace);
  run = await startTestRun(workplace, [
    HR_TASK,
    { ...SELF_TASK, dueDayOffset: -2, isRequiredBeforeFirstShift: true },
  ]);
});

async function addNewHires(...startDates) {
  for (const startDate of startDates)
    await expectSuccess(postRun(hr, await hireTestEmployee(hr, { startDate }), run.templateId));
}

async function listAllPages(path, query = {}) {
  const { items, nextCursor } = await expectSuccess(hr.get(path, { ...query, limit: 1 }));
  return nextCursor ? [...items, ...(await listAllPages(path, { ...query, cursor: nextCursor }))] : items;
}

it('names the open step that is due first', async () => {
  expect(await listTestRuns(hr)).toMatchObject([
    { isReady: false, nextStep: { title: SELF_TASK.title, waitingFor: 'self' } },
  ]);
});

it.each([
  ['2026-06-06T21:59:00Z', 0],
  ['2026-06-06T22:00:00Z', 1],
])("at %s, counts %i overdue steps by the organization's date", async (time, expectedCount) => {
  setTime(time);
  expect(await listTestRuns(hr)).toMatchObject([{ overdueCount: expectedCount }]);
});

it('pages upcoming start dates first, then past ones', async () => {
  await addNewHires('2026-05-01', '2026-06-01', '2026-05-20', '2026-06-08');
  const runs = await listAllPages('/onboarding/runs', { status: 'open' });
  expect(runs.map(({ startDate }) => startDate.slice(5))).toEqual([
    '06-01',
    '06-08',
    '06-08',
    '05-20',
    '05-01',
  ]);
});

it('pages closed runs, newest first', async () => {
  await expectSuccess(postRunAction(hr, run, 'cancel', { reason: 'Wrong template' }));
  advanceTime(1);
  const secondRun = await startTestRun(workplace, [SELF_TASK]);
  await expectSuccess(patchStep(employee, secondRun, 1));
  expect(await listAllPages('/onboarding/runs', { status: 'closed' })).toMatchObject([
    { id: secondRun.id },
    { id: run.id },
  ]);
});

it("pages HR's steps across runs by due date", async () => {
  await addNewHires('2026-05-20');
  expect(await listAllPages('/onboarding/hr-steps')).toMatchObject([
    { displayName: 'Ben Novak', dueDate: '2026-05-20' },
    { runId: run.id, order: 1 },
  ]);
});

it('counts runs and steps for HR', async () => {
  await addNewHires('2026-05-20');
  expect((await hr.get('/onboarding/counts')).body).toEqual({
    openCount: 2,
    overdueCount: 1,
    hrStepCount: 2,
    dueHrStepCount: 1,
    completedCount: 0,
  });
});

it("puts the new hire's progress on their dashboard", async () => {
  expect((await employee.get('/dashboard')).body.onboarding).toEqual({
    own: { runId: run.id, stepCount: 2, doneCount: 0, ownStepCount: 1 },
    runs: null,
    notReadyCount: 0,
  });
});

describe('readiness', () => {
  it("shows a manager only the readiness of their teams' new hires", async () => {
    await addNewHires('2026-06-08');
    expect((await manager.get('/onboarding/readiness')).body.items).toEqual([
      { userId: employee.id, displayName: 'Test User', isReady: false },
    ]);
    expect((await manager.get('/dashboard')).body.onboarding.notReadyCount).toBe(1);
  });

  it('needs only the steps required before the first shift', async () => {
    await expectSuccess(patchStep(employee, run, 2));
    expect((await manager.get('/onboarding/readiness')).body.items).toMatchObject([{ isReady: true }]);
  });

  it('warns in the schedule until the new hire is ready', async () => {
    await updateTestRecord(hr, employee.id, { startDate: '2026-06-05' });
    await createDraft(workplace, '06-05 08:00', '06-05 16:00');
    expect((await getEmployeeScheduleRow(workplace)).warnings).toMatchObject([{ kind: 'not_ready' }]);
    await expectSuccess(patchStep(employee, run, 2));
    expect((await getEmployeeScheduleRow(workplace)).warnings).toEqual([]);
  });
});
