import { and, eq, ne } from 'drizzle-orm';
import { difference, sortBy } from 'es-toolkit';
import { runInTransaction, type Context, type UserContext } from '../../../context.js';
import { acquireAdvisoryLock } from '../../../db/advisoryLocks.js';
import { getSingleRow } from '../../../db/queries.js';
import {
  onboardingTemplates,
  onboardingTemplateSteps,
  type StepDefinition,
} from '../../../db/schema/onboarding.js';
import { ApiError, createFieldError, mapConstraintErrors } from '../../../http/errors.js';
import { listFieldChanges, recordAuditEntry } from '../../audit/recordAuditEntry.js';
import { listLookupEntries } from '../../hr/lookups.js';
import { buildStepDefinition } from '../buildStepDefinition.js';
import { attachTemplateFiles, deleteUnreferencedFiles } from '../stepFiles.js';
import { validateStep } from '../validateStep.js';
import type { TemplateInput } from './schemas.js';
import { getTemplate } from './templateQueries.js';

type Template = typeof onboardingTemplates.$inferSelect;

/** Templates share files and defaults, so an organization's saves are serialized. */
async function lockTemplates({ db, currentUser }: UserContext): Promise<void> {
  await acquireAdvisoryLock(db, `onboarding_templates:${currentUser.orgId}`);
}

async function assertDefaultsExist(context: UserContext, input: TemplateInput): Promise<void> {
  for (const [field, kind] of [
    ['departmentIds', 'department'],
    ['jobTitleIds', 'job_title'],
  ] as const) {
    const existingIds = (await listLookupEntries(context, kind)).map((entry) => entry.id);
    const [unknownId] = difference(input[field] ?? [], existingIds);
    if (unknownId) throw createFieldError('not_found', field, `Unknown ${kind}: id=${unknownId}`);
  }
}

/** Removes the defaults of `template` from the others, so that each department and job title has one. */
async function claimDefaults({ db }: Context, template: Template): Promise<void> {
  const otherTemplates = await db
    .select()
    .from(onboardingTemplates)
    .where(and(eq(onboardingTemplates.orgId, template.orgId), ne(onboardingTemplates.id, template.id)));
  for (const other of otherTemplates) {
    const defaults = {
      departmentIds: difference(other.departmentIds, template.departmentIds),
      jobTitleIds: difference(other.jobTitleIds, template.jobTitleIds),
      isFallback: other.isFallback && !template.isFallback,
    };
    if (listFieldChanges(other, defaults).length === 0) continue;
    await db
      .update(onboardingTemplates)
      .set({ ...defaults, version: other.version + 1 })
      .where(eq(onboardingTemplates.id, other.id));
  }
}

async function replaceSteps(
  context: UserContext,
  template: Template,
  inputs: TemplateInput['steps'],
): Promise<void> {
  const steps = sortBy(inputs, [(input) => input.order ?? inputs.indexOf(input) + 1]).map((input, index) =>
    buildStepDefinition(template.orgId, index + 1, input),
  );
  const isTemplateStep = eq(onboardingTemplateSteps.templateId, template.id);
  const oldSteps = await context.db.select().from(onboardingTemplateSteps).where(isTemplateStep);
  for (const [index, step] of steps.entries()) await validateStep(context, step, `steps.${index}.`, oldSteps);
  await attachTemplateFiles(context, steps);

  await context.db.delete(onboardingTemplateSteps).where(isTemplateStep);
  const getContentVersion = ({ contentText, fileKey }: StepDefinition) =>
    oldSteps.find((old) => old.contentText === contentText && old.fileKey === fileKey)?.contentVersion ??
    template.version;
  await context.db.insert(onboardingTemplateSteps).values(
    steps.map((step) => ({
      ...step,
      templateId: template.id,
      contentVersion: step.contentVersion === null ? null : getContentVersion(step),
    })),
  );
  await deleteUnreferencedFiles(context, oldSteps);
}

/** Replaces template `id`, or creates one without it. */
export function saveTemplate(context: UserContext, input: TemplateInput, id?: string) {
  return runInTransaction(context, async (context) => {
    await lockTemplates(context);
    const oldTemplate = id ? await getTemplate(context, id) : undefined;
    if (oldTemplate && input.version && input.version !== oldTemplate.version)
      throw new ApiError(
        'stale_template',
        `Expected version=${oldTemplate.version}, received version=${input.version}`,
      );
    await assertDefaultsExist(context, input);

    const { name, departmentIds = [], jobTitleIds = [], isFallback = false, isArchived = false } = input;
    const values = {
      name,
      departmentIds,
      jobTitleIds,
      isFallback,
      isArchived,
      version: (oldTemplate?.version ?? 0) + 1,
    };
    const nameError = createFieldError('name_taken', 'name', `OnboardingTemplate exists: name=${name}`);
    const template = getSingleRow(
      await context.db
        .insert(onboardingTemplates)
        .values({ ...values, id, orgId: context.currentUser.orgId })
        .onConflictDoUpdate({ target: onboardingTemplates.id, set: values })
        .returning()
        .catch(mapConstraintErrors({ onboarding_templates_name_unique: nameError })),
    );
    await replaceSteps(context, template, input.steps);
    if (!isArchived) await claimDefaults(context, template);
    await recordAuditEntry(context, {
      action: oldTemplate ? 'onboarding_template.updated' : 'onboarding_template.created',
      subjectId: template.id,
      changes: listFieldChanges(oldTemplate ?? {}, values),
    });
    return getTemplate(context, template.id);
  });
}
