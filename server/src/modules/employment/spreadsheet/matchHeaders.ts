import { FIELD_HEADERS, IMPORT_FIELDS, normalizeKeyword, type ImportField } from './fields.js';

function normalizeHeader(header: string): string {
  return normalizeKeyword(header).replace(/(no|nr|id|#)$/, 'number');
}

const FIELDS_BY_HEADER = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    [field, ...FIELD_HEADERS[field]].map((header) => [normalizeHeader(header), field] as const),
  ),
);

/** Returns each column's field, or null. A field goes to its first column only. */
export function matchHeaders(headers: string[]): (ImportField | null)[] {
  const fields = headers.map((header) => FIELDS_BY_HEADER.get(normalizeHeader(header)) ?? null);
  // Beside a first name column and no last name column, "Name" is the last name.
  const isNameLastName = fields.includes('firstName') && !fields.includes('lastName');
  return fields.map((field, index) => {
    if (fields.indexOf(field) < index) return null;
    return isNameLastName && normalizeKeyword(headers[index] ?? '') === 'name' ? 'lastName' : field;
  });
}
