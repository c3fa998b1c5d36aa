import { useState } from 'react';
import { FilterChips } from '../../components/FilterChips';
import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/OptionRow';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SearchField } from '../../components/SearchField';
import type { AccountStatus } from '../../services/generated/api';
import { useUsers } from '../../services/users';
import { NoSearchResults } from '../common/NoSearchResults';
import { PagedList } from '../common/PagedList';
import type { ScreenProps } from '../routes';
import { AccountRow } from './AccountRow';

const STATUS_OPTIONS: Option<AccountStatus>[] = [
  { value: 'active', label: 'Active' },
  { value: 'pending_sign_in', label: 'Not joined' },
  { value: 'unmanaged', label: 'No manager' },
  { value: 'deactivated', label: 'Deactivated' },
];

export function AccountsScreen({ route, navigation }: ScreenProps<'Accounts'>) {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<AccountStatus>(route.params?.status ?? 'active');
  const query = useUsers({ search, status });
  return (
    <ScreenFrame
      title="Accounts"
      subtitle="Who can sign in"
      actions={
        <IconButton
          icon="add"
          label="Add account"
          variant="primary"
          onPress={() => navigation.navigate('AccountForm', {})}
        />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <SearchField placeholder="Name, username or e-mail" onSearch={setSearch} />
            <FilterChips options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          </>
        }
        emptyState={<NoSearchResults />}
        getKey={(user) => user.id}
        renderRow={(user) => <AccountRow user={user} />}
      />
    </ScreenFrame>
  );
}
