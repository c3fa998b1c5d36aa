import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CheckpointKind, Role, User } from '../services/generated/api';
import type { HrScreenParams } from './hr/screenParams';
import type { DocumentsScreenParams } from './documents/screenParams';
import type { ScheduleScreenParams } from './schedule/screenParams';

export type ScanEventType = 'check_in' | 'check_out';

type ScreenParams = {
  Home: undefined;
  Profile: undefined;
  Inbox: undefined;

  // Attendance
  Clock: undefined;
  ClockHistory: undefined;
  Scanner: { eventType: ScanEventType };
  MyHours: undefined;

  // Administration
  Admin: undefined;
  Accounts: undefined;
  Account: { userId: string };
  AccountForm: { user?: User; role?: Role };
  Teams: undefined;
  Team: { teamId: string };
  Sites: undefined;
  Checkpoints: { kind: CheckpointKind } | undefined;
} & HrScreenParams &
  DocumentsScreenParams &
  ScheduleScreenParams;

export type ScreenName = keyof ScreenParams;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

export type AppNavigation = NativeStackNavigationProp<ScreenParams>;

export function useAppNavigation() {
  return useNavigation<AppNavigation>();
}
