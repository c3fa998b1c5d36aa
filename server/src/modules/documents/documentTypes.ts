import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { difference, omit } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { documentTypeJobTitles, documentTypes } from '../../db/schema/documents.js';
import { jobTitles } from '../../db/schema/hr.js';
import { createFieldError, mapConstraintErrors, requireFound } from '../../http/errors.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { DocumentTypeInput } from './schemas.js';

export function listDocumentTypes({ db, currentUser }: UserContext, id?: string) {
  const { jobTitleId } = documentTypeJobTitles;
  return db
    .select({
      ...omit(getTableColumns(documentTypes), ['orgId']),
      jobTitleIds: sql<string[]>`array_remove(array_agg(${jobTitleId} order by ${jobTitleId}), null)`,
    })
    .from(documentTypes)
    .leftJoin(documentTypeJobTitles, eq(documentTypeJobTitles.documentTypeId, documentTypes.id))
    .where(and(eq(documentTypes.orgId, currentUser.orgId), id ? eq(documentTypes.id, id) : undefined))
    .groupBy(documentTypes.id)
    .orderBy(sql`normalize_text(${documentTypes.name})`);
}

export async function getDocumentType(context: UserContext, id: string) {
  const [documentType] = await listDocumentTypes(context, id);
  return requireFound(documentType, 'DocumentType', id);
}

function mapNameConflict(name: string) {
  return mapConstraintErrors({
    document_types_name_unique: createFieldError('name_taken', 'name', `DocumentType exists: name=${name}`),
  });
}

async function replaceJobTitles(
  { db, currentUser: { orgId } }: UserContext,
  documentTypeId: string,
  input: DocumentTypeInput,
) {
  await db.delete(documentTypeJobTitles).where(eq(documentTypeJobTitles.documentTypeId, documentTypeId));
  if (input.requirement !== 'job_titles' || input.jobTitleIds.length === 0) return;
  const rows = await db
    .select({ jobTitleId: jobTitles.id })
    .from(jobTitles)
    .where(and(eq(jobTitles.orgId, orgId), inArray(jobTitles.id, input.jobTitleIds)))
    .for('key share');
  const [unknownId] = difference(
    input.jobTitleIds,
    rows.map((row) => row.jobTitleId),
  );
  if (unknownId) throw createFieldError('not_found', 'jobTitleIds', `JobTitle not found: id=${unknownId}`);
  await db.insert(documentTypeJobTitles).values(rows.map((row) => ({ ...row, orgId, documentTypeId })));
}

export function createDocumentType(context: UserContext, input: DocumentTypeInput) {
  return runInTransaction(context, async (context) => {
    const rows = await context.db
      .insert(documentTypes)
      .values({ ...omit(input, ['jobTitleIds']), orgId: context.currentUser.orgId })
      .returning({ id: documentTypes.id })
      .catch(mapNameConflict(input.name));
    const { id } = getSingleRow(rows);
    await replaceJobTitles(context, id, input);
    await recordAuditEntry(context, {
      action: 'document_type.created',
      subjectId: id,
      changes: listFieldChanges({}, input),
    });
    return getDocumentType(context, id);
  });
}

export function updateDocumentType(context: UserContext, id: string, input: DocumentTypeInput) {
  return runInTransaction(context, async (context) => {
    const oldType = await getDocumentType(context, id);
    await context.db
      .update(documentTypes)
      .set(omit(input, ['jobTitleIds']))
      .where(eq(documentTypes.id, id))
      .catch(mapNameConflict(input.name));
    await replaceJobTitles(context, id, input);
    const newType = await getDocumentType(context, id);
    await recordAuditEntry(context, {
      action: 'document_type.updated',
      subjectId: id,
      changes: listFieldChanges(oldType, newType),
    });
    return newType;
  });
}
