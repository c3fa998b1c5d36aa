export const ONBOARDING_JOBS = [];
