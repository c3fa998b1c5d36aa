import type { Option } from '../../components/OptionRow';

/** Options for named entities, after one labelled `nullLabel` that selects none. */
export function buildEntityOptions(
  nullLabel: string,
  entities: { id: string; name: string }[] = [],
): Option<string | null>[] {
  return [{ value: null, label: nullLabel }, ...entities.map(({ id, name }) => ({ value: id, label: name }))];
}
