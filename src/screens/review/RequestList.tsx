import { useState, type ReactNode } from 'react';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { usePendingCorrectionRequests } from '../../services/attendance';
import type { CorrectionRequest } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { describeChange } from '../attendance/CorrectionRequestRow';
import { RequestDecisionSheet } from '../attendance/RequestDecisionSheet';
import { PagedList } from '../common/PagedList';

export function RequestList({ header }: { header: ReactNode }) {
  const query = usePendingCorrectionRequests();
  const { formatTime } = useTimeFormat();
  const [selected, setSelected] = useState<CorrectionRequest | null>(null);
  return (
    <>
      <PagedList
        query={query}
        header={header}
        getKey={(request) => request.id}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="green"
            title="No requests waiting"
            message="When someone asks to correct their hours, it will appear here."
          />
        }
        renderRow={(request) => (
          <ListRow
            title={request.displayName}
            detail={joinDetails(formatDate(request.date), describeChange(request, formatTime))}
            leading={<Avatar name={request.displayName} />}
            onPress={() => setSelected(request)}
          />
        )}
      />
      {selected && <RequestDecisionSheet request={selected} onClose={() => setSelected(null)} />}
    </>
  );
}
