import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../../auth/useTimeFormat';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ShiftTimes } from '../../../services/generated/api';
import { useScheduleOptions } from '../../../services/schedule';
import { useColors } from '../../../theme/ThemeContext';
import { RADIUS, SIZES, SPACING } from '../../../theme/tokens';
import { describeBreak, getStartTimeTone } from '../../roster/shiftDisplay';

interface RecentTimesProps {
  label: string;
  onSelect: (times: ShiftTimes) => unknown;
}

export function RecentTimes({ label, onSelect }: RecentTimesProps) {
  const { tones } = useColors();
  const { formatWallClockTime } = useTimeFormat();
  const recentTimes = useScheduleOptions().data?.recentTimes ?? [];
  if (recentTimes.length === 0) return null;
  return (
    <FieldFrame label={label}>
      <View style={styles.buttons}>
        {recentTimes.map((times) => {
          const tone = getStartTimeTone(times.startTime);
          const timesText = `${formatWallClockTime(times.startTime)} – ${formatWallClockTime(times.endTime)}`;
          const breakText = describeBreak(times.unpaidBreakMin);
          return (
            <Touchable
              key={timesText + breakText}
              aria-label={`${timesText}, ${breakText}`}
              onPress={() => onSelect(times)}
              style={[styles.button, { backgroundColor: tones[tone].background }]}
            >
              <Text variant="detailStrong" color={tone} isCentered>
                {timesText}
              </Text>
              <Text variant="caption" color={tone}>
                {breakText}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    flexGrow: 1,
    flexBasis: 104,
    minHeight: SIZES.field,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.small,
  },
});
