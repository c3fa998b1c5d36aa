export const TICKETS_ERROR_MESSAGES = {};
