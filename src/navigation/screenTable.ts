import type { ComponentType } from 'react';
import { AccountFormScreen } from '../screens/accounts/AccountFormScreen';
import { AccountScreen } from '../screens/accounts/AccountScreen';
import { AccountsScreen } from '../screens/accounts/AccountsScreen';
import { TeamScreen } from '../screens/accounts/TeamScreen';
import { TeamsScreen } from '../screens/accounts/TeamsScreen';
import { AdminScreen } from '../screens/admin/AdminScreen';
import { AuditLogScreen } from '../screens/admin/AuditLogScreen';
import { OrganizationScreen } from '../screens/admin/OrganizationScreen';
import { OvertimeFormScreen } from '../screens/admin/OvertimeFormScreen';
import { PermissionsScreen } from '../screens/admin/PermissionsScreen';
import { SitesScreen } from '../screens/admin/SitesScreen';
import { AttendanceDayScreen } from '../screens/attendance/AttendanceDayScreen';
import { CheckpointsScreen } from '../screens/checkpoints/CheckpointsScreen';
import { ClockHistoryScreen } from '../screens/clock/ClockHistoryScreen';
import { ClockScreen } from '../screens/clock/ClockScreen';
import { ScannerScreen } from '../screens/clock/ScannerScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyHoursScreen } from '../screens/hours/MyHoursScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MonitorScreen } from '../screens/monitor/MonitorScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import type { ScreenName } from '../screens/routes';
import type { ScreenTable } from './screenDefinition';
import { DOCUMENTS_SCREENS } from './screens/documentsScreens';
import { HR_SCREENS } from './screens/hrScreens';
import { ONBOARDING_SCREENS } from './screens/onboardingScreens';
import { REPORTS_SCREENS } from './screens/reportsScreens';
import { SCHEDULE_SCREENS } from './screens/scheduleScreens';
import { TICKETS_SCREENS } from './screens/ticketsScreens';
import { TRAINING_SCREENS } from './screens/trainingScreens';

export const SCREENS: ScreenTable<ScreenName> = {
  Home: {
    component: HomeScreen,
    entry: { label: 'Home', icon: 'home-outline', selectedIcon: 'home', tone: 'indigo' },
  },
  Profile: {
    component: ProfileScreen,
    entry: { label: 'Profile', icon: 'person-outline', selectedIcon: 'person', tone: 'indigo' },
  },
  Inbox: { component: InboxScreen },

  // Attendance
  Clock: {
    component: ClockScreen,
    permissions: ['attendance.record'],
    entry: { label: 'Clock', icon: 'time-outline', selectedIcon: 'time', tone: 'green' },
  },
  ClockHistory: { component: ClockHistoryScreen, permissions: ['attendance.record'] },
  Scanner: { component: ScannerScreen, permissions: ['attendance.record'], options: { animation: 'fade' } },
  MyHours: {
    component: MyHoursScreen,
    permissions: ['attendance.record'],
    entry: { label: 'My hours', icon: 'stopwatch-outline', tone: 'indigo' },
  },
  AttendanceDay: {
    component: AttendanceDayScreen,
    permissions: ['attendance.record', 'attendance.view', 'attendance.correct'],
  },
  Monitor: {
    component: MonitorScreen,
    permissions: ['attendance.view'],
    entry: { label: 'Monitor', icon: 'pulse-outline', selectedIcon: 'pulse', tone: 'sky' },
  },
  Review: {
    component: ReviewScreen,
    permissions: ['attendance.correct'],
    entry: { label: 'Review hours', icon: 'checkmark-done-outline', tone: 'green' },
  },

  ...HR_SCREENS,
  ...DOCUMENTS_SCREENS,
  ...SCHEDULE_SCREENS,
  ...ONBOARDING_SCREENS,
  ...REPORTS_SCREENS,
  ...TICKETS_SCREENS,
  ...TRAINING_SCREENS,

  // Administration
  Admin: {
    component: AdminScreen,
    permissions: ['organization.manage', 'checkpoint.manage', 'permission.manage', 'audit.view'],
    entry: { label: 'Admin', icon: 'settings-outline', selectedIcon: 'settings', tone: 'neutral' },
  },
  Accounts: {
    component: AccountsScreen,
    permissions: ['account.manage'],
    entry: { label: 'Accounts', icon: 'key-outline', tone: 'pink' },
  },
  Account: { component: AccountScreen, permissions: ['account.manage'] },
  AccountForm: { component: AccountFormScreen, permissions: ['account.manage'] },
  Teams: {
    component: TeamsScreen,
    permissions: ['account.manage'],
    entry: { label: 'Teams', icon: 'people-outline', tone: 'amber' },
  },
  Team: { component: TeamScreen, permissions: ['account.manage'] },
  Organization: { component: OrganizationScreen, permissions: ['organization.manage'] },
  OvertimeForm: { component: OvertimeFormScreen, permissions: ['organization.manage'] },
  Permissions: { component: PermissionsScreen, permissions: ['permission.manage'] },
  AuditLog: { component: AuditLogScreen, permissions: ['audit.view'] },
  Sites: { component: SitesScreen, permissions: ['organization.manage'] },
  Checkpoints: {
    component: CheckpointsScreen,
    permissions: ['checkpoint.manage'],
    entry: { label: 'Codes & tags', icon: 'qr-code-outline', tone: 'indigo' },
  },
};

/** The table has already checked each component against its route parameters. */
export function getScreenComponent(name: ScreenName) {
  return SCREENS[name].component as ComponentType;
}
