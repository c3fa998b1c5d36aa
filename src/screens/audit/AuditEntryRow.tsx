import { useTimeFormat } from '../../auth/useTimeFormat';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { AuditEntry, RecordHistoryEntry } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { formatFullDate } from '../hr/recordFields';
import { ChangeList } from './ChangeList';
import { describeAction } from './describeChanges';

export function AuditEntryRow({ entry }: { entry: RecordHistoryEntry & Partial<AuditEntry> }) {
  const { getDate, formatTime } = useTimeFormat();
  const { action, subjectName, actorName, createdAt, changes, isRedacted } = entry;
  return (
    <ListRow
      title={joinDetails(describeAction(action), subjectName)}
      detail={joinDetails(
        actorName ? `By ${actorName}` : 'Automatically',
        `${formatFullDate(getDate(createdAt))}, ${formatTime(createdAt)}`,
      )}
    >
      {isRedacted ? (
        <Text variant="detail" color="secondary">
          Only HR sees the details.
        </Text>
      ) : (
        <ChangeList changes={changes} />
      )}
    </ListRow>
  );
}
