import type * as Api from '../../src/services/generated/api';
import { getLocalDate } from '../../src/utils/dates';
import { HOUR_MS } from '../../src/utils/duration';
import { buildDashboard, buildProfile, FAKE_QR_CHECKPOINT } from './fixtures';
import { buildHrRecord } from './hrFixtures';
import { buildOnboardingRun, buildOnboardingTemplate } from './onboardingFixtures';
import { FAKE_FIGURES, FAKE_REPORT_PAGE } from './reportFixtures';
import { buildClockShift, buildShiftDetail } from './shiftFixtures';
import { buildTicket } from './ticketFixtures';
import { buildCourse, buildMediaModule, COURSE_ID, MEDIA_KEY } from './trainingFixtures';

const PROFILE = buildProfile();
const NOW = new Date().toISOString();
const COLLEAGUE = { userId: 'user-2', displayName: 'Ivo Lang' };
const DOCUMENT_COUNTS = { pendingReviewCount: 1, missingCount: 2, expiringCount: 0, expiredCount: 0 };
const LEARNER_COUNTS = { pendingCount: 1, overdueCount: 1, completedCount: 2 };
const MONITOR_COUNTS = { onShift: 1, onBreak: 0, late: 0, absent: 0 };

const date = getLocalDate(NOW, PROFILE.organization.timezone);
const shift = buildClockShift(Date.now() - HOUR_MS);
const record = buildHrRecord({ jobTitle: 'Receptionist', canViewAll: true, canEditAll: true });
const run = buildOnboardingRun({ canManage: true });
const template = buildOnboardingTemplate();
const ticket = buildTicket();
const user: Api.User = { ...PROFILE, id: COLLEAGUE.userId, displayName: COLLEAGUE.displayName };
const policy: Api.OvertimePolicy = { ...PROFILE.organization, effectiveFrom: '2000-01-03' };
const progress: Api.CourseProgress = {
  status: 'pending',
  moduleCount: 1,
  completedModuleCount: 0,
  dueDate: null,
  completedAt: null,
};
const course: Api.CourseDefinition = {
  ...buildCourse(buildMediaModule()),
  version: 1,
  roles: ['employee'],
  jobTitleIds: [],
  assignees: [],
  daysToComplete: 14,
  modules: [{ ...buildMediaModule(), passMark: null, questions: [] }],
};
const documentType: Api.DocumentType = {
  id: 'type-1',
  name: 'Work permit',
  category: 'identity',
  instructions: null,
  requirement: 'everyone',
  jobTitleIds: [],
  hasExpiry: true,
  isVisibleToEmployee: true,
  isArchived: false,
};
const checkIn: Api.AttendanceEvent = {
  id: 'event-1',
  type: 'check_in',
  occurredAt: shift.start,
  serverTime: shift.start,
  syncState: 'synced',
  rejectReason: null,
  shiftId: shift.id,
  method: 'qr',
  checkpointLabel: FAKE_QR_CHECKPOINT.label,
  review: null,
};
const timesheet: Api.Timesheet = {
  ...FAKE_FIGURES,
  userId: PROFILE.id,
  date,
  late: false,
  status: 'open',
  openExceptionKinds: [],
  hasOpenSession: false,
};
const exception: Api.AttendanceException = {
  ...COLLEAGUE,
  id: 'exception-1',
  date,
  kind: 'unscheduled',
  status: 'open',
  details: { start: shift.start, end: shift.end },
  availableDecisions: ['keep_time', 'trim_to_shifts'],
  decision: null,
};

/** The records that `FILLED_RESPONSES` contains, for use in route parameters. */
export const FILLED_RECORDS = {
  date,
  shift,
  checkIn,
  record,
  run,
  template,
  ticket,
  user,
  policy,
  course,
  documentType,
};

function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

