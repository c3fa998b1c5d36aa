import { useTimeFormat } from '../../auth/useTimeFormat';
import type { IconName } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import type { EventType } from '../../services/generated/api';
import type { Tone } from '../../theme/colors';
import { formatDate, type LocalDate } from '../../utils/dates';
import { countMinutes, formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import type { ClockEntry } from './clockEntries';

const EVENT_APPEARANCES: Record<EventType, { title: string; icon: IconName; tone: Tone }> = {
  check_in: { title: 'Checked in', icon: 'log-in-outline', tone: 'green' },
  break_start: { title: 'Break started', icon: 'cafe-outline', tone: 'amber' },
  break_end: { title: 'Break ended', icon: 'cafe-outline', tone: 'amber' },
  check_out: { title: 'Checked out', icon: 'log-out-outline', tone: 'indigo' },
};

const SYNC_STATE_PILLS: Record<ClockEntry['syncState'], PillProps> = {
  pending: { label: 'Waiting to sync', tone: 'amber' },
  synced: { label: 'Synced', tone: 'green' },
  rejected: { label: 'Not accepted', tone: 'red' },
};

const REJECT_REASON_TEXTS: Record<NonNullable<ClockEntry['rejectReason']>, string> = {
  checkpoint_not_approved: 'This code is no longer approved. Your manager will review it.',
  duplicate: 'This was already recorded, so it counts once.',
  clock_skew: 'Your phone’s clock was wrong. Your manager will review it.',
  period_locked: 'This day was already closed for payroll. Your manager will review it.',
  account_not_active: 'Your account was signed out or not active at this time. Your manager will review it.',
  invalid_event: 'The server could not read this entry. Show it to your manager.',
};

interface ClockEntryRowProps {
  entry: ClockEntry;
  /** An entry of any other date shows its own. */
  impliedDate?: LocalDate;
}

export function ClockEntryRow({ entry, impliedDate }: ClockEntryRowProps) {
  const { formatTime, formatTimeRange, getDate } = useTimeFormat();
  const { occurredAt, breakEndedAt, rejectReason } = entry;
  const { title, icon, tone } = EVENT_APPEARANCES[entry.type];
  const date = getDate(occurredAt);
  return (
    <ListRow
      title={breakEndedAt ? `Break · ${formatDuration(countMinutes(occurredAt, breakEndedAt))}` : title}
      detail={joinDetails(
        date !== impliedDate && formatDate(date),
        breakEndedAt ? formatTimeRange(occurredAt, breakEndedAt) : formatTime(occurredAt),
        entry.checkpointLabel,
      )}
      leading={<IconBox icon={icon} tone={tone} />}
      trailing={<Pill {...SYNC_STATE_PILLS[entry.syncState]} />}
    >
      {rejectReason && (
        <Text variant="detail" color="red">
          {REJECT_REASON_TEXTS[rejectReason]}
        </Text>
      )}
    </ListRow>
  );
}
