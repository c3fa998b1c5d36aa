import { eq } from 'drizzle-orm';
import { runInTransaction, type Context, type UserContext } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { organizations } from '../../db/schema/organization.js';
import { ApiError, mapConstraintErrors } from '../../http/errors.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';

export async function insertOrganization({ db, now }: Context, code: string, name: string) {
  const rows = await db
    .insert(organizations)
    .values({ code, name, createdAt: now })
    .returning()
    .catch(
      mapConstraintErrors({
        organizations_code_unique: new ApiError(
          'org_code_taken',
          `Organization already exists: code=${code}`,
        ),
      }),
    );
  return getSingleRow(rows);
}

export function renameOrganization(context: UserContext, name: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const isOwnOrganization = eq(organizations.id, context.currentUser.orgId);
    const organization = getSingleRow(await context.db.select().from(organizations).where(isOwnOrganization));
    await context.db.update(organizations).set({ name }).where(isOwnOrganization);
    await recordAuditEntry(context, {
      action: 'organization.renamed',
      subjectId: organization.id,
      changes: listFieldChanges(organization, { name }),
    });
  });
}