const ATTENDANCE_RESPONSES = {
  'GET /timesheets': buildPage(timesheet),
  'GET /attendance/exceptions': buildPage(exception),
  'GET /attendance/monitor': {
    counts: MONITOR_COUNTS,
    openExceptionCount: 1,
    ...buildPage<Api.MonitorRow>({
      ...COLLEAGUE,
      id: shift.id,
      date,
      siteName: shift.siteName,
      shift,
      sessions: [{ checkInAt: shift.start, checkOutAt: null, breaks: [] }],
      status: 'on_shift',
      lateMin: null,
      hasRejectedEvent: false,
    }),
  } satisfies Api.MonitorPage,
  [`GET /attendance/days/${user.id}/${date}`]: {
    ...COLLEAGUE,
    date,
    isLocked: false,
    canReview: true,
    timesheet,
    shifts: [shift],
    events: [
      {
        ...checkIn,
        status: 'counted',
        original: { ...checkIn, deviceTime: shift.start, siteName: shift.siteName, isRecordedOffline: true },
        corrections: [],
      },
    ],
    exceptions: [exception],
    correctionRequests: [],
  } satisfies Api.AttendanceDay,
  'GET /reports': FAKE_REPORT_PAGE,
  'GET /periods/checklist': {
    lockableTo: '2026-06-30',
    lockedDates: [],
    unapprovedDayCount: 1,
    openExceptionCount: 1,
    pendingRequestCount: 0,
    unresolvedDays: [{ ...COLLEAGUE, date: '2026-06-01', openExceptionCount: 1, pendingRequestCount: 0 }],
  } satisfies Api.LockChecklist,
};

const SCHEDULE_RESPONSES = {
  'GET /roster': { shifts: [shift], workedDays: [timesheet], changedShifts: [] } satisfies Api.Roster,
  'GET /schedule': {
    isTruncated: false,
    members: [
      {
        ...user,
        jobTitle: record.jobTitle,
        contractMin: 2400,
        latestSiteId: shift.siteId,
        latestJobRole: shift.jobRole,
        shifts: [shift],
        warnings: [],
        pendingChangeCount: 0,
      },
    ],
  } satisfies Api.Schedule,
  'GET /schedule/options': { teams: [], recentTimes: [], recentJobRoles: [] } satisfies Api.ScheduleOptions,
  [`GET /shifts/${shift.id}`]: { ...buildShiftDetail(shift), assignee: user, canEdit: true },
};

const HR_RESPONSES = {
  'GET /people': buildPage<Api.PersonSummary>({ ...record, ...COLLEAGUE, documentProblems: DOCUMENT_COUNTS }),
  'GET /people/counts': {
    active: 1,
    pending_start: 0,
    employed: 1,
    probation: 0,
    pending_termination: 0,
    terminated: 0,
    incomplete: 0,
    probation_ending: 0,
    contract_ending: 0,
  } satisfies Api.PeopleCounts,
  'GET /departments': buildPage<Api.LookupEntry>({ id: 'department-1', name: 'Front office' }),
  'GET /job-titles': buildPage<Api.LookupEntry>({ id: 'job-title-1', name: 'Receptionist' }),
  'GET /team-contacts': buildPage<Api.TeamContact>({ ...record, ...COLLEAGUE }),
  [`GET /hr/${PROFILE.id}`]: record,
  [`GET /hr/${PROFILE.id}/documents`]: {
    displayName: PROFILE.displayName,
    canUpload: true,
    canReview: false,
    items: [{ type: documentType, status: 'missing', isRequired: true, expiryDate: null, versions: [] }],
  } satisfies Api.EmployeeDocumentList,
  'GET /document-types': buildPage(documentType),
  'GET /document-problems/counts': DOCUMENT_COUNTS satisfies Api.DocumentProblemCounts,
  'GET /document-problems': buildPage<Api.DocumentProblem>({
    ...COLLEAGUE,
    documentTypeId: documentType.id,
    documentTypeName: documentType.name,
    status: 'pending_review',
    expiryDate: null,
    uploadedAt: NOW,
  }),
};

const ONBOARDING_RESPONSES = {
  'GET /onboarding/templates': buildPage(template),
  'GET /onboarding/runs': buildPage<Api.OnboardingRunSummary>({ ...run, ...COLLEAGUE }),
  [`GET /onboarding/runs/${run.id}`]: run,
  'GET /onboarding/readiness': buildPage<Api.NewHireReadiness>({ ...COLLEAGUE, isReady: false }),
  'GET /onboarding/counts': {
    openCount: 1,
    overdueCount: 0,
    hrStepCount: 1,
    dueHrStepCount: 0,
    completedCount: 1,
  } satisfies Api.OnboardingCounts,
};

