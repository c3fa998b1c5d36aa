import { and, eq, inArray, ne } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { buildSearchCondition } from '../../db/queries.js';
import { teamMembers, users } from '../../db/schema/accounts.js';
import { hrRecords } from '../../db/schema/hr.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import type { TeamContactQuery } from './schemas.js';

/** The phone and emergency contacts of the members of the teams that the current user manages. */
export async function listTeamContacts(
  { db, currentUser }: UserContext,
  { search, cursor, limit }: TeamContactQuery,
) {
  const managedTeamIds = db
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(and(eq(teamMembers.userId, currentUser.id), eq(teamMembers.isManager, true)));
  const memberIds = db
    .select({ id: teamMembers.userId })
    .from(teamMembers)
    .where(inArray(teamMembers.teamId, managedTeamIds));
  const rows = await db
    .select({ user: users, phone: hrRecords.phone, emergencyContacts: hrRecords.emergencyContacts })
    .from(users)
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .where(
      and(
        eq(users.orgId, currentUser.orgId),
        eq(users.active, true),
        ne(users.id, currentUser.id),
        inArray(users.id, memberIds),
        buildSearchCondition(users.normalizedName, search),
        buildCursorCondition([users.normalizedName, users.id], cursor),
      ),
    )
    .orderBy(users.normalizedName, users.id)
    .limit(limit + 1);
  const page = buildPage(rows, limit, ({ user }) => [user.normalizedName, user.id]);
  const items = page.items.map(({ user, phone, emergencyContacts }) => ({
    userId: user.id,
    displayName: user.displayName,
    phone,
    emergencyContacts: emergencyContacts ?? [],
  }));
  return { ...page, items };
}
