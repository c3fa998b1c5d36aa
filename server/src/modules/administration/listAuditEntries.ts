import { and, desc, eq, gte, inArray, lt, notInArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { UserContext } from '../../context.js';
import { buildSearchCondition } from '../../db/queries.js';
import { teams, users } from '../../db/schema/accounts.js';
import { auditEntries } from '../../db/schema/audit.js';
import { checkpoints, sites } from '../../db/schema/organization.js';
import { courses } from '../../db/schema/training.js';
import { buildPage } from '../../http/pagination.js';
import { buildScopeCondition } from '../../http/scope.js';
import { addDaysToDate, getStartOfDate } from '../../utils/time.js';
import { formatChanges } from '../hr/formatChanges.js';
import { loadNameResolver } from '../hr/references.js';
import type { AuditQuery } from './schemas.js';

const ENTITIES_BY_CATEGORY = {
  accounts: ['account', 'team', 'permission'],
  attendance: ['attendance', 'correction_request', 'exception', 'timesheet', 'period', 'report'],
  settings: ['organization', 'site', 'checkpoint', 'overtime_policy'],
};

const subjects = alias(users, 'subjects');
const entity = sql`split_part(${auditEntries.action}, '.', 1)`;
const subjectName = sql<
  string | null
>`coalesce(${subjects.displayName}, ${teams.name}, ${sites.name}, ${checkpoints.label}, ${courses.title})`;

/** An entity that is not listed counts as HR data, so a new kind of entry is redacted by default. */
const isHrEntry = notInArray(entity, Object.values(ENTITIES_BY_CATEGORY).flat());

export async function listAuditEntries(
  context: UserContext,
  { category, search, from, to, cursor, limit }: AuditQuery,
) {
  const { db, currentUser } = context;
  const { id, action, subjectId, changes, createdAt } = auditEntries;
  const rows = await db
    .select({
      id,
      action,
      changes,
      createdAt,
      subjectName,
      actorName: users.displayName,
      isRedacted: sql<boolean>`${isHrEntry} and not (${buildScopeCondition(currentUser, 'hr.view', subjectId)})`,
    })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.actorId))
    .leftJoin(subjects, eq(subjects.id, subjectId))
    .leftJoin(teams, eq(teams.id, subjectId))
    .leftJoin(sites, eq(sites.id, subjectId))
    .leftJoin(checkpoints, eq(checkpoints.id, subjectId))
    .leftJoin(courses, eq(courses.id, subjectId))
    .where(
      and(
        eq(auditEntries.orgId, currentUser.orgId),
        buildScopeCondition(currentUser, 'audit.view', subjectId),
        category === 'hr' ? isHrEntry : category && inArray(entity, ENTITIES_BY_CATEGORY[category]),
        buildSearchCondition(
          sql`normalize_text(concat_ws(' ', ${users.displayName}, ${subjectName}))`,
          search,
        ),
        from ? gte(createdAt, getStartOfDate(from, currentUser.timezone)) : undefined,
        to ? lt(createdAt, getStartOfDate(addDaysToDate(to, 1), currentUser.timezone)) : undefined,
        cursor && lt(id, cursor[0]),
      ),
    )
    .orderBy(desc(id))
    .limit(limit + 1);
  const resolveName = await loadNameResolver(context);
  const entries = rows.map((row) => ({
    ...row,
    changes: row.isRedacted ? [] : formatChanges(row.changes, resolveName),
  }));
  return buildPage(entries, limit, (entry) => [entry.id]);
}
