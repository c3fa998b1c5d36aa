import { isEqual } from 'es-toolkit';
import type { Context, UserContext } from '../../context.js';
import { auditEntries, type FieldChange } from '../../db/schema/audit.js';

interface AuditEntryInput {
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

export async function recordAuditEntry(
  { db, now, currentUser }: UserContext,
  entry: AuditEntryInput,
): Promise<void> {
  await db
    .insert(auditEntries)
    .values({ changes: [], ...entry, orgId: currentUser.orgId, actorId: currentUser.id, createdAt: now });
}

/** For server commands and jobs, which have no actor. */
export async function recordSystemAuditEntry(
  { db, now }: Context,
  orgId: string,
  entry: AuditEntryInput,
): Promise<void> {
  await db.insert(auditEntries).values({ changes: [], ...entry, orgId, createdAt: now });
}
