export const EMPLOYMENT_JOBS = [];
