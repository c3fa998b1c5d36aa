import { beforeEach, describe, expect, it } from 'vitest';
import { buildUserInput, createTestUser, expectSuccess } from '../../../test/factories.js';
import { createHrWorkplace, updateTestRecord } from '../../../test/hrFactories.js';
import { dependencies, setTime } from '../../../test/testServer.js';
import {
  createTestCourse,
  listOwnCourses,
  postCompletion,
  publishTestCourse,
  putCourse,
} from '../../../test/trainingFactories.js';
import { createContext } from '../../context.js';
import { syncCourseAssignmentsJob } from './jobs.js';

let workplace, admin, hr, manager, employee;

beforeEach(async () => {
  workplace = await createHrWorkplace();
  ({ admin, hr, manager, employee } = workplace);
});

const runSyncJob = () => syncCourseAssignmentsJob.run(createContext(dependencies), {});
const setRoles = (user, roles) => expectSuccess(admin.put(`/users/${user.id}`, buildUserInput({ roles })));

async function listNotificationTitles(user) {
  return (await expectSuccess(user.get('/notifications'))).items.map((item) => item.title);
}

describe('audience', () => {
  it('assigns a course to its roles only', async () => {
    await publishTestCourse(hr);
    expect(await listOwnCourses(employee)).toMatchObject([
      {
        title: 'Fire safety',
        progress: { status: 'pending', moduleCount: 1, completedModuleCount: 0, dueDate: '2026-06-08' },
      },
    ]);
    expect(await listOwnCourses(manager)).toEqual([]);
  });

  it('hides a draft from its audience', async () => {
    const course = await createTestCourse(hr);
    expect(await listOwnCourses(employee)).toEqual([]);
    expect((await employee.get(`/courses/${course.id}`)).body.code).toBe('course_not_assigned');
  });

  it('assigns a course as soon as a user gains its role', async () => {
    await publishTestCourse(hr, { roles: ['finance'] });
    await setRoles(employee, ['employee', 'finance']);
    expect(await listOwnCourses(employee)).toHaveLength(1);
  });

  it('removes an unfinished course when a user loses its role', async () => {
    await publishTestCourse(hr);
    await setRoles(employee, ['finance']);
    expect(await listOwnCourses(employee)).toEqual([]);
  });

  it('assigns a course to a named user', async () => {
    await publishTestCourse(hr, { roles: [], userIds: [manager.id] });
    expect(await listOwnCourses(manager)).toHaveLength(1);
    expect(await listOwnCourses(employee)).toEqual([]);
  });

  it('assigns a course to a job title', async () => {
    const jobTitle = await expectSuccess(hr.post('/job-titles', { name: 'Cook' }));
    await updateTestRecord(hr, employee.id, {
      term: { effectiveFrom: '2026-01-01', jobTitleId: jobTitle.id },
    });
    await publishTestCourse(hr, { roles: [], jobTitleIds: [jobTitle.id] });
    expect(await listOwnCourses(employee)).toHaveLength(1);
    expect(await listOwnCourses(manager)).toEqual([]);
  });

  it('keeps an archived course only for those who completed it', async () => {
    const course = await publishTestCourse(hr, { roles: ['employee', 'manager'] });
    await postCompletion(employee, course);
    await hr.post(`/courses/${course.id}/archive`);
    expect(await listOwnCourses(employee)).toMatchObject([{ status: 'archived' }]);
    expect(await listOwnCourses(manager)).toEqual([]);
  });

  it("returns 403 for another user's courses without hr.view", async () => {
    expect((await manager.get(`/users/${employee.id}/courses`)).status).toBe(403);
    expect((await hr.get(`/users/${employee.id}/courses`)).status).toBe(200);
  });
});

