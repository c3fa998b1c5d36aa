import { and, desc, eq, like, or, sql } from 'drizzle-orm';
import { compact, isPlainObject } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { auditEntries } from '../../db/schema/audit.js';
import { buildPage } from '../../http/pagination.js';
import { requireUserInScope } from '../../http/scope.js';
import { loadNameResolver, type NameResolver } from './references.js';
import type { HistoryQuery } from './schemas.js';

/** Other entries about a user, such as attendance corrections, are outside `hr.view`. */
const ACTION_PATTERNS = ['hr_record.%', 'account.%', 'document.%', 'onboarding%'];

function formatValues(field: string, value: unknown, resolveName: NameResolver): string[] {
  if (Array.isArray(value)) return value.flatMap((item) => formatValues(field, item, resolveName));
  if (field === 'emergencyContacts' && isPlainObject(value))
    return [compact([value.name, value.relationship, value.phone]).join(' · ')];
  if (typeof value === 'string') return [/Ids?$/.test(field) ? (resolveName(value) ?? '(deleted)') : value];
  return value === null ? [] : [JSON.stringify(value)];
}

export async function listRecordHistory(
  context: UserContext,
  userId: string,
  { cursor, limit }: HistoryQuery,
) {
  await requireUserInScope(context, 'hr.view', userId);
  const { id, action, changes, createdAt } = auditEntries;
  const rows = await context.db
    .select({ id, action, changes, createdAt, actorName: users.displayName })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.actorId))
    .where(
      and(
        eq(auditEntries.orgId, context.currentUser.orgId),
        eq(auditEntries.subjectId, userId),
        or(...ACTION_PATTERNS.map((pattern) => like(action, pattern))),
        cursor && sql`(${createdAt}, ${id}) < (${new Date(cursor[0]).toISOString()}, ${cursor[1]})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);

  const resolveName = await loadNameResolver(context);
  const entries = rows.map((row) => ({
    ...row,
    changes: row.changes.map(({ field, oldValue, newValue }) => ({
      field,
      oldValues: formatValues(field, oldValue, resolveName),
      newValues: formatValues(field, newValue, resolveName),
    })),
  }));
  return buildPage(entries, limit, (entry) => [entry.createdAt.getTime(), entry.id]);
}
