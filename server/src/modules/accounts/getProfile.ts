import { and, desc, eq, inArray, lte } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { teams } from '../../db/schema/accounts.js';
import { authSessions } from '../../db/schema/auth.js';
import { organizations } from '../../db/schema/organization.js';
import { overtimePolicies } from '../../db/schema/timesheets.js';
import { getUser } from './userQueries.js';

async function getOrganization({ db, now, currentUser }: UserContext) {
  const { id, code, name } = organizations;
  const { timezone, weekStartsOn, overtimeDailyMin, overtimeWeeklyMin } = overtimePolicies;
  const rows = await db
    .select({ id, code, name, timezone, weekStartsOn, overtimeDailyMin, overtimeWeeklyMin })
    .from(organizations)
    .innerJoin(overtimePolicies, eq(overtimePolicies.orgId, organizations.id))
    .where(and(eq(organizations.id, currentUser.orgId), lte(overtimePolicies.effectiveAt, now)))
    .orderBy(desc(overtimePolicies.effectiveFrom))
    .limit(1);
  return getSingleRow(rows);
}

export async function getProfile(context: UserContext) {
  const { db, currentUser } = context;
  const user = await getUser(context, currentUser.id);
  const userTeams = await db.select().from(teams).where(inArray(teams.id, user.teamIds)).orderBy(teams.name);
  const session = getSingleRow(
    await db.select().from(authSessions).where(eq(authSessions.id, currentUser.authSessionId)),
  );
  const permissions = [...currentUser.permissions.keys()];
  return {
    ...user,
    teamNames: userTeams.map((team) => team.name),
    permissions,
    organizationWidePermissions: permissions.filter(
      (key) => currentUser.permissions.get(key) === 'organization',
    ),
    mustChoosePassword: session.mustChoosePassword,
    organization: await getOrganization(context),
  };
}
