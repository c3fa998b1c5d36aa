export type ScheduleScreenParams = Record<never, never>;
