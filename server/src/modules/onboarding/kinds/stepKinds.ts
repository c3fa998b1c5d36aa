import type { StepKind } from '../../../db/schema/onboarding.js';
import { ACKNOWLEDGEMENT_RULES } from './acknowledgement.js';
import { COURSE_RULES } from './course.js';
import { DOCUMENT_RULES } from './document.js';
import { PROFILE_FORM_RULES } from './profileForm.js';
import type { StepKindRules } from './stepKindRules.js';

export const STEP_KINDS: Record<StepKind, StepKindRules> = {
  task: { owners: ['self', 'hr'], settingKeys: [], isReversible: true },
  profile_form: PROFILE_FORM_RULES,
  document: DOCUMENT_RULES,
  acknowledgement: ACKNOWLEDGEMENT_RULES,
  course: COURSE_RULES,
};
