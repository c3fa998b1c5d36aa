import type { UserContext } from '../../context.js';
import type { StepDefinition } from '../../db/schema/onboarding.js';
import { createFieldError } from '../../http/errors.js';
import { STEP_KINDS } from './kinds/stepKinds.js';

const REFERENCE_KEYS = ['kind', 'owner', 'courseId', 'documentTypeId'] as const;

/**
 * `fieldPrefix` is the step's path in the request, such as `steps.0.`. A reference that `savedSteps`
 * already has stays valid after its course or document type is archived.
 */
export async function validateStep(
  context: UserContext,
  step: StepDefinition,
  fieldPrefix = '',
  savedSteps: StepDefinition[] = [],
): Promise<void> {
  const { owners, settingKeys, validateSettings } = STEP_KINDS[step.kind];
  if (!owners.includes(step.owner))
    throw createFieldError(
      'validation_failed',
      `${fieldPrefix}owner`,
      `kind=${step.kind} requires owner=${owners.join(' or ')}`,
    );
  if (settingKeys.length > 0 && settingKeys.every((key) => step[key] === null))
    throw createFieldError(
      'validation_failed',
      `${fieldPrefix}${settingKeys[0]}`,
      `kind=${step.kind} requires ${settingKeys.join(' or ')}`,
    );
  const isSaved = savedSteps.some((savedStep) => REFERENCE_KEYS.every((key) => savedStep[key] === step[key]));
  if (!isSaved) await validateSettings?.(context, step, fieldPrefix);
}
