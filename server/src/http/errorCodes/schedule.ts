export const SCHEDULE_ERROR_STATUSES = { stale_shift: 409 } as const;
