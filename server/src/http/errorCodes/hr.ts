export const HR_ERROR_STATUSES = {} as const;
