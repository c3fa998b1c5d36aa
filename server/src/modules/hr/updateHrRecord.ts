import { runInTransaction, type UserContext } from '../../context.js';
import { ApiError, requireFound } from '../../http/errors.js';
import { requireUserInScope } from '../../http/scope.js';
import type { LocalDate } from '../../utils/time.js';
import { updateUser } from '../accounts/saveUser.js';
import { getHrRecord } from './getHrRecord.js';
import { loadPersonForUpdate } from './loadPeople.js';
import { assertCanManageAccounts } from './recordAccess.js';
import { assertReferencesExist } from './references.js';
import { saveRecordUpdates } from './saveRecordUpdates.js';
import type { HrRecordInput } from './schemas.js';

const SELF_SERVICE_FIELDS = ['phone', 'personalEmail', 'address', 'emergencyContacts'];

export function updateHrRecord(context: UserContext, userId: string, { version, ...input }: HrRecordInput) {
  return runInTransaction(context, async (context) => {
    const { displayName, teamIds, term, ...values } = input;
    const isSelfService =
      userId === context.currentUser.id &&
      Object.keys(input).every((field) => SELF_SERVICE_FIELDS.includes(field));
    if (!isSelfService) await requireUserInScope(context, 'hr.edit', userId);
    if (teamIds) assertCanManageAccounts(context.currentUser);

    const person = await loadPersonForUpdate(context, userId);
    if (version !== person.version)
      throw new ApiError('stale_record', `Expected version=${person.version}, received version=${version}`);
    await assertReferencesExist(context, { ...values, ...term });

    const { account } = person;
    const hasAccountChange = displayName !== undefined || teamIds !== undefined;
    if (hasAccountChange)
      await updateUser(context, userId, {
        ...account,
        displayName: displayName ?? account.displayName,
        teamIds: teamIds ?? account.teamIds,
      });
    await saveRecordUpdates(context, [{ person, values, term, hasAccountChange }]);
    return getHrRecord(context, userId);
  });
}

export function deleteEmploymentTerm(context: UserContext, userId: string, effectiveFrom: LocalDate) {
  return runInTransaction(context, async (context) => {
    await requireUserInScope(context, 'hr.edit', userId);
    const person = await loadPersonForUpdate(context, userId);
    requireFound(
      person.terms.find((term) => term.effectiveFrom === effectiveFrom),
      'EmploymentTerm',
      effectiveFrom,
    );
    await saveRecordUpdates(context, [{ person, removedTermDate: effectiveFrom }]);
    return getHrRecord(context, userId);
  });
}
