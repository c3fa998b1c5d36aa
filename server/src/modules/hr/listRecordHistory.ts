import { and, desc, eq, like, or, sql } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { auditEntries } from '../../db/schema/audit.js';
import { buildPage } from '../../http/pagination.js';
import { requireUserInScope } from '../../http/scope.js';
import { formatChanges } from './formatChanges.js';
import { loadNameResolver } from './references.js';
import type { HistoryQuery } from './schemas.js';

/** Other entries about a user, such as attendance corrections, are outside `hr.view`. */
const ACTION_PATTERNS = ['hr_record.%', 'account.%', 'document.%', 'onboarding%'];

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
    changes: formatChanges(row.changes, resolveName),
  }));
  return buildPage(entries, limit, (entry) => [entry.createdAt.getTime(), entry.id]);
}
