import type { ClockSnapshot, Dashboard, Profile } from '../../src/services/generated/api';

const ORG_ID = '00000000-0000-4000-8000-000000000001';
const USER_ID = '00000000-0000-4000-8000-000000000002';
/** Chosen once, because the result jumps by a day at midnight UTC and all fixtures of a test file must agree. */
const TIMEZONE = findMiddayTimezone();
const SITE = { siteId: '00000000-0000-4000-8000-000000000003', siteName: 'Harbor Hotel' };

export const FAKE_QR_CHECKPOINT = {
  ...SITE,
  id: '00000000-0000-4000-8000-000000000004',
  kind: 'qr',
  label: 'Staff entrance',
  secret: 'qr-secret',
} as const;
export const FAKE_NFC_CHECKPOINT = {
  ...SITE,
  id: '00000000-0000-4000-8000-000000000005',
  kind: 'nfc',
  label: 'Locker room',
  secret: '04A224B2C35E80',
} as const;

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    orgId: ORG_ID,
    displayName: 'Maya Chen',
    username: 'maya.chen',
    email: null,
    roles: ['employee'],
    permissions: ['attendance.record', 'ticket.create'],
    organizationWidePermissions: [],
    teamIds: [],
    teamNames: [],
    active: true,
    lastSignInAt: new Date().toISOString(),
    mustChoosePassword: false,
    organization: {
      id: ORG_ID,
      code: 'harbor',
      name: 'Harbor Hospitality',
      timezone: TIMEZONE,
      weekStartsOn: 1,
      overtimeDailyMin: 480,
      overtimeWeeklyMin: 2400,
    },
    ...overrides,
  };
}

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    unreadNotificationCount: 0,
    monitor: null,
    review: null,
    week: null,
    hr: null,
    documents: null,
    schedule: null,
    onboarding: null,
    reports: null,
    tickets: null,
    training: null,
    setup: null,
    ...overrides,
  };
}

export function buildClockSnapshot(overrides: Partial<ClockSnapshot> = {}): ClockSnapshot {
  return {
    serverTime: new Date().toISOString(),
    limits: {
      earlyCheckInMin: 30,
      lateAfterMin: 5,
      checkOutDeadlineMin: 240,
      unscheduledDeadlineMin: 960,
      repeatedCheckInMin: 60,
      maxClockSkewMin: 10,
    },
    openSession: null,
    shifts: [],
    events: [],
    correctionRequests: [],
    ...overrides,
  };
}

/** A zone in which it is now about noon, so that a test never crosses midnight. */
export function findMiddayTimezone(): string {
  // The sign of an Etc/GMT zone is inverted.
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours >= 0 ? '+' : ''}${offsetHours}`;
}
