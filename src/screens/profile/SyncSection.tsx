import { useHasPermission } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCount } from '../../utils/text';
import { convertToEntry } from '../clock/clockEntries';
import { ClockEntryRow } from '../clock/ClockEntryRow';
import { SyncBanner } from '../clock/SyncBanner';
import { useQueuedEvents } from '../clock/useClock';

const MAX_ROW_COUNT = 8;

export function SyncSection() {
  const today = useToday();
  const canRecord = useHasPermission('attendance.record');
  const pendingEvents = useQueuedEvents().filter((event) => event.syncState === 'pending');
  const hiddenCount = pendingEvents.length - MAX_ROW_COUNT;
  if (!canRecord && pendingEvents.length === 0) return null;
  return (
    <Section label="Sync">
      <SyncBanner />
      <ListCard>
        {pendingEvents.length === 0 && (
          <ListRow
            title="Everything is synced"
            detail="No entries are waiting on this phone"
            leading={<IconBox icon="cloud-done-outline" tone="green" />}
          />
        )}
        {pendingEvents
          .slice(-MAX_ROW_COUNT)
          .reverse()
          .map((event) => (
            <ClockEntryRow key={event.id} entry={convertToEntry(event)} impliedDate={today} />
          ))}
        {hiddenCount > 0 && (
          <ListRow title={`And ${formatCount(hiddenCount, 'earlier entry', 'earlier entries')}`} />
        )}
      </ListCard>
    </Section>
  );
}
