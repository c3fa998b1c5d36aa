import { z } from 'zod';
import { createCorrectionBody, createCorrectionRequestBody } from '../services/generated/bodySchemas';
import { createTextSchema } from './fields';

const reason = createTextSchema(createCorrectionBody.shape.reason);

export const eventChangeFormSchema = z.object({
  type: createCorrectionRequestBody.shape.type,
  date: z.string(),
  time: z.string().min(1),
  isVoided: z.boolean(),
  reason,
});

export const wholeDayFormSchema = z
  .object({
    checkIn: z.string(),
    checkOut: z.string(),
    breakStart: z.string().nullable(),
    breakEnd: z.string().nullable(),
    reason,
  })
  .superRefine(({ checkIn, checkOut, breakStart, breakEnd }, context) => {
    const addIssue = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    // A time earlier than the check-in is on the next day.
    const getSortKey = (time: string) => `${time < checkIn ? 1 : 0} ${time}`;
    if (checkIn === checkOut) addIssue('checkOut', 'Choose a different time');
    if (!breakStart && breakEnd) addIssue('breakStart', 'Required');
    if (breakStart && !breakEnd) addIssue('breakEnd', 'Required');
    if (
      breakStart &&
      breakEnd &&
      !(getSortKey(breakStart) < getSortKey(breakEnd) && getSortKey(breakEnd) <= getSortKey(checkOut))
    ) {
      addIssue('breakEnd', 'Must be within the day');
    }
  });
