import { randomUUID } from 'node:crypto';
import { compact, pick, union } from 'es-toolkit';
import type { EmergencyContact } from '../../../db/schema/hr.js';
import type { LocalDate } from '../../../utils/time.js';
import type { Account } from '../../accounts/upsertAccounts.js';
import { EMPTY_RECORD_VALUES, type Person, type RecordValues } from '../../hr/loadPeople.js';
import type { RecordUpdate } from '../../hr/saveRecordUpdates.js';
import type { RowValues } from './parseRowCells.js';
import type { ReferenceIndex } from './referenceIndex.js';

export interface RowUpdateContext {
  today: LocalDate;
  references: ReferenceIndex;
  generateUsername: (displayName: string) => string;
}

export interface RowUpdate {
  oldAccount: Account | undefined;
  account: Account;
  record: RecordUpdate;
}

const COPIED_FIELDS = [
  'employeeNumber',
  'dateOfBirth',
  'phone',
  'personalEmail',
  'address',
  'startDate',
  'probationEndDate',
  'contractEndDate',
  'lastWorkingDate',
  'notes',
] as const;

/** A one-word preferred name replaces the first name, and the full name becomes the legal name. */
export function deriveNames(
  { fullName, firstName, lastName, preferredName, legalName }: RowValues,
  person?: Person,
) {
  const name = fullName ?? (compact([firstName, lastName]).join(' ') || undefined);
  const baseName = name ?? person?.account.displayName ?? legalName ?? '';
  if (!preferredName) return { displayName: baseName, legalName };
  const familyName = lastName ?? baseName.split(' ').slice(1).at(-1);
  return {
    displayName: preferredName.includes(' ') ? preferredName : compact([preferredName, familyName]).join(' '),
    legalName: legalName ?? person?.values.legalName ?? name,
  };
}

/** The row's cells over the person's first contact, or undefined when the row has no contact cells. */
export function mergeEmergencyContact(row: RowValues, person?: Person): EmergencyContact | undefined {
  if (!row.emergencyContactName && !row.emergencyContactPhone && !row.emergencyContactRelationship)
    return undefined;
  const contact = person?.values.emergencyContacts[0];
  return {
    name: row.emergencyContactName ?? contact?.name ?? '',
    relationship: row.emergencyContactRelationship ?? contact?.relationship ?? null,
    phone: row.emergencyContactPhone ?? contact?.phone ?? '',
  };
}

function buildNewPerson(
  row: RowValues,
  displayName: string,
  { today, generateUsername }: RowUpdateContext,
): Person {
  const account: Account = {
    id: randomUUID(),
    displayName,
    username: row.username ?? generateUsername(displayName),
    email: null,
    roles: ['employee'],
    active: !row.lastWorkingDate || row.lastWorkingDate >= today,
    teamIds: [],
  };
  return { account, version: 0, values: EMPTY_RECORD_VALUES, terms: [] };
}

/** The first term begins on the start date. A later change applies from today, or from a future start date. */
function getTermDate(row: RowValues, { values, terms }: Person, today: LocalDate): LocalDate {
  const startDate = row.startDate ?? values.startDate ?? today;
  return terms.length === 0 || startDate > today ? startDate : today;
}

/** `row` is valid. A field that it omits keeps its value, and team memberships are only added. */
export function buildRowUpdate(
  row: RowValues,
  existingPerson: Person | undefined,
  context: RowUpdateContext,
): RowUpdate {
  const { references, today } = context;
  const { displayName, legalName } = deriveNames(row, existingPerson);
  const person = existingPerson ?? buildNewPerson(row, displayName, context);
  const teamIds = union(
    person.account.teamIds,
    row.teams?.map((name) => references.findOrAddId('team', name)) ?? [],
  );
  const contact = mergeEmergencyContact(row, person);

  const values: Partial<RecordValues> = pick(row, COPIED_FIELDS);
  if (legalName) values.legalName = legalName;
  if (row.mainSite) values.mainSiteId = references.findId('site', row.mainSite);
  if (contact) values.emergencyContacts = [contact, ...person.values.emergencyContacts.slice(1)];
  const term = {
    effectiveFrom: getTermDate(row, person, today),
    jobTitleId: row.jobTitle && references.findOrAddId('job_title', row.jobTitle),
    departmentId: row.department && references.findOrAddId('department', row.department),
    employmentType: row.employmentType,
    contractHoursWeek: row.contractHoursWeek,
  };
  return {
    oldAccount: existingPerson?.account,
    account: { ...person.account, ...pick(row, ['username', 'email']), displayName, teamIds },
    record: { person, values, term, action: 'hr_record.imported' },
  };
}
