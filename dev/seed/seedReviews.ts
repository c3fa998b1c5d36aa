import {
  approveTimesheets,
  createCorrectionRequest,
  decideExceptions,
  listOpenExceptions,
  listTimesheetsByUser,
  type AttendanceException,
} from '../../src/services/generated/api';
import { addDaysToDate, getWeekStart } from '../../src/utils/dates';
import { HOUR_MS } from '../../src/utils/duration';
import type { DemoOrganization } from './demoOrganization';
import { getSeedRange } from './seedShifts';
import { TEST_LOGINS } from './testLogins';

async function requestMissingCheckOut(
  demo: DemoOrganization,
  { id, userId, date, details }: AttendanceException,
): Promise<void> {
  const user = demo.users.find((candidate) => candidate.id === userId && candidate.username === 'carla.ruiz');
  if (!user || !details.start) return;
  const newTime = new Date(Date.parse(details.start) + 8.75 * HOUR_MS).toISOString();
  // Reusing the exception's id makes a repeated seed store nothing new.
  await createCorrectionRequest(
    { id, date, eventId: null, type: 'check_out', newTime, reason: 'Phone battery was flat' },
    user.auth,
  );
}

/** Leaves the current week for the managers, and approves the weeks before it. */
export async function seedReviews(demo: DemoOrganization): Promise<void> {
  const { auth } = demo.getUser(TEST_LOGINS.admin);
  const to = addDaysToDate(getWeekStart(addDaysToDate(demo.today, -3), 1), -1);
  for (const exception of (await listOpenExceptions({}, auth)).items) {
    if (exception.kind === 'missing_check_out') await requestMissingCheckOut(demo, exception);
    if (exception.kind === 'absent' && exception.date <= to)
      await decideExceptions({ decisions: [{ exceptionId: exception.id, decision: 'sick' }] }, auth);
  }

  const { items } = await listTimesheetsByUser({ from: getSeedRange(demo).from, to }, auth);
  const days = items.flatMap((item) => item.timesheets).filter((timesheet) => timesheet.status === 'open');
  if (days.length > 0) await approveTimesheets({ days }, auth);
}
