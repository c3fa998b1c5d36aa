export const ONBOARDING_ERROR_STATUSES = {} as const;
