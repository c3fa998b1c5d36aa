import type { Context } from '../../context.js';
import { getSingleRow } from '../../db/queries.js';
import { organizations } from '../../db/schema/organization.js';
import { ApiError, mapConstraintErrors } from '../../http/errors.js';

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
