import type { LocalDate } from '../../utils/dates';

export type ScheduleScreenParams = {
  Roster: { date: LocalDate } | undefined;
  Schedule: { date: LocalDate } | undefined;
  Shift: { shiftId: string };
};
