export const SCHEDULE_ERROR_STATUSES = {} as const;
