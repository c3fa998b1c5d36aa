import { useState } from 'react';
import { useHasPermission } from '../../../auth/AuthContext';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/sheet/Sheet';
import { usePeople } from '../../../services/people';
import { joinDetails } from '../../../utils/text';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';
import { useAppNavigation } from '../../routes';
import { StartRunSheet } from './StartRunSheet';

function PersonPickerSheet({
  onSelect,
  onClose,
}: {
  onSelect: (userId: string) => void;
  onClose: () => void;
}) {
  const navigation = useAppNavigation();
  const canHire = useHasPermission('hr.edit');
  const [search, setSearch] = useState('');
  const query = usePeople({ search, status: 'active' });
  const openHireForm = () => {
    onClose();
    navigation.navigate('Hire');
  };
  return (
    <Sheet
      title="Who is starting?"
      hasList
      footer={canHire && <Button label="Add a new person" icon="person-add-outline" onPress={openHireForm} />}
      onClose={onClose}
    >
      <PagedList
        query={query}
        header={<SearchField placeholder="Someone already added" onSearch={setSearch} />}
        emptyState={<NoSearchResults />}
        getKey={(person) => person.userId}
        renderRow={({ userId, displayName, jobTitle, department }) => (
          <ListRow
            title={displayName}
            detail={joinDetails(jobTitle, department)}
            leading={<Avatar name={displayName} />}
            onPress={() => onSelect(userId)}
          />
        )}
      />
    </Sheet>
  );
}

/** Chooses a person, then their template. */
export function NewHireSheet({ onClose }: { onClose: () => void }) {
  const [userId, setUserId] = useState<string>();
  return userId ? (
    <StartRunSheet userId={userId} onClose={onClose} />
  ) : (
    <PersonPickerSheet onSelect={setUserId} onClose={onClose} />
  );
}
