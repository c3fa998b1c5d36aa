import { useHasPermission } from '../../auth/AuthContext';
import { useToday } from '../../auth/useToday';
import { ListCard } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCount } from '../../utils/text';
import { CorrectionRequestRow } from '../attendance/CorrectionRequestRow';
import { useQueuedRequests } from '../attendance/useOwnRequests';
import { convertToEntry } from '../clock/clockEntries';
import { ClockEntryRow } from '../clock/ClockEntryRow';
import { SyncBanner } from '../clock/SyncBanner';
import { useQueuedEvents } from '../clock/useClock';

const MAX_ROW_COUNT = 8;

export function SyncSection() {
  const today = useToday();
  const canRecord = useHasPermission('attendance.record');
  const pendingEvents = useQueuedEvents().filter((event) => event.syncState === 'pending');
  const queuedRequests = useQueuedRequests();
  const isSynced = pendingEvents.length + queuedRequests.length === 0;
  const hiddenCount = pendingEvents.length - MAX_ROW_COUNT;
  if (!canRecord && isSynced) return null;
  return (
    <Section label="Sync">
      <SyncBanner />
      <ListCard>
        {isSynced && (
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
        {queuedRequests.map((request) => (
          <CorrectionRequestRow key={request.id} request={request} />
        ))}
      </ListCard>
    </Section>
  );
}
