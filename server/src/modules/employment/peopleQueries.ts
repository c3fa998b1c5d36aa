import { and, eq, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { getToday, type UserContext } from '../../context.js';
import { buildSearchCondition, getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { departments, hrRecords, jobTitles } from '../../db/schema/hr.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import { buildScopeCondition, buildTeamCondition } from '../../http/scope.js';
import { addDaysToDate, type LocalDate } from '../../utils/time.js';
import { countDocumentProblemsByUser } from '../documents/countDocumentProblems.js';
import { buildEffectiveTermQuery } from '../hr/buildEffectiveTermQuery.js';
import { deriveStatusFields } from '../hr/recordRules.js';
import type { PeopleFilter, PeopleQuery } from './schemas.js';

const ENDING_NOTICE_DAYS = 30;

function buildStatusConditions(term: ReturnType<typeof buildEffectiveTermQuery>, today: LocalDate) {
  const { active } = users;
  const { startDate, probationEndDate, contractEndDate, lastWorkingDate } = hrRecords;
  const noticeDate = addDaysToDate(today, ENDING_NOTICE_DAYS);
  const isEmployed = sql`${active} and (${startDate} is null or ${startDate} <= ${today})`;
  const hasNoTermination = sql`${active} and ${lastWorkingDate} is null`;
  return {
    active: sql`${active}`,
    pending_start: sql`${active} and ${startDate} > ${today}`,
    employed: isEmployed,
    probation: sql`${isEmployed} and ${probationEndDate} >= ${today}`,
    pending_termination: sql`${active} and ${lastWorkingDate} is not null`,
    terminated: sql`not ${active}`,
    incomplete: sql`${active} and (${startDate} is null or ${term.jobTitleId} is null)`,
    probation_ending: sql`${hasNoTermination} and ${probationEndDate} between ${today} and ${noticeDate}`,
    // An expired contract stays listed until HR extends it or records the departure.
    contract_ending: sql`${hasNoTermination} and ${contractEndDate} <= ${noticeDate}`,
  };
}

/** The parts that the list, its counts and the export share, so that all three have the same scope. */
function buildQueryParts(
  context: UserContext,
  { status, search, departmentId, teamId, siteId }: PeopleFilter,
) {
  const { currentUser } = context;
  const today = getToday(context);
  const term = buildEffectiveTermQuery(users.id, today);
  const statusConditions = buildStatusConditions(term, today);
  const searchText = sql`concat_ws(' ', ${users.normalizedName}, ${hrRecords.searchText}, ${jobTitles.normalizedName})`;
  const condition = and(
    eq(users.orgId, currentUser.orgId),
    buildScopeCondition(currentUser, 'hr.view', users.id),
    status && statusConditions[status],
    buildSearchCondition(searchText, search),
    departmentId ? eq(term.departmentId, departmentId) : undefined,
    siteId ? eq(hrRecords.mainSiteId, siteId) : undefined,
    teamId ? buildTeamCondition(teamId, users.id) : undefined,
  );
  return { term, statusConditions, condition };
}

export async function listPersonIds(context: UserContext, filter: PeopleFilter): Promise<string[]> {
  const { term, condition } = buildQueryParts(context, filter);
  const rows = await context.db
    .select({ id: users.id })
    .from(users)
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .leftJoinLateral(term, sql`true`)
    .leftJoin(jobTitles, eq(jobTitles.id, term.jobTitleId))
    .where(condition);
  return rows.map((row) => row.id);
}

export async function countPeople(context: UserContext, filter: Omit<PeopleFilter, 'status'>) {
  const { term, statusConditions, condition } = buildQueryParts(context, filter);
  const rows = await context.db
    .select(
      mapValues(
        statusConditions,
        (statusCondition) => sql<number>`(count(*) filter (where ${statusCondition}))::int`,
      ),
    )
    .from(users)
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .leftJoinLateral(term, sql`true`)
    .leftJoin(jobTitles, eq(jobTitles.id, term.jobTitleId))
    .where(condition);
  return getSingleRow(rows);
}

export async function listPeople(context: UserContext, { cursor, limit, ...filter }: PeopleQuery) {
  const { term, condition } = buildQueryParts(context, filter);
  const rows = await context.db
    .select({
      user: users,
      employeeNumber: hrRecords.employeeNumber,
      startDate: hrRecords.startDate,
      probationEndDate: hrRecords.probationEndDate,
      contractEndDate: hrRecords.contractEndDate,
      lastWorkingDate: hrRecords.lastWorkingDate,
      // Joined outside the lateral subquery, which would repeat both joins for every searched row.
      jobTitle: jobTitles.name,
      department: departments.name,
    })
    .from(users)
    .leftJoin(hrRecords, eq(hrRecords.userId, users.id))
    .leftJoinLateral(term, sql`true`)
    .leftJoin(jobTitles, eq(jobTitles.id, term.jobTitleId))
    .leftJoin(departments, eq(departments.id, term.departmentId))
    .where(and(condition, buildCursorCondition([users.normalizedName, users.id], cursor)))
    .orderBy(users.normalizedName, users.id)
    .limit(limit + 1);

  const today = getToday(context);
  const page = buildPage(rows, limit, ({ user }) => [user.normalizedName, user.id]);
  const problemsByUserId = await countDocumentProblemsByUser(
    context,
    page.items.map(({ user }) => user.id),
  );
  const items = page.items.map(({ user, ...values }) => ({
    userId: user.id,
    displayName: user.displayName,
    documentProblems: problemsByUserId.get(user.id) ?? null,
    ...values,
    ...deriveStatusFields({ ...values, active: user.active }, today),
  }));
  return { ...page, items };
}
