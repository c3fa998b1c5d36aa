import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDocumentType } from '../../../../test/documentFactories.js';
import { expectSuccess } from '../../../../test/factories.js';
import { sendRawRequest, uploadTestFile } from '../../../../test/fileFactories.js';
import { createHrWorkplace } from '../../../../test/hrFactories.js';
import {
  ACKNOWLEDGEMENT_STEP,
  createOnboardingWorkplace,
  createTestTemplate,
  getTestRun,
  HR_TASK,
  postRun,
  postTemplate,
  putTemplate,
  SELF_TASK,
} from '../../../../test/onboardingFactories.js';
import { db } from '../../../../test/testServer.js';
import { files } from '../../../db/schema/files.js';

let workplace, hr, employee;

beforeEach(async () => {
  workplace = await createOnboardingWorkplace();
  ({ hr, employee } = workplace);
});

const getTemplate = ({ id }) => expectSuccess(hr.get(`/onboarding/templates/${id}`));

it('gives a new organization one editable template', async () => {
  const { items } = await expectSuccess(hr.get('/onboarding/templates'));
  expect(items).toMatchObject([{ name: 'New starter', isFallback: true }]);
  expect((await putTemplate(hr, items[0], { name: 'Welcome' })).body).toMatchObject({
    name: 'Welcome',
    steps: items[0].steps,
  });
});

it('sorts steps by order and numbers them from 1', async () => {
  const { steps } = await createTestTemplate(hr, [
    { ...SELF_TASK, order: 20 },
    { ...HR_TASK, order: 10 },
  ]);
  expect(steps).toMatchObject([
    { ...HR_TASK, order: 1 },
    { ...SELF_TASK, order: 2 },
  ]);
});

it.each([
  ['steps', []],
  ['steps.0.owner', [{ ...ACKNOWLEDGEMENT_STEP, owner: 'hr' }]],
  ['steps.0.contentText', [{ ...ACKNOWLEDGEMENT_STEP, contentText: null }]],
  ['steps.1.documentTypeId', [SELF_TASK, { ...SELF_TASK, kind: 'document' }]],
  ['steps.0.profileSection', [{ ...SELF_TASK, kind: 'profile_form' }]],
  ['steps.0.dueDayOffset', [{ ...SELF_TASK, dueDayOffset: 366 }]],
])('returns 400 for an invalid %s', async (field, steps) => {
  expect(await postTemplate(hr, steps)).toMatchObject({
    status: 400,
    body: { fields: { [field]: expect.any(String) } },
  });
});

it('refuses a self step for an HR-only document type', async () => {
  const type = await createTestDocumentType(hr, { isVisibleToEmployee: false });
  const response = await postTemplate(hr, [{ ...SELF_TASK, kind: 'document', documentTypeId: type.id }]);
  expect(response.body.code).toBe('document_type_unavailable');
});

it('refuses a name that is taken', async () => {
  expect((await postTemplate(hr, [SELF_TASK], { name: 'new STARTER' })).body.code).toBe('name_taken');
});

it('refuses one of two concurrent edits of the same version', async () => {
  const template = await createTestTemplate(hr);
  const responses = await Promise.all(['A', 'B'].map((name) => putTemplate(hr, template, { name })));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it("moves a department's default to the template saved last", async () => {
  const department = await expectSuccess(hr.post('/departments', { name: 'Kitchen' }));
  const defaults = { departmentIds: [department.id], isFallback: true };
  const firstTemplate = await createTestTemplate(hr, [SELF_TASK], defaults);
  expect(await createTestTemplate(hr, [SELF_TASK], defaults)).toMatchObject(defaults);
  expect(await getTemplate(firstTemplate)).toMatchObject({ departmentIds: [], isFallback: false });
});

it('omits a deleted department from the defaults', async () => {
  const department = await expectSuccess(hr.post('/departments', { name: 'Kitchen' }));
  const template = await createTestTemplate(hr, [SELF_TASK], { departmentIds: [department.id] });
  await expectSuccess(hr.delete(`/departments/${department.id}`));
  expect((await getTemplate(template)).departmentIds).toEqual([]);
});

it('starts no run from an archived template', async () => {
  const { id } = await createTestTemplate(hr, [SELF_TASK], { isArchived: true });
  expect((await postRun(hr, employee, id)).body.code).toBe('template_archived');
});

it('leaves a run unchanged when its template is edited', async () => {
  const template = await createTestTemplate(hr, [ACKNOWLEDGEMENT_STEP, HR_TASK]);
  const run = await expectSuccess(postRun(hr, employee, template.id));
  await expectSuccess(putTemplate(hr, template, { name: 'Changed', steps: [SELF_TASK], isArchived: true }));
  expect(await getTestRun(hr, run)).toEqual(run);
});

it.each([
  [{ title: 'Renamed' }, 1],
  [{ contentText: 'Be early.' }, 2],
])('after the change %o, gives an acknowledgement contentVersion=%i', async (change, expectedVersion) => {
  const template = await createTestTemplate(hr, [ACKNOWLEDGEMENT_STEP]);
  const { steps } = await expectSuccess(
    putTemplate(hr, template, { steps: [{ ...ACKNOWLEDGEMENT_STEP, ...change }] }),
  );
  expect(steps[0].contentVersion).toBe(expectedVersion);
});

it('returns 404 for the template or document type of another organization', async () => {
  const template = await createTestTemplate(hr);
  const type = await createTestDocumentType(hr);
  const other = await createHrWorkplace();
  const responses = await Promise.all([
    putTemplate(other.hr, template),
    postRun(other.hr, other.employee, template.id),
    postTemplate(other.hr, [{ ...SELF_TASK, kind: 'document', documentTypeId: type.id }]),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

describe('a step with a PDF', () => {
  let template, fileKey;
  const getDownloadStatus = async (client) =>
    (await sendRawRequest(client, `/onboarding/files/${fileKey}`)).status;

  beforeEach(async () => {
    fileKey = (await uploadTestFile(hr)).key;
    template = await createTestTemplate(hr, [{ ...ACKNOWLEDGEMENT_STEP, fileKey }]);
  });

  it('hides the file from a user without a run', async () => {
    expect(await getDownloadStatus(employee)).toBe(404);
  });

  it('keeps the file for a run after the template drops it', async () => {
    await expectSuccess(postRun(hr, employee, template.id));
    await expectSuccess(putTemplate(hr, template, { steps: [SELF_TASK] }));
    expect(await getDownloadStatus(employee)).toBe(200);
  });

  it('keeps the file for a duplicate after the template drops it', async () => {
    await createTestTemplate(hr, template.steps);
    await expectSuccess(putTemplate(hr, template, { steps: [SELF_TASK] }));
    expect(await getDownloadStatus(hr)).toBe(200);
  });

  it('deletes the file once nothing refers to it', async () => {
    await expectSuccess(putTemplate(hr, template, { steps: [SELF_TASK] }));
    expect(await db.$count(files, eq(files.key, fileKey))).toBe(0);
  });
});
