import { z } from 'zod';
import { defineJob } from '../../jobs/defineJob.js';
import { FIRST_REMINDER_HOUR, listOrganizationDates } from '../../jobs/listOrganizationDates.js';
import { sendExpiryReminders } from './sendExpiryReminders.js';

export const sendExpiryRemindersJob = defineJob({
  name: 'send_document_expiry_reminders',
  schedule: '5 * * * *',
  payloadSchema: z.unknown(),
  async handle(context) {
    for (const { orgId, today, hoursSinceMidnight } of await listOrganizationDates(context)) {
      if (hoursSinceMidnight >= FIRST_REMINDER_HOUR) await sendExpiryReminders(context, orgId, today);
    }
  },
});

export const DOCUMENT_JOBS = [sendExpiryRemindersJob];
