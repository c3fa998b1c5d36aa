import { and, eq } from 'drizzle-orm';
import { runInTransaction, type UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';
import { overtimePolicies } from '../../db/schema/timesheets.js';
import { createFieldError } from '../../http/errors.js';
import { type LocalDate, getStartOfDate } from '../../utils/time.js';
import { listFieldChanges, recordAuditEntry } from '../audit/recordAuditEntry.js';
import {
  findPolicyForDate,
  getPolicyDate,
  getWeekStart,
  type OvertimePolicy,
  type PolicyHistory,
} from './policyCalendar.js';
import { loadPolicies } from './policyQueries.js';
import { lockUsers, recalculateTimesheets } from './recalculateTimesheets.js';
import type { OvertimePolicyInput } from './schemas.js';

function hasStarted(
  policies: PolicyHistory,
  { effectiveFrom, effectiveAt }: OvertimePolicy,
  now: Date,
): boolean {
  return effectiveFrom <= getPolicyDate(policies, now) || effectiveAt <= now;
}

function findEffectiveDateError(policies: PolicyHistory, policy: OvertimePolicy, now: Date): string | null {
  const { effectiveFrom } = policy;
  if (policies.some((version) => version.effectiveFrom > effectiveFrom)) return 'precedes the latest version';
  if (getWeekStart(policies, effectiveFrom) !== effectiveFrom) return 'is not the first day of a week';

  const previous = findPolicyForDate(policies, effectiveFrom);
  const changesCalendar =
    policy.timezone !== previous.timezone || policy.weekStartsOn !== previous.weekStartsOn;
  return changesCalendar && hasStarted(policies, policy, now)
    ? 'must be in the future when timezone or weekStartsOn changes'
    : null;
}

export function createPolicyVersion(context: UserContext, input: OvertimePolicyInput) {
  return runInTransaction(context, async (context) => {
    const { orgId } = context.currentUser;
    const lockedUsers = await lockUsers(context, eq(users.orgId, orgId));
    const policies = await loadPolicies(context, orgId);
    const policy = { ...input, effectiveAt: getStartOfDate(input.effectiveFrom, input.timezone) };
    const message = findEffectiveDateError(policies, policy, context.now);
    if (message)
      throw createFieldError(
        'invalid_effective_date',
        'effectiveFrom',
        `effectiveFrom=${input.effectiveFrom} ${message}`,
      );

    await context.db
      .insert(overtimePolicies)
      .values({ ...policy, orgId })
      .onConflictDoUpdate({ target: [overtimePolicies.orgId, overtimePolicies.effectiveFrom], set: policy });
    if (hasStarted(policies, policy, context.now)) {
      await recalculateTimesheets(
        context,
        orgId,
        lockedUsers.map(({ id }) => ({ userId: id, changedAt: policy.effectiveAt })),
      );
    }

    const changes = listFieldChanges(
      { ...findPolicyForDate(policies, input.effectiveFrom), effectiveFrom: null },
      input,
    );
    await recordAuditEntry(context, { action: 'overtime_policy.changed', subjectId: orgId, changes });
    return input;
  });
}

/** Cancels the latest version before it starts, so no timesheet depends on it yet. */
export function deletePolicyVersion(context: UserContext, effectiveFrom: LocalDate): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { orgId } = context.currentUser;
    await lockUsers(context, eq(users.orgId, orgId));
    const policies = await loadPolicies(context, orgId);
    const latest = policies.at(-1);
    if (latest?.effectiveFrom !== effectiveFrom || hasStarted(policies, latest, context.now)) {
      throw createFieldError(
        'invalid_effective_date',
        'effectiveFrom',
        `effectiveFrom=${effectiveFrom} is not the latest planned version`,
      );
    }
    await context.db
      .delete(overtimePolicies)
      .where(and(eq(overtimePolicies.orgId, orgId), eq(overtimePolicies.effectiveFrom, effectiveFrom)));
    await recordAuditEntry(context, {
      action: 'overtime_policy.cancelled',
      subjectId: orgId,
      changes: listFieldChanges({}, { effectiveFrom }),
    });
  });
}
