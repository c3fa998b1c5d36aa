import { DOCUMENTS_ERROR_STATUSES } from './errorCodes/documents.js';
import { HR_ERROR_STATUSES } from './errorCodes/hr.js';
import { ONBOARDING_ERROR_STATUSES } from './errorCodes/onboarding.js';
import { REPORTS_ERROR_STATUSES } from './errorCodes/reports.js';
import { SCHEDULE_ERROR_STATUSES } from './errorCodes/schedule.js';
import { TICKETS_ERROR_STATUSES } from './errorCodes/tickets.js';
import { TRAINING_ERROR_STATUSES } from './errorCodes/training.js';

/** Every error code with its HTTP status. The app words each code for its users. */
export const ERROR_STATUSES = {
  // General
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  name_taken: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  too_many_attempts: 429,
  internal_error: 500,

  // Accounts
  account_not_active: 403,
  wrong_password: 403,
  privileged_account: 403,
  username_taken: 409,
  email_taken: 409,
  last_admin: 409,
  permission_required: 409,
  user_inactive: 409,

  // Organization
  org_code_taken: 409,
  site_in_use: 409,
  tag_already_registered: 409,

  // Shifts and timesheets
  shift_overlap: 409,
  invalid_effective_date: 422,
  own_time: 403,
  already_decided: 409,
  period_locked: 409,
  lock_not_confirmed: 409,
  period_not_finished: 422,
  time_in_future: 422,
  ...HR_ERROR_STATUSES,
  ...DOCUMENTS_ERROR_STATUSES,
  ...SCHEDULE_ERROR_STATUSES,
  ...ONBOARDING_ERROR_STATUSES,
  ...REPORTS_ERROR_STATUSES,
  ...TICKETS_ERROR_STATUSES,
  ...TRAINING_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
