import {
  addOnboardingStep,
  completeCourseModule,
  createCourse,
  listCourseLearners,
  listCourses,
  listJobTitles,
  listOnboardingRuns,
  listOnboardingTemplates,
  publishCourse,
  submitQuizAttempt,
  updateOnboardingTemplate,
  uploadMedia,
  type CourseDefinition,
} from '../../src/services/generated/api';
import { DAY_MS } from '../../src/utils/duration';
import { DEMO_COURSES, type DemoCourse } from './demoCourses';
import type { DemoOrganization, DemoUser } from './demoOrganization';
import { runAtTime } from './seedServer';
import { TEST_LOGINS } from './testLogins';

const getPastTime = (ageDays: number) => new Date(Date.now() - ageDays * DAY_MS);

async function writeCourse({ auth }: DemoUser, demoCourse: DemoCourse): Promise<CourseDefinition> {
  const { title, description, roles, daysToComplete, jobTitles = [] } = demoCourse;
  const modules = await Promise.all(
    demoCourse.modules.map(async ({ file, ...module }) => ({
      ...module,
      mediaKey: file && (await uploadMedia({ file }, auth)).key,
    })),
  );
  const jobTitleIds = (await listJobTitles(auth)).items
    .filter(({ name }) => jobTitles.includes(name))
    .map(({ id }) => id);
  const course = await createCourse(
    { title, description, roles, daysToComplete, jobTitleIds, userIds: [], modules },
    auth,
  );
  return demoCourse.status === 'draft' ? course : publishCourse(course.id, auth);
}

async function completeModules(
  { auth }: DemoUser,
  course: CourseDefinition,
  moduleCount?: number,
): Promise<void> {
  for (const { id, kind, questions } of course.modules.slice(0, moduleCount)) {
    const optionIndexes = questions.map((question) => question.correctOptionIndex);
    if (kind === 'quiz') await submitQuizAttempt(course.id, id, { optionIndexes }, auth);
    await completeCourseModule(course.id, id, auth);
  }
}

async function addCourseToOnboarding({ auth }: DemoUser, { id, title }: CourseDefinition): Promise<void> {
  const step = {
    kind: 'course',
    courseId: id,
    title: `Take the ${title} course`,
    owner: 'self',
    dueDayOffset: 21,
  } as const;
  for (const template of (await listOnboardingTemplates(auth)).items)
    await updateOnboardingTemplate(template.id, { ...template, steps: [...template.steps, step] }, auth);
  for (const run of (await listOnboardingRuns({ status: 'open' }, auth)).items)
    await addOnboardingStep(run.id, step, auth);
}

/** Runs once, while the organization has no course. */
export async function seedTraining(demo: DemoOrganization): Promise<void> {
  const hr = demo.getUser(TEST_LOGINS.hr);
  if ((await listCourses({ limit: 1 }, hr.auth)).items.length > 0) return;

  for (const demoCourse of DEMO_COURSES) {
    const { ageDays, partialProgress = {} } = demoCourse;
    const course = await runAtTime(getPastTime(ageDays), () => writeCourse(hr, demoCourse));
    const learnerIds = (await listCourseLearners(course.id, {}, hr.auth)).items.map(({ id }) => id);
    const learners = demo.users.filter(({ id }) => learnerIds.includes(id));
    await Promise.all(
      learners.map((learner, index) =>
        runAtTime(getPastTime(ageDays - (index % ageDays)), () =>
          completeModules(learner, course, partialProgress[learner.username]),
        ),
      ),
    );
    if (demoCourse.isOnboardingStep) await addCourseToOnboarding(hr, course);
  }
}
