import {
  createOnboardingTemplate,
  listDepartments,
  listDocumentTypes,
  listOnboardingTemplates,
  rejectDocument,
  signInUser,
  startOnboardingRun,
  updateOnboardingStep,
  updateOnboardingTemplate,
  uploadDocument,
  verifyDocument,
  type OnboardingRun,
  type OnboardingRunStep,
  type OnboardingStepOwner,
} from '../../src/services/generated/api';
import { addDaysToDate, buildInstant, type LocalDate } from '../../src/utils/dates';
import { buildDemoCardImage, buildDemoPdf, uploadDemoFile } from './demoFiles';
import { findRequired, type DemoOrganization, type DemoUser } from './demoOrganization';
import { buildDemoRecord } from './demoRecords';
import { buildDemoSteps, HANDBOOK_LINES } from './demoTemplates';
import { runAtTime } from './seedServer';
import { DEMO_ORG_CODE, DEMO_PASSWORD, TEST_LOGINS } from './testLogins';

type Actor = Pick<DemoUser, 'id' | 'auth'>;
type Actors = Record<OnboardingStepOwner, Actor>;

async function signInNewHire(identifier: string): Promise<Actor> {
  const { userId, accessToken } = await signInUser({
    orgCode: DEMO_ORG_CODE,
    identifier,
    password: DEMO_PASSWORD,
  });
  return { id: userId, auth: { bearerToken: accessToken } };
}

async function uploadStepDocument(
  uploader: Actor,
  run: OnboardingRun,
  { title, documentTypeId }: OnboardingRunStep,
) {
  if (!documentTypeId) throw new Error(`Step has no documentTypeId: title=${title}`);
  const file = title.includes('permit')
    ? buildDemoCardImage('#2f5fa8')
    : buildDemoPdf(title, [run.displayName]);
  const { key } = await uploadDemoFile(uploader, file);
  return uploadDocument(
    run.userId,
    { documentTypeId, fileKey: key, expiryDate: addDaysToDate(run.startDate, 900) },
    uploader.auth,
  );
}

async function completeStep(actors: Actors, run: OnboardingRun, step: OnboardingRunStep): Promise<void> {
  const owner = actors[step.owner];
  if (step.kind === 'document') {
    const { id, reviewStatus } = await uploadStepDocument(owner, run, step);
    if (reviewStatus === 'pending_review') await verifyDocument(id, actors.hr.auth);
  } else {
    const profile = buildDemoRecord(run.displayName, run.startDate);
    await updateOnboardingStep(
      run.id,
      step.order,
      { done: true, profile, signedName: run.displayName },
      owner.auth,
    );
  }
}

/** Returns each department's template id. */
async function seedTemplates(hr: Actor) {
  const { items: documentTypes } = await listDocumentTypes(hr.auth);
  const { items: departments } = await listDepartments(hr.auth);
  const handbook = await uploadDemoFile(hr, buildDemoPdf('Staff handbook', HANDBOOK_LINES));
  const steps = buildDemoSteps(
    (name) => findRequired(documentTypes, (type) => type.name === name).id,
    handbook.key,
  );
  const createTemplate = async (name: keyof typeof steps) => {
    const departmentIds = [findRequired(departments, (department) => department.name === name).id];
    return (
      await createOnboardingTemplate({ name: `${name} starter`, steps: steps[name], departmentIds }, hr.auth)
    ).id;
  };
  return { frontOfficeId: await createTemplate('Front office'), kitchenId: await createTemplate('Kitchen') };
}

async function seedUpcomingRun(actors: Actors, templateId: string, doneCount: number) {
  const run = await startOnboardingRun({ userId: actors.self.id, templateId }, actors.hr.auth);
  for (const step of run.stepStates.slice(0, doneCount)) await completeStep(actors, run, step);
  return run;
}

/** Completes the first `doneCount` steps, each on its due date. */
async function seedPastRun(demo: DemoOrganization, username: string, templateId: string, doneCount: number) {
  const actors = { hr: demo.getUser(TEST_LOGINS.hr), self: demo.getUser(username) };
  const getMorning = (date: LocalDate) => new Date(buildInstant(date, '10:00', demo.timezone));
  const { startDate } = buildDemoRecord(actors.self.displayName, demo.today);
  const run = await runAtTime(getMorning(addDaysToDate(startDate, -7)), () =>
    startOnboardingRun({ userId: actors.self.id, templateId }, actors.hr.auth),
  );
  for (const step of run.stepStates.slice(0, doneCount))
    await runAtTime(getMorning(step.dueDate), () => completeStep(actors, run, step));
}

/** Runs once, while the organization has only its default template. */
export async function seedOnboarding(demo: DemoOrganization): Promise<void> {
  const hr = demo.getUser(TEST_LOGINS.hr);
  const [defaultTemplate, ...otherTemplates] = (await listOnboardingTemplates(hr.auth)).items;
  if (!defaultTemplate || otherTemplates.length > 0) return;

  const { frontOfficeId, kitchenId } = await seedTemplates(hr);
  const steps = [
    ...defaultTemplate.steps,
    { title: 'Hold the three-month review', owner: 'hr', dueDayOffset: 90 } as const,
  ];
  await updateOnboardingTemplate(defaultTemplate.id, { ...defaultTemplate, steps }, hr.auth);
  await seedPastRun(demo, 'dev.patel', defaultTemplate.id, steps.length);
  await seedPastRun(demo, 'ines.araujo', defaultTemplate.id, steps.length - 1);

  await seedUpcomingRun({ hr, self: await signInNewHire('sofia.marin') }, kitchenId, 7);
  const newHire = await signInNewHire(TEST_LOGINS['new hire']);
  const run = await seedUpcomingRun({ hr, self: newHire }, frontOfficeId, 3);
  const permit = await uploadStepDocument(
    newHire,
    run,
    findRequired(run.stepStates, ({ title }) => title.includes('permit')),
  );
  await rejectDocument(permit.id, { reason: 'The expiry date is cut off in the photo.' }, hr.auth);
}