describe('due dates', () => {
  it('counts from the date on which the role was gained', async () => {
    await publishTestCourse(hr, { roles: ['finance'] });
    setTime('2026-07-01T10:00:00Z');
    await setRoles(employee, ['finance']);
    await runSyncJob();
    setTime('2026-07-05T10:00:00Z');
    expect(await listOwnCourses(employee)).toMatchObject([{ progress: { dueDate: '2026-07-08' } }]);
  });

  it('counts from a later start date', async () => {
    await updateTestRecord(hr, employee.id, { startDate: '2026-08-01' });
    await publishTestCourse(hr);
    expect(await listOwnCourses(employee)).toMatchObject([{ progress: { dueDate: '2026-08-08' } }]);
  });

  it('restarts when a course is assigned again', async () => {
    const course = await publishTestCourse(hr);
    const unassignedCourse = await expectSuccess(putCourse(hr, course, { roles: [] }));
    setTime('2026-07-01T10:00:00Z');
    await putCourse(hr, unassignedCourse, { roles: ['employee'] });
    expect(await listOwnCourses(employee)).toMatchObject([{ progress: { dueDate: '2026-07-08' } }]);
  });

  it.each([
    ['2026-06-08T21:59:00Z', 'pending'],
    ['2026-06-08T22:00:00Z', 'overdue'],
  ])('at %s has status %s in the time zone of the organization', async (time, status) => {
    await publishTestCourse(hr);
    setTime(time);
    expect(await listOwnCourses(employee)).toMatchObject([{ progress: { status } }]);
  });

  it('notifies once on assignment and once on the day before the due date', async () => {
    await publishTestCourse(hr);
    setTime('2026-06-07T10:00:00Z');
    await runSyncJob();
    await runSyncJob();
    expect(await listNotificationTitles(employee)).toEqual([
      'Fire safety is due tomorrow',
      'New course: Fire safety',
    ]);
  });
});

describe('overview', () => {
  let course, overdueLearner;

  beforeEach(async () => {
    overdueLearner = await createTestUser(workplace, { displayName: 'Ana Late' });
    course = await publishTestCourse(hr);
    await postCompletion(employee, course);
    setTime('2026-06-20T10:00:00Z');
  });

  it('filters learners by status', async () => {
    const { body } = await hr.get(`/courses/${course.id}/learners`, { status: 'overdue' });
    expect(body.items).toMatchObject([{ displayName: 'Ana Late', progress: { dueDate: '2026-06-08' } }]);
  });

  it('pages learners by name', async () => {
    const { nextCursor } = (await hr.get(`/courses/${course.id}/learners`, { limit: 1 })).body;
    const { body } = await hr.get(`/courses/${course.id}/learners`, { limit: 1, cursor: nextCursor });
    expect(body).toMatchObject({
      items: [{ id: employee.id, progress: { status: 'completed' } }],
      nextCursor: null,
    });
  });

  it('counts learners per course', async () => {
    expect((await hr.get('/courses')).body.items).toMatchObject([
      { moduleCount: 1, learnerCounts: { pendingCount: 0, overdueCount: 1, completedCount: 1 } },
    ]);
  });

  it('searches the users who can be named', async () => {
    expect((await hr.get('/course-assignees', { search: 'late' })).body.items).toEqual([
      { id: overdueLearner.id, displayName: 'Ana Late' },
    ]);
  });

  it('puts overdue counts on the dashboard of HR', async () => {
    expect((await hr.get('/dashboard')).body.training.overdueCourses).toEqual([
      { id: course.id, title: 'Fire safety', overdueCount: 1 },
    ]);
  });

  it('puts only their own courses on the dashboard of a learner', async () => {
    expect((await overdueLearner.get('/dashboard')).body.training).toMatchObject({
      unfinishedCount: 1,
      nextCourse: { id: course.id },
      overdueCourses: [],
    });
  });

  it.each(['', '/definition', '/learners', '/learner-counts'])(
    'returns 404 for /courses/:id%s of another organization',
    async (suffix) => {
      const other = await createHrWorkplace();
      expect((await other.hr.get(`/courses/${course.id}${suffix}`)).status).toBe(404);
    },
  );
});
