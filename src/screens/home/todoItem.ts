import type { useTimeFormat } from '../../auth/useTimeFormat';
import type { IconName } from '../../components/Icon';
import type { Dashboard, Profile } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import type { LocalDate } from '../../utils/dates';
import type { AppNavigation } from '../routes';

/** One row of Home's To do list. */
export interface TodoItem {
  key: string;
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export interface TodoContext {
  dashboard: Dashboard;
  currentUser: Profile;
  today: LocalDate;
  timeFormat: ReturnType<typeof useTimeFormat>;
  navigation: AppNavigation;
}
