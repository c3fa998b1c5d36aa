export const SCHEDULE_ERROR_MESSAGES = {};
