import type { UserContext } from '../../context.js';
import type { StepDefinition } from '../../db/schema/onboarding.js';
import { createFieldError } from '../../http/errors.js';
import { STEP_KINDS } from './kinds/stepKinds.js';

/** `fieldPrefix` is the step's path in the request, such as `steps.0.`. */
export async function validateStep(
  context: UserContext,
  step: StepDefinition,
  fieldPrefix = '',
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
  await validateSettings?.(context, step, fieldPrefix);
}
