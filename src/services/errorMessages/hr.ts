export const HR_ERROR_MESSAGES = {};
