import { View } from 'react-native';
import type { MonitorRow } from '../../services/generated/api';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { HOUR_MS, MINUTE_MS } from '../../utils/duration';
import { listSessionIntervals } from '../clock/sessionDisplay';

const UNSCHEDULED_DURATION_MS = 8 * HOUR_MS;

interface Segment {
  kind: 'work' | 'break' | 'late' | 'absent';
  startMs: number;
  endMs: number;
}

function listSegments({ shift, sessions, status, lateMin }: MonitorRow, nowMs: number): Segment[] {
  const isRunning = status === 'on_shift' || status === 'on_break';
  const segments = sessions.flatMap((session) =>
    listSessionIntervals(
      session,
      session.checkOutAt ? Date.parse(session.checkOutAt) : isRunning ? nowMs : 0,
    ),
  );
  if (!shift) return segments;
  const startMs = Date.parse(shift.start);
  if (status === 'absent')
    return [{ kind: 'absent', startMs, endMs: Math.min(nowMs, Date.parse(shift.end)) }];
  return lateMin ? [{ kind: 'late', startMs, endMs: startMs + lateMin * MINUTE_MS }, ...segments] : segments;
}

/** The shift as a timeline. The row's text gives the same facts to screen readers. */
export function AttendanceBar({ row, nowMs }: { row: MonitorRow; nowMs: number }) {
  const styles = useStyles();
  const segments = listSegments(row, nowMs);
  const firstMs = Math.min(
    row.shift ? Date.parse(row.shift.start) : nowMs,
    ...segments.map(({ startMs }) => startMs),
  );
  const lastMs = Math.max(
    row.shift ? Date.parse(row.shift.end) : firstMs + UNSCHEDULED_DURATION_MS,
    ...segments.map(({ endMs }) => endMs),
  );
  const getPercentage = (durationMs: number) => `${(100 * durationMs) / (lastMs - firstMs)}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      {segments.map(({ kind, startMs, endMs }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { left: getPercentage(startMs - firstMs), width: getPercentage(endMs - startMs) },
          ]}
        >
          <View style={[styles.fill, styles[kind]]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.input },
  segment: { position: 'absolute', minWidth: 8, paddingRight: 2 },
  fill: { height: 6, borderRadius: RADIUS.full },
  work: { backgroundColor: colors.accent },
  break: { backgroundColor: colors.tones.sky.text },
  late: { backgroundColor: colors.tones.amber.text },
  absent: { backgroundColor: colors.tones.red.text },
}));
