export const DOCUMENTS_ERROR_STATUSES = {} as const;
