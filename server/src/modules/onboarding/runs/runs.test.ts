import { beforeEach, describe, expect, it } from 'vitest';
import { createTestUser, expectSuccess, listTestNotifications } from '../../../../test/factories.js';
import { createHrWorkplace } from '../../../../test/hrFactories.js';
import {
  createOnboardingWorkplace,
  getTestRun,
  HR_TASK,
  listTestRuns,
  patchStep,
  postRun,
  postRunAction,
  SELF_TASK,
  startTestRun,
} from '../../../../test/onboardingFactories.js';
import { advanceTime } from '../../../../test/testServer.js';

const REASON = { reason: 'Not needed here' };
let workplace, hr, employee, run;

beforeEach(async () => {
  workplace = await createOnboardingWorkplace();
  ({ hr, employee } = workplace);
  run = await startTestRun(workplace, [SELF_TASK, HR_TASK]);
});

function completeBothSteps() {
  return Promise.all([expectSuccess(patchStep(employee, run, 1)), expectSuccess(patchStep(hr, run, 2))]);
}

it('notifies the new hire of a started run', async () => {
  expect(await listTestNotifications(employee)).toMatchObject([
    { subjectType: 'onboarding_run', subjectId: run.id },
  ]);
});

it('refuses a second open run', async () => {
  expect((await postRun(hr, employee, run.templateId)).body.code).toBe('run_already_open');
});

describe('setting a step', () => {
  it.each([
    ['hr', 1],
    ['employee', 2],
    ['manager', 1],
    ['admin', 2],
  ])('returns 403 to %s for step %i', async (role, order) => {
    expect((await patchStep(workplace[role], run, order)).status).toBe(403);
  });

  it('returns 404 for an unknown order', async () => {
    expect((await patchStep(employee, run, 3)).status).toBe(404);
  });

  it('keeps the first doneAt when the request is repeated', async () => {
    await completeBothSteps();
    advanceTime(60_000);
    const { stepStates } = await expectSuccess(patchStep(employee, run, 1));
    expect(stepStates[0]).toMatchObject({ order: 1, done: true, doneAt: '2026-06-01T20:00:00.000Z' });
  });

  it('lets the owner undo a task', async () => {
    await expectSuccess(patchStep(employee, run, 1));
    const { stepStates } = await expectSuccess(patchStep(employee, run, 1, { done: false }));
    expect(stepStates[0]).toMatchObject({ done: false, doneAt: null });
  });

  it('completes the run when two users set the last steps concurrently', async () => {
    await completeBothSteps();
    expect(await getTestRun(hr, run)).toMatchObject({ status: 'completed', doneCount: 2 });
  });

  it('notifies HR and the new hire of completion once', async () => {
    await completeBothSteps();
    await completeBothSteps();
    expect(await listTestNotifications(hr)).toMatchObject([{ title: 'Test User has completed onboarding' }]);
    expect(await listTestNotifications(employee)).toMatchObject([
      { title: 'Your onboarding is complete' },
      {},
    ]);
  });
});

describe('management by HR', () => {
  it('appends a step', async () => {
    const { stepStates } = await expectSuccess(
      postRunAction(hr, run, 'steps', { ...SELF_TASK, dueDayOffset: 2 }),
    );
    expect(stepStates[2]).toMatchObject({ order: 3, dueDate: '2026-06-10', done: false });
  });

  it('counts a waived step as done', async () => {
    await expectSuccess(patchStep(hr, run, 2));
    expect((await postRunAction(hr, run, 'steps/1/waive', REASON)).body).toMatchObject({
      status: 'completed',
      stepStates: [{ status: 'waived', ...REASON }, {}],
    });
  });

  it("hides a waiver's reason and the history from the new hire", async () => {
    await expectSuccess(postRunAction(hr, run, 'steps/1/waive', REASON));
    expect(await getTestRun(employee, run)).toMatchObject({ events: [], stepStates: [{ reason: null }, {}] });
  });

  it('reopens a completed run with its step', async () => {
    await completeBothSteps();
    expect((await postRunAction(hr, run, 'steps/1/reopen')).body).toMatchObject({
      status: 'open',
      closedAt: null,
      doneCount: 1,
    });
  });

  it('refuses to reopen a run while a later one is open', async () => {
    await completeBothSteps();
    await startTestRun(workplace);
    expect((await postRunAction(hr, run, 'steps/1/reopen')).body.code).toBe('run_already_open');
  });

  it('refuses changes to a cancelled run', async () => {
    await expectSuccess(postRunAction(hr, run, 'cancel', REASON));
    expect((await patchStep(employee, run, 1)).body.code).toBe('run_closed');
  });

  it('records who changed what', async () => {
    await expectSuccess(patchStep(employee, run, 1));
    expect((await postRunAction(hr, run, 'cancel', REASON)).body.events).toMatchObject([
      { type: 'cancelled', actorName: 'Hana Sato', note: REASON.reason },
      { type: 'step_completed', actorName: 'Test User', stepTitle: SELF_TASK.title },
      { type: 'started', actorName: 'Hana Sato' },
    ]);
  });

  it('keeps a new HR officer from waiving their own step', async () => {
    const newOfficer = await createTestUser(workplace, { roles: ['hr'] });
    const ownRun = await startTestRun({ hr, employee: newOfficer });
    expect((await postRunAction(newOfficer, ownRun, 'steps/2/waive', REASON)).status).toBe(403);
  });
});

describe('reading', () => {
  it('hides the run from a manager', async () => {
    expect((await workplace.manager.get(`/onboarding/runs/${run.id}`)).status).toBe(403);
    expect(await listTestRuns(workplace.manager)).toEqual([]);
  });

  it('hides the run from another organization', async () => {
    const other = await createHrWorkplace();
    expect((await other.hr.get(`/onboarding/runs/${run.id}`)).status).toBe(404);
    expect(await listTestRuns(other.hr)).toEqual([]);
  });
});
