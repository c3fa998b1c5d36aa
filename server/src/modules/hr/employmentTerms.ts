import { pickBy, without } from 'es-toolkit';
import type { employmentTerms } from '../../db/schema/hr.js';
import type { LocalDate } from '../../utils/time.js';

// Every `terms` array here is sorted by effectiveFrom.

export type EmploymentTerm = Omit<typeof employmentTerms.$inferSelect, 'orgId' | 'userId'>;
export type TermInput = Partial<EmploymentTerm> & { effectiveFrom: LocalDate };
type TermValues = Omit<EmploymentTerm, 'effectiveFrom'>;

function findStartedTerm(terms: EmploymentTerm[], date: LocalDate) {
  return terms.findLast((term) => term.effectiveFrom <= date);
}

/** The in-memory equivalent of `buildEffectiveTermQuery`. */
export function getTermValues(terms: EmploymentTerm[], date: LocalDate): TermValues {
  const term = findStartedTerm(terms, date) ?? terms[0];
  const {
    jobTitleId = null,
    departmentId = null,
    employmentType = null,
    contractHoursWeek = null,
  } = term ?? {};
  return { jobTitleId, departmentId, employmentType, contractHoursWeek };
}

/** A changed value propagates through later terms, up to the first one that changes the same field. */
export function setTerm(terms: EmploymentTerm[], { effectiveFrom, ...values }: TermInput): EmploymentTerm[] {
  const oldValues = getTermValues(terms, effectiveFrom);
  const changedValues = pickBy(values, (value, field) => value !== undefined && value !== oldValues[field]);
  if (Object.keys(changedValues).length === 0) return terms;

  const newTerms = terms.filter((term) => term.effectiveFrom < effectiveFrom);
  newTerms.push({ ...oldValues, ...changedValues, effectiveFrom });
  // A term before the first one records earlier history, so nothing propagates from it.
  let propagatedValues = findStartedTerm(terms, effectiveFrom) ? changedValues : {};
  for (const laterTerm of terms.filter((term) => term.effectiveFrom > effectiveFrom)) {
    propagatedValues = pickBy(propagatedValues, (_value, field) => laterTerm[field] === oldValues[field]);
    newTerms.push({ ...laterTerm, ...propagatedValues });
  }
  return newTerms;
}

/** Also reverts the values that the removed term propagated. */
export function removeTerm(terms: EmploymentTerm[], effectiveFrom: LocalDate): EmploymentTerm[] {
  const previousTerm = terms.findLast((term) => term.effectiveFrom < effectiveFrom);
  const revertedTerms = setTerm(terms, { ...previousTerm, effectiveFrom });
  return revertedTerms.filter((term) => term.effectiveFrom !== effectiveFrom);
}

/** A term that began on the start date moves with it, unless it would reach another term. */
export function moveStartTerm(
  terms: EmploymentTerm[],
  oldStartDate: LocalDate | null,
  newStartDate: LocalDate,
): EmploymentTerm[] {
  const startTerm = terms.find((term) => term.effectiveFrom === oldStartDate);
  if (!startTerm) return terms;
  const keepsOrder = without(terms, startTerm).every(({ effectiveFrom }) =>
    effectiveFrom < startTerm.effectiveFrom ? effectiveFrom < newStartDate : effectiveFrom > newStartDate,
  );
  return keepsOrder
    ? terms.map((term) => (term === startTerm ? { ...term, effectiveFrom: newStartDate } : term))
    : terms;
}
