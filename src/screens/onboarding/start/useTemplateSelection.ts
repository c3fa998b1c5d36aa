import { useState } from 'react';
import { useHasPermission } from '../../../auth/AuthContext';
import type { InitialOnboardingInput } from '../../../services/generated/api';
import { useOnboardingTemplates } from '../../../services/onboardingTemplates';
import { findDefaultTemplate, type Job } from './findDefaultTemplate';

/** The selection follows the job's default template until the user chooses one, or none. */
export function useTemplateSelection() {
  const isPermitted = useHasPermission('onboarding.manage');
  const query = useOnboardingTemplates(isPermitted);
  const [chosenId, selectTemplate] = useState<string | null>();
  const templates = query.data?.filter((template) => !template.isArchived) ?? [];
  const getTemplate = (job: Job) =>
    chosenId === undefined
      ? findDefaultTemplate(templates, job)
      : templates.find(({ id }) => id === chosenId);
  const buildInput = (job: Job): InitialOnboardingInput | undefined => {
    const template = getTemplate(job);
    return template && { templateId: template.id };
  };
  return { isPermitted, query, templates, getTemplate, selectTemplate, buildInput };
}

export interface TemplateSelectionProps {
  selection: ReturnType<typeof useTemplateSelection>;
  job: Job;
}
