export const REPORTS_ERROR_STATUSES = {} as const;
