import { z } from 'zod';
import { defineJob } from '../../jobs/defineJob.js';
import { FIRST_REMINDER_HOUR, listOrganizationDates } from '../../jobs/listOrganizationDates.js';
import { sendDailyDigests } from './reminders.js';

export const sendOnboardingDigestsJob = defineJob({
  name: 'send_onboarding_digests',
  schedule: '10 * * * *',
  payloadSchema: z.unknown(),
  async handle(context) {
    for (const { orgId, timezone, hoursSinceMidnight } of await listOrganizationDates(context)) {
      if (hoursSinceMidnight >= FIRST_REMINDER_HOUR) await sendDailyDigests(context, orgId, timezone);
    }
  },
});

export const ONBOARDING_JOBS = [sendOnboardingDigestsJob];
