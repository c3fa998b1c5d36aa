import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { EmploymentType, HrRecord, ImportField, RecordChange } from '../../services/generated/api';
import { formatFullDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { ROLES } from '../common/roles';

export const EMPLOYMENT_TYPE_LABELS: Record<EmploymentType, string> = {
  full_time: 'Full-time',
  part_time: 'Part-time',
  temporary: 'Temporary',
  casual: 'Casual',
  apprentice: 'Apprentice',
  contractor: 'Contractor',
};

/** The fields that a record's forms change. */
const RECORD_FIELD_LABELS = {
  displayName: 'Preferred name',
  legalName: 'Legal name',
  employeeNumber: 'Employee number',
  jobTitle: 'Job title',
  department: 'Department',
  employmentType: 'Employment type',
  contractHoursWeek: 'Contract hours',
  startDate: 'Start date',
  probationEndDate: 'Probation end',
  contractEndDate: 'Contract end',
  lastWorkingDate: 'Last working day',
  terminationReason: 'Reason for leaving',
  mainSite: 'Main site',
  teamNames: 'Teams',
  dateOfBirth: 'Date of birth',
  phone: 'Phone',
  personalEmail: 'Personal e-mail',
  address: 'Address',
  emergencyContacts: 'Emergency contacts',
  notes: 'HR notes',
} satisfies Partial<Record<keyof HrRecord, string>>;
type RecordField = keyof typeof RECORD_FIELD_LABELS;

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  ...RECORD_FIELD_LABELS,
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  preferredName: 'Preferred name',
  email: 'E-mail',
  username: 'Username',
  teams: 'Teams',
  emergencyContactName: 'Emergency contact',
  emergencyContactRelationship: 'Emergency contact’s relationship',
  emergencyContactPhone: 'Emergency contact’s phone',
};

/** A change to a field without a label is not shown. */
export const CHANGE_FIELD_LABELS: Partial<Record<string, string>> = {
  ...IMPORT_FIELD_LABELS,
  jobTitleId: 'Job title',
  departmentId: 'Department',
  mainSiteId: 'Main site',
  teamIds: 'Teams',
  roles: 'Roles',
  effectiveFrom: 'Applies from',
  termDates: 'Job changes',
  templateName: 'Template',
  documentType: 'Document',
  expiryDate: 'Expiry date',
};

const ENUM_LABELS = new Map([
  ...Object.entries(EMPLOYMENT_TYPE_LABELS),
  ...Object.entries(ROLES).map(([role, { label }]) => [role, label] as const),
]);

/** "37h 30m a week", or empty for null. */
export function formatContractHours(hours: number | null): string {
  return hours === null ? '' : `${formatDuration(Math.round(hours * 60))} a week`;
}

export function formatFieldValue(field: string, value: string): string {
  if (/Dates?$|^dateOfBirth$|^effectiveFrom$/.test(field)) return formatFullDate(value);
  if (field === 'contractHoursWeek') return formatContractHours(Number(value));
  return field === 'employmentType' || field === 'roles' ? (ENUM_LABELS.get(value) ?? value) : value;
}

function listFieldValues(record: HrRecord, field: RecordField | 'termDates'): string[] {
  if (field === 'termDates') return record.terms.map((term) => term.effectiveFrom);
  if (field === 'emergencyContacts')
    return record[field].map(({ name, relationship, phone }) => joinDetails(name, relationship, phone));
  return [record[field] ?? []].flat().map(String);
}

export function listRecordChanges(oldRecord: HrRecord, newRecord: HrRecord): RecordChange[] {
  return [...(Object.keys(RECORD_FIELD_LABELS) as RecordField[]), 'termDates' as const]
    .map((field) => ({
      field,
      oldValues: listFieldValues(oldRecord, field),
      newValues: listFieldValues(newRecord, field),
    }))
    .filter(({ oldValues, newValues }) => !isEqual(oldValues, newValues));
}
