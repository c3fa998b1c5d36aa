import { mailSignInCodeJob } from '../modules/auth/mailSignInCodeJob.js';
import { mailNotificationJob } from '../modules/notifications/mailNotificationJob.js';

export const JOBS = [mailSignInCodeJob, mailNotificationJob];
