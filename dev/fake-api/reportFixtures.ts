import type { ReportEmployee, ReportFigures, ReportPage } from '../../src/services/generated/api';

export const FAKE_REPORT_EMPLOYEE: ReportEmployee = {
  id: 'user-1',
  displayName: 'Amara Obi',
  active: true,
  employeeNumber: 'H-0151',
  jobTitle: 'Head chef',
  department: null,
  contractHoursWeek: 40,
};

/** One unapproved day. */
export const FAKE_FIGURES: ReportFigures = {
  workedMin: 555,
  breakMin: 30,
  regularMin: 480,
  overtimeMin: 75,
  dailyOvertimeMin: 75,
  weeklyOvertimeMin: 0,
  plannedMin: 480,
  workedDayCount: 1,
  lateDayCount: 0,
  absenceCount: 0,
  sickCount: 0,
  leaveCount: 0,
  unexcusedCount: 0,
  undecidedCount: 0,
  approvedDayCount: 0,
  unresolvedDayCount: 1,
  openExceptionCount: 0,
};

export const FAKE_REPORT_PAGE: ReportPage = {
  items: [{ userId: 'user-1', displayName: 'Amara Obi', active: true, date: null, figures: FAKE_FIGURES }],
  nextCursor: null,
  overview: {
    totals: FAKE_FIGURES,
    days: [{ date: '2026-06-01', figures: FAKE_FIGURES }],
    lockedDates: [],
    employee: null,
  },
};
