import { beforeEach, describe, expect, it } from 'vitest';
import { createHrWorkplace } from '../../../../test/hrFactories.js';
import {
  buildVideoModule,
  CORRECT_OPTION_INDEXES,
  listOwnCourses,
  postCompletion,
  publishTestCourse,
  QUIZ_MODULE,
} from '../../../../test/trainingFactories.js';

let hr, manager, employee;

beforeEach(async () => {
  ({ hr, manager, employee } = await createHrWorkplace());
});

it('completes a course whose modules are completed concurrently', async () => {
  const course = await publishTestCourse(hr, {
    modules: [await buildVideoModule(hr), await buildVideoModule(hr)],
  });
  await Promise.all([0, 1, 1].map((index) => postCompletion(employee, course, index)));
  expect(await listOwnCourses(employee)).toMatchObject([
    { progress: { status: 'completed', completedModuleCount: 2 } },
  ]);
});

it('refuses a completion from a user outside the audience', async () => {
  expect((await postCompletion(manager, await publishTestCourse(hr))).body.code).toBe('course_not_assigned');
});

it('lets an author preview a course without making progress', async () => {
  const course = await publishTestCourse(hr);
  expect((await hr.get(`/courses/${course.id}`)).body).toMatchObject({
    title: 'Fire safety',
    progress: null,
  });
  expect((await postCompletion(hr, course)).body.code).toBe('course_not_assigned');
});

describe('quiz', () => {
  let course;
  const postAttempt = (optionIndexes) =>
    employee.post(`/courses/${course.id}/modules/${course.modules[0].id}/attempts`, { optionIndexes });

  beforeEach(async () => {
    course = await publishTestCourse(hr, { modules: [QUIZ_MODULE] });
  });

  it('sends no answers to a learner', async () => {
    const { body } = await employee.get(`/courses/${course.id}`);
    expect(body.modules[0].quiz.questions).toHaveLength(4);
    expect(JSON.stringify(body)).not.toContain('correctOptionIndex');
    expect((await employee.get(`/courses/${course.id}/definition`)).status).toBe(403);
  });

  it.each([
    [[1, 0, 0, 1], { correctCount: 2, score: 50, isPassed: false }],
    [[1, 0, 1, 1], { correctCount: 3, score: 75, isPassed: true }],
  ])('grades %j against a pass mark of 75', async (optionIndexes, expectedResult) => {
    expect((await postAttempt(optionIndexes)).body).toEqual(expectedResult);
  });

  it('refuses completion before a pass', async () => {
    await postAttempt([0, 0, 0, 0]);
    expect((await postCompletion(employee, course)).body.code).toBe('quiz_not_passed');
  });

  it('accepts completion after a passed retake', async () => {
    await postAttempt([0, 0, 0, 0]);
    await postAttempt(CORRECT_OPTION_INDEXES);
    expect((await postCompletion(employee, course)).body.progress.status).toBe('completed');
  });

  it('keeps the best score', async () => {
    await postAttempt(CORRECT_OPTION_INDEXES);
    await postAttempt([0, 0, 0, 0]);
    expect((await employee.get(`/courses/${course.id}`)).body.modules[0].quiz).toMatchObject({
      bestScore: 100,
      isPassed: true,
    });
  });

  it('refuses an attempt with a different question count', async () => {
    expect((await postAttempt([1])).body.code).toBe('course_changed');
  });
});
