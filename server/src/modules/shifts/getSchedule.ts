import { pick } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { getLocalDate, type LocalDate } from '../../utils/time.js';
import { findScheduleWarnings } from './findScheduleWarnings.js';
import { findUsersNotReadyToWork } from './findUsersNotReadyToWork.js';
import { loadMemberWeeks } from './loadMemberWeeks.js';
import { listWeekMembers, type Member } from './scheduleMembers.js';
import type { ScheduleFilter } from './scheduleSchemas.js';

/** Omits the employment dates, which need `hr.view`. */
export async function loadScheduleRows(context: UserContext, members: Member[], from: LocalDate) {
  const { timezone } = context.currentUser;
  const weeks = await loadMemberWeeks(context, members, from);
  const lastWorkDates = new Map<string, LocalDate>();
  for (const { id, shifts } of weeks) {
    const lastShift = shifts.at(-1);
    if (lastShift && lastShift.end > context.now)
      lastWorkDates.set(id, getLocalDate(lastShift.start, timezone));
  }
  const notReadyIds = await findUsersNotReadyToWork(context, lastWorkDates);
  return weeks.map((week) => ({
    ...pick(week, [
      'id',
      'displayName',
      'contractMin',
      'jobTitle',
      'latestSiteId',
      'latestJobRole',
      'shifts',
      'pendingChangeCount',
    ]),
    warnings: findScheduleWarnings({ ...week, isReadyToWork: !notReadyIds.has(week.id) }, timezone),
  }));
}

export async function getSchedule(context: UserContext, filter: ScheduleFilter) {
  const { members, isTruncated } = await listWeekMembers(context, filter);
  return { members: await loadScheduleRows(context, members, filter.from), isTruncated };
}
