import { pick } from 'es-toolkit';
import type { StepDefinition } from '../../db/schema/onboarding.js';
import { STEP_KINDS } from './kinds/stepKinds.js';
import { EMPTY_STEP_SETTINGS, type StepInput } from './stepSchemas.js';

/** Applies the defaults, and drops the settings of other kinds. */
export function buildStepDefinition(orgId: string, order: number, input: StepInput): StepDefinition {
  const {
    title,
    owner,
    kind = 'task',
    instructions = null,
    dueDayOffset = 0,
    isRequiredBeforeFirstShift = false,
  } = input;
  const settings = { ...EMPTY_STEP_SETTINGS, ...pick(input, STEP_KINDS[kind].settingKeys) };
  const contentVersion = settings.contentText || settings.fileKey ? 1 : null;
  return {
    orgId,
    order,
    kind,
    title,
    instructions,
    owner,
    dueDayOffset,
    isRequiredBeforeFirstShift,
    ...settings,
    contentVersion,
  };
}
