import { deburr } from 'es-toolkit/string/deburr';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import type { FieldProps } from '../../../components/form/fieldProps';
import { PickerField } from '../../../components/form/PickerField';
import { OptionRow } from '../../../components/OptionRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { LookupEntry } from '../../../services/generated/api';
import { useLookupEntries, type LookupKind } from '../../../services/lookups';
import { QueryView } from '../../common/QueryView';
import { LookupEntrySheet } from '../LookupEntrySheet';
import { LOOKUP_KINDS } from '../lookupKinds';

const MIN_SEARCHABLE_COUNT = 9;

const normalizeText = (text: string) => deburr(text).toLowerCase();

interface LookupOptionsProps {
  entries: LookupEntry[];
  selectedId: string | null;
  onSelect: (entry: LookupEntry) => void;
}

function LookupOptions({ entries, selectedId, onSelect }: LookupOptionsProps) {
  const [search, setSearch] = useState('');
  const matchingEntries = entries.filter(({ name }) => normalizeText(name).includes(normalizeText(search)));
  return (
    <>
      {entries.length >= MIN_SEARCHABLE_COUNT && <SearchField placeholder="Search" onSearch={setSearch} />}
      {matchingEntries.length === 0 ? (
        <Text color="secondary">
          {search ? 'No matches. You can add it below.' : 'The list is empty. Add the first one below.'}
        </Text>
      ) : (
        <ListCard>
          {matchingEntries.map((entry) => (
            <OptionRow
              key={entry.id}
              role="radio"
              label={entry.name}
              isChecked={entry.id === selectedId}
              onPress={() => onSelect(entry)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

/** Chooses a department or job title, or adds one. */
export function LookupField<Values extends FieldValues>({
  control,
  name,
  kind,
}: Omit<FieldProps<Values, string | null>, 'label'> & { kind: LookupKind }) {
  const { label, noun, icon } = LOOKUP_KINDS[kind];
  const { field } = useController({ control, name });
  const query = useLookupEntries(kind);
  const optionSheet = useDisclosure();
  const entrySheet = useDisclosure();
  const selectedId: string | null = field.value;

  const selectEntry = ({ id }: LookupEntry) => {
    field.onChange(id);
    optionSheet.close();
  };

  return (
    <>
      <PickerField
        label={label}
        icon={icon}
        valueText={query.data?.find(({ id }) => id === selectedId)?.name ?? ''}
        onPress={optionSheet.open}
        onClear={selectedId ? () => field.onChange(null) : undefined}
      />
      {optionSheet.isOpen && (
        <Sheet
          title={label}
          footer={<Button label={`New ${noun}`} icon="add" variant="secondary" onPress={entrySheet.open} />}
          onClose={optionSheet.close}
        >
          <QueryView query={query}>
            {(entries) => <LookupOptions entries={entries} selectedId={selectedId} onSelect={selectEntry} />}
          </QueryView>
        </Sheet>
      )}
      {entrySheet.isOpen && <LookupEntrySheet kind={kind} onSaved={selectEntry} onClose={entrySheet.close} />}
    </>
  );
}
