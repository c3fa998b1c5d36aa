import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { AuditEntry, RecordHistoryEntry } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { useTimestampFormat } from '../common/useTimestampFormat';
import { ChangeList } from './ChangeList';
import { describeAction } from './describeChanges';

export function AuditEntryRow({ entry }: { entry: RecordHistoryEntry & Partial<AuditEntry> }) {
  const formatTimestamp = useTimestampFormat();
  const { action, subjectName, actorName, createdAt, changes, isRedacted } = entry;
  return (
    <ListRow
      title={joinDetails(describeAction(action), subjectName)}
      detail={joinDetails(actorName ? `By ${actorName}` : 'Automatically', formatTimestamp(createdAt))}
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
