import { beforeEach, expect, it } from 'vitest';
import {
  createOnboardingWorkplace,
  createTestTemplate,
  getTestRun,
  patchStep,
  postRunAction,
  postTemplate,
  putTemplate,
  startTestRun,
} from '../../../../test/onboardingFactories.js';
import {
  createTestCourse,
  listOwnCourses,
  postCompletion,
  publishTestCourse,
} from '../../../../test/trainingFactories.js';

let workplace, hr, employee, course;

const buildCourseSteps = ({ id }) => [
  { title: 'Take the course', owner: 'self', kind: 'course', courseId: id },
];

beforeEach(async () => {
  workplace = await createOnboardingWorkplace();
  ({ hr, employee } = workplace);
  course = await publishTestCourse(hr, { roles: [] });
});

it('assigns its course to a new hire outside the audience', async () => {
  await startTestRun(workplace, buildCourseSteps(course));
  expect(await listOwnCourses(employee)).toMatchObject([{ id: course.id }]);
  expect(await listOwnCourses(workplace.manager)).toEqual([]);
});

it('is done when the course is completed', async () => {
  const run = await startTestRun(workplace, buildCourseSteps(course));
  await postCompletion(employee, course);
  expect(await getTestRun(hr, run)).toMatchObject({ status: 'completed', stepStates: [{ status: 'done' }] });
});

it('is done at once for a course that was completed before', async () => {
  const earlierCourse = await publishTestCourse(hr);
  await postCompletion(employee, earlierCourse);
  expect((await startTestRun(workplace, buildCourseSteps(earlierCourse))).stepStates).toMatchObject([
    { status: 'done' },
  ]);
});

it('cannot be set to done directly', async () => {
  const run = await startTestRun(workplace, buildCourseSteps(course));
  expect((await patchStep(employee, run, 1)).body.code).toBe('step_condition_unmet');
});

it('cannot be reopened once done', async () => {
  const run = await startTestRun(workplace, buildCourseSteps(course));
  await postCompletion(employee, course);
  expect((await postRunAction(hr, run, 'steps/1/reopen')).body.code).toBe('step_already_done');
});

it('is waived when the course is archived', async () => {
  const run = await startTestRun(workplace, buildCourseSteps(course));
  await hr.post(`/courses/${course.id}/archive`);
  expect((await getTestRun(hr, run)).stepStates).toMatchObject([{ status: 'waived' }]);
});

it('leaves its template editable when the course is archived', async () => {
  const template = await createTestTemplate(hr, buildCourseSteps(course));
  await hr.post(`/courses/${course.id}/archive`);
  expect((await putTemplate(hr, template, { isArchived: true })).status).toBe(200);
});

it('refuses a draft course', async () => {
  const draft = await createTestCourse(hr);
  expect((await postTemplate(hr, buildCourseSteps(draft))).body.code).toBe('course_not_published');
});

it('returns 404 for a course of another organization', async () => {
  const other = await createOnboardingWorkplace();
  expect((await postTemplate(other.hr, buildCourseSteps(course))).status).toBe(404);
});
