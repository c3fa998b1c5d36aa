export const TRAINING_ERROR_MESSAGES = {};
