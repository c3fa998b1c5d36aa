import { beforeEach, describe, expect, it } from 'vitest';
import { expectSuccess } from '../../../../test/factories.js';
import { createHrWorkplace } from '../../../../test/hrFactories.js';
import { dependencies, runPendingJobs } from '../../../../test/testServer.js';
import {
  buildCourseInput,
  buildVideoModule,
  createTestCourse,
  listOwnCourses,
  postCompletion,
  publishTestCourse,
  putCourse,
  QUIZ_MODULE,
} from '../../../../test/trainingFactories.js';

let hr, employee;

beforeEach(async () => {
  ({ hr, employee } = await createHrWorkplace());
});

it('returns 403 without training.manage', async () => {
  expect((await employee.post('/courses', buildCourseInput())).status).toBe(403);
});

describe('with training.manage limited to teams', () => {
  let manager;

  beforeEach(async () => {
    const workplace = await createHrWorkplace();
    ({ hr, manager } = workplace);
    await expectSuccess(
      workplace.admin.patch('/permissions', { role: 'manager', key: 'training.manage', allowed: true }),
    );
  });

  it('returns 403 for a new course', async () => {
    expect((await manager.post('/courses', buildCourseInput())).status).toBe(403);
  });

  it('omits the modules, which contain the quiz answers', async () => {
    const { id } = await publishTestCourse(hr, { modules: [QUIZ_MODULE] });
    expect((await manager.get(`/courses/${id}/definition`)).body.modules).toEqual([]);
  });

  it('lists no draft', async () => {
    await createTestCourse(hr);
    expect((await manager.get('/courses')).body.items).toEqual([]);
  });

  it('returns 403 for the content of a draft', async () => {
    const { id } = await createTestCourse(hr);
    expect((await manager.get(`/courses/${id}`)).status).toBe(403);
  });
});

it.each([
  ['modules.0.mediaKey', { kind: 'video', title: 'No file' }],
  ['modules.0.questions', { ...QUIZ_MODULE, questions: [] }],
  ['modules.0.passMark', { ...QUIZ_MODULE, passMark: null }],
  [
    'modules.0.questions.0.correctOptionIndex',
    { ...QUIZ_MODULE, questions: [{ text: 'Why?', options: ['A', 'B'], correctOptionIndex: 2 }] },
  ],
])('names the invalid field %s', async (field, module) => {
  const { body } = await hr.post('/courses', buildCourseInput({ modules: [module] }));
  expect(Object.keys(body.fields)).toEqual([field]);
});

it('returns 415 for a video in a document module', async () => {
  const modules = [await buildVideoModule(hr, { kind: 'doc' })];
  expect((await hr.post('/courses', buildCourseInput({ modules }))).status).toBe(415);
});

it('returns 404 for a named user of another organization', async () => {
  const other = await createHrWorkplace();
  expect((await hr.post('/courses', buildCourseInput({ userIds: [other.employee.id] }))).status).toBe(404);
});

it('refuses to publish a course without modules', async () => {
  const course = await createTestCourse(hr, { modules: [] });
  expect((await hr.post(`/courses/${course.id}/publish`)).body.code).toBe('course_empty');
});

it('accepts one of two concurrent edits', async () => {
  const course = await createTestCourse(hr);
  const responses = await Promise.all(['A', 'B'].map((title) => putCourse(hr, course, { title })));
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('keeps progress when modules are reordered', async () => {
  const course = await publishTestCourse(hr, { modules: [await buildVideoModule(hr), QUIZ_MODULE] });
  await postCompletion(employee, course);
  await expectSuccess(putCourse(hr, course, { modules: course.modules.toReversed() }));
  expect((await employee.get(`/courses/${course.id}`)).body.modules).toMatchObject([
    { kind: 'quiz', isCompleted: false },
    { kind: 'video', isCompleted: true },
  ]);
});

it("completes a course when a learner's last unfinished module is removed", async () => {
  const course = await publishTestCourse(hr, { modules: [await buildVideoModule(hr), QUIZ_MODULE] });
  await postCompletion(employee, course);
  await putCourse(hr, course, { modules: [course.modules[0]] });
  expect(await listOwnCourses(employee)).toMatchObject([{ progress: { status: 'completed' } }]);
});

it('keeps a course completed when a module is added', async () => {
  const course = await publishTestCourse(hr);
  await postCompletion(employee, course);
  await expectSuccess(putCourse(hr, course, { modules: [...course.modules, QUIZ_MODULE] }));
  expect(await listOwnCourses(employee)).toMatchObject([{ progress: { status: 'completed' } }]);
});

it('deletes the media of a deleted draft', async () => {
  const course = await createTestCourse(hr);
  await expectSuccess(hr.delete(`/courses/${course.id}`));
  await runPendingJobs();
  await expect(dependencies.storage.readFile(course.modules[0].mediaKey)).rejects.toThrow('ENOENT');
});

it('refuses to delete a published course', async () => {
  const course = await publishTestCourse(hr);
  expect((await hr.delete(`/courses/${course.id}`)).body.code).toBe('course_not_draft');
});
