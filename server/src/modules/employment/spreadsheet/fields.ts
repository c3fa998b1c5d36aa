import { deburr } from 'es-toolkit';
import type { EmploymentType } from '../../../db/schema/hr.js';

/** The recognized headers of each field. The export writes the first. */
export const FIELD_HEADERS = {
  fullName: [
    'Name',
    'Full name',
    'Employee name',
    'Employee',
    'Staff name',
    'Staff member',
    'Display name',
    'Last, First',
  ],
  firstName: ['First name', 'Given name', 'Forename', 'First', 'Vorname'],
  lastName: ['Last name', 'Family name', 'Surname', 'Last', 'Nachname'],
  preferredName: ['Preferred name', 'Known as', 'Nickname'],
  legalName: ['Legal name', 'Full legal name'],
  employeeNumber: [
    'Employee number',
    'Staff number',
    'Personnel number',
    'Payroll number',
    'Emp number',
    'Personalnummer',
  ],
  email: ['E-mail', 'Work e-mail', 'E-mail address', 'Work e-mail address', 'Company e-mail', 'Mail'],
  username: ['Username', 'Login'],
  jobTitle: ['Job title', 'Position', 'Job', 'Role', 'Job role', 'Designation'],
  department: ['Department', 'Dept', 'Abteilung'],
  employmentType: ['Employment type', 'Contract type', 'Employee type'],
  contractHoursWeek: [
    'Contract hours',
    'Contracted hours',
    'Weekly hours',
    'Hours per week',
    'Hours/week',
    'Hours',
    'Wochenstunden',
  ],
  startDate: [
    'Start date',
    'Start',
    'Started',
    'Hire date',
    'Date of hire',
    'Joined',
    'Joining date',
    'Eintritt',
  ],
  probationEndDate: ['Probation end', 'Probation end date', 'Probation ends', 'Probation until'],
  contractEndDate: ['Contract end', 'Contract end date', 'Contract ends', 'Contract until'],
  lastWorkingDate: ['Last working day', 'Leaving date', 'Termination date', 'Date left', 'Austritt'],
  mainSite: ['Main site', 'Site', 'Location', 'Standort'],
  teams: ['Teams', 'Team'],
  dateOfBirth: ['Date of birth', 'Birth date', 'Birthday', 'DOB', 'Born', 'Geburtsdatum'],
  phone: ['Phone', 'Phone number', 'Mobile', 'Mobile number', 'Mobile phone', 'Telephone', 'Tel', 'Telefon'],
  personalEmail: ['Personal e-mail', 'Private e-mail', 'Home e-mail'],
  address: ['Address', 'Home address', 'Adresse'],
  emergencyContactName: ['Emergency contact', 'Emergency contact name', 'Next of kin'],
  emergencyContactRelationship: ['Emergency contact relationship', 'Relationship'],
  emergencyContactPhone: ['Emergency contact phone', 'Emergency contact number', 'Emergency phone'],
  notes: ['Notes', 'HR notes', 'Comments'],
} as const;

export type ImportField = keyof typeof FIELD_HEADERS;
export const IMPORT_FIELDS = Object.keys(FIELD_HEADERS) as ImportField[];

/** The text of one row's non-empty cells. */
export type RowCells = Partial<Record<ImportField, string>>;

export const DATE_FIELDS = [
  'startDate',
  'probationEndDate',
  'contractEndDate',
  'lastWorkingDate',
  'dateOfBirth',
] as const;

/** The recognized spellings of each type. The export writes the first. */
export const EMPLOYMENT_TYPE_TEXTS = {
  full_time: ['Full-time', 'FT', 'Vollzeit'],
  part_time: ['Part-time', 'PT', 'Teilzeit'],
  temporary: ['Temporary', 'Temp', 'Fixed-term', 'Seasonal'],
  casual: ['Casual', 'Zero-hours', 'On-call'],
  apprentice: ['Apprentice', 'Trainee', 'Intern'],
  contractor: ['Contractor', 'Freelance', 'Agency'],
} as const satisfies Record<EmploymentType, string[]>;

/** For comparing names: without case, accents and repeated spaces. An iPhone types curly apostrophes. */
export function normalizeName(text: string): string {
  return deburr(text).toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
}

/** For comparing headers and fixed choices: letters only, without a remark in parentheses. */
export function normalizeKeyword(text: string): string {
  return normalizeName(text).replace(/\([^()]*\)|[^a-z#]/g, '');
}
