import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import type { LookupEntry } from '../../services/generated/api';
import { useLookupEntries } from '../../services/lookups';
import { formatCount } from '../../utils/text';
import { QueryView } from '../common/QueryView';
import type { ScreenProps } from '../routes';
import { LookupEntrySheet } from './LookupEntrySheet';
import { LOOKUP_KINDS } from './lookupKinds';

export function LookupEntriesScreen({ route }: ScreenProps<'LookupEntries'>) {
  const { kind } = route.params;
  const { label, noun, icon } = LOOKUP_KINDS[kind];
  const query = useLookupEntries(kind);
  const [sheetProps, setSheetProps] = useState<{ entry?: LookupEntry } | null>(null);
  const addEntry = () => setSheetProps({});
  return (
    <Screen
      title={`${label}s`}
      subtitle={query.data && formatCount(query.data.length, noun)}
      actions={<IconButton icon="add" label={`Add ${noun}`} variant="primary" onPress={addEntry} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon={icon}
              title={`No ${noun}s yet`}
              message="Add them here, or while you fill in someone’s job."
            >
              <Button label={`New ${noun}`} icon="add" onPress={addEntry} />
            </EmptyState>
          ) : (
            <ListCard>
              {entries.map((entry) => (
                <ListRow
                  key={entry.id}
                  title={entry.name}
                  leading={<IconBox icon={icon} tone="indigo" />}
                  onPress={() => setSheetProps({ entry })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      {sheetProps && <LookupEntrySheet kind={kind} {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
