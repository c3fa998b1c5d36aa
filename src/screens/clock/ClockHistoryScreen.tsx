import { groupBy } from 'es-toolkit/array/groupBy';
import { useUserSession } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { ListSkeleton } from '../../components/Skeleton';
import { formatRelativeDate } from '../../utils/dates';
import { listClockEntries } from './clockEntries';
import { ClockEntryRow } from './ClockEntryRow';
import { ClockView } from './ClockView';
import { SyncBanner } from './SyncBanner';
import type { Clock } from './useClock';

/** Bounds the rendering cost of a very long offline queue. */
const MAX_ENTRY_COUNT = 100;

function EntriesByDate({ clock }: { clock: Clock }) {
  const { getDate } = useTimeFormat();
  const today = useToday();
  const entries = listClockEntries(clock).slice(0, MAX_ENTRY_COUNT);
  if (entries.length === 0)
    return (
      <EmptyState
        icon="time-outline"
        title="No entries yet"
        message="Your check-ins, breaks and check-outs will appear here."
      />
    );

  return Object.entries(groupBy(entries, (entry) => getDate(entry.occurredAt))).map(([date, dateEntries]) => (
    <Section key={date} label={formatRelativeDate(date, today)}>
      <ListCard>
        {dateEntries.map((entry) => (
          <ClockEntryRow key={entry.id} entry={entry} impliedDate={date} />
        ))}
      </ListCard>
    </Section>
  ));
}

export function ClockHistoryScreen() {
  const { sync } = useUserSession();
  return (
    <Screen title="Recent entries" subtitle="The last two weeks" onRefresh={() => sync.requestSync()}>
      <SyncBanner />
      <ClockView skeleton={<ListSkeleton />}>{(clock) => <EntriesByDate clock={clock} />}</ClockView>
    </Screen>
  );
}
