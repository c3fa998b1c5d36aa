import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { groupBy, intersection, omit } from 'es-toolkit';
import type { UserContext } from '../../../context.js';
import { files } from '../../../db/schema/files.js';
import { onboardingTemplates, onboardingTemplateSteps } from '../../../db/schema/onboarding.js';
import { requireFound } from '../../../http/errors.js';
import { FILE_REF_COLUMNS } from '../../files/files.js';
import { listReferences } from '../../hr/references.js';

export async function listTemplates(context: UserContext, id?: string) {
  const { db, currentUser } = context;
  const templates = await db
    .select(omit(getTableColumns(onboardingTemplates), ['orgId']))
    .from(onboardingTemplates)
    .where(
      and(eq(onboardingTemplates.orgId, currentUser.orgId), id ? eq(onboardingTemplates.id, id) : undefined),
    )
    .orderBy(sql`normalize_text(${onboardingTemplates.name})`);
  const stepRows = await db
    .select({ step: onboardingTemplateSteps, file: FILE_REF_COLUMNS })
    .from(onboardingTemplateSteps)
    .leftJoin(files, eq(files.key, onboardingTemplateSteps.fileKey))
    .where(
      inArray(
        onboardingTemplateSteps.templateId,
        templates.map((template) => template.id),
      ),
    )
    .orderBy(onboardingTemplateSteps.order);
  const stepRowsByTemplateId = groupBy(stepRows, ({ step }) => step.templateId);
  const existingIds = (await listReferences(context)).map((reference) => reference.id);

  return templates.map((template) => ({
    ...template,
    departmentIds: intersection(template.departmentIds, existingIds),
    jobTitleIds: intersection(template.jobTitleIds, existingIds),
    steps: (stepRowsByTemplateId[template.id] ?? []).map(({ step, file }) => ({
      ...omit(step, ['orgId', 'templateId']),
      file,
    })),
  }));
}

export async function getTemplate(context: UserContext, id: string) {
  const [template] = await listTemplates(context, id);
  return requireFound(template, 'OnboardingTemplate', id);
}
