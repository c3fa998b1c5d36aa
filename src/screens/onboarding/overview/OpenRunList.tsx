import { useState } from 'react';
import { useCurrentUser } from '../../../auth/AuthContext';
import { useToday } from '../../../auth/useToday';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Section } from '../../../components/Section';
import type { OnboardingRunSummary } from '../../../services/generated/api';
import { useOnboardingCounts, useOnboardingRuns } from '../../../services/onboardingRuns';
import { addDaysToDate, getWeekStart, type LocalDate } from '../../../utils/dates';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';
import { useDisplayedData } from '../../common/useDisplayedData';
import { useAppNavigation } from '../../routes';
import { RunCard } from './RunCard';

/** A shorter list is quicker to read than to search. */
const MIN_SEARCHABLE_COUNT = 8;

function getStartLabel(startDate: LocalDate, today: LocalDate, weekStartsOn: number): string {
  const weekStart = getWeekStart(today, weekStartsOn);
  if (startDate < today) return 'Started';
  if (startDate === today) return 'Starting today';
  if (startDate < addDaysToDate(weekStart, 7)) return 'Starting this week';
  return startDate < addDaysToDate(weekStart, 14) ? 'Starting next week' : 'Starting later';
}

export function OpenRunList({ onAdd }: { onAdd: () => void }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { weekStartsOn } = useCurrentUser().organization;
  const [search, setSearch] = useState('');
  const query = useOnboardingRuns({ status: 'open', search });
  const counts = useDisplayedData(useOnboardingCounts());
  const isSearchable = search !== '' || (counts?.openCount ?? 0) >= MIN_SEARCHABLE_COUNT;
  const getLabel = (run: OnboardingRunSummary) => getStartLabel(run.startDate, today, weekStartsOn);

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
      hasSeparateRows
      header={isSearchable ? <SearchField placeholder="Search by name" onSearch={setSearch} /> : undefined}
      getKey={(run) => run.id}
      renderRow={(run, previousRun) =>
        previousRun && getLabel(previousRun) === getLabel(run) ? (
          <RunCard run={run} />
        ) : (
          <Section label={getLabel(run)}>
            <RunCard run={run} />
          </Section>
        )
      }
      emptyState={search ? <NoSearchResults /> : emptyState}
      footer={
        <ListCard>
          <ListRow
            title="Completed"
            detail={counts && `${counts.completedCount} in the last 90 days`}
            leading={<IconBox icon="checkmark-done" tone="green" />}
            onPress={() => navigation.navigate('ClosedOnboardingRuns')}
          />
        </ListCard>
      }
    />
  );
}
