import { and, arrayContains, countDistinct, eq, notExists } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { teamMembers, teams, users } from '../../db/schema/accounts.js';
import { credentials } from '../../db/schema/auth.js';
import { checkpoints, sites } from '../../db/schema/organization.js';
import { UNMANAGED_EMPLOYEE_CONDITION } from '../accounts/userQueries.js';

export async function getSetupSummary({ db, currentUser: { orgId } }: UserContext) {
  const isActiveCheckpoint = and(eq(checkpoints.orgId, orgId), eq(checkpoints.status, 'active'));
  const isActiveUser = and(eq(users.orgId, orgId), eq(users.active, true));
  const hasNeverSignedIn = notExists(db.select().from(credentials).where(eq(credentials.userId, users.id)));
  const managedTeams = await db
    .select({ count: countDistinct(teamMembers.teamId) })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(and(isActiveUser, eq(teamMembers.isManager, true)));
  return {
    siteCount: await db.$count(sites, eq(sites.orgId, orgId)),
    qrCodeCount: await db.$count(checkpoints, and(isActiveCheckpoint, eq(checkpoints.kind, 'qr'))),
    nfcTagCount: await db.$count(checkpoints, and(isActiveCheckpoint, eq(checkpoints.kind, 'nfc'))),
    teamCount: await db.$count(teams, eq(teams.orgId, orgId)),
    managedTeamCount: getSingleRow(managedTeams).count,
    accountCount: await db.$count(users, isActiveUser),
    employeeCount: await db.$count(users, and(isActiveUser, arrayContains(users.roles, ['employee']))),
    unmanagedEmployeeCount: await db.$count(users, and(eq(users.orgId, orgId), UNMANAGED_EMPLOYEE_CONDITION)),
    managerCount: await db.$count(users, and(isActiveUser, arrayContains(users.roles, ['manager']))),
    pendingSignInCount: await db.$count(users, and(isActiveUser, hasNeverSignedIn)),
  };
}
