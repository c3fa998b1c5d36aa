import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconBox } from '../../components/IconBox';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { AuditEntry, RecordHistoryEntry } from '../../services/generated/api';
import { SPACING } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { useTimestampFormat } from '../common/useTimestampFormat';
import { ChangeList } from './ChangeList';
import { describeAction, describeChanges } from './describeChanges';

export function AuditEntryRow({ entry }: { entry: RecordHistoryEntry & Partial<AuditEntry> }) {
  const formatTimestamp = useTimestampFormat();
  const { action, subjectName, actorName, createdAt, changes, isRedacted } = entry;
  return (
    <Column>
      <ListRow
        title={joinDetails(describeAction(action), subjectName)}
        detail={joinDetails(actorName ? `By ${actorName}` : 'Automatically', formatTimestamp(createdAt))}
        leading={actorName ? <Avatar name={actorName} /> : <IconBox icon="flash-outline" tone="neutral" />}
      >
        {isRedacted && (
          <Text variant="detail" color="secondary">
            Only HR sees the details.
          </Text>
        )}
      </ListRow>
      {!isRedacted && describeChanges(changes).length > 0 && (
        <Column style={styles.changes}>
          <ChangeList changes={changes} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ changes: { marginTop: -SPACING.sm, paddingBottom: SPACING.md } });
