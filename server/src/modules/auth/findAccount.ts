import { and, eq, getTableColumns, or } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { organizations } from '../../db/schema/organization.js';
import { computeSha256 } from '../../utils/digest.js';
import type { AccountReference } from './schemas.js';

export async function findActiveAccount({ db }: Context, { orgCode, identifier }: AccountReference) {
  const [account] = await db
    .select(getTableColumns(users))
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(
      and(
        eq(organizations.code, orgCode),
        eq(users.active, true),
        or(eq(users.username, identifier), eq(users.email, identifier)),
      ),
    );
  return account;
}

/** The rate limit key. Derived from the typed identifier, so unknown accounts are throttled like existing ones. */
export function buildAccountKey({ orgCode, identifier }: AccountReference): string {
  return computeSha256(JSON.stringify([orgCode, identifier]));
}
