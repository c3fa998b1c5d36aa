import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  AccountStatus,
  OvertimePolicy,
  MonitorFilter,
  CheckpointKind,
  Role,
  User,
} from '../services/generated/api';
import type { LocalDate } from '../utils/dates';
import type { DocumentsScreenParams } from './documents/screenParams';
import type { HrScreenParams } from './hr/screenParams';
import type { OnboardingScreenParams } from './onboarding/screenParams';
import type { ReportsScreenParams } from './reports/screenParams';
import type { ScheduleScreenParams } from './schedule/screenParams';
import type { TicketsScreenParams } from './tickets/screenParams';
import type { TrainingScreenParams } from './training/screenParams';

export type ScanEventType = 'check_in' | 'check_out';

export type ReviewSection = 'exceptions' | 'requests' | 'timesheets';

export interface MonitorFilters {
  date?: LocalDate;
  status?: MonitorFilter;
  team?: { id: string; name: string };
  site?: { id: string; name: string };
}

type ScreenParams = {
  Home: undefined;
  Profile: undefined;
  Inbox: undefined;

  // Attendance
  Clock: undefined;
  ClockHistory: undefined;
  Scanner: { eventType: ScanEventType };
  MyHours: undefined;
  AttendanceDay: { userId: string; date: LocalDate };
  Monitor: MonitorFilters | undefined;
  Review: { section: ReviewSection } | undefined;

  // Administration
  Admin: undefined;
  Accounts: { status: AccountStatus } | undefined;
  Account: { userId: string };
  AccountForm: { user?: User; role?: Role };
  Teams: { shouldOpenForm: boolean } | undefined;
  Team: { teamId: string };
  Sites: { shouldOpenForm: boolean } | undefined;
  Organization: undefined;
  OvertimeForm: { latestPolicy: OvertimePolicy };
  Permissions: undefined;
  AuditLog: undefined;
  Checkpoints: { kind: CheckpointKind; shouldOpenForm?: boolean } | undefined;
} & HrScreenParams &
  DocumentsScreenParams &
  ScheduleScreenParams &
  OnboardingScreenParams &
  ReportsScreenParams &
  TicketsScreenParams &
  TrainingScreenParams;

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export type AppNavigation = NativeStackNavigationProp<ScreenParams>;

export function useAppNavigation() {
  return useNavigation<AppNavigation>();
}
