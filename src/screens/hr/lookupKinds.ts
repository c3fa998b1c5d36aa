import type { IconName } from '../../components/Icon';
import type { LookupKind } from '../../services/lookups';

export const LOOKUP_KINDS: Record<LookupKind, { label: string; noun: string; icon: IconName }> = {
  department: { label: 'Department', noun: 'department', icon: 'business-outline' },
  jobTitle: { label: 'Job title', noun: 'job title', icon: 'briefcase-outline' },
};
