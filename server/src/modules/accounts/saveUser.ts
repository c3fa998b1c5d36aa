import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { teamMembers, teams, users } from '../../db/schema/accounts.js';
import { ApiError, createFieldError, mapConstraintErrors } from '../../http/errors.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import { deleteSignInCodes } from '../auth/signInCodes.js';
import { assertCanManageRoles, assertNotLastAdmin } from './accountGuards.js';
import type { UserInput } from './schemas.js';
import { getUser, getUserForUpdate } from './userQueries.js';

export const mapIdentifierConflict = mapConstraintErrors({
  users_username_unique: createFieldError('username_taken', 'username', 'Another account has this username'),
  users_email_unique: createFieldError('email_taken', 'email', 'Another account has this email'),
});

/** Keeps `isManager` on the memberships that remain. */
async function setUserTeams(
  { db }: Context,
  { id: userId, orgId }: { id: string; orgId: string },
  teamIds: string[],
) {
  const teamCount = await db.$count(teams, and(eq(teams.orgId, orgId), inArray(teams.id, teamIds)));
  if (teamCount < teamIds.length)
    throw createFieldError('not_found', 'teamIds', 'teamIds contains an unknown team');

  await db
    .delete(teamMembers)
    .where(and(eq(teamMembers.userId, userId), notInArray(teamMembers.teamId, teamIds)));
  if (teamIds.length === 0) return;
  await db
    .insert(teamMembers)
    .values(teamIds.map((teamId) => ({ orgId, teamId, userId })))
    .onConflictDoNothing();
}

export async function insertUser(context: Context, orgId: string, { teamIds, ...values }: UserInput) {
  const rows = await context.db
    .insert(users)
    .values({ ...values, orgId, createdAt: context.now })
    .returning()
    .catch(mapIdentifierConflict);
  const user = getSingleRow(rows);
  await setUserTeams(context, user, teamIds);
  return user;
}

export function createUser(context: UserContext, input: UserInput) {
  return runInTransaction(context, async (context) => {
    assertCanManageRoles(context.currentUser, input.roles);
    const { id } = await insertUser(context, context.currentUser.orgId, input);
    await recordAuditEntry(context, {
      action: 'account.created',
      subjectId: id,
      changes: listFieldChanges({}, input),
    });
    return getUser(context, id);
  });
}

export function updateUser(
  context: UserContext,
  id: string,
  { displayName, username = null, email = null, roles, teamIds }: UserInput,
) {
  return runInTransaction(context, async (context) => {
    const { db, currentUser } = context;
    const user = await getUserForUpdate(context, id);
    const values = { displayName, username, email, roles };
    const changes = listFieldChanges(user, { ...values, teamIds: teamIds.toSorted() });
    const hasNewRoles = changes.some((change) => change.field === 'roles');
    const hasNewIdentifier = username !== user.username || email !== user.email;

    if (hasNewRoles || hasNewIdentifier) assertCanManageRoles(currentUser, [...user.roles, ...roles]);
    if (hasNewRoles && id === currentUser.id && !currentUser.permissions.has('permission.manage')) {
      throw new ApiError(
        'privileged_account',
        "Changing the current user's roles requires permission.manage",
      );
    }
    if (!roles.includes('admin')) await assertNotLastAdmin(context, user);

    await db.update(users).set(values).where(eq(users.id, id)).catch(mapIdentifierConflict);
    await setUserTeams(context, user, teamIds);
    // A code that was mailed to the previous address must stop working.
    if (email !== user.email) await deleteSignInCodes(context, [id]);
    if (changes.length > 0)
      await recordAuditEntry(context, { action: 'account.updated', subjectId: id, changes });
    return getUser(context, id);
  });
}
