import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { teams } from '../../db/schema/accounts.js';
import { departments, jobTitles } from '../../db/schema/hr.js';
import { sites } from '../../db/schema/organization.js';
import { createFieldError } from '../../http/errors.js';

/** The named entities that a record refers to by id. */
const REFERENCE_TYPES = [
  { kind: 'job_title', table: jobTitles, field: 'jobTitleId' },
  { kind: 'department', table: departments, field: 'departmentId' },
  { kind: 'site', table: sites, field: 'mainSiteId' },
  { kind: 'team', table: teams, field: 'teamId' },
] as const;
type ReferenceType = (typeof REFERENCE_TYPES)[number];

export interface Reference {
  kind: ReferenceType['kind'];
  id: string;
  name: string;
}

export type NameResolver = (id: string | null) => string | null;

export async function listReferences({ db, currentUser }: UserContext): Promise<Reference[]> {
  const references: Reference[] = [];
  for (const { kind, table } of REFERENCE_TYPES) {
    const rows = await db
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(eq(table.orgId, currentUser.orgId));
    for (const row of rows) references.push({ kind, ...row });
  }
  return references;
}

export async function loadNameResolver(context: UserContext): Promise<NameResolver> {
  const namesById = new Map((await listReferences(context)).map(({ id, name }) => [id, name]));
  return (id) => namesById.get(id ?? '') ?? null;
}

/** A foreign key alone would accept an id of another organization. */
export async function assertReferencesExist(
  { db, currentUser }: UserContext,
  ids: Partial<Record<ReferenceType['field'], string | null>>,
): Promise<void> {
  for (const { table, field } of REFERENCE_TYPES) {
    const id = ids[field];
    if (id && (await db.$count(table, and(eq(table.id, id), eq(table.orgId, currentUser.orgId)))) === 0)
      throw createFieldError('not_found', field, `Unknown ${field}=${id}`);
  }
}
