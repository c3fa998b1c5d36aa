import { StyleSheet } from 'react-native';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { IconBox } from '../../components/IconBox';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { EventReview } from '../../services/generated/api';
import { SPACING } from '../../theme/tokens';
import { formatDate, type LocalDate } from '../../utils/dates';
import { countMinutes, formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import { EVENT_TYPES, REJECT_REASON_TEXTS } from '../attendance/attendanceTexts';
import { CorrectionRequestSheet } from '../attendance/CorrectionRequestSheet';
import type { ClockEntry } from './clockEntries';

const SYNC_STATE_PILLS: Record<ClockEntry['syncState'], PillProps> = {
  pending: { label: 'Waiting to sync', tone: 'amber' },
  synced: { label: 'Synced', tone: 'green' },
  rejected: { label: 'Not accepted', tone: 'red' },
};

const REVIEW_PILLS: Record<EventReview, PillProps> = {
  counted: { label: 'Reviewed', tone: 'indigo' },
  voided: { label: 'Removed', tone: 'neutral' },
};

interface ClockEntryRowProps {
  entry: ClockEntry;
  /** An entry of any other date shows its own. */
  impliedDate?: LocalDate;
}

export function ClockEntryRow({ entry, impliedDate }: ClockEntryRowProps) {
  const { formatTime, formatTimeRange, getDate } = useTimeFormat();
  const requestSheet = useDisclosure();
  const { type, occurredAt, breakEndedAt, review } = entry;
  const rejectReason = review ? null : entry.rejectReason;
  const isOnServer = rejectReason !== 'invalid_event';
  const canRequestCorrection = rejectReason !== null && rejectReason !== 'duplicate';
  const { title, icon, tone } = EVENT_TYPES[entry.type];
  const date = getDate(occurredAt);
  const pill = <Pill {...(review ? REVIEW_PILLS[review] : SYNC_STATE_PILLS[entry.syncState])} />;
  return (
    <>
      <ListRow
        title={breakEndedAt ? `Break · ${formatDuration(countMinutes(occurredAt, breakEndedAt))}` : title}
        detail={joinDetails(
          date !== impliedDate && formatDate(date),
          breakEndedAt ? formatTimeRange(occurredAt, breakEndedAt) : formatTime(occurredAt),
          entry.checkpointLabel,
        )}
        leading={<IconBox icon={icon} tone={tone} />}
        trailing={!rejectReason && pill}
        onPress={canRequestCorrection ? requestSheet.open : undefined}
      >
        {rejectReason && (
          <Column gap="xs" style={styles.rejection}>
            {pill}
            <Text variant="detail" color="red">
              {REJECT_REASON_TEXTS[rejectReason]}
              {canRequestCorrection && isOnServer && ' Your manager will review it.'}
            </Text>
            {canRequestCorrection && (
              <Text variant="detailStrong" color="accent">
                Request a correction
              </Text>
            )}
          </Column>
        )}
      </ListRow>
      {requestSheet.isOpen && (
        <CorrectionRequestSheet
          target={{ date, type, occurredAt, eventId: isOnServer ? entry.id : null }}
          onClose={requestSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rejection: { alignItems: 'flex-start', paddingTop: SPACING.xs } });
