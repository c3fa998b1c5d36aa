import { mailSignInCodeJob } from '../modules/auth/mailSignInCodeJob.js';
import { mailNotificationJob } from '../modules/notifications/mailNotificationJob.js';
import { EMPLOYMENT_JOBS } from '../modules/employment/jobs.js';
import { FILE_JOBS } from '../modules/files/jobs.js';
import { DOCUMENT_JOBS } from '../modules/documents/jobs.js';

export const JOBS = [
  mailSignInCodeJob,
  mailNotificationJob,
  ...EMPLOYMENT_JOBS,
  ...FILE_JOBS,
  ...DOCUMENT_JOBS,
];
