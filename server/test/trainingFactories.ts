import { expectSuccess } from './factories.js';
import { postFile } from './fileFactories.js';

/** An ISO base media header with `brand`, padded to `size` bytes. */
export function buildMediaContent(brand = 'isom', size = 100_000) {
  const content = Buffer.alloc(size, 'frame');
  content.write(`\0\0\0\x18ftyp${brand}`, 'latin1');
  return content;
}

export async function buildVideoModule(hr, overrides = {}) {
  const { key } = await expectSuccess(postFile(hr, buildMediaContent(), '/media'));
  return { kind: 'video', title: 'Using an extinguisher', mediaKey: key, ...overrides };
}

export const CORRECT_OPTION_INDEXES = [1, 0, 1, 0];

export const QUIZ_MODULE = {
  kind: 'quiz',
  title: 'Check your knowledge',
  passMark: 75,
  questions: CORRECT_OPTION_INDEXES.map((correctOptionIndex, index) => ({
    text: `Question ${index + 1}`,
    options: ['Yes', 'No'],
    correctOptionIndex,
  })),
};

export function buildCourseInput(overrides = {}) {
  return {
    title: 'Fire safety',
    description: null,
    roles: ['employee'],
    jobTitleIds: [],
    userIds: [],
    daysToComplete: 7,
    modules: [],
    ...overrides,
  };
}

/** With one video, unless `overrides` has modules. */
export async function createTestCourse(hr, overrides = {}) {
  const modules = overrides.modules ?? [await buildVideoModule(hr)];
  return expectSuccess(hr.post('/courses', buildCourseInput({ ...overrides, modules })));
}

export async function publishTestCourse(hr, overrides = {}) {
  const course = await createTestCourse(hr, overrides);
  return expectSuccess(hr.post(`/courses/${course.id}/publish`));
}

export function putCourse(hr, course, overrides) {
  return hr.put(`/courses/${course.id}`, buildCourseInput({ ...course, ...overrides }));
}

export function postCompletion(learner, course, moduleIndex = 0) {
  return learner.post(`/courses/${course.id}/modules/${course.modules[moduleIndex].id}/complete`);
}

export async function listOwnCourses(learner) {
  return (await expectSuccess(learner.get(`/users/${learner.id}/courses`))).items;
}
