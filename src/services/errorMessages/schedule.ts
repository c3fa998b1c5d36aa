export const SCHEDULE_ERROR_MESSAGES = {
  stale_shift: 'Someone else has just changed this shift. Open it again to see the latest.',
};
