import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/sheet/Sheet';
import type { Role, User } from '../../services/generated/api';
import { useUsers } from '../../services/users';
import { NoSearchResults } from '../common/NoSearchResults';
import { PersonOptionList } from '../common/PersonOptionList';
import { formatRoles, ROLES } from '../common/roles';

interface AccountPickerSheetProps {
  title: string;
  subtitle?: string;
  requiredRole?: Role;
  isChecked: (user: User) => boolean;
  onToggle: (user: User) => unknown;
  onClose: () => void;
}

export function AccountPickerSheet({
  requiredRole,
  isChecked,
  onToggle,
  ...sheetProps
}: AccountPickerSheetProps) {
  const [search, setSearch] = useState('');
  const query = useUsers({ search, role: requiredRole, status: 'active' });
  const emptyState =
    requiredRole && !search ? (
      <EmptyState
        icon="person-outline"
        title="Nobody has this role yet"
        message={`Give someone the ${ROLES[requiredRole].label} role under Accounts first.`}
      />
    ) : (
      <NoSearchResults />
    );
  return (
    <Sheet {...sheetProps} hasList footer={<Button label="Done" onPress={sheetProps.onClose} />}>
      <PersonOptionList
        role="checkbox"
        query={query}
        emptyState={emptyState}
        getDetail={(user) => formatRoles(user.roles)}
        isChecked={isChecked}
        onSearch={setSearch}
        onSelect={onToggle}
      />
    </Sheet>
  );
}
