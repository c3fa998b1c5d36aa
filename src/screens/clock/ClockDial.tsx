import { useTimeFormat } from '../../auth/useTimeFormat';
import { Pill } from '../../components/Pill';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useNow } from '../../hooks/useNow';
import { getCheckInOpeningMs, getClockStatus } from '../../offline/clockState';
import type { ClockShift, OpenSession } from '../../services/generated/api';
import { BRAND_COLORS } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { formatDate } from '../../utils/dates';
import { formatTimer, HOUR_MS } from '../../utils/duration';
import { CLOCK_STATUS_PILLS, describeShiftEnd, describeShiftStart } from './clockTexts';
import { calculateTimerMs, findDisplayedShift, listSessionIntervals } from './sessionDisplay';
import type { Clock } from './useClock';

const UNSCHEDULED_RING_DURATION_MS = 8 * HOUR_MS;

function buildRingSegments(session: OpenSession, shift: ClockShift | null, nowMs: number, workColor: string) {
  const checkInMs = Date.parse(session.checkInAt);
  const totalMs =
    Math.max(shift ? Date.parse(shift.end) : checkInMs + UNSCHEDULED_RING_DURATION_MS, nowMs) - checkInMs;
  return listSessionIntervals(session, nowMs).map(({ kind, startMs, endMs }) => ({
    start: (startMs - checkInMs) / totalMs,
    end: (endMs - checkInMs) / totalMs,
    color: kind === 'work' ? workColor : BRAND_COLORS.highlight,
  }));
}

export function ClockDial({ clock: { snapshot, session } }: { clock: Clock }) {
  const colors = useColors();
  const isCompact = useIsShortWindow();
  const nowMs = useNow(1000);
  const { formatTime, getDate } = useTimeFormat();
  const isOverdue = session !== null && nowMs >= Date.parse(session.deadline);
  const runningSession = isOverdue ? null : session;
  const shift = findDisplayedShift(snapshot, runningSession, nowMs);

  const getCaption = () => {
    if (!shift) return runningSession ? 'Unscheduled time' : 'No shift planned';
    if (runningSession) return describeShiftEnd(shift, nowMs);
    const openingMs = getCheckInOpeningMs(snapshot, shift);
    if (nowMs >= openingMs) return describeShiftStart(shift, nowMs);
    return getDate(shift.start) === getDate(nowMs)
      ? `Check-in opens ${formatTime(openingMs)}`
      : `Next: ${formatDate(getDate(shift.start))}`;
  };

  return (
    <ProgressRing
      size={isCompact ? 172 : 212}
      strokeWidth={isCompact ? 10 : 13}
      trackColor={colors.input}
      segments={runningSession ? buildRingSegments(runningSession, shift, nowMs, colors.accent) : []}
    >
      {isOverdue ? (
        <Pill label="No check-out" tone="amber" />
      ) : (
        <Pill {...CLOCK_STATUS_PILLS[getClockStatus(session)]} />
      )}
      <Text role="timer" variant={isCompact ? 'title' : 'figure'} isTabular allowFontScaling={false}>
        {runningSession ? formatTimer(calculateTimerMs(runningSession, nowMs)) : formatTime(nowMs)}
      </Text>
      <Text variant="detail" color="secondary" isCentered maxFontSizeMultiplier={1.2}>
        {getCaption()}
      </Text>
    </ProgressRing>
  );
}
