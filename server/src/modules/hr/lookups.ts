import { and, eq, sql } from 'drizzle-orm';
import pg from 'pg';
import { runInTransaction, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { departments, jobTitles } from '../../db/schema/hr.js';
import { ApiError, createFieldError, mapConstraintErrors, requireFound } from '../../http/errors.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';

/** The lookup tables that HR maintains. */
const LOOKUP_TABLES = { department: departments, job_title: jobTitles };
export type LookupKind = keyof typeof LOOKUP_TABLES;

function mapNameConflict(name: string) {
  const error = createFieldError('name_taken', 'name', `Entry already exists: name=${name}`);
  return mapConstraintErrors({ departments_name_unique: error, job_titles_name_unique: error });
}

export function listLookupEntries({ db, currentUser }: UserContext, kind: LookupKind) {
  const table = LOOKUP_TABLES[kind];
  return db
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(eq(table.orgId, currentUser.orgId))
    .orderBy(sql`normalize_text(${table.name})`);
}

export async function getLookupEntry({ db, currentUser }: UserContext, kind: LookupKind, id: string) {
  const table = LOOKUP_TABLES[kind];
  const [entry] = await db
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(and(eq(table.id, id), eq(table.orgId, currentUser.orgId)));
  return requireFound(entry, kind, id);
}

export function createLookupEntry(context: UserContext, kind: LookupKind, name: string) {
  return runInTransaction(context, async (context) => {
    const rows = await context.db
      .insert(LOOKUP_TABLES[kind])
      .values({ orgId: context.currentUser.orgId, name })
      .returning()
      .catch(mapNameConflict(name));
    const { id } = getSingleRow(rows);
    const changes = listFieldChanges({}, { name });
    await recordAuditEntry(context, { action: `${kind}.created`, subjectId: id, changes });
    return { id, name };
  });
}

export function renameLookupEntry(context: UserContext, kind: LookupKind, id: string, name: string) {
  return runInTransaction(context, async (context) => {
    const table = LOOKUP_TABLES[kind];
    const changes = listFieldChanges(await getLookupEntry(context, kind, id), { name });
    await context.db.update(table).set({ name }).where(eq(table.id, id)).catch(mapNameConflict(name));
    await recordAuditEntry(context, { action: `${kind}.updated`, subjectId: id, changes });
    return { id, name };
  });
}

const FOREIGN_KEY_VIOLATION = '23503';

export function deleteLookupEntry(context: UserContext, kind: LookupKind, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const table = LOOKUP_TABLES[kind];
    const changes = listFieldChanges(await getLookupEntry(context, kind, id), { name: null });
    await context.db
      .delete(table)
      .where(eq(table.id, id))
      .catch((error: Error) => {
        const isReferenced =
          error.cause instanceof pg.DatabaseError && error.cause.code === FOREIGN_KEY_VIOLATION;
        throw isReferenced ? new ApiError('lookup_entry_in_use', `${kind} is referenced: id=${id}`) : error;
      });
    await recordAuditEntry(context, { action: `${kind}.deleted`, subjectId: id, changes });
  });
}
