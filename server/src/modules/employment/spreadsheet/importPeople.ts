import { inArray } from 'drizzle-orm';
import { countBy, difference, omit } from 'es-toolkit';
import { runInTransaction, type UserContext } from '../../../context.js';
import { acquireAdvisoryLock } from '../../../db/advisoryLocks.js';
import { insertRows } from '../../../db/insertRows.js';
import { teams, users } from '../../../db/schema/accounts.js';
import { departments, jobTitles } from '../../../db/schema/hr.js';
import { ApiError, createFieldError, mapConstraintErrors } from '../../../http/errors.js';
import { upsertAccounts } from '../../accounts/upsertAccounts.js';
import { listFieldChanges, recordAuditEntries } from '../../audit/recordAuditEntry.js';
import type { Reference } from '../../hr/references.js';
import { saveRecordUpdates } from '../../hr/saveRecordUpdates.js';
import { startRunsForNewUsers } from '../../onboarding/runs/startRun.js';
import { lockUsers } from '../../timesheets/recalculateTimesheets.js';
import { planImport } from './planImport.js';
import type { Table } from './readTable.js';
import type { ImportOptions } from './schemas.js';

const REFERENCE_TABLES = { job_title: jobTitles, department: departments, team: teams };

async function insertReferences(context: UserContext, references: Reference[]): Promise<void> {
  const { orgId } = context.currentUser;
  for (const [kind, table] of Object.entries(REFERENCE_TABLES)) {
    const rows = references
      .filter((reference) => reference.kind === kind)
      .map(({ id, name }) => ({ id, orgId, name }));
    await insertRows(context.db, table, rows).catch(
      mapConstraintErrors({
        [`${kind}s_name_unique`]: new ApiError(
          'name_taken',
          `A ${kind} of the same name was created concurrently`,
        ),
      }),
    );
  }
  await recordAuditEntries(
    context,
    references.map(({ kind, id, name }) => ({
      action: `${kind}.created`,
      subjectId: id,
      changes: listFieldChanges({}, { name }),
    })),
  );
}

export async function previewImport(context: UserContext, table: Table, options: ImportOptions) {
  const { columns, ambiguousDate, rows, addedReferences, runPlans } = await planImport(
    context,
    table,
    options,
  );
  return {
    columns,
    ambiguousDate,
    rows,
    addedReferences: addedReferences.map((reference) => omit(reference, ['id'])),
    onboardingCount: runPlans.length,
  };
}

/** Serializes the organization's imports, so that two of them cannot create the same person. */
async function lockImports({ db, currentUser }: UserContext): Promise<void> {
  await acquireAdvisoryLock(db, `import:${currentUser.orgId}`);
}

/** Locks only the users that the plan changes, so that others can still clock, and then plans from their locked records. */
async function planUnderLocks(
  context: UserContext,
  table: Table,
  options: ImportOptions,
  lockedIds: string[] = [],
): ReturnType<typeof planImport> {
  const plan = await planImport(context, table, options);
  const unlockedIds = difference(
    plan.updates.flatMap(({ oldAccount }) => oldAccount?.id ?? []),
    lockedIds,
  );
  if (unlockedIds.length === 0) return plan;
  await lockUsers(context, inArray(users.id, unlockedIds));
  return planUnderLocks(context, table, options, [...lockedIds, ...unlockedIds]);
}

/** Writes the new and changed rows in one transaction, and skips the invalid ones. */
export function importPeople(context: UserContext, table: Table, options: ImportOptions) {
  return runInTransaction(context, async (context) => {
    await lockImports(context);
    const { ambiguousDate, rows, addedReferences, updates, runPlans } = await planUnderLocks(
      context,
      table,
      options,
    );
    if (ambiguousDate && !options.dateOrder)
      throw createFieldError(
        'import_date_order_required',
        'dateOrder',
        `dateOrder is required for date=${ambiguousDate.text}`,
      );

    await insertReferences(context, addedReferences);
    await upsertAccounts(context, updates);
    await saveRecordUpdates(
      context,
      updates.map((update) => update.record),
    );
    const startedRunPlans = options.shouldStartOnboarding === false ? [] : runPlans;
    await startRunsForNewUsers(context, startedRunPlans);
    const counts: Partial<Record<string, number>> = countBy(rows, (row) => row.outcome);
    return {
      importedAt: context.now,
      newCount: counts.new ?? 0,
      changedCount: counts.changed ?? 0,
      unchangedCount: counts.unchanged ?? 0,
      invalidCount: counts.invalid ?? 0,
      onboardingCount: startedRunPlans.length,
    };
  });
}
