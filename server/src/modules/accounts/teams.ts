import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { teamMembers, teams, users } from '../../db/schema/accounts.js';
import { ApiError, createFieldError, mapConstraintErrors, requireFound } from '../../http/errors.js';
import { buildSinglePage } from '../../http/pagination.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import { updateUser } from './saveUser.js';
import type { TeamInput, TeamMembershipInput, UserSummary } from './schemas.js';
import { getUserForUpdate } from './userQueries.js';

function mapNameConflict(name: string) {
  return mapConstraintErrors({
    teams_name_unique: createFieldError('name_taken', 'name', `Team already exists: name=${name}`),
  });
}

async function selectTeams({ db, currentUser }: UserContext, condition?: SQL) {
  const managers = sql<UserSummary[]>`coalesce(
    json_agg(json_build_object('id', ${users.id}, 'displayName', ${users.displayName}) order by ${users.normalizedName})
      filter (where ${teamMembers.isManager} and ${users.active}),
    '[]')`;
  const rows = await db
    .select({ id: teams.id, name: teams.name, memberCount: count(users.id), managers })
    .from(teams)
    .leftJoin(teamMembers, eq(teamMembers.teamId, teams.id))
    .leftJoin(users, and(eq(users.id, teamMembers.userId), eq(users.active, true)))
    .where(and(eq(teams.orgId, currentUser.orgId), condition))
    .groupBy(teams.id)
    .orderBy(sql`normalize_text(${teams.name})`);
  return rows.map((team) => ({ ...team, managerIds: team.managers.map((manager) => manager.id) }));
}

async function getTeam(context: UserContext, id: string) {
  const [team] = await selectTeams(context, eq(teams.id, id));
  return requireFound(team, 'Team', id);
}

/** A team-scoped holder could otherwise widen their own scope. */
function assertCanManageTeams({ currentUser }: UserContext): void {
  if (currentUser.permissions.get('account.manage') !== 'organization')
    throw new ApiError('forbidden', 'Changing teams requires organization-wide account.manage');
}

function getAuditedValues({ name, managers }: { name: string; managers: UserSummary[] }) {
  return { name, managerNames: managers.map((manager) => manager.displayName) };
}

/** A former manager stays a member. */
async function setTeamManagers(
  { db, currentUser: { orgId } }: UserContext,
  teamId: string,
  managerIds: string[],
) {
  const userCount = await db.$count(users, and(eq(users.orgId, orgId), inArray(users.id, managerIds)));
  if (userCount < managerIds.length)
    throw createFieldError('not_found', 'managerIds', 'managerIds contains an unknown user');

  await db.update(teamMembers).set({ isManager: false }).where(eq(teamMembers.teamId, teamId));
  if (managerIds.length === 0) return;
  await db
    .insert(teamMembers)
    .values(managerIds.map((userId) => ({ orgId, teamId, userId, isManager: true })))
    .onConflictDoUpdate({ target: [teamMembers.teamId, teamMembers.userId], set: { isManager: true } });
}

export async function listTeams(context: UserContext) {
  return buildSinglePage(await selectTeams(context));
}

export function createTeam(context: UserContext, input: TeamInput) {
  return runInTransaction(context, async (context) => {
    assertCanManageTeams(context);
    const rows = await context.db
      .insert(teams)
      .values({ orgId: context.currentUser.orgId, name: input.name })
      .returning()
      .catch(mapNameConflict(input.name));
    const { id } = getSingleRow(rows);
    await setTeamManagers(context, id, input.managerIds);
    const savedTeam = await getTeam(context, id);
    await recordAuditEntry(context, {
      action: 'team.created',
      subjectId: id,
      changes: listFieldChanges({}, getAuditedValues(savedTeam)),
    });
    return savedTeam;
  });
}

export function updateTeam(context: UserContext, id: string, input: TeamInput) {
  return runInTransaction(context, async (context) => {
    assertCanManageTeams(context);
    const team = await getTeam(context, id);
    await context.db
      .update(teams)
      .set({ name: input.name })
      .where(eq(teams.id, id))
      .catch(mapNameConflict(input.name));
    await setTeamManagers(context, id, input.managerIds);
    const savedTeam = await getTeam(context, id);
    await recordAuditEntry(context, {
      action: 'team.updated',
      subjectId: id,
      changes: listFieldChanges(getAuditedValues(team), getAuditedValues(savedTeam)),
    });
    return savedTeam;
  });
}

export function deleteTeam(context: UserContext, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    assertCanManageTeams(context);
    const team = await getTeam(context, id);
    await context.db.delete(teams).where(eq(teams.id, id));
    await recordAuditEntry(context, {
      action: 'team.deleted',
      subjectId: id,
      changes: listFieldChanges(team, { name: null }),
    });
  });
}

export function setTeamMembership(
  context: UserContext,
  id: string,
  { userId, isMember }: TeamMembershipInput,
) {
  return runInTransaction(context, async (context) => {
    const user = await getUserForUpdate(context, userId);
    const otherTeamIds = user.teamIds.filter((teamId) => teamId !== id);
    await updateUser(context, userId, { ...user, teamIds: isMember ? [...otherTeamIds, id] : otherTeamIds });
    return getTeam(context, id);
  });
}
