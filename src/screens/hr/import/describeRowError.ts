import type {
  ImportColumn,
  ImportErrorCause,
  ImportField,
  ImportRowError,
} from '../../../services/generated/api';
import { EMPLOYMENT_TYPE_LABELS, IMPORT_FIELD_LABELS } from '../recordFields';

const EXPECTED_FORMATS: Partial<Record<ImportField, string>> = {
  email: 'an e-mail address',
  personalEmail: 'an e-mail address',
  username: 'a username of letters, digits, dots and hyphens',
  employmentType: `one of: ${Object.values(EMPLOYMENT_TYPE_LABELS).join(', ')}`,
  contractHoursWeek: 'a number of hours from 0 to 168',
  startDate: 'a date',
  probationEndDate: 'a date',
  contractEndDate: 'a date',
  lastWorkingDate: 'a date',
  dateOfBirth: 'a date',
  phone: 'a phone number',
  emergencyContactPhone: 'a phone number',
};

/** `label` is the column's own heading, or the field's name when the file lacks the column. */
export function describeRowError(
  { field, cause, text, otherRowNumber }: ImportRowError,
  columns: ImportColumn[],
) {
  const messages: Record<ImportErrorCause, string> = {
    required: 'This is missing.',
    invalid_format: `“${text}” is not ${(field && EXPECTED_FORMATS[field]) ?? 'valid'}.`,
    too_long: 'This is too long.',
    unknown_site: `There is no site called “${text}”. An administrator can add it.`,
    date_before_start: 'This is before the start date.',
    birth_date_in_future: `“${text}” is not in the past.`,
    identifier_taken: `“${text}” belongs to someone else.`,
    ambiguous_name: 'Several people have this name. Add an employee number, e-mail or username.',
    duplicate_row: `The same as in row ${otherRowNumber}.`,
    privileged_account: 'Only an administrator can change this for HR, finance and admin accounts.',
    termination_not_importable: 'Record a departure on the person’s record, which shows its effects first.',
    extra_cells: 'It has more cells than there are headings.',
    summary_row: 'It looks like a total, not a person.',
  };
  const label = field
    ? columns.find((column) => column.field === field)?.header || IMPORT_FIELD_LABELS[field]
    : 'Whole row';
  return { label, text: messages[cause] };
}
