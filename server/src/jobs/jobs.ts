import { mailSignInCodeJob } from '../modules/auth/mailSignInCodeJob.js';

export const JOBS = [mailSignInCodeJob];
