import { compact } from 'es-toolkit';
import type { LocalDate } from '../../../utils/time.js';
import { getTermValues } from '../../hr/employmentTerms.js';
import type { Person } from '../../hr/loadPeople.js';
import type { NameResolver } from '../../hr/references.js';
import { EMPLOYMENT_TYPE_TEXTS, type ImportField } from './fields.js';

export type PersonCells = Partial<Record<ImportField, string | null>>;

/** A person as spreadsheet text. The import compares with it, so an export imports as unchanged. */
export function formatPersonCells(
  { account, values, terms }: Person,
  resolveName: NameResolver,
  today: LocalDate,
): PersonCells {
  const term = getTermValues(terms, today);
  const [contact] = values.emergencyContacts;
  return {
    fullName: account.displayName,
    legalName: values.legalName,
    employeeNumber: values.employeeNumber,
    email: account.email,
    username: account.username,
    jobTitle: resolveName(term.jobTitleId),
    department: resolveName(term.departmentId),
    employmentType: term.employmentType && EMPLOYMENT_TYPE_TEXTS[term.employmentType][0],
    contractHoursWeek: term.contractHoursWeek?.toString(),
    startDate: values.startDate,
    probationEndDate: values.probationEndDate,
    contractEndDate: values.contractEndDate,
    lastWorkingDate: values.lastWorkingDate,
    mainSite: resolveName(values.mainSiteId),
    teams: compact(account.teamIds.map(resolveName)).sort().join('; '),
    dateOfBirth: values.dateOfBirth,
    phone: values.phone,
    personalEmail: values.personalEmail,
    address: values.address,
    emergencyContactName: contact?.name,
    emergencyContactRelationship: contact?.relationship,
    emergencyContactPhone: contact?.phone,
    notes: values.notes,
  };
}
