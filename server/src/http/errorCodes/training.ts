export const TRAINING_ERROR_STATUSES = {} as const;
