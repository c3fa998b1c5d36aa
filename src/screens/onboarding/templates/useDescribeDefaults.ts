import type { OnboardingTemplate } from '../../../services/generated/api';
import { useLookupEntries } from '../../../services/lookups';

/** Returns a function that says whom a template is proposed for. */
export function useDescribeDefaults() {
  const { data: departments = [] } = useLookupEntries('department');
  const { data: jobTitles = [] } = useLookupEntries('jobTitle');
  return ({ departmentIds, jobTitleIds, isFallback }: OnboardingTemplate): string => {
    const ids = [...departmentIds, ...jobTitleIds];
    const names = [...departments, ...jobTitles].filter(({ id }) => ids.includes(id)).map(({ name }) => name);
    if (isFallback) names.push('everyone else');
    return names.length > 0 ? `Default for ${names.join(', ')}` : '';
  };
}
