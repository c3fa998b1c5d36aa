import { memoize } from 'es-toolkit';
import {
  createDepartment,
  createJobTitle,
  getHrRecord,
  hireEmployee,
  listJobTitles,
  listPeople,
  listSites,
  listTeams,
  setPassword,
  signInUser,
  terminateEmployment,
  updateHrRecord,
  type HrRecordInput,
} from '../../src/services/generated/api';
import type { RequestOptions } from '../../src/services/httpClient';
import { addDaysToDate, getWeekStart } from '../../src/utils/dates';
import { buildUsername, type DemoOrganization } from './demoOrganization';
import { DEMO_TEAMS } from './demoPeople';
import { buildDemoRecord, buildEmploymentDates } from './demoRecords';
import { buildEmail } from './seedAccounts';
import { DEMO_ORG_CODE, DEMO_PASSWORD, TEST_LOGINS } from './testLogins';

const OFFICE_DEPARTMENT = 'Administration';
const DAILY_HOURS = 8;

/** `startOffset` is in days from next Monday. */
const ADDED_PEOPLE = [
  {
    displayName: 'Tom Reed',
    employeeNumber: 'H-0117',
    jobTitle: 'Barista',
    teamName: 'Café',
    startOffset: -700,
  },
  {
    displayName: 'Ben Novak',
    employeeNumber: 'H-0160',
    jobTitle: 'Porter',
    teamName: 'Front office',
    startOffset: 0,
  },
  {
    displayName: 'Sofia Marin',
    employeeNumber: 'H-0161',
    jobTitle: 'Cook',
    teamName: 'Kitchen',
    startOffset: 2,
  },
];

async function updateDemoRecord(userId: string, input: Omit<HrRecordInput, 'version'>, auth: RequestOptions) {
  const { version } = await getHrRecord(userId, auth);
  await updateHrRecord(userId, { ...input, version }, auth);
}

async function chooseDemoPassword(identifier: string, code: string): Promise<void> {
  const { accessToken } = await signInUser({ orgCode: DEMO_ORG_CODE, identifier, code });
  await setPassword({ newPassword: DEMO_PASSWORD }, { bearerToken: accessToken });
}

function getStartDate({ today }: DemoOrganization, startOffset: number) {
  return addDaysToDate(getWeekStart(today, 1), 7 + startOffset);
}

/** Moves the start dates that have passed, so that onboarding always has people who start next week. */
async function postponeNewHires(demo: DemoOrganization, auth: RequestOptions): Promise<void> {
  for (const { employeeNumber, startOffset } of ADDED_PEOPLE.filter((person) => person.startOffset >= 0)) {
    const [person] = (await listPeople({ search: employeeNumber }, auth)).items;
    if (!person?.startDate || person.startDate > demo.today || person.lastWorkingDate) continue;
    await updateDemoRecord(person.userId, buildEmploymentDates(getStartDate(demo, startOffset)), auth);
  }
}

export async function seedHr(demo: DemoOrganization): Promise<void> {
  const { today } = demo;
  const { auth } = demo.getUser(TEST_LOGINS.hr);
  if ((await listJobTitles(auth)).items.length > 0) return postponeNewHires(demo, auth);

  const { items: sites } = await listSites(auth);
  const { items: teams } = await listTeams(auth);
  const getJobTitleId = memoize(async (name: string) => (await createJobTitle({ name }, auth)).id);
  const getDepartmentId = memoize(async (name: string) => (await createDepartment({ name }, auth)).id);
  const buildJob = async (jobTitle: string, teamName = OFFICE_DEPARTMENT, contractHoursWeek = 40) => {
    const siteName = DEMO_TEAMS.find(({ name }) => name === teamName)?.siteName ?? 'Harbor Hotel';
    const term = {
      jobTitleId: await getJobTitleId(jobTitle),
      departmentId: await getDepartmentId(teamName),
      employmentType: contractHoursWeek < 35 ? 'part_time' : 'full_time',
      contractHoursWeek,
    } as const;
    return { term, mainSiteId: sites.find(({ name }) => name === siteName)?.id };
  };

  for (const [index, { id, displayName, jobTitle, pattern }] of demo.users.entries()) {
    const values = buildDemoRecord(displayName, today);
    const job = await buildJob(
      jobTitle,
      pattern?.teamName,
      pattern && Math.min(5, 7 - pattern.daysOff.length) * DAILY_HOURS,
    );
    const term = { ...job.term, effectiveFrom: values.startDate };
    await updateDemoRecord(id, { ...values, ...job, term, employeeNumber: `H-0${138 + index}` }, auth);
  }

  const plannedTerm = {
    effectiveFrom: addDaysToDate(today, 60),
    jobTitleId: await getJobTitleId('Supervisor'),
  };
  const notes = 'Promotion agreed at the annual review. Speaks Mandarin and German.';
  await updateDemoRecord(demo.getUser(TEST_LOGINS.employee).id, { term: plannedTerm, notes }, auth);

  for (const { jobTitle, teamName, startOffset, ...person } of ADDED_PEOPLE) {
    const username = buildUsername(person.displayName);
    const { user, signInCode } = await hireEmployee(
      {
        ...person,
        ...buildEmploymentDates(getStartDate(demo, startOffset)),
        ...(await buildJob(jobTitle, teamName)),
        email: buildEmail(username),
        roles: ['employee'],
        teamIds: teams.filter(({ name }) => name === teamName).map(({ id }) => id),
        shouldInvite: startOffset >= 0,
      },
      auth,
    );
    if (signInCode?.code) await chooseDemoPassword(username, signInCode.code);
    else
      await terminateEmployment(
        user.id,
        { lastWorkingDate: addDaysToDate(today, -70), reason: 'Moved away to study. Welcome back.' },
        auth,
      );
  }
}
