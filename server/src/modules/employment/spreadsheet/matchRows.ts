import { compact, uniq } from 'es-toolkit';
import type { Person } from '../../hr/loadPeople.js';
import { normalizeName, type RowCells } from './fields.js';
import { reorderName } from './parseRowCells.js';
import type { RowError } from './schemas.js';

export interface ImportRow {
  rowNumber: number;
  cells: RowCells;
  errors: RowError[];
  /** The existing person whom the row describes. */
  person?: Person;
}

/** In order of precedence. */
const IDENTIFIER_FIELDS = ['employeeNumber', 'email', 'username'] as const;
type IdentifierField = (typeof IDENTIFIER_FIELDS)[number];
type Identifiers = Partial<Record<IdentifierField, string | null>>;

function getIdentifiers({ account, values }: Person): Identifiers {
  return { employeeNumber: values.employeeNumber, email: account.email, username: account.username };
}

function listIdentifierKeys(identifiers: Identifiers) {
  return IDENTIFIER_FIELDS.flatMap((field) =>
    identifiers[field] ? [{ field, key: `${field}:${identifiers[field].toLowerCase()}` }] : [],
  );
}

export function getRowName({ fullName, firstName, lastName, legalName, preferredName }: RowCells): string {
  if (fullName) return reorderName(fullName);
  return compact([firstName, lastName]).join(' ') || reorderName(legalName ?? preferredName ?? '');
}

function matchByIdentifier(rows: ImportRow[], people: Person[]): ImportRow[] {
  const peopleByKey = new Map(
    people.flatMap((person) =>
      listIdentifierKeys(getIdentifiers(person)).map(({ key }) => [key, person] as const),
    ),
  );
  return rows.map((row) => {
    const matches = listIdentifierKeys(row.cells).filter(({ key }) => peopleByKey.has(key));
    const person = matches[0] && peopleByKey.get(matches[0].key);
    const conflicts = matches.filter(({ key }) => peopleByKey.get(key) !== person);
    return {
      ...row,
      person,
      errors: [
        ...row.errors,
        ...conflicts.map(({ field }): RowError => ({ field, cause: 'identifier_taken' })),
      ],
    };
  });
}

/** Lets a file without identifiers import twice. A person with a different identifier is a namesake. */
function matchByName(rows: ImportRow[], people: Person[]): ImportRow[] {
  const matchedPeople = new Set(rows.map((row) => row.person));
  const peopleByName = new Map<string, Set<Person>>();
  for (const person of people.filter((candidate) => !matchedPeople.has(candidate))) {
    for (const name of compact([person.account.displayName, person.values.legalName]).map(normalizeName))
      peopleByName.set(name, (peopleByName.get(name) ?? new Set<Person>()).add(person));
  }
  return rows.map((row) => {
    if (row.person) return row;
    const names = compact([getRowName(row.cells), row.cells.legalName && reorderName(row.cells.legalName)]);
    const namesakes = uniq(names.flatMap((name) => [...(peopleByName.get(normalizeName(name)) ?? [])]));
    const candidates = namesakes.filter(
      (person) => !IDENTIFIER_FIELDS.some((field) => row.cells[field] && getIdentifiers(person)[field]),
    );
    return candidates.length > 1
      ? { ...row, errors: [...row.errors, { field: 'fullName', cause: 'ambiguous_name' }] }
      : { ...row, person: candidates[0] };
  });
}

function markDuplicateRows(rows: ImportRow[]): ImportRow[] {
  const rowNumbersByKey = new Map<string, number>();
  return rows.map((row) => {
    const keys: { field: RowError['field']; key: string }[] = listIdentifierKeys(row.cells);
    const name = keys.length === 0 && normalizeName(getRowName(row.cells));
    if (name) keys.push({ field: 'fullName', key: `name:${name}` });
    if (row.person) keys.push({ field: 'fullName', key: row.person.account.id });

    const duplicate = keys.find(({ key }) => rowNumbersByKey.has(key));
    if (duplicate) {
      const error: RowError = {
        field: duplicate.field,
        cause: 'duplicate_row',
        otherRowNumber: rowNumbersByKey.get(duplicate.key),
      };
      return { ...row, errors: [...row.errors, error] };
    }
    for (const { key } of keys) rowNumbersByKey.set(key, row.rowNumber);
    return row;
  });
}

export function matchRows(rows: ImportRow[], people: Person[]): ImportRow[] {
  return markDuplicateRows(matchByName(matchByIdentifier(rows, people), people));
}
