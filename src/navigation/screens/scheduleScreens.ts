import { RosterScreen } from '../../screens/roster/RosterScreen';
import { ShiftScreen } from '../../screens/schedule/detail/ShiftScreen';
import { ScheduleScreen } from '../../screens/schedule/ScheduleScreen';
import type { ScheduleScreenParams } from '../../screens/schedule/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const SCHEDULE_SCREENS: ScreenTable<keyof ScheduleScreenParams> = {
  Roster: {
    component: RosterScreen,
    permissions: ['attendance.record'],
    entry: { label: 'Roster', icon: 'calendar-outline', selectedIcon: 'calendar', tone: 'green' },
  },
  Schedule: {
    component: ScheduleScreen,
    permissions: ['schedule.edit'],
    entry: { label: 'Schedule', icon: 'grid-outline', selectedIcon: 'grid', tone: 'sky' },
  },
  Shift: { component: ShiftScreen, permissions: ['attendance.record', 'attendance.view', 'schedule.edit'] },
};
