import { isEqual } from 'es-toolkit';
import type { Context, UserContext } from '../../context.js';
import { insertRows } from '../../db/insertRows.js';
import { auditEntries, type FieldChange } from '../../db/schema/audit.js';

export interface AuditEntryInput {
  action: typeof auditEntries.$inferInsert.action;
  subjectId: string;
  changes?: FieldChange[];
}

/** Lists the fields of `newValues` that differ from `oldValues`. */
export function listFieldChanges(
  oldValues: Record<string, unknown>,
  newValues: Record<string, unknown>,
): FieldChange[] {
  return Object.entries(newValues)
    .map(([field, value]) => ({ field, oldValue: oldValues[field] ?? null, newValue: value ?? null }))
    .filter((change) => !isEqual(change.oldValue, change.newValue));
}

export async function recordAuditEntries(
  { db, now, currentUser }: UserContext,
  entries: AuditEntryInput[],
): Promise<void> {
  const { orgId, id: actorId } = currentUser;
  const rows = entries.map(({ action, subjectId, changes = [] }) => ({
    action,
    subjectId,
    changes,
    orgId,
    actorId,
    createdAt: now,
  }));
  await insertRows(db, auditEntries, rows);
}

export function recordAuditEntry(context: UserContext, entry: AuditEntryInput): Promise<void> {
  return recordAuditEntries(context, [entry]);
}

/** For server commands and jobs, which have no actor. */
export async function recordSystemAuditEntry(
  { db, now }: Context,
  orgId: string,
  entry: AuditEntryInput,
): Promise<void> {
  await db.insert(auditEntries).values({ changes: [], ...entry, orgId, createdAt: now });
}
