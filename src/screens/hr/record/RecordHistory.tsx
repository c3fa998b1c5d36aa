import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTimeFormat } from '../../../auth/useTimeFormat';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { useRecordHistory } from '../../../services/hrRecords';
import { joinDetails } from '../../../utils/text';
import { PagedList } from '../../common/PagedList';
import { ChangeList } from '../ChangeList';
import { formatFullDate } from '../recordFields';

/** Any other action reads as its own words, as in "Account created". */
const ACTION_LABELS: Partial<Record<string, string>> = {
  'hr_record.created': 'Record created',
  'hr_record.updated': 'Record changed',
  'hr_record.imported': 'Imported from a file',
  'hr_record.term_saved': 'Job changed',
  'hr_record.term_removed': 'Job change removed',
  'hr_record.terminated': 'Departure recorded',
  'hr_record.reinstated': 'Departure withdrawn',
  'hr_record.rehired': 'Rehired',
  'account.code_displayed': 'Sign-in code issued',
  'account.code_mailed': 'Sign-in code e-mailed',
  'document.rejected': 'Document returned',
};

export function RecordHistory({ userId, header }: { userId: string; header: ReactNode }) {
  const query = useRecordHistory(userId);
  const { getDate, formatTime } = useTimeFormat();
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
      renderRow={({ action, actorName, createdAt, changes }) => (
        <ListRow
          title={ACTION_LABELS[action] ?? upperFirst(action.replace(/[._]/g, ' '))}
          detail={joinDetails(
            actorName ?? 'Automatically',
            `${formatFullDate(getDate(createdAt))}, ${formatTime(createdAt)}`,
          )}
        >
          <ChangeList changes={changes} />
        </ListRow>
      )}
    />
  );
}
