import { getToday, type UserContext } from '../../../context.js';
import { listTemplates } from '../../onboarding/templates/templateQueries.js';
import type { RowUpdate } from './buildRowUpdate.js';

type Template = Awaited<ReturnType<typeof listTemplates>>[number];

/** The order in which the app proposes a template for one hire: job title, department, fallback. */
function findDefaultTemplate(templates: Template[], { record: { term } }: RowUpdate) {
  return (
    templates.find(({ jobTitleIds }) => jobTitleIds.some((id) => id === term?.jobTitleId)) ??
    templates.find(({ departmentIds }) => departmentIds.some((id) => id === term?.departmentId)) ??
    templates.find(({ isFallback }) => isFallback)
  );
}

/** One run for each new person who starts today or later. Existing staff are imported without one. */
export async function planOnboarding(context: UserContext, updates: RowUpdate[]) {
  if (context.currentUser.permissions.get('onboarding.manage') !== 'organization') return [];
  const today = getToday(context);
  const templates = (await listTemplates(context)).filter(({ isArchived }) => !isArchived);
  return updates.flatMap((update) => {
    const startDate = update.record.values?.startDate;
    if (update.oldAccount || !startDate || startDate < today) return [];
    const template = findDefaultTemplate(templates, update);
    return template ? { userId: update.account.id, startDate, templateId: template.id } : [];
  });
}
