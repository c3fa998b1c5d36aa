import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { compact, difference, uniq } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { files } from '../../db/schema/files.js';
import {
  onboardingRuns,
  onboardingRunSteps,
  onboardingTemplateSteps,
  type StepDefinition,
} from '../../db/schema/onboarding.js';
import { requireFound } from '../../http/errors.js';
import { attachFile, deleteFiles, FILE_REF_COLUMNS } from '../files/files.js';
import type { FileRef } from '../files/schemas.js';
import { buildReadableRunCondition } from './runs/runAccess.js';

/** The keys among `keys` that no step of the organization in `table` refers to. */
async function findUnreferencedKeys(
  { db, currentUser }: UserContext,
  table: typeof onboardingTemplateSteps | typeof onboardingRunSteps,
  keys: string[],
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ fileKey: table.fileKey })
    .from(table)
    .where(and(eq(table.orgId, currentUser.orgId), inArray(table.fileKey, keys)));
  return difference(keys, listFileKeys(rows));
}

function listFileKeys(steps: Pick<StepDefinition, 'fileKey'>[]): string[] {
  return uniq(compact(steps.map((step) => step.fileKey)));
}

/** Claims the new uploads. A file that a template already has is shared, as by a duplicate. */
export async function attachTemplateFiles(context: UserContext, steps: StepDefinition[]): Promise<void> {
  for (const key of await findUnreferencedKeys(context, onboardingTemplateSteps, listFileKeys(steps)))
    await attachFile(context, key, `steps.${steps.findIndex((step) => step.fileKey === key)}.fileKey`);
}

/** Deletes the files of `removedSteps` that no template or run still has. */
export async function deleteUnreferencedFiles(
  context: UserContext,
  removedSteps: StepDefinition[],
): Promise<void> {
  const keys = await findUnreferencedKeys(context, onboardingTemplateSteps, listFileKeys(removedSteps));
  await deleteFiles(context, await findUnreferencedKeys(context, onboardingRunSteps, keys));
}

/** A file of a run or template that the current user may read. */
export async function getStepFile({ db, currentUser }: UserContext, key: string): Promise<FileRef> {
  const runFileKeys = db
    .select({ key: onboardingRunSteps.fileKey })
    .from(onboardingRunSteps)
    .innerJoin(onboardingRuns, eq(onboardingRuns.id, onboardingRunSteps.runId))
    .where(buildReadableRunCondition(currentUser));
  const isTemplateFile = or(
    inArray(files.key, db.select({ key: onboardingTemplateSteps.fileKey }).from(onboardingTemplateSteps)),
    // For the preview of a template that is not saved yet.
    and(eq(files.uploaderId, currentUser.id), isNull(files.attachedAt)),
  );
  const [file] = await db
    .select(FILE_REF_COLUMNS)
    .from(files)
    .where(
      and(
        eq(files.key, key),
        eq(files.orgId, currentUser.orgId),
        or(
          inArray(files.key, runFileKeys),
          currentUser.permissions.has('onboarding.manage') ? isTemplateFile : undefined,
        ),
      ),
    );
  return requireFound(file, 'File', key);
}
