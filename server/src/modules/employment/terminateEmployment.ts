import { and, eq, gt, inArray, isNull, ne, notInArray, or } from 'drizzle-orm';
import { getToday, runInTransaction, type UserContext } from '../../context.js';
import { teamMembers, teams, users } from '../../db/schema/accounts.js';
import { hrRecords } from '../../db/schema/hr.js';
import { requireUserInScope } from '../../http/scope.js';
import { addDaysToDate, getStartOfDate, type LocalDate } from '../../utils/time.js';
import { assertCanManageRoles, assertNotLastAdmin } from '../accounts/accountGuards.js';
import { deactivateAccount } from '../accounts/accountStatus.js';
import { getUser, getUserForUpdate } from '../accounts/userQueries.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { loadPerson } from '../hr/loadPeople.js';
import { saveRecordUpdates } from '../hr/saveRecordUpdates.js';
import { cancelRunOnTermination } from '../onboarding/runs/runStatus.js';
import { cancelShiftsAfter, countShiftsAfter } from '../shifts/cancelShiftsAfter.js';
import { countOpenTickets, unassignOpenTickets } from '../tickets/assignTicket.js';
import type { TerminationInput } from './schemas.js';

/** Never earlier than `now`, so a backdated departure leaves past shifts and hours unchanged. */
function calculateDeactivationTime(
  { now, currentUser }: UserContext,
  lastWorkingDate: LocalDate | undefined,
): Date {
  if (!lastWorkingDate) return now;
  const endOfDay = getStartOfDate(addDaysToDate(lastWorkingDate, 1), currentUser.timezone);
  return endOfDay > now ? endOfDay : now;
}

/** The teams of manager `userId` that have no other manager after `date`. */
async function listUnmanagedTeamNames({ db, currentUser }: UserContext, userId: string, date: LocalDate) {
  const isManager = and(eq(teamMembers.orgId, currentUser.orgId), eq(teamMembers.isManager, true));
  const managedTeamIds = db
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(and(isManager, eq(teamMembers.userId, userId)));
  const otherManagersTeamIds = db
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .where(
      and(
        isManager,
        ne(users.id, userId),
        eq(users.active, true),
        or(isNull(hrRecords.lastWorkingDate), gt(hrRecords.lastWorkingDate, date)),
      ),
    );
  const rows = await db
    .select({ name: teams.name })
    .from(teams)
    .where(and(inArray(teams.id, managedTeamIds), notInArray(teams.id, otherManagersTeamIds)))
    .orderBy(teams.name);
  return rows.map((team) => team.name);
}

export async function getTerminationEffects(
  context: UserContext,
  userId: string,
  lastWorkingDate: LocalDate | undefined,
) {
  const user = context.currentUser.permissions.has('account.manage')
    ? await getUser(context, userId)
    : await requireUserInScope(context, 'hr.edit', userId);
  return {
    cancelledShiftCount: await countShiftsAfter(
      context,
      user,
      calculateDeactivationTime(context, lastWorkingDate),
    ),
    unassignedTicketCount: await countOpenTickets(context, user),
    unmanagedTeamNames: await listUnmanagedTeamNames(context, userId, lastWorkingDate ?? getToday(context)),
  };
}

/**
 * Records a departure and cancels the later shifts. The account is deactivated at once, or by
 * `deactivateTerminatedUsersJob` after `lastWorkingDate`. An inactive user is left unchanged.
 */
export function terminateEmployment(
  context: UserContext,
  userId: string,
  { lastWorkingDate, reason }: TerminationInput = {},
) {
  return runInTransaction(context, async (context) => {
    const user = await getUserForUpdate(context, userId);
    assertCanManageRoles(context.currentUser, user.roles);
    if (!user.active) return user;
    await assertNotLastAdmin(context, user);

    const person = await loadPerson(context, userId);
    const values = {
      lastWorkingDate: lastWorkingDate ?? getToday(context),
      ...(reason !== undefined && { terminationReason: reason }),
    };
    await saveRecordUpdates(context, [{ person, values, action: 'hr_record.terminated' }]);
    const deactivationTime = calculateDeactivationTime(context, lastWorkingDate);
    await cancelShiftsAfter(context, user, deactivationTime);
    const isScheduled = deactivationTime > context.now;
    const { startDate } = person.values;
    const isBeforeStart = startDate !== null && values.lastWorkingDate < startDate;
    if (!isScheduled || isBeforeStart) await cancelRunOnTermination(context, userId);
    if (isScheduled) return user;

    await deactivateAccount(context, user);
    await unassignOpenTickets(context, user);
    await recordAuditEntry(context, { action: 'account.deactivated', subjectId: userId });
    return { ...user, active: false };
  });
}
