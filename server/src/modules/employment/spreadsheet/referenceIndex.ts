import { randomUUID } from 'node:crypto';
import type { Reference } from '../../hr/references.js';
import { normalizeName } from './fields.js';

type ReferenceKind = Reference['kind'];

function buildKey(kind: ReferenceKind, name: string): string {
  return `${kind}:${normalizeName(name)}`;
}

/** Finds job titles, departments, sites and teams by name, and assigns ids to those that an import would add. */
export function createReferenceIndex(references: Reference[]) {
  const idsByKey = new Map(references.map(({ kind, name, id }) => [buildKey(kind, name), id]));
  const namesById = new Map(references.map(({ id, name }) => [id, name]));
  const addedReferences: Reference[] = [];

  const findId = (kind: ReferenceKind, name: string) => idsByKey.get(buildKey(kind, name));
  const addReference = (kind: ReferenceKind, name: string): string => {
    const id = randomUUID();
    idsByKey.set(buildKey(kind, name), id);
    namesById.set(id, name);
    addedReferences.push({ kind, id, name });
    return id;
  };
  return {
    addedReferences,
    findId,
    findOrAddId: (kind: ReferenceKind, name: string) => findId(kind, name) ?? addReference(kind, name),
    resolveName: (id: string | null) => namesById.get(id ?? '') ?? null,
  };
}

export type ReferenceIndex = ReturnType<typeof createReferenceIndex>;
