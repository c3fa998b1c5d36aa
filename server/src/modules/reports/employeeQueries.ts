import { and, eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { buildSearchCondition } from '../../db/queries.js';
import { teamMembers, teams, users } from '../../db/schema/accounts.js';
import { hrRecords } from '../../db/schema/hr.js';
import { buildCursorCondition, buildPage, buildSinglePage } from '../../http/pagination.js';
import { buildEffectiveTermQuery } from '../hr/buildEffectiveTermQuery.js';
import { buildUserCondition } from './reportScope.js';
import type { EmployeeQuery, ReportFilter } from './schemas.js';

const USER_KEY_COLUMNS = { orgId: users.orgId, userId: users.id };
const IDENTITY_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  active: users.active,
  employeeNumber: hrRecords.employeeNumber,
};

/** In name order, with the employment term that applies on the period's last day. */
export function selectEmployees(context: UserContext, filter: ReportFilter) {
  const term = buildEffectiveTermQuery(users.id, filter.to);
  return context.db
    .select({
      ...IDENTITY_COLUMNS,
      jobTitle: term.jobTitle,
      department: term.department,
      contractHoursWeek: term.contractHoursWeek,
    })
    .from(users)
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .leftJoinLateral(term, sql`true`)
    .where(buildUserCondition(context, USER_KEY_COLUMNS, filter))
    .orderBy(users.normalizedName, users.id);
}

/** Includes deactivated users, whose past hours remain in reports. */
export async function listReportEmployees(context: UserContext, { search, cursor, limit }: EmployeeQuery) {
  const searchText = sql`concat_ws(' ', ${users.normalizedName}, normalize_text(${hrRecords.employeeNumber}))`;
  const rows = await context.db
    .select({ ...IDENTITY_COLUMNS, normalizedName: users.normalizedName })
    .from(users)
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .where(
      and(
        buildUserCondition(context, USER_KEY_COLUMNS),
        buildSearchCondition(searchText, search),
        buildCursorCondition([users.normalizedName, users.id], cursor),
      ),
    )
    .orderBy(users.normalizedName, users.id)
    .limit(limit + 1);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.normalizedName, row.id]);
  return { items: items.map((row) => omit(row, ['normalizedName'])), nextCursor };
}

export async function listReportTeams(context: UserContext) {
  const rows = await context.db
    .select({ id: teams.id, name: teams.name })
    .from(teams)
    .innerJoin(teamMembers, eq(teamMembers.teamId, teams.id))
    .where(buildUserCondition(context, teamMembers))
    .groupBy(teams.id)
    .orderBy(sql`normalize_text(${teams.name})`);
  return buildSinglePage(rows);
}
