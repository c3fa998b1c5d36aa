import { randomUUID } from 'node:crypto';
import * as api from '../../src/services/generated/api';
import { addDaysToDate, buildInstant, getLocalDate } from '../../src/utils/dates';
import { publishTestShift } from './testData';

export function getPastDate({ timezone }, daysAgo) {
  return addDaysToDate(getLocalDate(Date.now(), timezone), -daysAgo);
}

/** Publishes a shift from 08:00 to 16:00 on `date`, and uploads the employee's events as `{ type: 'HH:mm' }`. */
export async function recordTestDay(workplace, date, timesByType = {}) {
  const { employee, checkpoint, timezone } = workplace;
  await publishTestShift(workplace, Date.parse(buildInstant(date, '08:00', timezone)));
  const scan = { checkpointId: checkpoint.id, method: 'qr', secret: checkpoint.secret };
  const events = Object.entries(timesByType).map(([type, time]) => ({
    ...scan,
    id: randomUUID(),
    type,
    deviceTime: buildInstant(date, time, timezone),
  }));
  const { results } = await api.uploadEvents({ sentAt: new Date(), events }, employee.auth);
  return results;
}
