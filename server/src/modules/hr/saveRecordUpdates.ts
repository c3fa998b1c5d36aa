import { inArray } from 'drizzle-orm';
import { getToday, type UserContext } from '../../context.js';
import { insertRows } from '../../db/insertRows.js';
import { employmentTerms, hrRecords } from '../../db/schema/hr.js';
import { createFieldError, mapConstraintErrors } from '../../http/errors.js';
import type { LocalDate } from '../../utils/time.js';
import { listFieldChanges, recordAuditEntries, type AuditEntryInput } from '../audit/recordAuditEntry.js';
import { getTermValues, moveStartTerm, removeTerm, setTerm, type TermInput } from './employmentTerms.js';
import { EMPTY_RECORD_VALUES, type Person, type RecordValues } from './loadPeople.js';
import { findDateError } from './recordRules.js';

const RECORD_FIELDS = Object.keys(EMPTY_RECORD_VALUES) as (keyof RecordValues)[];

export interface RecordUpdate {
  /** The state before the update, loaded under the user's lock. */
  person: Person;
  values?: Partial<RecordValues>;
  term?: TermInput;
  removedTermDate?: LocalDate;
  /** Increments the version for a change of name or teams, which the account stores. */
  hasAccountChange?: boolean;
  /** The audit action for `values`. Entries of `hr_record` hold data that only `hr.view` may read. */
  action?: `hr_record.${string}`;
}

export function applyRecordUpdate({ person, values = {}, term, removedTermDate }: RecordUpdate): Person {
  let { terms } = person;
  // A rehire's new start date leaves the terms of the earlier employment in place.
  if (values.startDate && person.account.active)
    terms = moveStartTerm(terms, person.values.startDate, values.startDate);
  if (term) terms = setTerm(terms, term);
  if (removedTermDate) terms = removeTerm(terms, removedTermDate);
  return { ...person, version: person.version + 1, values: { ...person.values, ...values }, terms };
}

function buildAuditEntries(
  { person, values = {}, term, removedTermDate, action }: RecordUpdate,
  result: Person,
) {
  const subjectId = person.account.id;
  const entries: AuditEntryInput[] = [];
  const changes = listFieldChanges(person.values, values);
  const defaultAction = person.version === 0 ? 'hr_record.created' : 'hr_record.updated';
  if (changes.length > 0) entries.push({ action: action ?? defaultAction, subjectId, changes });

  const effectiveFrom = term?.effectiveFrom ?? removedTermDate;
  if (!effectiveFrom) return entries;
  const termChanges = listFieldChanges(
    getTermValues(person.terms, effectiveFrom),
    getTermValues(result.terms, effectiveFrom),
  );
  if (termChanges.length > 0 || removedTermDate) {
    entries.push({
      action: removedTermDate ? 'hr_record.term_removed' : 'hr_record.term_saved',
      subjectId,
      changes: [...termChanges, ...listFieldChanges({}, { effectiveFrom })],
    });
  }
  return entries;
}

/**
 * The only writer of records and terms, for one person or a whole import. Call it in a transaction.
 * An update that changes nothing keeps its version and writes no audit entry.
 */
export async function saveRecordUpdates(context: UserContext, updates: RecordUpdate[]): Promise<void> {
  const { db, currentUser } = context;
  const { orgId } = currentUser;
  const today = getToday(context);
  const people: Person[] = [];
  const auditEntries: AuditEntryInput[] = [];
  for (const update of updates) {
    const person = applyRecordUpdate(update);
    const error = findDateError(person.values, today);
    if (error)
      throw createFieldError(
        error.code,
        error.field,
        `Invalid ${error.field}=${person.values[error.field]}: ${error.code}`,
      );
    const entries = buildAuditEntries(update, person);
    if (entries.length > 0 || update.hasAccountChange) people.push(person);
    auditEntries.push(...entries);
  }

  const recordRows = people.map(({ account, version, values }) => ({
    ...values,
    orgId,
    userId: account.id,
    version,
  }));
  const termRows = people.flatMap(({ account, terms }) =>
    terms.map((term) => ({ ...term, orgId, userId: account.id })),
  );
  await insertRows(db, hrRecords, recordRows, {
    targetKeys: ['userId'],
    updatedKeys: ['version', ...RECORD_FIELDS],
  }).catch(
    mapConstraintErrors({
      hr_records_employee_number_unique: createFieldError(
        'employee_number_taken',
        'employeeNumber',
        'Another record has this employeeNumber',
      ),
    }),
  );
  await db.delete(employmentTerms).where(
    inArray(
      employmentTerms.userId,
      recordRows.map((row) => row.userId),
    ),
  );
  await insertRows(db, employmentTerms, termRows);
  await recordAuditEntries(context, auditEntries);
}
