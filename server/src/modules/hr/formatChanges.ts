import { compact, isPlainObject } from 'es-toolkit';
import type { FieldChange } from '../../db/schema/audit.js';
import type { NameResolver } from './references.js';

function formatValues(field: string, value: unknown, resolveName: NameResolver): string[] {
  if (Array.isArray(value)) return value.flatMap((item) => formatValues(field, item, resolveName));
  if (field === 'emergencyContacts' && isPlainObject(value))
    return [compact([value.name, value.relationship, value.phone]).join(' · ')];
  if (typeof value === 'string') return [/Ids?$/.test(field) ? (resolveName(value) ?? '(deleted)') : value];
  return value === null ? [] : [JSON.stringify(value)];
}

export function formatChanges(changes: FieldChange[], resolveName: NameResolver) {
  return changes.map(({ field, oldValue, newValue }) => ({
    field,
    oldValues: formatValues(field, oldValue, resolveName),
    newValues: formatValues(field, newValue, resolveName),
  }));
}
