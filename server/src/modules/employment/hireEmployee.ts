import { runInTransaction, type UserContext } from '../../context.js';
import { issueSignInCode } from '../accounts/issueSignInCode.js';
import { createUser } from '../accounts/saveUser.js';
import { createUsernameGenerator, listUsernames } from '../accounts/usernames.js';
import { loadPerson } from '../hr/loadPeople.js';
import { assertCanManageAccounts } from '../hr/recordAccess.js';
import { assertReferencesExist } from '../hr/references.js';
import { saveRecordUpdates } from '../hr/saveRecordUpdates.js';
import { startRun } from '../onboarding/runs/startRun.js';
import type { HireInput } from './schemas.js';

/** Creates the account, team memberships, record, onboarding run and invitation, or none of them. */
export function hireEmployee(context: UserContext, input: HireInput) {
  const { displayName, username, email, roles, teamIds, term, shouldInvite, onboarding, ...values } = input;
  return runInTransaction(context, async (context) => {
    assertCanManageAccounts(context.currentUser);
    await assertReferencesExist(context, { ...values, ...term });
    const user = await createUser(context, {
      displayName,
      username: username ?? createUsernameGenerator(await listUsernames(context))(displayName),
      email,
      roles,
      teamIds,
    });
    const person = await loadPerson(context, user.id);
    await saveRecordUpdates(context, [
      { person, values, term: { ...term, effectiveFrom: values.startDate } },
    ]);
    if (onboarding) await startRun(context, { userId: user.id, ...onboarding });
    return { user, signInCode: shouldInvite ? await issueSignInCode(context, user.id) : null };
  });
}
