import { runInTransaction, type UserContext } from '../../context.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { assertCanManageRoles } from '../accounts/accountGuards.js';
import { activateAccount } from '../accounts/accountStatus.js';
import { getUser, getUserForUpdate } from '../accounts/userQueries.js';
import { recordAuditEntry } from '../audit/recordAuditEntry.js';
import { loadPersonForUpdate } from '../hr/loadPeople.js';
import { assertReferencesExist } from '../hr/references.js';
import { saveRecordUpdates, type RecordUpdate } from '../hr/saveRecordUpdates.js';
import { startRun } from '../onboarding/runs/startRun.js';
import type { RehireInput } from './schemas.js';

/** Withdraws a scheduled or completed departure. Cancelled shifts are not restored. */
export function reinstateEmployment(
  context: UserContext,
  userId: string,
  update: Omit<RecordUpdate, 'person'> = { action: 'hr_record.reinstated' },
) {
  return runInTransaction(context, async (context) => {
    const person = await loadPersonForUpdate(context, userId);
    assertCanManageRoles(context.currentUser, person.account.roles);
    const values = { ...update.values, lastWorkingDate: null, terminationReason: null };
    await saveRecordUpdates(context, [{ ...update, person, values }]);
    if (!person.account.active) {
      await activateAccount(context, userId);
      await recordAuditEntry(context, { action: 'account.reactivated', subjectId: userId });
    }
    return getUser(context, userId);
  });
}

/** Starts a new period of employment on the existing record. The end dates of the earlier period are cleared. */
export function rehireEmployee(
  context: UserContext,
  userId: string,
  { term, onboarding, ...dates }: RehireInput,
) {
  return runInTransaction(context, async (context) => {
    const { active } = await getUserForUpdate(context, userId);
    if (active) throw new ApiError('user_already_active', `userId=${userId} is active`);
    const { lastWorkingDate } = (await loadPersonForUpdate(context, userId)).values;
    if (lastWorkingDate && dates.startDate < lastWorkingDate)
      throw createFieldError(
        'date_before_departure',
        'startDate',
        `startDate=${dates.startDate} is before lastWorkingDate=${lastWorkingDate}`,
      );
    await assertReferencesExist(context, term ?? {});
    const user = await reinstateEmployment(context, userId, {
      action: 'hr_record.rehired',
      values: { probationEndDate: null, contractEndDate: null, ...dates },
      term: { ...term, effectiveFrom: dates.startDate },
    });
    if (onboarding) await startRun(context, { userId, ...onboarding });
    return user;
  });
}
