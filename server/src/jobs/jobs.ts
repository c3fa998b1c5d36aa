import { mailSignInCodeJob } from '../modules/auth/mailSignInCodeJob.js';
import { DOCUMENT_JOBS } from '../modules/documents/jobs.js';
import { EMPLOYMENT_JOBS } from '../modules/employment/jobs.js';
import { FILE_JOBS } from '../modules/files/jobs.js';
import { mailNotificationJob } from '../modules/notifications/mailNotificationJob.js';
import { ONBOARDING_JOBS } from '../modules/onboarding/jobs.js';
import { raiseOverdueExceptionsJob } from '../modules/timesheets/raiseOverdueExceptions.js';
import { syncCourseAssignmentsJob } from '../modules/training/jobs.js';

export const JOBS = [
  mailSignInCodeJob,
  mailNotificationJob,
  raiseOverdueExceptionsJob,
  syncCourseAssignmentsJob,
  ...EMPLOYMENT_JOBS,
  ...FILE_JOBS,
  ...DOCUMENT_JOBS,
  ...ONBOARDING_JOBS,
];
