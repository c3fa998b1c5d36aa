import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { OptionRow } from '../../components/OptionRow';
import { SearchField } from '../../components/SearchField';
import { NoSearchResults } from './NoSearchResults';
import { PagedList } from './PagedList';

interface PersonOptionListProps<Person> {
  role: 'radio' | 'checkbox';
  query: UseInfiniteQueryResult<Person[]>;
  placeholder?: string;
  emptyState?: ReactNode;
  getDetail?: (person: Person) => string;
  isChecked: (person: Person) => boolean;
  onSearch: (search: string) => void;
  onSelect: (person: Person) => unknown;
}

/** A searchable list of people to choose from. Place it in a list Sheet. */
export function PersonOptionList<Person extends { id: string; displayName: string }>({
  role,
  query,
  placeholder = 'Search by name',
  emptyState,
  getDetail,
  isChecked,
  onSearch,
  onSelect,
}: PersonOptionListProps<Person>) {
  return (
    <PagedList
      query={query}
      header={<SearchField placeholder={placeholder} onSearch={onSearch} />}
      emptyState={emptyState ?? <NoSearchResults />}
      getKey={(person) => person.id}
      renderRow={(person) => (
        <OptionRow
          role={role}
          label={person.displayName}
          detail={getDetail?.(person)}
          leading={<Avatar name={person.displayName} />}
          isChecked={isChecked(person)}
          onPress={() => onSelect(person)}
        />
      )}
    />
  );
}
