import { beforeEach, expect, it } from 'vitest';
import { expectSuccess } from '../../../../test/factories.js';
import { postFile } from '../../../../test/fileFactories.js';
import { createHrWorkplace, hireTestEmployee } from '../../../../test/hrFactories.js';
import {
  createTestTemplate,
  listTestRuns,
  putTemplate,
  SELF_TASK,
} from '../../../../test/onboardingFactories.js';

const TODAY = '2026-06-01';
const NEW_HIRE_FILE = 'Name,Start date,Job title,Department\nBen Novak,2026-06-08,Baker,Kitchen';

let workplace, hr;

beforeEach(async () => {
  workplace = await createHrWorkplace();
  hr = workplace.hr;
});

const importFile = (text, query = '') => expectSuccess(postFile(hr, text, `/people/import?${query}`));
const createLookupEntry = (path, name) => expectSuccess(hr.post(path, { name }));

it('starts a run only for those who start today or later', async () => {
  const result = await importFile(
    `Name,Start date\nAmy Past,2026-05-31\nBen Today,${TODAY}\nCal Future,2026-07-01\nDee Undated,`,
  );
  expect(result.onboardingCount).toBe(2);
  expect(await listTestRuns(hr)).toMatchObject([{ displayName: 'Ben Today' }, { displayName: 'Cal Future' }]);
});

it('counts the runs in the preview without starting them', async () => {
  const preview = await expectSuccess(postFile(hr, NEW_HIRE_FILE, '/people/import-preview'));
  expect(preview.onboardingCount).toBe(1);
  expect(await listTestRuns(hr)).toEqual([]);
});

it('starts no run with shouldStartOnboarding=false', async () => {
  await importFile(NEW_HIRE_FILE, 'shouldStartOnboarding=false');
  expect(await listTestRuns(hr)).toEqual([]);
});

it('starts no run for an existing person', async () => {
  await hireTestEmployee(hr, { displayName: 'Ben Novak' });
  expect((await importFile(NEW_HIRE_FILE)).changedCount).toBe(1);
  expect(await listTestRuns(hr)).toEqual([]);
});

it("prefers the department's template to the fallback", async () => {
  const department = await createLookupEntry('/departments', 'Kitchen');
  const { name } = await createTestTemplate(hr, [SELF_TASK], { departmentIds: [department.id] });
  await importFile(NEW_HIRE_FILE);
  expect(await listTestRuns(hr)).toMatchObject([{ templateName: name }]);
});

it("prefers the job title's template to the department's", async () => {
  const department = await createLookupEntry('/departments', 'Kitchen');
  const jobTitle = await createLookupEntry('/job-titles', 'Baker');
  await createTestTemplate(hr, [SELF_TASK], { departmentIds: [department.id] });
  const { name } = await createTestTemplate(hr, [SELF_TASK], { jobTitleIds: [jobTitle.id] });
  await importFile(NEW_HIRE_FILE);
  expect(await listTestRuns(hr)).toMatchObject([{ templateName: name }]);
});

it('imports without a run when the only template is archived', async () => {
  const { items } = await expectSuccess(hr.get('/onboarding/templates'));
  await expectSuccess(putTemplate(hr, items[0], { isArchived: true }));
  expect(await importFile(NEW_HIRE_FILE)).toMatchObject({ newCount: 1, onboardingCount: 0 });
});

it('imports without a run when the user lacks onboarding.manage', async () => {
  await expectSuccess(
    workplace.admin.patch('/permissions', { role: 'hr', key: 'onboarding.manage', allowed: false }),
  );
  expect(await importFile(NEW_HIRE_FILE)).toMatchObject({ newCount: 1, onboardingCount: 0 });
});
