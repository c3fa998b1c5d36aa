import type { HrRecord, OnboardingTemplate } from '../../../services/generated/api';

export type Job = Pick<HrRecord, 'jobTitleId' | 'departmentId'>;

/** The job title's default wins over the department's, which wins over the fallback. */
export function findDefaultTemplate(templates: OnboardingTemplate[], { jobTitleId, departmentId }: Job) {
  return (
    templates.find((template) => template.jobTitleIds.some((id) => id === jobTitleId)) ??
    templates.find((template) => template.departmentIds.some((id) => id === departmentId)) ??
    templates.find((template) => template.isFallback)
  );
}
