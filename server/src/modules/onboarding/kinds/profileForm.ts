import { pick } from 'es-toolkit';
import { createFieldError } from '../../../http/errors.js';
import { loadPerson, type RecordValues } from '../../hr/loadPeople.js';
import { saveRecordUpdates } from '../../hr/saveRecordUpdates.js';
import type { StepKindRules } from './stepKindRules.js';

const SECTIONS = {
  personal_details: {
    fields: ['legalName', 'dateOfBirth', 'phone', 'personalEmail', 'address'],
    isComplete: (values: RecordValues) =>
      [values.legalName, values.dateOfBirth, values.phone, values.address].every(Boolean),
  },
  emergency_contacts: {
    fields: ['emergencyContacts'],
    isComplete: (values: RecordValues) => values.emergencyContacts.length > 0,
  },
} as const;

export const PROFILE_FORM_RULES: StepKindRules = {
  owners: ['self'],
  settingKeys: ['profileSection'],

  async applyUpdate(context, step, { profile = {} }) {
    const { fields, isComplete } = SECTIONS[step.profileSection ?? 'personal_details'];
    const person = await loadPerson(context, context.currentUser.id);
    const values = pick(profile, fields);
    if (!isComplete({ ...person.values, ...values }))
      throw createFieldError(
        'step_condition_unmet',
        'profile',
        `Incomplete profileSection=${step.profileSection}`,
      );
    await saveRecordUpdates(context, [{ person, values }]);
    return {};
  },
};
