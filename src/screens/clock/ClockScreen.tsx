import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useUserSession } from '../../auth/AuthContext';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { Card, ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { CardSkeleton } from '../../components/Skeleton';
import { useNow } from '../../hooks/useNow';
import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS } from '../../utils/duration';
import { joinDetails } from '../../utils/text';
import type { ScreenProps } from '../routes';
import { ClockControls } from './ClockControls';
import { ClockDial } from './ClockDial';
import { listClockEntries, type ClockEntry } from './clockEntries';
import { ClockEntryRow } from './ClockEntryRow';
import { ClockView } from './ClockView';
import { findDisplayedShift } from './sessionDisplay';
import { SyncBanner } from './SyncBanner';
import { useClock, type Clock } from './useClock';

const MAX_ENTRY_COUNT = 8;

/** How long an entry stays on this screen. The history screen shows the rest. */
const DISPLAY_DURATIONS_MS: Record<ClockEntry['syncState'], number> = {
  synced: 18 * HOUR_MS,
  rejected: 7 * DAY_MS,
  pending: Infinity,
};

function ClockSkewBanner({ clock: { clockOffsetMs, snapshot } }: { clock: Clock }) {
  const offsetMin = Math.abs(clockOffsetMs) / MINUTE_MS;
  if (offsetMin <= snapshot.limits.maxClockSkewMin) return null;
  return (
    <Banner
      tone="red"
      icon="time-outline"
      title={`Your phone’s clock is ${formatDuration(Math.round(offsetMin))} ${clockOffsetMs > 0 ? 'fast' : 'slow'}`}
      message="Set date and time to automatic in your phone’s settings. Until then, your manager has to review each entry."
    />
  );
}

function RecentEntries({ clock, nowMs }: { clock: Clock; nowMs: number }) {
  const today = useTimeFormat().getDate(nowMs);
  const entries = listClockEntries(clock)
    .filter(
      (entry) =>
        nowMs - Date.parse(entry.occurredAt) <
        DISPLAY_DURATIONS_MS[entry.review ? 'synced' : entry.syncState],
    )
    .filter((entry, index) => index < MAX_ENTRY_COUNT || entry.syncState === 'rejected');
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map((entry) => (
        <ClockEntryRow key={entry.id} entry={entry} impliedDate={today} />
      ))}
    </ListCard>
  );
}

export function ClockScreen({ navigation }: ScreenProps<'Clock'>) {
  const { sync } = useUserSession();
  const { formatTimeRange } = useTimeFormat();
  // A manager's correction or another phone's scan arrives with a sync.
  useFocusEffect(useCallback(() => void sync.requestSync(), [sync]));
  const nowMs = useNow(MINUTE_MS);
  const loadedClock = useClock();
  const shift = loadedClock && findDisplayedShift(loadedClock.snapshot, loadedClock.session, nowMs);
  return (
    <Screen
      title="Clock"
      subtitle={shift ? joinDetails(shift.siteName, formatTimeRange(shift.start, shift.end)) : undefined}
      actions={
        <IconButton
          icon="list-outline"
          label="Recent entries"
          onPress={() => navigation.navigate('ClockHistory')}
        />
      }
      onRefresh={() => sync.requestSync()}
    >
      <ClockView skeleton={<CardSkeleton bodyHeight={290} />}>
        {(clock) => (
          <>
            <SyncBanner />
            <ClockSkewBanner clock={clock} />
            <Card>
              <ClockDial clock={clock} />
              <ClockControls clock={clock} />
            </Card>
            <RecentEntries clock={clock} nowMs={nowMs} />
          </>
        )}
      </ClockView>
    </Screen>
  );
}
