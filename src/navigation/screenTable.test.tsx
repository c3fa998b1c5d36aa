import { StackActions } from '@react-navigation/native';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { FILLED_RECORDS, FILLED_RESPONSES } from '../../dev/fake-api/filledResponses';
import { buildClockSnapshot, buildProfile } from '../../dev/fake-api/fixtures';
import { expectText, renderApp, renderSignedInApp } from '../../test/renderApp';
import { startTestPhone } from '../../test/testPhone';
import { PermissionKey, Role } from '../services/generated/api';
import { SCREENS } from './screenTable';

const { date, shift, checkIn, record, run, template, ticket, user, policy, course, documentType } =
  FILLED_RECORDS;
const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const QUIZ = { passMark: 80, questions: [{ text: 'Which exit?', options: ['North', 'South'] }] };

/** Each screen's route parameters, and a text or field value that it shows only once it has its data. */
const SCREEN_CASES = {
  Home: { text: 'Attendance today' },
  Profile: { text: 'Harbor Hospitality' },
  Inbox: { text: 'Your shift has moved' },

  Clock: { text: /Staff entrance/ },
  ClockHistory: { text: /Staff entrance/ },
  Scanner: { params: { eventType: 'check_out' }, text: 'Tap NFC instead' },
  MyHours: { text: 'Worked on 1 day' },
  AttendanceDay: { params: { userId: user.id, date }, text: /Staff entrance/ },
  Monitor: { text: 'Ivo Lang' },
  Review: { text: /Ivo Lang/ },

  People: { text: 'Ivo Lang' },
  HrRecord: { text: /H-0142/ },
  Hire: { text: 'Add person' },
  Rehire: { params: { record: { ...record, jobTitleId: 'job-title-1' } }, text: 'Receptionist' },
  PeopleImport: { text: 'Bring your spreadsheet' },
  LookupEntries: { params: { kind: 'department' }, text: 'Front office' },
  TeamContacts: { text: '040 111' },

  Documents: { text: 'Work permit' },
  DocumentProblems: { text: 'Ivo Lang' },
  DocumentTypes: { text: 'Work permit' },
  DocumentTypeForm: { params: { type: documentType }, fieldValue: 'Work permit' },

  Roster: { text: /^1 shift/ },
  Schedule: { text: /Ivo/ },
  Shift: { params: { shiftId: shift.id }, text: 'Ivo Lang' },

  Onboarding: { text: 'Ivo Lang' },
  OnboardingRun: { params: { runId: run.id }, text: 'Collect uniform' },
  ClosedOnboardingRuns: { text: 'Ivo Lang' },
  OnboardingTemplateForm: { params: { template }, text: 'Collect uniform' },
  OnboardingTemplatePreview: { params: template, text: 'Collect uniform' },
  NewHires: { text: 'Ivo Lang' },

  Reports: { params: { period: JUNE }, text: 'Amara Obi' },
  EmployeeReport: {
    params: { type: 'hours', period: JUNE, employee: { id: 'user-1', name: 'Amara Obi' } },
    text: /9h 15m/,
  },
  PayrollPeriod: { params: JUNE, text: 'Ivo Lang' },

  Tickets: { text: 'Replace the ribbon' },
  Ticket: { params: { ticketId: ticket.id }, text: 'Spares are in the top drawer' },
  TicketForm: { params: { ticket }, fieldValue: 'Replace the ribbon' },

  Training: { text: 'Fire safety' },
  Course: { params: { courseId: course.id }, text: 'Using an extinguisher' },
  Quiz: {
    params: { courseId: course.id, moduleId: 'quiz-1', title: 'Exits', quiz: QUIZ },
    text: 'Which exit?',
  },
  Courses: { text: '2 of 4 finished' },
  CourseOverview: { params: { courseId: course.id }, text: 'Ivo Lang' },
  CourseForm: { params: { course }, text: 'Using an extinguisher' },

  Admin: { text: /organization code “harbor”/ },
  Accounts: { text: 'Ivo Lang' },
  Account: { params: { userId: user.id }, text: 'Ivo Lang' },
  AccountForm: { params: { user }, text: 'Kitchen' },
  Teams: { text: 'Kitchen' },
  Team: { params: { teamId: 'team-1' }, text: 'Manages' },
  Organization: { text: 'Harbor Hospitality' },
  OvertimeForm: { params: { latestPolicy: policy }, fieldValue: '40' },
  Permissions: { text: '1 change from the defaults' },
  AuditLog: { text: /Ivo Lang/ },
  Sites: { text: 'Harbor Hotel' },
  Checkpoints: { text: 'Staff entrance' },
};

let phone;

beforeEach(async () => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  const permissions = Object.values(PermissionKey);
  phone = await startTestPhone();
  phone.api.state.profile = buildProfile({
    roles: Object.values(Role),
    permissions,
    organizationWidePermissions: permissions,
  });
  phone.api.state.snapshot = buildClockSnapshot({
    shifts: [shift],
    events: [checkIn],
    openSession: { checkInAt: shift.start, shiftId: shift.id, deadline: shift.checkOutDeadline, breaks: [] },
  });
  for (const [route, body] of Object.entries(FILLED_RESPONSES)) phone.api.setResponse(route, body);
});

afterEach(() => jest.restoreAllMocks());

/** Returns queries that search only the new screen. */
function pushScreen(name, params) {
  const { navigation } = screen.UNSAFE_getByType(SCREENS.Home.component).props;
  act(() => navigation.dispatch(StackActions.push(name, params)));
  return within(screen.UNSAFE_getAllByType(SCREENS[name].component).at(-1));
}

async function expectNoFailures() {
  const { queryClient } = phone.auth;
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const failedQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.error !== null });
  expect(failedQueries.map((query) => query.queryKey)).toEqual([]);
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
}

it.each(Object.keys(SCREENS))('renders %s with data', async (name) => {
  expect(SCREEN_CASES).toHaveProperty(name);
  const { params, text, fieldValue } = SCREEN_CASES[name];
  await renderSignedInApp(phone);

  const { findAllByText, findAllByDisplayValue } = pushScreen(name, params);

  expect(await (text ? findAllByText(text) : findAllByDisplayValue(fieldValue))).not.toHaveLength(0);
  await expectNoFailures();
});

describe('outside the table', () => {
  it('renders SignIn', async () => {
    renderApp(phone);
    await expectText('Welcome to Shiftmark');
    await expectNoFailures();
  });

  it('renders ChoosePassword', async () => {
    phone.api.state.profile.mustChoosePassword = true;
    await phone.signIn();
    renderApp(phone);
    await expectText('Choose a password');
    await expectNoFailures();
  });
});
