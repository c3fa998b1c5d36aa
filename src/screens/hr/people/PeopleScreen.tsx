import { mapValues } from 'es-toolkit/object/mapValues';
import { useState } from 'react';
import { useHasPermission } from '../../../auth/AuthContext';
import { useToday } from '../../../auth/useToday';
import { Avatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { SearchField } from '../../../components/SearchField';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { PersonSummary } from '../../../services/generated/api';
import { usePeople, usePeopleCounts } from '../../../services/people';
import { joinDetails } from '../../../utils/text';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';
import { useDisplayedData } from '../../common/useDisplayedData';
import { DocumentStats } from '../../documents/DocumentStats';
import type { ScreenProps } from '../../routes';
import { findRowPill } from '../personPills';
import { GroupFilterBanner } from './GroupFilterBanner';
import { NO_GROUP_FILTERS, PeopleFilterSheet } from './PeopleFilterSheet';
import { PeopleMenuButton } from './PeopleMenuButton';
import { listStatusChips } from './statusFilters';

export function PeopleScreen({ route, navigation }: ScreenProps<'People'>) {
  const today = useToday();
  const canEdit = useHasPermission('hr.edit');
  const canManageAccounts = useHasPermission('account.manage');
  const filterSheet = useDisclosure();
  const [search, setSearch] = useState('');
  const [groupFilters, setGroupFilters] = useState(NO_GROUP_FILTERS);
  const status = route.params?.status ?? 'active';
  const params = mapValues({ search, ...groupFilters }, (value) => value || undefined);
  const hasGroupFilter = Object.values(groupFilters).some(Boolean);

  const query = usePeople({ ...params, status });
  const counts = useDisplayedData(usePeopleCounts(params));
  const totals = useDisplayedData(usePeopleCounts({}));

  const header = (
    <>
      <SearchField
        placeholder="Name, number or job title"
        onSearch={setSearch}
        trailing={
          <IconButton icon="options-outline" label="Filters" variant="plain" onPress={filterSheet.open} />
        }
      />
      {hasGroupFilter && (
        <GroupFilterBanner filters={groupFilters} onClear={() => setGroupFilters(NO_GROUP_FILTERS)} />
      )}
      {!hasGroupFilter && search === '' && <DocumentStats />}
      <FilterChips
        options={listStatusChips(status, counts)}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
    </>
  );
  const emptyState =
    search || hasGroupFilter ? (
      <NoSearchResults />
    ) : (
      <EmptyState icon="people-outline" title="Nobody here" message="No one has this status at the moment." />
    );

  const renderRow = (person: PersonSummary) => {
    const pill = findRowPill(person, status, today);
    return (
      <ListRow
        title={person.displayName}
        detail={joinDetails(person.jobTitle ?? 'No job title', person.department)}
        leading={<Avatar name={person.displayName} />}
        trailing={pill && <Pill {...pill} />}
        onPress={() => navigation.navigate('HrRecord', { userId: person.userId })}
      />
    );
  };

  return (
    <ScreenFrame
      title="People"
      subtitle={
        totals
          ? joinDetails(
              `${totals.employed} employed`,
              totals.pending_start > 0 && `${totals.pending_start} starting soon`,
            )
          : 'HR records'
      }
      actions={
        <>
          <PeopleMenuButton exportParams={{ ...params, status }} />
          {canEdit && canManageAccounts && (
            <IconButton
              icon="add"
              label="New person"
              variant="primary"
              onPress={() => navigation.navigate('Hire')}
            />
          )}
        </>
      }
    >
      <PagedList
        query={query}
        header={header}
        emptyState={emptyState}
        getKey={(person) => person.userId}
        renderRow={renderRow}
      />
      {filterSheet.isOpen && (
        <PeopleFilterSheet
          filters={{ ...groupFilters, status }}
          onApply={({ status: newStatus, ...newGroupFilters }) => {
            navigation.setParams({ status: newStatus });
            setGroupFilters(newGroupFilters);
          }}
          onClose={filterSheet.close}
        />
      )}
    </ScreenFrame>
  );
}
