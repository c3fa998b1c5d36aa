import { isAxiosError } from 'axios';
import { getErrorResponse, isConnectionError } from './apiErrors';
import { DOCUMENTS_ERROR_MESSAGES } from './errorMessages/documents';
import { HR_ERROR_MESSAGES } from './errorMessages/hr';
import { ONBOARDING_ERROR_MESSAGES } from './errorMessages/onboarding';
import { REPORTS_ERROR_MESSAGES } from './errorMessages/reports';
import { SCHEDULE_ERROR_MESSAGES } from './errorMessages/schedule';
import { TICKETS_ERROR_MESSAGES } from './errorMessages/tickets';
import { TRAINING_ERROR_MESSAGES } from './errorMessages/training';
import type { ErrorCode } from './generated/api';

const ERROR_MESSAGES: Record<ErrorCode, string> = {
  // General
  validation_failed: 'Something here is not valid. Check it and try again.',
  unauthorized: 'You have been signed out. Sign in again.',
  forbidden: 'You do not have permission to do this.',
  not_found: 'This no longer exists, or you no longer have access to it.',
  name_taken: 'This name is already in use.',
  payload_too_large: 'This is too large to send.',
  unsupported_media_type: 'This kind of file cannot be used here.',
  too_many_attempts: 'Too many attempts. Wait 15 minutes and try again.',
  internal_error: 'The server had a problem. Try again in a moment.',

  // Accounts
  account_not_active: 'Account not active — contact your organization',
  wrong_password: 'This is not your current password.',
  privileged_account: 'Only an administrator can change HR, finance or admin accounts, or their own roles.',
  username_taken: 'Someone already has this username.',
  email_taken: 'Someone already has this e-mail address.',
  last_admin: 'Make someone else an administrator first. Your organization needs one.',
  permission_required: 'Administrators always keep this, so that nobody is locked out.',
  user_inactive: 'This account is deactivated.',

  // Organization
  org_code_taken: 'This organization code is already in use.',
  site_in_use: 'This site is in use, so it cannot be deleted. You can rename it.',
  tag_already_registered: 'This tag is already registered. Revoke it first to move it.',

  // Shifts and timesheets
  shift_overlap: 'This overlaps another shift.',
  invalid_effective_date: 'Choose the first day of a later week.',
  own_time: 'Someone else has to review your own time.',
  already_decided: 'This has already been decided.',
  period_locked: 'Period locked',
  lock_not_confirmed: 'Some days changed while you were looking. Check the list and try again.',
  period_not_finished: 'Only past days on which nobody is still working can be locked.',
  time_in_future: 'This time has not come yet.',
  ...HR_ERROR_MESSAGES,
  ...DOCUMENTS_ERROR_MESSAGES,
  ...SCHEDULE_ERROR_MESSAGES,
  ...ONBOARDING_ERROR_MESSAGES,
  ...REPORTS_ERROR_MESSAGES,
  ...TICKETS_ERROR_MESSAGES,
  ...TRAINING_ERROR_MESSAGES,
};

/** The message that a user sees for any failure. */
export function describeError(error: unknown): string {
  const response = getErrorResponse(error);
  if (response) return ERROR_MESSAGES[response.code];
  if (!isAxiosError(error)) return 'Something went wrong on this phone. Try again.';
  if (error.code === 'ETIMEDOUT') return 'The server is taking too long to answer.';
  return isConnectionError(error)
    ? 'No connection. Check your Wi-Fi or mobile data.'
    : ERROR_MESSAGES.internal_error;
}
