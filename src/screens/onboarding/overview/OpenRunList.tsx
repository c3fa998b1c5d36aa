import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import type { OnboardingRunSummary } from '../../../services/generated/api';
import { useOnboardingCounts, useOnboardingRuns } from '../../../services/onboardingRuns';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';
import { useDisplayedData } from '../../common/useDisplayedData';
import { useAppNavigation } from '../../routes';
import { RunCard } from './RunCard';

/** A shorter list is quicker to read than to search. */
const MIN_SEARCHABLE_COUNT = 8;

export function OpenRunList({ onAdd }: { onAdd: () => void }) {
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const query = useOnboardingRuns({ status: 'open', search });
  const counts = useDisplayedData(useOnboardingCounts());
  const isSearchable = search !== '' || (counts?.openCount ?? 0) >= MIN_SEARCHABLE_COUNT;

  const emptyState = (
    <EmptyState
      icon="rocket-outline"
      title="Nobody is onboarding"
      message="Give a new starter a checklist that takes them to their first shift."
    >
      <Button label="Add a starter" icon="add" onPress={onAdd} />
    </EmptyState>
  );

  return (
    <PagedList
      query={query}
      header={
        <>
          {isSearchable && <SearchField placeholder="Search by name" onSearch={setSearch} />}
          <ListCard>
            <ListRow
              title="Completed"
              detail={counts && `${counts.completedCount} in the last 90 days`}
              leading={<IconBox icon="checkmark-done" tone="green" />}
              onPress={() => navigation.navigate('ClosedOnboardingRuns')}
            />
          </ListCard>
        </>
      }
      getKey={(run) => run.id}
      renderRow={(run) => <RunCard run={run} />}
      emptyState={search ? <NoSearchResults /> : emptyState}
    />
  );
}
