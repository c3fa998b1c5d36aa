import { and, eq, sql } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { sites } from '../../db/schema/organization.js';
import { ApiError, createFieldError, mapConstraintErrors, requireFound } from '../../http/errors.js';
import { buildSinglePage } from '../../http/pagination.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import type { SiteInput } from './schemas.js';

function mapNameConflict(name: string) {
  return mapConstraintErrors({
    sites_name_unique: createFieldError('name_taken', 'name', `Site already exists: name=${name}`),
  });
}

export async function getSite({ db, currentUser }: UserContext, id: string) {
  const [site] = await db
    .select()
    .from(sites)
    .where(and(eq(sites.id, id), eq(sites.orgId, currentUser.orgId)));
  return requireFound(site, 'Site', id);
}

export async function listSites({ db, currentUser }: UserContext) {
  return buildSinglePage(
    await db
      .select()
      .from(sites)
      .where(eq(sites.orgId, currentUser.orgId))
      .orderBy(sql`normalize_text(${sites.name})`),
  );
}

export function createSite(context: UserContext, input: SiteInput) {
  return runInTransaction(context, async (context) => {
    const rows = await context.db
      .insert(sites)
      .values({ ...input, orgId: context.currentUser.orgId })
      .returning()
      .catch(mapNameConflict(input.name));
    const site = getSingleRow(rows);
    await recordAuditEntry(context, {
      action: 'site.created',
      subjectId: site.id,
      changes: listFieldChanges({}, input),
    });
    return site;
  });
}

export function updateSite(context: UserContext, id: string, { name, lat = null, lng = null }: SiteInput) {
  return runInTransaction(context, async (context) => {
    const site = await getSite(context, id);
    const values = { name, lat, lng };
    await context.db.update(sites).set(values).where(eq(sites.id, id)).catch(mapNameConflict(name));
    await recordAuditEntry(context, {
      action: 'site.updated',
      subjectId: id,
      changes: listFieldChanges(site, values),
    });
    return { ...site, ...values };
  });
}

export function deleteSite(context: UserContext, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const site = await getSite(context, id);
    const inUseError = new ApiError('site_in_use', `Site is referenced by other records: id=${id}`);
    await context.db
      .delete(sites)
      .where(eq(sites.id, id))
      .catch(
        mapConstraintErrors({
          checkpoints_site_id_sites_id_fk: inUseError,
          shifts_site_id_sites_id_fk: inUseError,
          hr_records_main_site_id_sites_id_fk: inUseError,
        }),
      );
    await recordAuditEntry(context, {
      action: 'site.deleted',
      subjectId: id,
      changes: listFieldChanges(site, { name: null }),
    });
  });
}
