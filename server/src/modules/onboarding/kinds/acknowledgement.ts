import { compact, deburr } from 'es-toolkit';
import { createFieldError } from '../../../http/errors.js';
import { loadPerson } from '../../hr/loadPeople.js';
import type { StepKindRules } from './stepKindRules.js';

/** Ignores case, accents, spaces and punctuation, which differ between keyboards. */
function normalizeName(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');
}

export const ACKNOWLEDGEMENT_RULES: StepKindRules = {
  owners: ['self'],
  settingKeys: ['contentText', 'fileKey'],

  async applyUpdate(context, _step, { signedName }) {
    if (!signedName)
      throw createFieldError('step_condition_unmet', 'signedName', 'Required for kind=acknowledgement');
    const { account, values } = await loadPerson(context, context.currentUser.id);
    const acceptedNames = compact([account.displayName, values.legalName]).map(normalizeName);
    if (!acceptedNames.includes(normalizeName(signedName)))
      throw createFieldError('signed_name_mismatch', 'signedName', 'Expected the displayName or legalName');
    return { signedName };
  },
};
