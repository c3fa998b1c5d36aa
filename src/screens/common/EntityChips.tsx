import { FilterChips } from '../../components/FilterChips';
import { FieldFrame } from '../../components/form/FieldFrame';

interface Entity {
  id: string;
  name: string;
}

interface EntityChipsProps {
  label: string;
  /** Labels the chip that selects no entity. */
  allLabel?: string;
  entities: Entity[];
  selected: Entity | undefined;
  onChange: (entity: Entity | undefined) => void;
}

export function EntityChips({ label, allLabel = 'All', entities, selected, onChange }: EntityChipsProps) {
  const options = entities.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FieldFrame label={label}>
      <FilterChips
        canWrap
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={selected?.id}
        onChange={(selectedId) => onChange(entities.find(({ id }) => id === selectedId))}
      />
    </FieldFrame>
  );
}
