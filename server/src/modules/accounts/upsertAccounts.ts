import { omit } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { insertRows } from '../../db/insertRows.js';
import { teamMembers, users } from '../../db/schema/accounts.js';
import { listFieldChanges, recordAuditEntries } from '../audit/recordAuditEntry.js';
import { deleteSignInCodes } from '../auth/signInCodes.js';
import { mapIdentifierConflict } from './saveUser.js';

export type Account = Pick<
  typeof users.$inferSelect,
  'id' | 'displayName' | 'username' | 'email' | 'roles' | 'active'
> & {
  teamIds: string[];
};

interface AccountUpdate {
  /** Undefined for a new account. */
  oldAccount: Account | undefined;
  account: Account;
}

/**
 * Creates accounts, changes names and identifiers, and adds team memberships, in a fixed number of
 * statements. The caller holds the users' locks and has authorized each change.
 */
export async function upsertAccounts(context: UserContext, updates: AccountUpdate[]): Promise<void> {
  const { db, now, currentUser } = context;
  const { orgId } = currentUser;
  const effectiveUpdates = updates
    .map((update) => ({
      ...update,
      changes: listFieldChanges(update.oldAccount ?? {}, omit(update.account, ['id', 'active'])),
    }))
    .filter(({ changes }) => changes.length > 0);
  const accounts = effectiveUpdates.map(({ account }) => ({ ...account, orgId, createdAt: now }));
  const memberships = accounts.flatMap(({ id, teamIds }) =>
    teamIds.map((teamId) => ({ orgId, teamId, userId: id, isManager: false })),
  );
  const emailUpdates = effectiveUpdates.filter(
    ({ oldAccount, account }) => oldAccount && oldAccount.email !== account.email,
  );

  await insertRows(db, users, accounts, {
    targetKeys: ['id'],
    updatedKeys: ['displayName', 'username', 'email'],
  }).catch(mapIdentifierConflict);
  await insertRows(db, teamMembers, memberships, { targetKeys: ['teamId', 'userId'] });
  await deleteSignInCodes(
    context,
    emailUpdates.map(({ account }) => account.id),
  );
  await recordAuditEntries(
    context,
    effectiveUpdates.map(({ oldAccount, account, changes }) => ({
      action: oldAccount ? 'account.updated' : 'account.created',
      subjectId: account.id,
      changes,
    })),
  );
}
