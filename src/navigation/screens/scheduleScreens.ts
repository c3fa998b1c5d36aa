import type { ScheduleScreenParams } from '../../screens/schedule/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const SCHEDULE_SCREENS: ScreenTable<keyof ScheduleScreenParams> = {};
