import { beforeEach, expect, it } from 'vitest';
import { expectSuccess, listTestNotifications } from '../../../test/factories.js';
import {
  createOnboardingWorkplace,
  HR_TASK,
  patchStep,
  postRunAction,
  SELF_TASK,
  startTestRun,
} from '../../../test/onboardingFactories.js';
import { dependencies, setTime } from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { sendOnboardingDigestsJob } from './jobs.js';

let workplace, hr, employee, run;

beforeEach(async () => {
  workplace = await createOnboardingWorkplace();
  ({ hr, employee } = workplace);
  run = await startTestRun(workplace, [SELF_TASK, SELF_TASK, HR_TASK]);
});

function runJob(localTime) {
  return sendOnboardingDigestsJob.run(
    { ...createContext(dependencies), now: new Date(`2026-${localTime}+02:00`) },
    {},
  );
}

async function listDigestTitles(client) {
  return (await listTestNotifications(client))
    .map(({ title }) => title)
    .filter((title) => title.includes('to do'));
}

it('sends each owner one digest a day', async () => {
  for (const localTime of ['06-08T08:10', '06-08T09:10', '06-09T08:10']) await runJob(localTime);
  expect(await listDigestTitles(employee)).toEqual([
    '2 onboarding steps to do, 2 overdue',
    '2 onboarding steps to do',
  ]);
  expect(await listDigestTitles(hr)).toEqual([
    '1 onboarding step to do, 1 overdue',
    '1 onboarding step to do',
  ]);
  expect(await listDigestTitles(workplace.manager)).toEqual([]);
});

it.each([
  ['06-06T08:10', 0],
  ['06-07T07:10', 0],
  ['06-07T08:10', 1],
])('at %s, sends %i digests for a step due on 06-08', async (localTime, expectedCount) => {
  await runJob(localTime);
  expect(await listDigestTitles(employee)).toHaveLength(expectedCount);
});

it('sends no digest for a cancelled run', async () => {
  await expectSuccess(postRunAction(hr, run, 'cancel', { reason: 'Withdrew' }));
  await runJob('06-09T08:10');
  expect(await listDigestTitles(employee)).toEqual([]);
});

it("counts HR's reminder as that day's digest", async () => {
  setTime('2026-06-08T05:00:00Z');
  await expectSuccess(postRunAction(hr, run, 'reminders'));
  await runJob('06-08T08:10');
  expect(await listDigestTitles(employee)).toHaveLength(1);
});

it('refuses a second reminder on one day', async () => {
  await expectSuccess(postRunAction(hr, run, 'reminders'));
  expect((await postRunAction(hr, run, 'reminders')).body.code).toBe('already_reminded');
});

it('refuses a reminder when only HR steps are open', async () => {
  for (const order of [1, 2]) await expectSuccess(patchStep(employee, run, order));
  expect((await postRunAction(hr, run, 'reminders')).body.code).toBe('no_pending_steps');
});
