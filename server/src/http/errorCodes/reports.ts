export const REPORTS_ERROR_STATUSES = { export_too_large: 422 } as const;
