import { useState } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { SearchField } from '../../../components/SearchField';
import { useOnboardingRuns } from '../../../services/onboardingRuns';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';
import { RunCard } from './RunCard';

export function ClosedRunsScreen() {
  const [search, setSearch] = useState('');
  const query = useOnboardingRuns({ status: 'closed', search });
  return (
    <ScreenFrame title="Past onboarding" subtitle="Completed and cancelled">
      <PagedList
        query={query}
        hasSeparateRows
        header={<SearchField placeholder="Search by name" onSearch={setSearch} />}
        getKey={(run) => run.id}
        renderRow={(run) => <RunCard run={run} />}
        emptyState={
          search ? (
            <NoSearchResults />
          ) : (
            <EmptyState
              icon="checkmark-done"
              tone="green"
              title="Nothing here yet"
              message="Each checklist is kept here with its history once it ends."
            />
          )
        }
      />
    </ScreenFrame>
  );
}
