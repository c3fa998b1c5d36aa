import { createUniqueName, expectSuccess } from './factories.js';
import { createHrWorkplace, updateTestRecord } from './hrFactories.js';

export const SELF_TASK = { title: 'Collect uniform', owner: 'self' };
export const HR_TASK = { title: 'Issue key card', owner: 'hr' };
export const ACKNOWLEDGEMENT_STEP = {
  title: 'Handbook',
  owner: 'self',
  kind: 'acknowledgement',
  contentText: 'Be on time.',
};

/** A workplace whose employee starts on 2026-06-08, a week after the test clock's date. */
export async function createOnboardingWorkplace() {
  const workplace = await createHrWorkplace();
  await updateTestRecord(workplace.hr, workplace.employee.id, { startDate: '2026-06-08' });
  return workplace;
}

export function postTemplate(hr, steps, overrides = {}) {
  return hr.post('/onboarding/templates', { name: createUniqueName('template'), steps, ...overrides });
}

export function createTestTemplate(hr, steps = [SELF_TASK, HR_TASK], overrides = {}) {
  return expectSuccess(postTemplate(hr, steps, overrides));
}

export function putTemplate(hr, template, changes) {
  return hr.put(`/onboarding/templates/${template.id}`, { ...template, ...changes });
}

export function postRun(hr, user, templateId) {
  return hr.post('/onboarding/runs', { userId: user.id, templateId });
}

export async function startTestRun({ hr, employee }, steps) {
  return expectSuccess(postRun(hr, employee, (await createTestTemplate(hr, steps)).id));
}

export function getTestRun(client, run) {
  return expectSuccess(client.get(`/onboarding/runs/${run.id}`));
}

export async function listTestRuns(client, query) {
  return (await expectSuccess(client.get('/onboarding/runs', query))).items;
}

export function patchStep(client, run, order, update = {}) {
  return client.patch(`/onboarding/runs/${run.id}/steps/${order}`, { done: true, ...update });
}

export function postRunAction(client, run, path, body) {
  return client.post(`/onboarding/runs/${run.id}/${path}`, body);
}