const TICKET_RESPONSES = {
  'GET /tickets': buildPage<Api.TicketListItem>(ticket),
  'GET /ticket-counts': { openCount: 1, overdueCount: 0 } satisfies Api.TicketCounts,
  [`GET /tickets/${ticket.id}`]: ticket,
  [`GET /tickets/${ticket.id}/comments`]: buildPage<Api.TicketComment>({
    id: 'comment-1',
    sequenceNumber: 1,
    ticketId: ticket.id,
    kind: 'message',
    authorId: user.id,
    authorName: user.displayName,
    body: 'Spares are in the top drawer',
    status: null,
    proof: null,
    assigneeId: null,
    assigneeName: null,
    createdAt: NOW,
  }),
};

const TRAINING_RESPONSES = {
  'GET /courses': buildPage<Api.CourseSummary>({ ...course, moduleCount: 1, learnerCounts: LEARNER_COUNTS }),
  [`GET /courses/${COURSE_ID}`]: buildCourse(buildMediaModule()),
  [`GET /courses/${COURSE_ID}/definition`]: course,
  [`GET /courses/${COURSE_ID}/learners`]: buildPage<Api.CourseLearner>({ ...user, progress }),
  [`GET /courses/${COURSE_ID}/learner-counts`]: LEARNER_COUNTS satisfies Api.LearnerCounts,
  [`GET /users/${PROFILE.id}/courses`]: buildPage<Api.AssignedCourse>({ ...course, progress }),
  [`GET /media/${MEDIA_KEY}/link`]: { url: '/media/video', expiresAt: shift.end } satisfies Api.MediaLink,
};

const ADMINISTRATION_RESPONSES = {
  'GET /users': buildPage(user),
  [`GET /users/${user.id}`]: user,
  'GET /teams': buildPage<Api.Team>({
    id: 'team-1',
    name: 'Kitchen',
    managerIds: [user.id],
    managers: [user],
    memberCount: 1,
  }),
  'GET /sites': buildPage<Api.Site>({
    id: shift.siteId,
    orgId: PROFILE.orgId,
    name: shift.siteName,
    lat: null,
    lng: null,
  }),
  'GET /checkpoints': buildPage<Api.Checkpoint>({ ...FAKE_QR_CHECKPOINT, status: 'active', createdAt: NOW }),
  'GET /overtime-policies': buildPage(policy),
  'GET /overtime-policies/example': { days: [FAKE_FIGURES, FAKE_FIGURES] } satisfies Api.OvertimeExample,
  'GET /permissions': buildPage<Api.PermissionSetting>({
    role: 'employee',
    key: 'ticket.create',
    allowed: false,
    isDefault: false,
  }),
  'GET /audit-entries': buildPage<Api.AuditEntry>({
    id: 1,
    action: 'account.updated',
    actorName: PROFILE.displayName,
    subjectName: user.displayName,
    changes: [{ field: 'username', oldValues: ['ivo'], newValues: ['ivo.lang'] }],
    isRedacted: false,
    createdAt: NOW,
  }),
};

/** A response with at least one record for each request that a screen sends when it opens. */
export const FILLED_RESPONSES = {
  'GET /dashboard': buildDashboard({
    monitor: MONITOR_COUNTS,
    week: { workedMin: 555, plannedMin: 2400 },
    review: {
      openExceptionCount: 1,
      pendingRequestCount: 0,
      unapprovedDayCount: 1,
      firstUnapprovedDate: date,
    },
    reports: { from: '2026-06-01', to: '2026-06-30', totals: FAKE_FIGURES },
  }),
  'GET /notifications': buildPage<Api.Notification>({
    id: 1,
    title: 'Your shift has moved',
    body: 'It now starts an hour later.',
    subjectType: 'shift',
    subjectId: shift.id,
    subjectDate: date,
    createdAt: NOW,
    readAt: null,
  }),
  ...ATTENDANCE_RESPONSES,
  ...SCHEDULE_RESPONSES,
  ...HR_RESPONSES,
  ...ONBOARDING_RESPONSES,
  ...TICKET_RESPONSES,
  ...TRAINING_RESPONSES,
  ...ADMINISTRATION_RESPONSES,
};
