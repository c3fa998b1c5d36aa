import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useRecordHistory } from '../../../services/hrRecords';
import { AuditEntryRow } from '../../audit/AuditEntryRow';
import { PagedList } from '../../common/PagedList';

export function RecordHistory({ userId, header }: { userId: string; header: ReactNode }) {
  const query = useRecordHistory(userId);
  return (
    <PagedList
      query={query}
      header={header}
      emptyState={
        <EmptyState
          icon="time-outline"
          title="No changes yet"
          message="Every change is listed here, with who made it."
        />
      }
      getKey={(entry) => String(entry.id)}
      renderRow={(entry) => <AuditEntryRow entry={entry} />}
    />
  );
}
