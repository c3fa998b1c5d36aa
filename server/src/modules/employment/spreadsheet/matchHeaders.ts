import { FIELD_HEADERS, IMPORT_FIELDS, normalizeKeyword, type ImportField } from './fields.js';

function normalizeHeader(header: string): string {
  return normalizeKeyword(header)
    .replace(/(no|nr|id|#)$/, 'number')
    .replace('hrs', 'hours');
}

const FIELDS_BY_HEADER = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    [field, ...FIELD_HEADERS[field]].map((header) => [normalizeHeader(header), field] as const),
  ),
);

/** Beside only a first name column, "Name" is the last name, and the other way round. */
function findNameField(fields: (ImportField | null)[]): ImportField {
  const hasFirstName = fields.includes('firstName');
  if (hasFirstName === fields.includes('lastName')) return 'fullName';
  return hasFirstName ? 'lastName' : 'firstName';
}

/** Returns each column's field, or null. A field goes to its first column only. */
export function matchHeaders(headers: string[]): (ImportField | null)[] {
  const fields = headers.map((header) => FIELDS_BY_HEADER.get(normalizeHeader(header)) ?? null);
  const nameField = findNameField(fields);
  return fields.map((field, index) => {
    if (fields.indexOf(field) < index) return null;
    return normalizeKeyword(headers[index] ?? '') === 'name' ? nameField : field;
  });
}
