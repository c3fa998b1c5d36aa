import { beforeEach, expect, it } from 'vitest';
import { expectSuccess } from '../../../test/factories.js';
import { buildHireInput, listPeopleNames, updateTestRecord } from '../../../test/hrFactories.js';
import {
  createOnboardingWorkplace,
  createTestTemplate,
  getTestRun,
  listTestRuns,
  patchStep,
  postRun,
  putTemplate,
  SELF_TASK,
} from '../../../test/onboardingFactories.js';
import {
  advanceTime,
  anonymousClient,
  createApiClient,
  dependencies,
  setTime,
} from '../../../test/testServer.js';
import { createContext } from '../../context.js';
import { EMPLOYMENT_JOBS } from './jobs.js';

let workplace, hr, employee, template;

beforeEach(async () => {
  workplace = await createOnboardingWorkplace();
  ({ hr, employee } = workplace);
  template = await createTestTemplate(hr, [{ ...SELF_TASK, dueDayOffset: -2 }]);
});

const startEmployeeRun = () => expectSuccess(postRun(hr, employee, template.id));
const terminateEmployee = (input = {}) => expectSuccess(hr.post(`/hr/${employee.id}/deactivate`, input));

it('lets a new hire without e-mail complete their run before the start date', async () => {
  const input = buildHireInput({
    startDate: '2026-06-20',
    shouldInvite: true,
    onboarding: { templateId: template.id },
  });
  const { user, signInCode } = await expectSuccess(hr.post('/people', input));
  const credentials = { orgCode: workplace.orgCode, identifier: user.username, code: signInCode.code };
  const { accessToken } = await expectSuccess(anonymousClient.post('/auth/login', credentials));
  const newHire = createApiClient(() => accessToken);
  const [run] = await listTestRuns(newHire);
  expect((await patchStep(newHire, run, 1)).body).toMatchObject({
    status: 'completed',
    startDate: '2026-06-20',
  });
});

it('hires nobody when the run cannot start', async () => {
  await expectSuccess(putTemplate(hr, template, { isArchived: true }));
  expect(
    (await hr.post('/people', buildHireInput({ onboarding: { templateId: template.id } }))).body.code,
  ).toBe('template_archived');
  expect(await listPeopleNames(hr, { search: 'Novak' })).toEqual([]);
});

it('moves the due dates with a postponed start', async () => {
  const run = await startEmployeeRun();
  await updateTestRecord(hr, employee.id, { startDate: '2026-07-01' });
  expect(await getTestRun(hr, run)).toMatchObject({
    startDate: '2026-07-01',
    stepStates: [{ dueDate: '2026-06-29' }],
  });
});

it('cancels the run of a new hire who withdraws', async () => {
  const run = await startEmployeeRun();
  await terminateEmployee();
  expect((await getTestRun(hr, run)).status).toBe('cancelled');
});

it('cancels the run at once when the last working day is before the start', async () => {
  const run = await startEmployeeRun();
  await terminateEmployee({ lastWorkingDate: '2026-06-03' });
  expect((await getTestRun(hr, run)).status).toBe('cancelled');
});

it('keeps the run open until a later departure takes effect', async () => {
  const run = await startEmployeeRun();
  await terminateEmployee({ lastWorkingDate: '2026-06-10' });
  expect((await getTestRun(hr, run)).status).toBe('open');
  setTime('2026-06-11T08:00:00Z');
  for (const job of EMPLOYMENT_JOBS) await job.run(createContext(dependencies), {});
  expect((await getTestRun(hr, run)).status).toBe('cancelled');
});

it('starts a new run for a rehire and keeps the dates of the earlier one', async () => {
  await expectSuccess(patchStep(employee, await startEmployeeRun(), 1));
  await terminateEmployee();
  advanceTime(60_000);
  await expectSuccess(
    hr.post(`/hr/${employee.id}/rehire`, {
      startDate: '2026-09-01',
      onboarding: { templateId: template.id },
    }),
  );
  expect(await listTestRuns(hr, { userId: employee.id })).toMatchObject([
    { status: 'open', startDate: '2026-09-01', doneCount: 0 },
    { status: 'completed', startDate: '2026-06-08' },
  ]);
});

it("lists the run's start and completion in the HR record's history", async () => {
  await expectSuccess(patchStep(employee, await startEmployeeRun(), 1));
  const { items } = await expectSuccess(hr.get(`/hr/${employee.id}/history`, { limit: 2 }));
  expect(items).toMatchObject([{ action: 'onboarding.completed' }, { action: 'onboarding.started' }]);
});
