export const TICKETS_ERROR_STATUSES = {} as const;
