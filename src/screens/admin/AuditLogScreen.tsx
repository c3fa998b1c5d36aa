import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FilterChips } from '../../components/FilterChips';
import { FieldRow } from '../../components/form/FieldRow';
import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/OptionRow';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SearchField } from '../../components/SearchField';
import { useAuditEntries } from '../../services/administration';
import type { AuditCategory } from '../../services/generated/api';
import type { LocalDate } from '../../utils/dates';
import { AuditEntryRow } from '../audit/AuditEntryRow';
import { DateField } from '../common/DateTimeFields';
import { NoSearchResults } from '../common/NoSearchResults';
import { PagedList } from '../common/PagedList';

const CATEGORY_OPTIONS: Option<AuditCategory | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'attendance', label: 'Hours' },
  { value: 'accounts', label: 'Access' },
  { value: 'hr', label: 'HR' },
  { value: 'settings', label: 'Settings' },
];

export function AuditLogScreen() {
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<AuditCategory>();
  const [hasDateFilter, setHasDateFilter] = useState(false);
  const { control } = useForm<Record<'from' | 'to', LocalDate | null>>({
    defaultValues: { from: null, to: null },
  });
  const { from, to } = useWatch({ control });
  const query = useAuditEntries({
    search,
    category,
    ...(hasDateFilter && { from: from ?? undefined, to: to ?? undefined }),
  });

  const header = (
    <>
      <SearchField placeholder="Who changed it, or whose" onSearch={setSearch} />
      <FilterChips options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      {hasDateFilter && (
        <FieldRow>
          <DateField control={control} name="from" label="From" isOptional />
          <DateField control={control} name="to" label="Until" isOptional />
        </FieldRow>
      )}
    </>
  );
  return (
    <ScreenFrame
      title="Audit log"
      subtitle="Entries cannot be changed"
      actions={
        <IconButton
          icon="calendar-outline"
          label={hasDateFilter ? 'Show all dates' : 'Filter by date'}
          variant={hasDateFilter ? 'primary' : 'outlined'}
          onPress={() => setHasDateFilter(!hasDateFilter)}
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        emptyState={<NoSearchResults />}
        getKey={(entry) => String(entry.id)}
        renderRow={(entry) => <AuditEntryRow entry={entry} />}
      />
    </ScreenFrame>
  );
}
